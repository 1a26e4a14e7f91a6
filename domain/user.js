import { z } from 'zod';
import { timestamp } from './fields.js';

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  authMethods: z.array(z.string()),
  region: z.string().nullable(),
  isModerator: z.boolean(),
  points: z.number(),
  createdAt: timestamp,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
