import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { savedIdsSchema } from '../domain/favorite';
import { articleSummarySchema } from '../domain/learn';
import { PAGE_LIMIT } from '../domain/limits';
import { productSchema } from '../domain/product';
import { needsUser } from '../services/outbox/entries';
import { apiQueryOptions } from '../services/queries';
import { KEPT_PAGES, startFromSavedList } from '../services/queryCache';
import { findCachedProduct, keepProduct } from '../services/scanner/products';
import { useApiList, useApiQuery } from './useApi';
import { articleSpec } from './useLearn';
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

  function toggle() {
    // A search's results are not saved, so a product hearted there gets a page of its own.
    const cached = targetType === 'product' && !isSaved && findCachedProduct(target.id);
    if (cached) keepProduct(cached.product);
    const payload = { targetType, targetId: target.id, target, isSaved: !isSaved };
    return gate({ write: { command: 'favorite.set', payload } });
  }
  return { isSaved, toggle };
}

// Reads on by itself, as far as the device keeps a list.
function useSavedList(targetType) {
  const path = `/favorites/${targetType}`;
  const list = LISTS[targetType];
  const query = useApiList({
    ...READ,
    ...list,
    ...startFromSavedList(path, list.item),
    path,
    query: { limit: PAGE_LIMIT },
  });
  const { hasNextPage, isFetching, isError, data, fetchNextPage } = query;
  const wantsMore = hasNextPage && !isFetching && !isError && data.pages.length < KEPT_PAGES;
  const pageCount = data?.pages.length;
  useEffect(() => {
    if (wantsMore) fetchNextPage({ cancelRefetch: false });
  }, [wantsMore, pageCount, fetchNextPage]);
  return query;
}

const isMissing = ({ state }) => state.data === undefined;

/**
 * Keeps the user's favorites on the device from any screen: the hearts, both lists and each article's text.
 * A product's page opens from its list.
 */
export function useKeepFavorites() {
  useSavedIds();
  useSavedList('product');
  useQueries({
    queries: useSavedList('article').items.map(({ id }) => ({
      ...apiQueryOptions(articleSpec(id)),
      refetchOnMount: false,
      refetchOnReconnect: isMissing,
      refetchOnWindowFocus: isMissing,
    })),
  });
}

/** The user's saved products or articles with queued changes applied, and the changes that could not be sent. */
export function useFavoriteList(targetType) {
  const query = useSavedList(targetType);
  const { changes, stuck } = usePendingChanges(targetType);
  const added = changes.filter(({ isSaved }) => isSaved).map(({ target }) => target);
  const unchanged = query.items.filter(({ id }) => !changes.some(({ targetId }) => targetId === id));
  return { query, items: [...added, ...unchanged], stuck };
}
