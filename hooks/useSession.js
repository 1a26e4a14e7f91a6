import { useQuery } from '@tanstack/react-query';
import { userSchema } from '../domain/user';
import { apiQueryOptions } from '../services/queries';
import { updateSessionUser } from '../services/session';
import { useSessionStore } from '../stores/session';
import { useRefreshOnFocus } from './useApi';

/** `user` is null for a guest. */
export function useSession() {
  return { user: useSessionStore((session) => session.user) };
}

/** Keeps the session's user in step with the server. */
export function useUserQuery() {
  const { user } = useSession();
  const options = apiQueryOptions({ resource: 'me', path: '/me', schema: userSchema, isPrivate: true });
  async function readUser(context) {
    const fresh = await options.queryFn(context);
    await updateSessionUser(fresh);
    return fresh;
  }
  return { user, query: useQuery({ ...options, queryFn: readUser }) };
}

/** The signed-in user, read again whenever the screen comes into view. */
export function useMe() {
  const { user, query } = useUserQuery();
  useRefreshOnFocus(query.refetch, Boolean(user));
  return { user, query };
}
