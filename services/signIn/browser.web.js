import { SIGN_IN_PATH } from '../../domain/signIn';

export const returnUrl = () => window.location.origin + SIGN_IN_PATH;

/** Leaves for `url` in this tab, which no pop-up blocker can stop. The answer arrives with the next page load. */
export async function visitProvider(url) {
  window.location.assign(url);
  return null;
}
