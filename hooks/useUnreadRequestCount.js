import { useUnreadRequests } from './useRequests';

/** How many of the user's requests have changed since they last looked. 0 for a guest. */
export function useUnreadRequestCount() {
  return useUnreadRequests().count;
}
