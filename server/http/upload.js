import { z } from 'zod';
import { PHOTO_LIMIT_BYTES } from '../../domain/limits.js';
import { Refusal } from '../errors.js';

const UPLOADS_AT_ONCE = 8;
// An upload is held in memory until it is decoded. Memory belongs to the process, so all routes share this.
const HELD_LIMIT_BYTES = 2.5 * PHOTO_LIMIT_BYTES;
let heldBytes = 0;

/** Route schema fields for a multipart body with one `file`. */
export const uploadRouteSchema = {
  consumes: ['multipart/form-data'],
  body: z.object({ file: z.file() }).nullish(),
};

// A file that cannot be held is still read to its end, so that the sender gets the reply.
async function collect(file, upload) {
  let chunks = [];
  for await (const chunk of file) {
    if (chunks && heldBytes + chunk.length > HELD_LIMIT_BYTES) {
      chunks = null;
      hold(upload, -upload.bytes);
    }
    if (!chunks) continue;
    chunks.push(chunk);
    hold(upload, chunk.length);
  }
  if (file.truncated) throw new Refusal('photo_too_large');
  if (!chunks) throw new Refusal('busy');
  return Buffer.concat(chunks);
}

function hold(upload, bytes) {
  upload.bytes += bytes;
  heldBytes += bytes;
}

async function readFile(request, upload) {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await collect(part.file, upload);
  } catch (error) {
    if (error.statusCode) throw error;
    throw new Refusal('invalid_input', { message: 'The multipart body is malformed or incomplete.' });
  } finally {
    // Whatever follows the file is dropped. Left unread, it would stall the connection.
    request.raw.unpipe().resume();
  }
  throw new Refusal('invalid_input', { message: 'Send the photo as a multipart part named "file".' });
}

/** A route handler that passes the uploaded bytes to `handle(bytes, request)`, or answers busy. */
export function withUpload(handle) {
  let inProgress = 0;
  return async (request) => {
    if (inProgress >= UPLOADS_AT_ONCE) throw new Refusal('busy');
    const upload = { bytes: 0 };
    inProgress += 1;
    try {
      return await handle(await readFile(request, upload), request);
    } finally {
      inProgress -= 1;
      hold(upload, -upload.bytes);
    }
  };
}
