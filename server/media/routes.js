import path from 'node:path';
import parseRange from 'range-parser';
import { z } from 'zod';
import { MINUTE_MS } from '../../domain/limits.js';
import { uploadSchema } from '../../domain/media.js';
import { findPerson, refuseIfSuspended } from '../accounts/people.js';
import { Refusal, found } from '../errors.js';
import { PUBLIC } from '../http/access.js';
import { uploadRouteSchema, withUpload } from '../http/upload.js';
import { isPhoto, thumbnailName } from './fileNames.js';
import { findMedia, storePhoto } from './store.js';

const CONTENT_TYPES = { '.jpg': 'image/jpeg', '.mp4': 'video/mp4', '.webm': 'video/webm' };

// The one byte range that a request asks for. Several, or a malformed header, get the whole file.
function requestedRange(request, reply, byteSize) {
  const ranges = parseRange(byteSize, request.headers.range ?? '', { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${byteSize}`);
    throw new Refusal('range_not_satisfiable');
  }
  return ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export function mediaRoutes(app, context) {
  async function mayRead(request, media) {
    if (media.isPublic) return true;
    const user = await request.identify();
    return Boolean(user && (user.isModerator || user.id === media.ownerId));
  }

  app.post(
    '/media',
    {
      config: { rateLimit: { max: 60, timeWindow: MINUTE_MS } },
      preHandler: async ({ user }) => refuseIfSuspended(await findPerson(context.db, user.id)),
      schema: { summary: 'Upload a photo', ...uploadRouteSchema, response: { 200: uploadSchema } },
    },
    withUpload(async (bytes, { user }) => ({ url: await storePhoto(context, { bytes, ownerId: user.id }) })),
  );

  app.get(
    '/media/:name',
    {
      config: { ...PUBLIC, rateLimit: false },
      compress: false,
      schema: {
        summary: 'A photo or video. An unpublished photo answers only its owner and staff.',
        params: z.strictObject({ name: z.string().regex(/^[\w-]{1,64}\.\w{3,4}$/) }),
        querystring: z.strictObject({ size: z.literal('thumbnail').optional() }),
      },
    },
    async (request, reply) => {
      const media = found(await findMedia(context.db, request.params.name));
      if (!(await mayRead(request, media))) throw new Refusal('not_found');

      const { name, byteSize, isPublic } = media;
      const isThumbnail = isPhoto(name) && request.query.size === 'thumbnail';
      const range = isThumbnail ? undefined : requestedRange(request, reply, byteSize);
      const content = await context.files.read(isThumbnail ? thumbnailName(name) : name, range);

      reply.type(CONTENT_TYPES[path.extname(name)]);
      if (isPublic) reply.header('cache-control', 'public, max-age=604800');
      if (!isThumbnail) reply.headers({ 'accept-ranges': 'bytes', 'content-length': byteSize });
      if (range) {
        reply.code(206).headers({
          'content-range': `bytes ${range.start}-${range.end}/${byteSize}`,
          'content-length': range.end - range.start + 1,
        });
      }
      return reply.send(content);
    },
  );
}
