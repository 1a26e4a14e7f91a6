import { randomInt } from 'node:crypto';
import { CODE_LENGTH, RESEND_PAUSE_MS } from '../../domain/signIn.js';
import { findOrCreateUser } from '../accounts/users.js';
import { Refusal } from '../errors.js';
import { openSession } from './accounts.js';
import { hashAddress, saveCode, spendCode } from './codeStore.js';
import { describeFailure } from './outsideCalls.js';
import { clearSendingLimits, countSending, uncountSending } from './sendingLimits.js';

const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/** A mobile number in E.164 form. One without a country code is read as a number of `region`. */
export async function readPhoneNumber(typed, region) {
  const { parsePhoneNumberFromString } = await import('libphonenumber-js/mobile');
  const parsed = parsePhoneNumberFromString(typed, { defaultCountry: region, extract: false });
  if (!parsed?.isValid()) throw new Refusal('invalid_phone');
  return parsed.number;
}

/** Sends a new code. It never looks at accounts, so its answer cannot tell who has one. */
export async function sendCode(context, { channel, to, callerAddress }) {
  const { RATE_LIMITS } = context.settings;
  const addressHash = hashAddress(channel, to);
  const identity = { provider: channel, subject: to };
  const code = newCode();

  await context.transact(async (trx) => {
    const now = context.now();
    if (!(await saveCode(trx, { addressHash, code, now }))) throw new Refusal('too_many_attempts');
    if (RATE_LIMITS) await countSending(trx, { identity, callerAddress, now });
  });

  try {
    await context.deliverCode({ channel, to, code });
  } catch (error) {
    context.log.error({ channel, ...describeFailure(error) }, 'a sign-in code could not be sent');
    await uncountSending(context.db, identity);
    throw new Refusal('delivery_failed');
  }
  return { to, resendInMs: RATE_LIMITS ? RESEND_PAUSE_MS : 0 };
}

/** Trades a code for a session, creating the user on their first sign-in. */
export async function signInWithCode(context, { channel, to, code, region }) {
  const { refusal, session } = await context.transact(async (trx) => {
    const now = context.now();
    const problem = await spendCode(trx, { addressHash: hashAddress(channel, to), code, now });
    if (problem) return { refusal: new Refusal(problem) };
    const identity = { provider: channel, subject: to };
    await clearSendingLimits(trx, identity);
    const userId = await findOrCreateUser(trx, { ...identity, region, now });
    return { session: await openSession(trx, { userId, now }) };
  });
  if (refusal) throw refusal;
  return session;
}
