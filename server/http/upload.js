import { z } from 'zod';
import { Refusal } from '../errors.js';

// Each upload may hold 15 MB in memory while it is read and decoded.
const UPLOADS_AT_ONCE = 8;

/** Route schema fields for a multipart body with one `file`. */
export const uploadRouteSchema = {
  consumes: ['multipart/form-data'],
  body: z.object({ file: z.file() }).nullish(),
};

async function readFile(request) {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error.statusCode) throw error;
    throw new Refusal('invalid_input', { message: 'The multipart body is malformed or incomplete.' });
  }
  throw new Refusal('invalid_input', { message: 'Send the photo as a multipart part named "file".' });
}

/** A route handler that passes the uploaded bytes to `handle(bytes, request)`, or answers busy. */
export function withUpload(handle) {
  let inProgress = 0;
  return async (request) => {
    if (inProgress >= UPLOADS_AT_ONCE) throw new Refusal('busy');
    inProgress += 1;
    try {
      return await handle(await readFile(request), request);
    } finally {
      inProgress -= 1;
    }
  };
}
