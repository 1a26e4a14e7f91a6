/** Takes items until their `sizeOf` adds up to `size`. Returns them as `head`, and `all`, which starts over. */
export async function peek(items, { size, sizeOf = () => 1 }) {
  const rest = items[Symbol.asyncIterator]();
  const head = [];
  for (let taken = 0; taken < size; taken += sizeOf(head.at(-1))) {
    const { done, value } = await rest.next();
    if (done) break;
    head.push(value);
  }
  async function* all() {
    try {
      yield* head;
      yield* rest;
    } finally {
      await rest.return?.();
    }
  }
  return { head, all: all() };
}

/** `peek` for a stream of bytes: `head` is one buffer. */
export async function peekBytes(chunks, size) {
  const { head, all } = await peek(chunks, { size, sizeOf: (chunk) => chunk.length });
  return { head: Buffer.concat(head), all };
}

/** Items in arrays, each of which ends once their `sizeOf` adds up to `size`. */
export async function* inSizedBatches(items, { size, sizeOf }) {
  let batch = [];
  let taken = 0;
  for await (const item of items) {
    batch.push(item);
    taken += sizeOf(item);
    if (taken < size) continue;
    yield batch;
    [batch, taken] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** A batch size of at most `rows` rows, and fewer when they are long, so that memory stays bounded. */
export const rowBatch = (rows) => ({
  size: rows,
  sizeOf: ({ cells = [] }) => Math.max(1, cells.reduce((sum, cell) => sum + cell.length, 0) / 2000),
});

/** The rows that an import holds at once. */
export const IMPORT_BATCH = rowBatch(2500);
