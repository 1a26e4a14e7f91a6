import { z } from 'zod';
import { id, version } from '../../../domain/fields.js';
import { mailChoiceSchema } from '../../../domain/mail.js';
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

const affects = ['requests', 'staffRequests'];
// An approval changes the points and what the barcode finds.
const affectedByApproval = [...affects, 'me', 'points', 'products'];
const byBarcode = (payload) => `request-for:${keysOfSubmission(payload)[0]}`;

export const requestCommands = {
  // The request takes the id of the first write that sent it. A write that corrects that one repeats it as `requestId`.
  'request.create': {
    schema: submission.extend({ requestId: id.optional() }),
    subject: byBarcode,
    photos: photosToUpload,
    request: ({ requestId, ...fields }, urls, writeId) => ({
      method: 'POST',
      path: '/requests',
      body: { ...toBody(fields, urls), id: requestId ?? writeId },
    }),
    // A refused one may stay in My Requests for good, and must not block later writes for its barcode.
    stepsAsideIfRefused: true,
    affects,
  },
  'request.cancel': {
    schema: submission.pick({ barcode: true, symbology: true }).extend({ id }),
    // A new request for the barcode has to wait for this, or it would be refused as a duplicate.
    subject: byBarcode,
    request: (payload) => ({ method: 'DELETE', path: `/requests/${payload.id}` }),
    settledBy: ['not_found', 'invalid_transition'],
    affects,
  },
  'request.finish': {
    schema: z.object({ id }),
    subject: (payload) => `request:${payload.id}`,
    request: (payload) => ({ method: 'POST', path: `/requests/${payload.id}/finish` }),
    settledBy: ['not_found', 'invalid_transition'],
    affects: affectedByApproval,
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
    affects,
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
    affects: affectedByApproval,
  },
  'mail.set': {
    schema: mailChoiceSchema,
    subject: () => 'mail',
    request: (body) => ({ method: 'PUT', path: '/me/mail', body }),
    replacesEarlier: true,
    affects: ['mail'],
  },
};
