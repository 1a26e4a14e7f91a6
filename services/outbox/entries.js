import { z } from 'zod';
import { WRITE_STALE_MS } from '../../domain/limits.js';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** An entry as it is kept on the device. */
export const recordSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  position: z.number(),
  command: z.string(),
  subject: z.string(),
  payload: z.unknown(),
  createdAt: z.string(),
  confirmedAt: z.string(),
  uploads: z.record(z.string(), z.string()),
  refusal: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }).nullable(),
});

/** Doubles with each try, and is spread at random so that phones do not all come back together. */
export function backoffMs(tries, random) {
  return Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), LONGEST_RETRY_MS) * (0.5 + random() / 2);
}

/**
 * 'sent', 'sending', 'failed' (refused, until edited or discarded), 'held' (being edited), 'stale' (until
 * confirmed) or 'waiting'.
 */
export function stateOf({ record, isSending, isSent, isHeld }, nowMs) {
  if (isSent) return 'sent';
  if (isSending) return 'sending';
  if (record.refusal) return 'failed';
  if (isHeld) return 'held';
  return nowMs - Date.parse(record.confirmedAt) > WRITE_STALE_MS ? 'stale' : 'waiting';
}

/** Whether an entry, as screens see it, goes nowhere until the user edits, confirms or discards it. */
export const needsUser = ({ state }) => state === 'failed' || state === 'stale';

/** Entries that need the user, although a later one already says what the user now wants. */
export function findSuperseded(entries, commands, nowMs) {
  const replaces = ({ record: later }, { record }) =>
    commands[later.command].replacesEarlier &&
    later.ownerId === record.ownerId &&
    later.subject === record.subject;
  return entries.filter(
    (entry, index) =>
      needsUser({ state: stateOf(entry, nowMs) }) &&
      entries.slice(index + 1).some((later) => replaces(later, entry)),
  );
}

/** An owner's entries that are first in line for their subject. */
export function frontOfEachSubject(entries, ownerId) {
  const subjects = new Set();
  return entries.filter(({ record, isSent }) => {
    if (isSent || record.ownerId !== ownerId || subjects.has(record.subject)) return false;
    return subjects.add(record.subject);
  });
}

/** An entry as screens see it. */
export function presentEntry(entry, nowMs) {
  const { id, ownerId, command, subject, payload, createdAt, uploads, refusal } = entry.record;
  return {
    id,
    ownerId,
    command,
    subject,
    payload,
    createdAt,
    state: stateOf(entry, nowMs),
    error: refusal ?? entry.setback ?? null,
    mayHaveArrived: Boolean(entry.mayHaveArrived) && !refusal,
    uploaded: Object.keys(uploads).length,
    photoNames: entry.photoNames,
    photoCount: entry.photoNames.length,
    reply: entry.reply,
  };
}
