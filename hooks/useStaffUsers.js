import { accountHistorySchema, standingSchema } from '../domain/person';
import { myReviewSchema } from '../domain/review';
import { useApiList, useApiQuery } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';

const READ = { resource: 'staffUsers', isPrivate: true, refreshOnFocus: true };

/** The user's own `{ suspension, waitsUntil }`, each null while all is well or nothing is known. */
export function useStanding() {
  const { data } = useApiQuery({ ...READ, path: '/me/standing', schema: standingSchema, persist: true });
  return data ?? { suspension: null, waitsUntil: null };
}

/** For staff: an account's history, and its reviews. Nothing of them is kept on the device. */
export function useAccountHistory(userId) {
  const path = `/staff/users/${userId}`;
  return {
    account: useApiQuery({ ...READ, path, schema: accountHistorySchema }),
    reviews: useApiList({ ...READ, path: `${path}/reviews`, item: myReviewSchema }),
  };
}

export const liftSuspension = (userId) => queueWrite('account.setSuspension', { userId, suspension: null });

export function usePendingSuspension(userId) {
  return usePendingWrites('account.setSuspension').findLast(({ payload }) => payload.userId === userId);
}
