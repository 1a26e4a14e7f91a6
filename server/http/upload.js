import { setImmediate as nextTurn } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { PHOTO_LIMIT_BYTES } from '../../domain/limits.js';
import { Refusal } from '../errors.js';
import { callerOf } from './rateLimits.js';
import { createUploadRoom } from './uploadRoom.js';

const ROOM_BYTES = 2.5 * PHOTO_LIMIT_BYTES;
// For each route. This bounds the wait for the decoder. Uploads that are still arriving do not count.
const HANDLED_AT_ONCE = 32;

/** Route schema fields for a multipart body with one `file`. */
export const uploadRouteSchema = {
  consumes: ['multipart/form-data'],
  body: z.object({ file: z.file() }).nullish(),
};

/** Lets the routes of `app` use `withUpload`. They share one amount of memory. */
export async function acceptUploads(app, { UPLOAD_STALL_SECONDS }) {
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMIT_BYTES, files: 1, fields: 4, fieldSize: 1000 },
  });
  app.decorate('uploads', { begin: createUploadRoom(ROOM_BYTES), stallMs: UPLOAD_STALL_SECONDS * 1000 });
}

// A file that lost its room is still read to its end, so that the sender gets the reply.
async function collect(file, upload) {
  for await (const chunk of file) {
    upload.append(chunk);
    // Node would otherwise read megabytes from a fast sender before it turns to anyone else.
    await nextTurn();
  }
  if (file.truncated) throw new Refusal('photo_too_large');
  const bytes = upload.finish();
  if (!bytes) throw new Refusal('busy');
  return bytes;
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

async function readUnlessStalled(request, reply, upload) {
  const { socket } = request.raw;
  // No timeout would ever fire for a sender who has already hung up.
  if (socket.destroyed) throw new Refusal('upload_stalled');
  const stalled = new Promise((resolve, reject) =>
    request.raw.setTimeout(request.server.uploads.stallMs, () => {
      reply.header('connection', 'close');
      reject(new Refusal('upload_stalled'));
    }),
  );
  try {
    return await Promise.race([readFile(request, upload), stalled]);
  } finally {
    socket.setTimeout(0);
  }
}

/**
 * A route handler that passes the uploaded bytes to `handle(bytes, request)`, or answers busy.
 * The bytes are gone once `handle` has settled.
 */
export function withUpload(handle) {
  let handling = 0;

  async function handleInTurn(bytes, request) {
    if (handling >= HANDLED_AT_ONCE) throw new Refusal('busy');
    handling += 1;
    try {
      return await handle(bytes, request);
    } finally {
      handling -= 1;
    }
  }

  return async (request, reply) => {
    const upload = request.server.uploads.begin(await callerOf(request));
    try {
      return await handleInTurn(await readUnlessStalled(request, reply, upload), request);
    } finally {
      upload.release();
    }
  };
}
