import { z } from 'zod';
import { HOUR_MS } from '../domain/limits';
import { readStored, removeStored, writeStored } from './storage';

const KEY = 'intent';
const intentSchema = z.object({
  from: z.string(),
  href: z.union([z.string(), z.looseObject({ pathname: z.string() })]).optional(),
  report: z
    .object({ targetType: z.string(), targetId: z.string(), seenUpdatedAt: z.string().optional() })
    .optional(),
  write: z.object({ command: z.string(), payload: z.unknown() }).optional(),
  expiresAt: z.number().default(Infinity),
});

/** What a guest was about to do when sign-in stepped in, and on which screen. Null when nothing waits. */
export async function readIntent() {
  const intent = await readStored(KEY, intentSchema);
  return intent?.expiresAt > Date.now() ? intent : null;
}

/** It lapses, since whoever finds the sign-in screen still open much later may be someone else. */
export const saveIntent = (intent) => writeStored(KEY, { ...intent, expiresAt: Date.now() + HOUR_MS });

export const clearIntent = () => removeStored(KEY);
