import { createTurns } from '../turns.js';

/**
 * The outbox's entries, in order, each backed by one record on the device. Changes take turns and start
 * only after loading, and each reaches the disk before the list shows it.
 */
export function createShelf({ commands, records, photos, onChange }) {
  let entries = [];

  // The subject is worked out afresh, so that a later release can group its commands differently.
  function toEntry(record) {
    const command = commands[record.command];
    return {
      record: { ...record, subject: command.subject(record.payload) },
      tries: 0,
      photoNames: command.photos?.(record.payload) ?? [],
    };
  }

  // A record whose command or payload this release cannot read is left on the device for one that can.
  function restore(record) {
    try {
      return [{ ...toEntry(record), mayHaveArrived: true }];
    } catch {
      return [];
    }
  }

  const takeTurn = createTurns();
  const inTurn = (change) => takeTurn(() => change().finally(onChange));

  const loaded = inTurn(async () => {
    const stored = await records.loadAll();
    entries = stored.sort((a, b) => a.position - b.position).flatMap(restore);
  });

  async function erase(entry) {
    entry.isRemoved = true;
    await records.remove(entry.record);
    const inUse = entries.flatMap((other) => (other.isRemoved ? [] : other.photoNames));
    await Promise.all(entry.photoNames.filter((name) => !inUse.includes(name)).map(photos.remove));
  }

  function hide(entry) {
    entries = entries.filter((other) => other !== entry);
  }

  async function remove(isUnwanted) {
    for (const entry of entries.filter(isUnwanted)) {
      hide(entry);
      await erase(entry);
    }
  }

  return {
    loaded,
    all: () => entries,

    /** Adds a record, then removes the entries that it makes needless. */
    add: (fields, isReplaced) =>
      inTurn(async () => {
        const position = (entries.at(-1)?.record.position ?? 0) + 1;
        const entry = toEntry({ ...fields, position });
        await records.save(entry.record);
        entries = [...entries, entry];
        await remove((other) => other !== entry && isReplaced(other));
        return entry;
      }),

    update: (entry, changes) =>
      inTurn(async () => {
        if (entry.isRemoved) return;
        const record = { ...entry.record, ...changes };
        await records.save(record);
        entry.record = record;
      }),

    /** Takes a finished entry off the device. It stays in the list until `remove`. */
    erase: (entry) => inTurn(() => erase(entry)),
    remove: (isUnwanted) => inTurn(() => remove(isUnwanted)),
  };
}
