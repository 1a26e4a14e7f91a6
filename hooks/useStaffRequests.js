import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { pageOf } from '../domain/fields';
import {
  judgePhotos,
  photoCheckSchema,
  queueCountsSchema,
  queueItemSchema,
  reasonSchema,
  staffRequestSchema,
} from '../domain/moderation';
import { productFields, productSchema } from '../domain/product';
import { keysOfRequest, listChanges, optionalNote } from '../domain/request';
import { apiQueryOptions } from '../services/queries';
import { useApiList, useApiQuery } from './useApi';
import { useSchemaForm } from './useForms';

const PHOTO_CHECK_TIMEOUT_MS = 45_000;
const SEARCH_RESULTS = 5;
const READS = { resource: 'staffRequests', isPrivate: true };
const productPage = pageOf(productSchema);
const reasonPage = pageOf(reasonSchema);

const requestRead = (id, filters) => ({
  ...READS,
  path: `/staff/requests/${id}`,
  query: filters,
  schema: staffRequestSchema,
});

const photoCheckRead = (id) => ({
  resource: 'photoChecks',
  isPrivate: true,
  path: `/staff/requests/${id}/photo-check`,
  schema: photoCheckSchema,
  timeoutMs: PHOTO_CHECK_TIMEOUT_MS,
  staleTime: 0,
});

export function useRequestQueue(filters) {
  return useApiList({
    ...READS,
    path: '/staff/requests',
    query: filters,
    item: queueItemSchema,
    refreshOnFocus: true,
  });
}

export function useRequestQueueCounts() {
  return useApiQuery({
    ...READS,
    path: '/staff/requests/counts',
    schema: queueCountsSchema,
    refreshOnFocus: true,
  });
}

export function useStaffRequest(id, filters) {
  return useApiQuery({ ...requestRead(id, filters), staleTime: 0 });
}

export const usePhotoCheck = (id) => useApiQuery(photoCheckRead(id));

/** Loads the next request and has its photos read while the moderator is still looking at this one. */
export function useReadAhead(nextId, filters) {
  const reads = nextId ? [requestRead(nextId, filters), photoCheckRead(nextId)] : [];
  useQueries({ queries: reads.map(apiQueryOptions) });
}

/** Products to link a request to: those that `search` finds, or the likely matches when it is empty. */
export function useLinkCandidates(requestId, search) {
  const read = search
    ? {
        resource: 'products',
        path: '/products',
        query: { q: search, verified: false, limit: SEARCH_RESULTS },
      }
    : { ...READS, path: `/staff/requests/${requestId}/matches` };
  return useApiQuery({ ...read, schema: productPage });
}

export function useSavedReasons() {
  const read = { resource: 'reasons', isPrivate: true, path: '/staff/reasons', schema: reasonPage };
  return useApiQuery({ ...read, persist: true }).data?.items ?? [];
}

const formSchema = z.object({ ...productFields, imageUrls: z.array(z.string()), note: optionalNote });

/** A product's, or a request's, values for the fields that staff edit. */
export function editableValues({ name, brand, categoryId, ingredients, tags = [] }) {
  return { name, brand, categoryId: categoryId ?? '', ingredients: ingredients ?? '', tags };
}

/**
 * What approving a request would do: the `barcode` kept, the `target` product (null for a new one) and the form
 * of corrections. `toBody(values)` sends a linked product only what was changed, so that it overwrites no more.
 */
export function useApproval(request) {
  const keys = keysOfRequest(request);
  const photoCheck = usePhotoCheck(request.id);
  const finding = photoCheck.data && judgePhotos(photoCheck.data.photos, keys);
  const [chosenBarcode, chooseBarcode] = useState(null);
  const [linked, link] = useState(null);

  const confirmedBarcode = finding?.verdict === 'confirmed' ? finding.barcode : null;
  const barcode = keys.length === 1 ? keys[0] : (chosenBarcode ?? confirmedBarcode);
  const holder = request.listings.find((listing) => listing.barcode === barcode);
  const target = holder ?? linked;
  const original = editableValues(target ?? request);
  const form = useSchemaForm(formSchema, { values: { ...original, imageUrls: [], note: '' } });

  function toBody({ note, imageUrls: published, ...fields }) {
    const changes = listChanges(original, fields, Object.keys(fields));
    const corrections = target ? Object.fromEntries(changes.map(({ field, to }) => [field, to])) : fields;
    const product = { ...corrections, imageUrls: request.photoUrls.filter((url) => published.includes(url)) };
    return { version: request.version, note, barcode, productId: target?.id ?? null, product };
  }

  return { form, photoCheck, finding, barcode, chooseBarcode, holder, target, link, toBody };
}
