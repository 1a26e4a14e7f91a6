import { useOutboxStore } from '../../stores/outbox';
import { useSessionStore } from '../../stores/session';
import { createLogger } from '../../utils/logger';
import { callApi } from '../api';
import { onWake } from '../connection';
import { newId } from '../ids';
import { photoForm, removePhoto } from '../photos/kept';
import { refreshResources } from '../queries';
import { ownerKey, readStored, removeStoredWhere, storedKeys, writeStored } from '../storage';
import { commands } from './commands';
import { createOutbox } from './createOutbox';
import { recordSchema } from './entries';

const log = createLogger('outbox');
const doneListeners = new Set();
let outbox;

const keyOf = ({ ownerId, id }) => ownerKey(ownerId, `outbox/${id}`);

const records = {
  async loadAll() {
    const keys = (await storedKeys()).filter((key) => key.split('/')[2] === 'outbox');
    return (await Promise.all(keys.map((key) => readStored(key, recordSchema)))).filter(Boolean);
  },
  save: (record) => writeStored(keyOf(record), record),
  // The key of a draft that edits an entry also ends with its id, and nothing can open that draft afterwards.
  remove: ({ id }) => removeStoredWhere((key) => key.endsWith(`/${id}`)),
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
  outbox = createOutbox({
    commands,
    records,
    photos: { form: photoForm, remove: removePhoto },
    callApi,
    getSession: useSessionStore.getState,
    refresh: refreshResources,
    clock,
    random: Math.random,
    newId,
    onChange: (entries) => useOutboxStore.setState({ entries }),
    onDone: (ending) => doneListeners.forEach((listener) => listener(ending)),
    onError: (error) => log.error('A queued write hit a device error', error),
  });
  const { wake, stop } = outbox;
  const stops = [
    stop,
    onWake(wake),
    useSessionStore.subscribe((session, before) => session.token !== before.token && wake()),
  ];
  return () => stops.forEach((stopOne) => stopOne());
}
