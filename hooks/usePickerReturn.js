import { z } from 'zod';
import { useDraft } from './useDraft';

const addressSchema = z.object({ pathname: z.string(), params: z.record(z.string(), z.string()) });

/**
 * The form to go back to if Android closes the app behind the photo picker. It is stored only while a picker
 * is open, so an `address` at start-up means that this happened.
 */
export function usePickerReturn() {
  const { draft, saveDraft, clearDraft } = useDraft('picker-return', addressSchema);
  return { address: draft, remember: saveDraft, forget: clearDraft };
}
