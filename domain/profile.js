import { z } from 'zod';
import { region, text, timestamp } from './fields.js';
import { uploadUrl } from './media.js';

export const DISPLAY_NAME_LIMIT = 40;

export const displayName = text({ max: DISPLAY_NAME_LIMIT });

/** The body of `PATCH /me`. A null `avatarUrl` removes the picture. */
export const profileChangesSchema = z
  .strictObject({ displayName, region, avatarUrl: uploadUrl.nullable() })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'name at least one field to change');

export const pointsEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  action: z.string(),
  delta: z.number(),
  createdAt: timestamp,
});

export const deletionStateSchema = z.object({ deleted: z.boolean() });
