import { PHOTO_LIMIT_BYTES } from '../../domain/limits.js';

const largest = (items, sizeOf) => items.reduce((best, item) => (sizeOf(item) > sizeOf(best) ? item : best));

/**
 * The memory in which uploads wait to be decoded. When it is full, the sender who holds most loses their largest
 * unfinished upload. So big or stalled uploads never keep out an ordinary photo, and one upload always gets through.
 */
export function createUploadRoom(limitBytes) {
  const uploads = new Set();
  let heldBytes = 0;

  function resize({ memory }, byteCount) {
    heldBytes += byteCount - memory.byteLength;
    memory.resize(byteCount);
  }

  function drop(upload) {
    uploads.delete(upload);
    resize(upload, 0);
  }

  function nextToDrop(growing, byteCount) {
    const sizeOf = (upload) => upload.memory.byteLength + (upload === growing ? byteCount : 0);
    const totals = new Map();
    for (const upload of uploads)
      totals.set(upload.sender, (totals.get(upload.sender) ?? 0) + sizeOf(upload));
    const unfinished = [...uploads].filter(({ isWhole }) => !isWhole);
    const { sender } = largest(unfinished, (upload) => totals.get(upload.sender));
    return largest(
      unfinished.filter((upload) => upload.sender === sender),
      sizeOf,
    );
  }

  /** Begins an upload. Its `finish()` returns the bytes, or null if it was dropped. `release()` frees them. */
  return function begin(sender) {
    // It grows without copying, and is given back at once rather than at some later garbage collection.
    const memory = new ArrayBuffer(0, { maxByteLength: PHOTO_LIMIT_BYTES });
    const upload = { sender, memory, isWhole: false };
    uploads.add(upload);

    return {
      append(chunk) {
        while (uploads.has(upload) && heldBytes + chunk.length > limitBytes) {
          drop(nextToDrop(upload, chunk.length));
        }
        if (!uploads.has(upload)) return;
        const filled = memory.byteLength;
        resize(upload, filled + chunk.length);
        new Uint8Array(memory).set(chunk, filled);
      },
      finish() {
        upload.isWhole = true;
        return uploads.has(upload) ? Buffer.from(memory, 0, memory.byteLength) : null;
      },
      release: () => drop(upload),
    };
  };
}
