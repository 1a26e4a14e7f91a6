import { useEffect } from 'react';
import { PAGE_LIMIT } from '../domain/limits';
import { hiddenReviewerSchema } from '../domain/review';
import { useApiList } from './useApiQuery';
import { usePendingWrites } from './useOutbox';
import { useSignInGate } from './useSignInGate';

/** Everybody whose reviews the user has hidden, with changes that are not yet sent already applied. */
export function useHiddenReviewers() {
  const query = useApiList({
    resource: 'hiddenReviewers',
    path: '/me/hidden-reviewers',
    query: { limit: PAGE_LIMIT },
    item: hiddenReviewerSchema,
    isPrivate: true,
    persist: true,
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  // Review lists are filtered by this one, so it has to be whole.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const reviewers = new Map(query.items.map((reviewer) => [reviewer.id, reviewer]));
  for (const { payload } of usePendingWrites('reviewer.')) {
    if (payload.isHidden) reviewers.set(payload.reviewer.id, payload.reviewer);
    else reviewers.delete(payload.reviewer.id);
  }
  return { query, reviewers: [...reviewers.values()] };
}

/** `(reviewer, isHidden)`: hides or shows a person's reviews, after sign-in for a guest. */
export function useSetReviewerHidden() {
  const gate = useSignInGate();
  return (reviewer, isHidden) =>
    gate({ write: { command: 'reviewer.setHidden', payload: { reviewer, isHidden } } });
}
