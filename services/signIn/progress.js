import { z } from 'zod';
import { CODE_CHANNELS } from '../../domain/signIn';
import { clearIntent } from '../intent';
import { readStored, removeStored, writeStored } from '../storage';

// A sign-in sends the shopper to their inbox or a browser, and the system may end the app meanwhile.
const CODE_KEY = 'signIn/awaitedCode';
const VERIFIER_KEY = 'signIn/verifier';

const awaitedCodeSchema = z.object({
  channel: z.enum(CODE_CHANNELS),
  to: z.string(),
  resendAt: z.number(),
  expiresAt: z.number(),
});

/** The code that the shopper went to fetch, while it can still be used. Otherwise null. */
export async function readAwaitedCode() {
  const awaited = await readStored(CODE_KEY, awaitedCodeSchema);
  if (awaited?.expiresAt > Date.now()) return awaited;
  if (awaited) await clearAwaitedCode();
  return null;
}

export const saveAwaitedCode = (awaited) => writeStored(CODE_KEY, awaited);
export const clearAwaitedCode = () => removeStored(CODE_KEY);

export const saveVerifier = (verifier) => writeStored(VERIFIER_KEY, verifier);
export const readVerifier = () => readStored(VERIFIER_KEY, z.string());

export const clearProgress = () => Promise.all([clearAwaitedCode(), removeStored(VERIFIER_KEY)]);

/** Forgets a sign-in that the shopper walked away from, and the action that was waiting for it. */
export const abandonSignIn = () => Promise.all([clearProgress(), clearIntent()]);
