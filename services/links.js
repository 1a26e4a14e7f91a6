import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { t } from '../i18n';
import { showToast } from '../stores/toast';

const IN_APP = /^\/(?![/\\])/;
const OUTSIDE = /^(https?:\/\/|mailto:)/i;

/** Whether a link from an article or the banner is one that we open: never a script or another app's scheme. */
export const isSafeLink = (link) => IN_APP.test(link) || OUTSIDE.test(link);

/** Opens a screen, the browser or the mail app, and says so when the phone has no app for the link. */
export async function openLink(link) {
  if (IN_APP.test(link)) router.navigate(link);
  else if (OUTSIDE.test(link)) await openURL(link).catch(() => showToast(t('profile.legal.cannotOpen')));
}
