/**
 * The outbox's entries, in order, each backed by one record on the device. Changes take turns and start
 * only after loading, and each reaches the disk before the list shows it.
 */
export function createShelf({ commands, records, photos, onChange }) {
  let entries = [];

  const toEntry = (record) => ({
    record,
    tries: 0,
    photoNames: commands[record.command].photos?.(record.payload) ?? [],
  });

  // A record with a command that this release does not know is left on the device for one that does.
  let lastTurn = records.loadAll().then((stored) => {
    const known = stored.filter((record) => commands[record.command]).sort((a, b) => a.position - b.position);
    entries = known.map((record) => ({ ...toEntry(record), mayHaveArrived: true }));
    onChange();
  });

  function inTurn(change) {
    const turn = lastTurn.then(change).finally(onChange);
    lastTurn = turn.catch(() => null);
    return turn;
  }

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
    loaded: lastTurn,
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
