import { useEffect, useState } from 'react';
import { z } from 'zod';
import { reviewFields } from '../domain/review';
import { useSchemaForm } from './useForms';
import { deleteReview, saveReview } from './useReviews';

const formSchema = z.object(reviewFields);

/** A draft is whatever the form held, valid or not. */
export const reviewDraftSchema = z.object({
  stars: reviewFields.stars.nullable(),
  text: z.string(),
  skinType: reviewFields.skinType,
});

const valuesOf = ({ stars = null, text = '', skinType = null }) => ({ stars, text, skinType });

/**
 * The Review Editor's form. It starts from the stored draft or else the user's `own` review, and keeps each change
 * as the draft. `onDone(outcome, 'save' | 'delete')` follows a write that was sent or is waiting.
 */
export function useReviewEditor({ product, own, drafts: { draft, saveDraft, clearDraft }, onDone }) {
  const [isFromDraft, setIsFromDraft] = useState(Boolean(draft));
  const [isUntouched, setIsUntouched] = useState(!draft);
  const [busyWith, setBusyWith] = useState(null);
  const [error, setError] = useState(null);
  const saved = valuesOf(own.review ?? {});
  const form = useSchemaForm(formSchema, { defaultValues: draft ?? saved });
  const { subscribe, reset } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type !== 'change') return;
          setIsUntouched(false);
          saveDraft(values);
        },
      }),
    [subscribe, saveDraft],
  );

  // Until the author changes something, the form follows the server, which may know a newer version.
  const { stars, text, skinType } = saved;
  useEffect(() => {
    if (isUntouched) reset({ stars, text, skinType });
  }, [isUntouched, reset, stars, text, skinType]);

  async function run(action, queue) {
    setBusyWith(action);
    setError(null);
    try {
      const { outcome } = await queue();
      await clearDraft();
      setIsFromDraft(false);
      const ending = await outcome;
      if (ending.status === 'failed') setError(ending.error);
      else onDone(ending, action);
    } catch (failure) {
      setError(failure);
    }
    setBusyWith(null);
  }

  return {
    control: form.control,
    busyWith,
    error,
    isFromDraft,
    save: form.handleSubmit((values) =>
      run('save', () => saveReview({ product, values, seen: own.query.data?.review })),
    ),
    remove: () => run('delete', () => deleteReview(product)),
    async discardDraft() {
      await clearDraft();
      setIsFromDraft(false);
      setIsUntouched(true);
    },
  };
}
