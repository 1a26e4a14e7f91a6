import { savedIdsSchema } from '../domain/favorite';
import { articleSummarySchema } from '../domain/learn';
import { productSchema } from '../domain/product';
import { needsUser } from '../services/outbox/entries';
import { useApiList, useApiQuery } from './useApi';
import { usePendingWrites } from './useOutbox';
import { useSignInGate } from './useSignIn';

const READ = { resource: 'favorites', isPrivate: true, persist: true };
const LISTS = {
  product: { item: productSchema, productsIn: 'items' },
  article: { item: articleSummarySchema },
};

// The latest queued change for each target, newest first.
function usePendingChanges(targetType) {
  const entries = usePendingWrites('favorite.').filter(({ payload }) => payload.targetType === targetType);
  const latest = [...new Map(entries.map((entry) => [entry.subject, entry])).values()].reverse();
  return {
    changes: latest.filter((entry) => !needsUser(entry)).map(({ payload }) => payload),
    stuck: entries.filter(needsUser),
  };
}

const useSavedIds = () => useApiQuery({ ...READ, path: '/favorites', schema: savedIdsSchema });

/** The barcodes of the products that the user has saved. */
export function useSavedBarcodes() {
  const { changes } = usePendingChanges('product');
  const stored = useSavedIds().data?.barcodes ?? [];
  const barcodesOf = (isSaved) =>
    changes.filter((change) => change.isSaved === isSaved).map(({ target }) => target.barcode);
  const removed = barcodesOf(false);
  return [...barcodesOf(true), ...stored.filter((barcode) => !removed.includes(barcode))];
}

/** Whether the user has saved this product or article, and a function that flips it. A guest signs in first. */
export function useFavorite(targetType, target) {
  const gate = useSignInGate();
  const { changes } = usePendingChanges(targetType);
  const saved = useSavedIds();
  const isSaved =
    changes.find(({ targetId }) => targetId === target.id)?.isSaved ??
    saved.data?.[targetType].includes(target.id) ??
    false;

  const payload = { targetType, targetId: target.id, target, isSaved: !isSaved };
  return { isSaved, toggle: () => gate({ write: { command: 'favorite.set', payload } }) };
}

/** The user's saved products or articles with queued changes applied, and the changes that could not be sent. */
export function useFavoriteList(targetType) {
  const query = useApiList({ ...READ, path: `/favorites/${targetType}`, ...LISTS[targetType] });
  const { changes, stuck } = usePendingChanges(targetType);
  const added = changes.filter(({ isSaved }) => isSaved).map(({ target }) => target);
  const unchanged = query.items.filter(({ id }) => !changes.some(({ targetId }) => targetId === id));
  return { query, items: [...added, ...unchanged], stuck };
}
