// What a person leaves on the device is of two kinds.
// - Their work: drafts, unsent writes and the photos of both. It is stored under their account's id, and waits for
//   them if their session ends.
// - Their traces: scans, searches, saved pages, pictures and choices. These belong to the device's holder, the
//   account that signed in last. A guest's traces pass to the first account that signs in.
// Only this module erases either.
import { z } from 'zod';
import { deletionStateSchema } from '../domain/profile';
import { usePreferences } from '../stores/preferences';
import { useWantedReport } from '../stores/report';
import { useHolder, useSessionStore } from '../stores/session';
import { createLogger } from '../utils/logger';
import { callApi } from './api';
import { onWake } from './connection';
import { getOutbox } from './outbox';
import { removePhotosOf } from './photos/kept';
import { clearPictureCache } from './pictureCache';
import { savePreferences } from './preferences';
import { ownerOfQuery, queryClient } from './queries';
import { forgetQueries } from './queryCache';
import { endScan } from './scanner/currentScan';
import { clearHistory } from './scanner/history';
import { clearSession } from './session';
import { readStored, removeStored, removeStoredOf, storedKeys, writeStored } from './storage';

const log = createLogger('personal data');

// `isLeaving` marks an erasure that has begun, so that the next start can finish it.
const HOLDER_KEY = 'holder';
const holderSchema = z.object({ id: z.string(), isLeaving: z.boolean().optional() });

function setHolder(holder) {
  useHolder.setState({ holder });
  return (holder ? writeStored(HOLDER_KEY, holder) : removeStored(HOLDER_KEY)).catch(log.error);
}

// These reads are the same for everyone, and let the next person start offline.
const IMPERSONAL_PATHS = ['/config', '/categories', '/rails', '/articles', '/videos', '/sellers'];

const isPrivate = (query) => ![undefined, null, 'guest'].includes(ownerOfQuery(query));

function isTrace(query) {
  const path = String(query.queryKey[1]);
  const isImpersonal = IMPERSONAL_PATHS.includes(path) && query.meta?.persist && !isPrivate(query);
  return path.startsWith('/') && !isImpersonal;
}

/** Waits for every erasure, since one that fails must not spare the others. Resolves to whether all worked. */
async function finishAll(erasures) {
  const failures = (await Promise.allSettled(erasures)).filter(({ status }) => status === 'rejected');
  for (const { reason } of failures) log.error('Something could not be erased', reason);
  return failures.length === 0;
}

async function eraseWork(userId) {
  await getOutbox().forget(userId);
  // Version 0.1 kept the id of an account under the last key while it was being deleted.
  await Promise.all([removeStoredOf(userId), removePhotosOf(userId), removeStored('unansweredDeletion')]);
}

function eraseTraces() {
  endScan();
  useWantedReport.setState({ wanted: null });
  const erasures = [
    forgetQueries(isTrace),
    clearHistory(),
    clearPictureCache(),
    savePreferences({ region: null }),
  ];
  useHolder.setState(({ erasures: count }) => ({ erasures: count + 1 }));
  return finishAll(erasures);
}

/** Ends the session and erases the person's work and traces. */
export async function erasePerson(userId) {
  await setHolder({ id: userId, isLeaving: true });
  const isSignedOut = await finishAll([clearSession()]);
  const [isWorkErased, areTracesErased] = await Promise.all([finishAll([eraseWork(userId)]), eraseTraces()]);
  if (isSignedOut && isWorkErased && areTracesErased) await setHolder(null);
}

/** Makes the device this account's, erasing the traces of any other. Call it before their session begins. */
export async function handOverTo(userId) {
  const { holder } = useHolder.getState();
  if (holder?.id === userId && !holder.isLeaving) return;
  if (holder) await eraseTraces();
  await setHolder({ id: userId });
}

/** For start-up, once the session, the saved reads and the outbox have loaded. */
export async function loadHolder() {
  const { user } = useSessionStore.getState();
  const privateRead = queryClient.getQueryCache().getAll().find(isPrivate);
  const stored = await readStored(HOLDER_KEY, holderSchema);
  useHolder.setState({ holder: stored });

  if (stored?.isLeaving) return erasePerson(stored.id);
  if (user) {
    // Version 0.1 kept a copy of the account's region, which must not pass for a guest's choice.
    if (usePreferences.getState().region) await savePreferences({ region: null }).catch(log.error);
    return handOverTo(user.id);
  }
  // Version 0.1 named no holder, and iCloud may have restored its saved reads to a new phone.
  if (privateRead)
    await Promise.all([setHolder(stored ?? { id: ownerOfQuery(privateRead) }), forgetQueries(isPrivate)]);
}

/** Whether the server says that this account has been deleted. False when it cannot be asked. */
export const isAccountDeleted = (userId) =>
  callApi(`/users/${userId}/deletion`, { schema: deletionStateSchema }).then(
    ({ deleted }) => deleted,
    () => false,
  );

async function eraseDeletedAccounts() {
  const holderId = () => useHolder.getState().holder?.id;
  const ownerIds = (await storedKeys()).flatMap((key) => key.match(/^owner\/([^/]+)/)?.[1] ?? []);
  for (const id of new Set([holderId(), ...ownerIds])) {
    const isAbsent =
      id && id !== useSessionStore.getState().user?.id && !useHolder.getState().holder?.isLeaving;
    if (isAbsent && (await isAccountDeleted(id))) await (id === holderId() ? erasePerson(id) : eraseWork(id));
  }
}

/**
 * When a session ends by itself, its private reads go at once. The rest goes if the server says that the account was
 * deleted, as from another phone. Returns a function that stops.
 */
export function watchEndedSessions() {
  const check = () => eraseDeletedAccounts().catch(log.error);
  check();
  const stops = [
    onWake(check),
    useSessionStore.subscribe(({ user }, before) => {
      if (before.user && !user) forgetQueries(isPrivate).then(check);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
