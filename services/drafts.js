import { create } from 'zustand';
import { draftSchema } from '../domain/draft';
import { createLogger } from '../utils/logger';
import { ownerKey, readStored, removeStored, storedKeys, writeStored } from './storage';

const log = createLogger('drafts');
// Version 0.1 named a reply to a moderator after the request's version as well as its id.
const OLD_REPLY_NAME = /request\/reply\/([\w-]+)\/\d{1,9}$/;

/** Every draft on this device by its storage key. They are loaded at start-up, so no form has to wait for one. */
export const useDraftStore = create(() => ({}));

export const draftKey = (ownerId, name) => ownerKey(ownerId, `draft/${name}`);

export async function loadDrafts() {
  const keys = (await storedKeys()).filter((key) => key.split('/')[2] === 'draft');
  const pairs = await Promise.all(keys.map(async (key) => [key, await readStored(key, draftSchema)]));
  const drafts = pairs.filter(([, draft]) => draft);
  useDraftStore.setState(Object.fromEntries(drafts), true);

  for (const [key, draft] of drafts.filter(([name]) => OLD_REPLY_NAME.test(name))) {
    await saveDraft(key.replace(OLD_REPLY_NAME, 'request/$1/edit'), draft);
    await saveDraft(key, null);
  }
}

/** Keeps a draft, or removes it when given null. If the disk is full, it still lasts until the app closes. */
export function saveDraft(key, draft) {
  const { [key]: former, ...others } = useDraftStore.getState();
  useDraftStore.setState(draft ? { ...others, [key]: draft } : others, true);
  const saving = draft ? writeStored(key, draft) : removeStored(key);
  return saving.catch((error) => log.error('A draft could not be saved', error));
}

const findDrafts = (isWanted) =>
  Object.entries(useDraftStore.getState()).filter(([key, draft]) => isWanted(key, draft));

const removeDrafts = (isUnwanted) => Promise.all(findDrafts(isUnwanted).map(([key]) => saveDraft(key, null)));

export const removeDraftsOf = (ownerId) => removeDrafts((key) => key.startsWith(draftKey(ownerId, '')));

/** Removes the drafts whose write is no longer among the outbox's `entries`: it was sent, replaced or discarded. */
export const removeFinishedDrafts = (entries) =>
  removeDrafts((key, { isQueued, writeId }) => isQueued && !entries.some(({ id }) => id === writeId));

/** Gives a draft back to its form after the server refused its write. */
export function returnDraft(writeId) {
  for (const [key, draft] of findDrafts((_, other) => other.writeId === writeId)) {
    saveDraft(key, { ...draft, isQueued: false });
  }
}

// A form that edits a queued write ends its draft's name with the write's id.
const edits = (writeId) => (key, draft) => key.endsWith(`/${writeId}`) && !draft.isQueued;

export const hasUnfinishedEdit = (writeId) => findDrafts(edits(writeId)).length > 0;
export const removeUnfinishedEdit = (writeId) => removeDrafts(edits(writeId));
