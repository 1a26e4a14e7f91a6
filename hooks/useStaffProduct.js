import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { z } from 'zod';
import { barcodeKeys } from '../domain/barcode';
import { failsAs } from '../domain/fields';
import { auditEntrySchema, staffProductSchema } from '../domain/moderation';
import { productFields } from '../domain/product';
import { REQUEST_PHOTO_LIMIT } from '../domain/request';
import { t } from '../i18n';
import { returnDraft } from '../services/drafts';
import { showToast, toastError } from '../stores/toast';
import { haptics } from '../utils/haptics';
import { useApiList, useApiQuery } from './useApi';
import { useDraftForm } from './useForms';
import { queueWrite, usePendingWrites } from './useOutbox';
import { filledSlots } from './usePhotos';

const READS = { resource: 'staffProducts', isPrivate: true, refreshOnFocus: true };

export function useStaffProduct(id) {
  const path = `/staff/products/${id}`;
  return useApiQuery({
    ...READS,
    path,
    schema: staffProductSchema,
    productsIn: 'self',
    enabled: Boolean(id),
  });
}

export function useProductHistory(id) {
  return useApiList({ ...READS, path: `/staff/products/${id}/history`, item: auditEntrySchema });
}

/** A product's, or a request's, values for the fields that staff edit. */
export function editableValues({ name, brand, categoryId, ingredients, tags = [] }) {
  return { name, brand, categoryId: categoryId ?? '', ingredients: ingredients ?? '', tags };
}

const hasOneKey = (line) => barcodeKeys(line).length === 1;
const listingSchema = z.object({
  ...productFields,
  barcodes: z
    .array(z.string())
    .transform((lines) => lines.filter((line) => line.trim()))
    .refine((lines) => lines.length > 0 && lines.every(hasOneKey), failsAs('invalid_barcode')),
  imageUrls: z.array(z.string()),
  photos: filledSlots,
  checks: z.array(z.string()),
});
const NEW_PRODUCT = { id: 'new', name: '', brand: '', barcodes: [], imageUrls: [] };

/** The form that edits a `product`, or adds one. `imageUrls` are its pictures to keep, and `photos` are new ones. */
export function useListingForm(product = NEW_PRODUCT) {
  const { id, barcodes, imageUrls } = product;
  const photos = Array(REQUEST_PHOTO_LIMIT).fill(null);
  return useDraftForm(listingSchema, {
    name: `staff-product/${id}`,
    start: { ...editableValues(product), barcodes, imageUrls, photos, checks: [] },
    lists: ['tags', 'barcodes', 'imageUrls'],
    emptiesOnQueue: product === NEW_PRODUCT,
  });
}

/**
 * A moderator's writes of one `command` to one request, product or warning, made from a `useDraftForm` if given.
 * `entry` is the one still in the outbox. `send` calls `onTaken(reply)` or `onRefused()` only while the screen is
 * still in front; `reply` is missing when the write waits on the device.
 */
export function useStaffWrite(command, { id, name, warningId }, form) {
  const entry = usePendingWrites(command).findLast(
    ({ payload }) => payload.id === id && payload.warningId === warningId,
  );
  const isRefused = entry?.state === 'failed';
  const isInFront = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isInFront.current = true;
      return () => (isInFront.current = false);
    }, []),
  );

  async function send(fields, { message, onTaken, onRefused }) {
    const payload = { id, name, warningId, ...fields };
    // A refused write would block this one, so it is replaced. Its text stays in whichever form it came from.
    if (isRefused) returnDraft(entry.id);
    try {
      const { outcome } = await (form?.queue ?? queueWrite)(command, payload, {
        replaces: isRefused && entry.id,
      });
      const { status, reply } = await outcome;
      const isTaken = status !== 'failed';
      haptics[isTaken ? 'success' : 'warning']();
      if (isTaken) showToast(status === 'sent' ? message : t('staff.decision.queued', payload));
      if (isInFront.current) (isTaken ? onTaken : onRefused)?.(reply);
    } catch (error) {
      toastError(error);
    }
  }

  return { entry, send, isUnderWay: Boolean(entry) && !isRefused };
}
