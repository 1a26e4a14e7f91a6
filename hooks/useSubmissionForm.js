import { useEffect, useState } from 'react';
import { z } from 'zod';
import { printedBarcode } from '../domain/barcode';
import { REQUEST_PHOTO_LIMIT, optionalNote, photoList, submissionFields } from '../domain/request';
import { describeError } from '../i18n';
import { haptics } from '../utils/haptics';
import { useSchemaForm } from './useForms';
import { usePhotoSlots } from './usePhotos';

const slots = z.array(z.string().nullable());
const formSchema = z.object({
  ...submissionFields,
  photos: slots.transform((photos) => photos.filter(Boolean)).pipe(photoList(z.string())),
  reply: optionalNote,
});

/** The form as it is kept between restarts: anything typed so far, valid or not. */
export const submissionDraftSchema = z.object({
  barcode: z.string(),
  name: z.string(),
  brand: z.string(),
  categoryId: z.string(),
  reply: z.string(),
  photos: slots.length(REQUEST_PHOTO_LIMIT),
});

/** An existing request as the starting point of a form. */
export function submissionOf({ barcode, symbology, name, brand, categoryId, photoUrls }) {
  return {
    barcode: printedBarcode(barcode, symbology),
    symbology,
    name,
    brand,
    categoryId,
    photos: photoUrls,
  };
}

function toFormValues({ barcode = '', name = '', brand = '', categoryId, reply = '', photos = [] }) {
  const filled = Array.from({ length: REQUEST_PHOTO_LIMIT }, (_, slot) => photos[slot] ?? null);
  return { barcode, name, brand, categoryId: categoryId ?? '', reply, photos: filled };
}

/**
 * The Submission Form's state, starting from a stored `draft` or else from `start`, and saved on every change.
 * `queue(values, form)` puts it in the outbox, or returns false to stay; `onQueued` then leaves the screen.
 */
export function useSubmissionForm({ start, stored: { draft, saveDraft, clearDraft }, queue, onQueued }) {
  const form = useSchemaForm(formSchema, { defaultValues: draft ?? toFormValues(start) });
  const photoSlots = usePhotoSlots({ form, borrowed: start.photos ?? [] });
  const [isRestored, setIsRestored] = useState(Boolean(draft));
  const [failure, setFailure] = useState(null);
  const { watch } = form;

  useEffect(() => watch((values, { name }) => name && saveDraft(values)).unsubscribe, [watch, saveDraft]);

  async function send(values) {
    // The scanner's symbology describes the digits that it read, not corrected ones.
    const symbology = values.barcode === start.barcode ? start.symbology : undefined;
    setFailure(null);
    try {
      if ((await queue({ ...values, symbology }, form)) === false) return;
    } catch (error) {
      setFailure(describeError(error));
      return;
    }
    haptics.success();
    onQueued();
    await clearDraft();
  }

  async function startOver() {
    const deleting = photoSlots.deleteFiles();
    form.reset(toFormValues(start));
    setIsRestored(false);
    await Promise.all([clearDraft(), deleting]);
  }

  return { form, photoSlots, isRestored, failure, startOver, send };
}
