import { zodResolver } from '@hookform/resolvers/zod';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { applyDraft, changeDraft, isSameValue } from '../domain/draft';
import { describeError, t } from '../i18n';
import { draftKey, saveDraft, useDraftStore } from '../services/drafts';
import { needsUser } from '../services/outbox/entries';
import { useOutboxStore } from '../stores/outbox';
import { queueWrite } from './useOutbox';
import { useSession } from './useSession';

function describeIssue({ code, origin, input, minimum, maximum, params }) {
  const isList = origin === 'array';
  if (!input) return t(code === 'invalid_value' ? 'errors.field.choose' : 'errors.field.required');
  if (params?.code) return describeError(params);
  if (origin === 'number') return t('errors.field.choose');
  if (code === 'too_small')
    return t(isList ? 'errors.field.tooFew' : 'errors.field.tooShort', { count: minimum });
  if (code === 'too_big')
    return t(isList ? 'errors.field.tooMany' : 'errors.field.tooLong', { count: maximum });
  return t('errors.field.invalid');
}

/** A form checked by the same schema as the server's, with each problem put as a sentence. */
export function useSchemaForm(schema, options) {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), ...options });
}

/** Whether the user has a draft of this name. */
export function useHasDraft(name) {
  const key = draftKey(useSession().user?.id, name);
  return useDraftStore((drafts) => key in drafts);
}

const writeOf = (draft, entries) => entries.find(({ id }) => id === draft?.writeId);

/**
 * A form that never loses what was typed. It shows `start`, the record as it now stands, under a draft of the
 * fields that the user changed. The draft is kept on the device under `name` until the server accepts the write
 * that `form.queue` made of it, or the user discards either.
 *
 * `lists` names array fields in which a colleague's additions and removals are merged with the user's.
 * `emptiesOnQueue` is for a form that writes something new each time; its text comes back if the write is refused.
 *
 *   const form = useDraftForm(schema, { name: `review/${id}`, start: { stars, text } });
 *   const save = form.handleSubmit((review) => form.queue('review.save', { productId, review }));
 *
 * `form.draft` has `changed` and `conflicts` (see `applyDraft`), `isEdited` (on this visit), `isRestored` (from an
 * earlier one), `isQueued` and `discard()`.
 */
export function useDraftForm(schema, { name, start, lists, emptiesOnQueue = false, ...options }) {
  const key = draftKey(useSession().user?.id, name);
  const stored = useDraftStore((drafts) => drafts[key]);
  const isRefused = useOutboxStore(({ entries }) => needsUser(writeOf(stored, entries) ?? {}));
  const [editedKey, setEditedKey] = useState(null);

  const isUnderWay = (draft) => Boolean(draft?.isQueued) && !isRefused;
  const shown = (draft) => (emptiesOnQueue && isUnderWay(draft) ? undefined : draft);
  const { values, changed, conflicts } = applyDraft(start, shown(stored), lists);
  const form = useSchemaForm(schema, { defaultValues: values, ...options });
  const { subscribe, clearErrors } = form;

  // Events read the store itself, which is ahead of the last render while someone types.
  const currentDraft = () => shown(useDraftStore.getState()[key]);
  const currentValues = () => applyDraft(start, currentDraft(), lists).values;

  const keepChange = useEffectEvent((field) => {
    const value = form.getValues(field);
    if (!(field in start) || isSameValue(value, currentValues()[field])) return;
    setEditedKey(key);
    saveDraft(key, changeDraft(currentDraft(), { name: field, value, start }));
  });
  useLayoutEffect(
    () =>
      subscribe({ formState: { values: true }, callback: (event) => keepChange(event.name?.split('.')[0]) }),
    [subscribe],
  );

  const showValues = useEffectEvent(() => {
    for (const [field, value] of Object.entries(currentValues())) {
      if (isSameValue(value, form.getValues(field))) continue;
      form.setValue(field, value);
      clearErrors(field);
    }
  });
  const valuesText = JSON.stringify(values);
  const { isSubmitting } = form.formState;
  useLayoutEffect(() => {
    if (!isSubmitting) showValues();
  }, [valuesText, isSubmitting]);

  /** `queueWrite` for this form. It replaces a write of the same draft that the server refused. */
  async function queue(command, payload, { replaces = isRefused ? stored.writeId : undefined } = {}) {
    const draft = currentDraft();
    const queued = await queueWrite(command, payload, { replaces });
    if (draft) await saveDraft(key, { ...draft, writeId: queued.entry.id, isQueued: true });
    return queued;
  }

  const isQueued = isUnderWay(stored);
  const isEdited = editedKey === key;
  const isRestored = changed.length > 0 && !isEdited && !stored.isQueued;
  const discard = () => saveDraft(key, null);
  return { ...form, queue, draft: { changed, conflicts, isEdited, isRestored, isQueued, discard } };
}
