import { keepPreviousData, useQueries } from '@tanstack/react-query';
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
import { draftKey, useDraftStore } from '../services/drafts';
import { apiQueryOptions } from '../services/queries';
import { useApiList, useApiQuery } from './useApi';
import { useDraftForm } from './useForms';
import { useSession } from './useSession';
import { editableValues, useStaffProduct } from './useStaffProduct';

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
  // Changing the filters changes only what comes next, so the request stays on screen meanwhile.
  return useApiQuery({ ...requestRead(id, filters), staleTime: 0, placeholderData: keepPreviousData });
}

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
  return useApiQuery({ ...read, schema: productPage, productsIn: 'items' });
}

export function useSavedReasons() {
  const read = { resource: 'reasons', isPrivate: true, path: '/staff/reasons', schema: reasonPage };
  return useApiQuery({ ...read, persist: true }).data?.items ?? [];
}

const texts = z.array(z.string());
const formSchema = z.object({
  barcode: z.string(),
  ...productFields,
  imageUrls: texts,
  checks: texts,
  note: optionalNote,
});

/**
 * What approving a request would do. Its `target` is the `holder` of the barcode, else the `linked` product, else
 * nothing, for a new one. The form starts from the target, with the sender's answers where that has none.
 * `toBody(values)` sends a target only what differs from it.
 */
export function useApproval(request) {
  const keys = keysOfRequest(request);
  const photoCheck = useApiQuery(photoCheckRead(request.id));
  const reading = photoCheck.data && judgePhotos(photoCheck.data.photos, keys);
  const confirmedBarcode = reading?.finding === 'confirmed' ? reading.barcode : null;
  const likelyBarcode = keys.length === 1 ? keys[0] : confirmedBarcode;

  // These two choices decide what the rest of the form starts from, so they are read before it is built.
  const name = `staff-request/${request.id}`;
  const key = draftKey(useSession().user?.id, name);
  const { barcode = likelyBarcode, linkedId } = useDraftStore((drafts) => drafts[key]?.typed) ?? {};
  const holder = request.listings.find((listing) => listing.barcode === barcode);
  const linked = useStaffProduct(holder ? null : linkedId);
  const target = holder ?? linked.data;

  const listed = editableValues(target ?? request);
  const form = useDraftForm(formSchema, {
    name,
    lists: ['tags'],
    start: {
      ...listed,
      brand: listed.brand || request.brand,
      categoryId: listed.categoryId || (request.categoryId ?? ''),
      barcode: likelyBarcode,
      linkedId: null,
      imageUrls: [],
      checks: [],
      note: '',
      rejectNote: null,
      askNote: null,
    },
  });

  function toBody({ barcode: keptBarcode, note, checks, imageUrls: published, ...fields }) {
    const changes = listChanges(listed, fields, Object.keys(fields));
    const corrections = target ? Object.fromEntries(changes.map(({ field, to }) => [field, to])) : fields;
    return {
      version: request.version,
      note,
      checks,
      barcode: keptBarcode,
      productId: target?.id ?? null,
      productVersion: target?.version,
      product: { ...corrections, imageUrls: request.photoUrls.filter((url) => published.includes(url)) },
    };
  }

  const isReady = !linkedId || Boolean(target);
  return { form, photoCheck, reading, holder, linkedId, linked, target, isReady, toBody };
}
