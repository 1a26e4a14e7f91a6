import { useOutboxStore } from '../../stores/outbox';
import { useSessionStore } from '../../stores/session';
import { createLogger } from '../../utils/logger';
import { callApi } from '../api';
import { onWake } from '../connection';
import {
  hasUnfinishedEdit,
  loadDrafts,
  removeDraftsOf,
  removeFinishedDrafts,
  removeUnfinishedEdit,
  returnDraft,
} from '../drafts';
import { newId } from '../ids';
import { photoForm, removePhoto } from '../photos/kept';
import { refreshResources } from '../queries';
import { ownerKey, readStored, removeStored, storedKeys, writeStored } from '../storage';
import { commands } from './commands';
import { createOutbox } from './createOutbox';
import { recordSchema } from './entries';

const log = createLogger('outbox');
const doneListeners = new Set();
let outbox;

const keyOf = ({ ownerId, id }) => ownerKey(ownerId, `outbox/${id}`);

const records = {
  async loadAll() {
    await loadDrafts();
    const keys = (await storedKeys()).filter((key) => key.split('/')[2] === 'outbox');
    return (await Promise.all(keys.map((key) => readStored(key, recordSchema)))).filter(Boolean);
  },
  save: (record) => writeStored(keyOf(record), record),
  remove: (record) => Promise.all([removeStored(keyOf(record)), removeUnfinishedEdit(record.id)]),
};

const clock = {
  now: () => Date.now(),
  after(milliseconds, action) {
    const timer = setTimeout(action, milliseconds);
    return () => clearTimeout(timer);
  },
};

export const getOutbox = () => outbox;

/** Calls `listener` whenever a write is sent, settled or refused. Returns a function that stops. */
export function onWriteDone(listener) {
  doneListeners.add(listener);
  return () => doneListeners.delete(listener);
}

/** Starts the outbox on this device's storage. Returns a function that stops it. */
export function startOutbox() {
  const started = createOutbox({
    commands,
    records,
    photos: { form: photoForm, remove: removePhoto },
    hasUnfinishedEdit,
    callApi,
    getSession: useSessionStore.getState,
    refresh: refreshResources,
    clock,
    random: Math.random,
    newId,
    onChange(entries) {
      useOutboxStore.setState({ entries });
      removeFinishedDrafts(entries);
    },
    onDone(ending) {
      if (ending.status === 'settled') returnDraft(ending.entry.id);
      for (const listener of doneListeners) listener(ending);
    },
    onError: (error) => log.error('A queued write hit a device error', error),
  });
  outbox = {
    ...started,
    forget: (ownerId) => Promise.all([started.forget(ownerId), removeDraftsOf(ownerId)]),
  };
  const { wake, stop } = outbox;
  const stops = [
    stop,
    onWake(wake),
    useSessionStore.subscribe((session, before) => session.token !== before.token && wake()),
  ];
  return () => stops.forEach((stopOne) => stopOne());
}
