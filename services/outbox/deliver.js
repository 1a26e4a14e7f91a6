import { PHOTO_LOST, isTransient } from '../../domain/errors.js';
import { uploadSchema } from '../../domain/media.js';
import { ApiError } from '../apiCall.js';

async function uploadPhotos({ entry, token, callApi, photos, update }) {
  for (const name of entry.photoNames) {
    if (entry.record.uploads[name]) continue;
    const body = await photos.form(name);
    if (!body) throw new ApiError({ code: PHOTO_LOST });
    const { url } = await callApi('/media', { method: 'POST', body, token, schema: uploadSchema });
    await update({ uploads: { ...entry.record.uploads, [name]: url } });
    if (entry.isRemoved) return;
  }
}

// Returns whether this device has any of the missing photos to upload again.
async function forgetUploads(entry, missingUrls, update) {
  const uploads = Object.entries(entry.record.uploads);
  const kept = uploads.filter(([, url]) => !missingUrls.includes(url));
  await update({ uploads: Object.fromEntries(kept) });
  return kept.length < uploads.length;
}

function statusAfter(error, command) {
  if (!(error instanceof ApiError) || isTransient(error)) return 'waiting';
  if (error.code === 'unauthorized') return 'waiting';
  return command.settledBy?.includes(error.code) ? 'settled' : 'failed';
}

/**
 * One try at sending an entry: the photos that are not yet on the server, then the write itself under the
 * entry's id. Ends 'sent', 'settled' (refused in a way that ends it), 'failed' or 'waiting' (try again).
 */
export async function deliver({ entry, command, token, callApi, photos, update }) {
  try {
    await uploadPhotos({ entry, token, callApi, photos, update });
    if (entry.isRemoved || entry.isHeld) return { status: 'waiting' };

    const { id, payload, uploads } = entry.record;
    const photoUrls = entry.photoNames.map((name) => uploads[name]);
    const { path, ...request } = command.request(payload, photoUrls, id);
    entry.mayHaveArrived = true;
    return { status: 'sent', reply: await callApi(path, { ...request, token, idempotencyKey: id }) };
  } catch (error) {
    const { code = 'storage_failed', message, details, retryAfterMs } = error;
    const canUploadAgain =
      code === 'upload_missing' && (await forgetUploads(entry, details.missingUrls, update));
    return {
      status: canUploadAgain ? 'waiting' : statusAfter(error, command),
      error: { code, message, details },
      retryAfterMs,
    };
  }
}
