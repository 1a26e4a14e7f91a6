import { z } from 'zod';
import { email, failsAs } from './fields.js';
import { MINUTE_MS } from './limits.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_TRIES = 5;
export const RESEND_PAUSE_MS = 30_000;

/** Methods that send a one-time code. Each one's address travels in a field of the same name. */
export const CODE_CHANNELS = ['email', 'phone'];
export const PROVIDERS = ['google', 'apple'];

export const SIGN_IN_PATH = '/auth/sign-in';
/** Where the API sends a phone's browser when a provider has answered. The scheme is app.config.js's. */
export const APP_RETURN_URL = `skincareverify:/${SIGN_IN_PATH}`;

/** Only its shape: the server holds the numbering plans, which are too large for the app. */
const phone = z
  .string()
  .trim()
  .max(40)
  .refine((value) => (value.match(/\p{Nd}/gu) ?? []).length >= 5, failsAs('invalid_phone'));

export const ADDRESS_FIELDS = { email, phone };

/** The digits of a code that was typed, or pasted with spaces or words around it. */
export const codeDigits = (typed) => typed.replace(/\D/g, '').slice(0, CODE_LENGTH);

export const signInCode = z
  .string()
  .trim()
  .refine((value) => value.length === CODE_LENGTH && codeDigits(value) === value, failsAs('wrong_code'));

export const codeSentSchema = z.object({ to: z.string(), resendInMs: z.number() });
export const nonceSchema = z.object({ nonce: z.string() });
