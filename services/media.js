import { apiOrigin } from '../config/api';
import { mediaName } from '../domain/media';
import { useSessionStore } from '../stores/session';

/** An image or video source for an address from the API. The token goes only to our own private media. */
export function mediaSource(url, { thumbnail = false, isPrivate = false } = {}) {
  if (!url) return null;
  if (!mediaName(url)) return { uri: url };
  const uri = apiOrigin() + url + (thumbnail ? '?size=thumbnail' : '');
  const { token } = useSessionStore.getState();
  return isPrivate && token ? { uri, headers: { authorization: `Bearer ${token}` } } : { uri };
}
