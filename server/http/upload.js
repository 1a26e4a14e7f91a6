import { z } from 'zod';
import { PHOTO_LIMIT_BYTES } from '../../domain/limits.js';
import { Refusal } from '../errors.js';

// This bounds the wait for the decoder.
const UPLOADS_AT_ONCE = 32;
// An upload is held in memory until it is decoded. Memory belongs to the process, so all routes share this.
const HELD_LIMIT_BYTES = 2.5 * PHOTO_LIMIT_BYTES;
let heldBytes = 0;

/** Route schema fields for a multipart body with one `file`. */
export const uploadRouteSchema = {
  consumes: ['multipart/form-data'],
  body: z.object({ file: z.file() }).nullish(),
};

function resize(memory, byteCount) {
  heldBytes += byteCount - memory.byteLength;
  memory.resize(byteCount);
}

// A file that cannot be held is still read to its end, so that the sender gets the reply.
async function collect(file, memory) {
  let fits = true;
  for await (const chunk of file) {
    fits &&= heldBytes + chunk.length <= HELD_LIMIT_BYTES;
    const filled = memory.byteLength;
    resize(memory, fits ? filled + chunk.length : 0);
    if (fits) new Uint8Array(memory).set(chunk, filled);
  }
  if (file.truncated) throw new Refusal('photo_too_large');
  if (!fits) throw new Refusal('busy');
  return Buffer.from(memory, 0, memory.byteLength);
}

async function readFile(request, memory) {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await collect(part.file, memory);
  } catch (error) {
    if (error.statusCode) throw error;
    throw new Refusal('invalid_input', { message: 'The multipart body is malformed or incomplete.' });
  } finally {
    // Whatever follows the file is dropped. Left unread, it would stall the connection.
    request.raw.unpipe().resume();
  }
  throw new Refusal('invalid_input', { message: 'Send the photo as a multipart part named "file".' });
}

/**
 * A route handler that passes the uploaded bytes to `handle(bytes, request)`, or answers busy.
 * The bytes are gone once `handle` has settled.
 */
export function withUpload(handle) {
  let inProgress = 0;
  return async (request) => {
    if (inProgress >= UPLOADS_AT_ONCE) throw new Refusal('busy');
    // It grows without copying, and is given back at once rather than at some later garbage collection.
    const memory = new ArrayBuffer(0, { maxByteLength: PHOTO_LIMIT_BYTES });
    inProgress += 1;
    try {
      return await handle(await readFile(request, memory), request);
    } finally {
      inProgress -= 1;
      resize(memory, 0);
    }
  };
}
