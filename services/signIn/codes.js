import { CODE_LIFETIME_MS, RESEND_PAUSE_MS, codeSentSchema } from '../../domain/signIn';
import { sessionSchema } from '../../domain/user';
import { callApi } from '../api';
import { saveAwaitedCode } from './progress';

// The server waits for the mail server or the SMS gateway before it answers.
const SEND_TIMEOUT_MS = 35_000;

const addressBody = ({ channel, to, region }) => ({ [channel]: to, region: region ?? undefined });

async function askServer(address) {
  const options = {
    method: 'POST',
    body: addressBody(address),
    schema: codeSentSchema,
    timeoutMs: SEND_TIMEOUT_MS,
  };
  try {
    return await callApi(`/auth/${address.channel}/start`, options);
  } catch (error) {
    if (error.code !== 'rate_limited') throw error;
    return { to: address.to, resendInMs: RESEND_PAUSE_MS, wasLimited: true };
  }
}

/**
 * Asks for a code, and remembers that one is awaited. Past a sending limit it resolves with `wasLimited`,
 * because the code sent before still works and the shopper needs somewhere to type it.
 */
export async function requestCode(address) {
  const { to, resendInMs, wasLimited = false } = await askServer(address);
  const now = Date.now();
  const awaited = {
    channel: address.channel,
    to,
    resendAt: now + resendInMs,
    expiresAt: now + CODE_LIFETIME_MS,
  };
  await saveAwaitedCode(awaited);
  return { ...awaited, wasLimited };
}

/** Trades a code for a session. */
export function redeemCode({ code, ...address }) {
  const body = { ...addressBody(address), code };
  return callApi(`/auth/${address.channel}/verify`, { method: 'POST', body, schema: sessionSchema });
}
