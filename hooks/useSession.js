import { useSessionStore } from '../stores/session';

/** `user` is null for a guest. */
export function useSession() {
  return { user: useSessionStore((session) => session.user) };
}
