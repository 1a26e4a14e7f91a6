import pLimit from 'p-limit';

/**
 * The outbox's entries, in order, each backed by one record on the device. Changes run one at a time, after
 * loading, and each reaches the disk before the list shows it.
 */
export function createEntryList({ commands, records, photos, hasUnfinishedEdit, onChange }) {
  let entries = [];
  let isLoaded = false;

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
      const entry = toEntry(record);
      // The write itself is tried only once all of its photos are up.
      const mayHaveArrived = !record.refusal && entry.photoNames.every((name) => record.uploads[name]);
      return [{ ...entry, mayHaveArrived, isHeld: hasUnfinishedEdit(record.id) }];
    } catch {
      return [];
    }
  }

  const oneAtATime = pLimit(1);
  const inTurn = (change) => oneAtATime(() => change().finally(onChange));

  const loaded = inTurn(async () => {
    const stored = await records.loadAll();
    entries = stored.sort((a, b) => a.position - b.position).flatMap(restore);
    isLoaded = true;
  });

  async function erase(entry) {
    entry.isRemoved = true;
    await records.remove(entry.record);
    const inUse = entries.flatMap((other) => (other.isRemoved ? [] : other.photoNames));
    await Promise.all(entry.photoNames.filter((name) => !inUse.includes(name)).map(photos.remove));
  }

  async function remove(isUnwanted) {
    for (const entry of entries.filter(isUnwanted)) {
      entries = entries.filter((other) => other !== entry);
      await erase(entry);
    }
  }

  return {
    loaded,
    isLoaded: () => isLoaded,
    all: () => entries,

    /** Adds a record, then removes the entries that it replaces. */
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
