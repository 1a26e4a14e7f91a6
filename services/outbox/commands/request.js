import { z } from 'zod';
import { id, version } from '../../../domain/fields.js';
import { MEDIA_PREFIX } from '../../../domain/media.js';
import { keysOfSubmission, optionalNote, photoList, submissionFields } from '../../../domain/request.js';

/** A request's photo is either the name of a file on the device, or the address of one sent before. */
export const isOnDevice = (photo) => !photo.startsWith(MEDIA_PREFIX);

const submission = z.object({ ...submissionFields, photos: photoList(z.string()) });
const photosToUpload = ({ photos }) => photos.filter(isOnDevice);

function toBody({ photos, ...fields }, uploadedUrls) {
  const uploads = photos.filter(isOnDevice);
  const photoUrls = photos.map((photo) => uploadedUrls[uploads.indexOf(photo)] ?? photo);
  return { ...fields, photoUrls };
}

export const requestCommands = {
  'request.create': {
    schema: submission,
    subject: (payload) => `request-for:${keysOfSubmission(payload)[0]}`,
    photos: photosToUpload,
    request: (payload, urls) => ({ method: 'POST', path: '/requests', body: toBody(payload, urls) }),
    settledBy: ['duplicate_open_request', 'already_verified'],
    affects: ['requests', 'staffRequests'],
  },
  'request.edit': {
    schema: submission.extend({ id, version, reply: optionalNote }),
    subject: (payload) => `request:${payload.id}`,
    photos: photosToUpload,
    request: ({ id: requestId, ...edit }, urls) => ({
      method: 'PATCH',
      path: `/requests/${requestId}`,
      body: toBody(edit, urls),
    }),
    affects: ['requests', 'staffRequests'],
  },
  'request.seen': {
    schema: z.object({ id, position: z.number() }),
    subject: (payload) => `request-seen:${payload.id}`,
    request: ({ id: requestId, position }) => ({
      method: 'PUT',
      path: `/requests/${requestId}/seen`,
      body: { position },
    }),
    replacesEarlier: true,
    settledBy: ['not_found'],
    // The news may be an approval, which changes the points and what the barcode finds.
    affects: ['requests', 'me', 'points', 'products'],
  },
};
