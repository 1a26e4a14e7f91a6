import { useNavigation } from 'expo-router';
import { z } from 'zod';
import { printedBarcode } from '../domain/barcode';
import { REQUEST_PHOTO_LIMIT, optionalNote, photoList, submissionFields } from '../domain/request';
import { describeError } from '../i18n';
import { haptics } from '../utils/haptics';
import { useDraftForm } from './useForms';
import { filledSlots, usePhotoSlots } from './usePhotos';

const formSchema = z.object({
  ...submissionFields,
  photos: filledSlots.pipe(photoList(z.string())),
  reply: optionalNote,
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

function toFormValues({ barcode = '', name = '', brand = '', categoryId, reply, photos = [] }) {
  const slots = Array.from({ length: REQUEST_PHOTO_LIMIT }, (_, slot) => photos[slot] ?? null);
  return { barcode, name, brand, categoryId: categoryId ?? '', reply: reply ?? '', photos: slots };
}

/**
 * The Submission Form's state. `queue(values, form)` puts the values in the outbox, or returns nothing to stay.
 * `onQueued({ entry, ...outcome })` then leaves the screen, unless the shopper has left it already.
 */
export function useSubmissionForm({ draftName, start, queue, onQueued }) {
  const navigation = useNavigation();
  const form = useDraftForm(formSchema, {
    name: draftName,
    start: toFormValues(start),
    emptiesOnQueue: true,
  });
  const photoSlots = usePhotoSlots({ form });

  async function send(values) {
    // The scanner's symbology describes the digits that it read, not corrected ones.
    const symbology = values.barcode === start.barcode ? start.symbology : undefined;
    try {
      const queued = await queue({ ...values, symbology }, form);
      if (!queued) return;
      const outcome = await queued.outcome;
      if (!navigation.isFocused()) return;
      haptics[outcome.status === 'failed' ? 'warning' : 'success']();
      onQueued({ entry: queued.entry, ...outcome });
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  }

  const startOver = () => Promise.all([photoSlots.deleteFiles(), form.draft.discard()]);
  return { form, photoSlots, startOver, send };
}
