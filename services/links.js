import { openURL } from 'expo-linking';
import { router } from 'expo-router';

const IN_APP = /^\/(?![/\\])/;
const OUTSIDE = /^(https?:\/\/|mailto:)/i;

/** Whether a link from an article or the banner is one that we open: never a script or another app's scheme. */
export const isSafeLink = (link) => IN_APP.test(link) || OUTSIDE.test(link);

export async function openLink(link) {
  if (IN_APP.test(link)) router.navigate(link);
  else if (OUTSIDE.test(link)) await openURL(link);
}
