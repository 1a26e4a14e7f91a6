import { z } from 'zod';

export const API_PREFIX = '/api/v1';
export const MEDIA_PREFIX = `${API_PREFIX}/media/`;

/** The address that `POST /media` gave for an upload. */
export const uploadUrl = z.string().regex(/^\/api\/v1\/media\/[\w-]{1,64}\.jpg$/);
export const uploadSchema = z.object({ url: z.string() });

/** The stored file's name, or null for an address outside our API. */
export function mediaName(url) {
  return url.startsWith(MEDIA_PREFIX) ? url.slice(MEDIA_PREFIX.length) : null;
}
