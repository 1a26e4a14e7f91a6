import { z } from 'zod';
import { readStored, removeStored, writeStored } from './storage';

const KEY = 'intent';
const intentSchema = z.object({
  from: z.string(),
  href: z.union([z.string(), z.looseObject({ pathname: z.string() })]).optional(),
  report: z.object({ targetType: z.string(), targetId: z.string() }).optional(),
  write: z.object({ command: z.string(), payload: z.unknown() }).optional(),
});

/** What a guest was about to do when sign-in stepped in, and on which screen. Null when nothing waits. */
export const readIntent = () => readStored(KEY, intentSchema);
export const saveIntent = (intent) => writeStored(KEY, intent);
export const clearIntent = () => removeStored(KEY);
