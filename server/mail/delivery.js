import { setTimeout as wait } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '../../domain/limits.js';
import { shiftTime } from '../../domain/time.js';
import { printsCodes } from '../config/signInMethods.js';
import { sendBySmtp } from './smtp.js';
import { readMailSettings } from './store.js';
import { composeNews } from './wording.js';

const POLL_MS = 2000;
// How long other instances leave a claimed message alone. Its sender renews the claim, so it lapses only after a kill.
const CLAIM_MS = 30_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
const GIVE_UP_MS = 7 * DAY_MS;
const AUTHENTICATION_REQUIRED = 530;

// Only these two steps concern one message. A failure anywhere else is the mail server's, or the operator's to mend.
const isAboutMessage = ({ command, responseCode }) =>
  ['RCPT TO', 'DATA'].includes(command) && responseCode !== AUTHENTICATION_REQUIRED;

const postpone = ({ db, now }, { id }, delayMs) =>
  db
    .updateTable('mailQueue')
    .set({ dueAt: shiftTime(now(), delayMs) })
    .where('id', '=', id)
    .execute();

async function claimNext({ db, now }) {
  const due = db
    .selectFrom('mailQueue')
    .select('id')
    .where('dueAt', '<=', now())
    .orderBy('dueAt')
    .orderBy('id')
    .limit(1);
  // Reading first spares SQLite's write lock while the queue is empty.
  if (!(await due.executeTakeFirst())) return undefined;
  return db
    .updateTable('mailQueue')
    .set((row) => ({ dueAt: shiftTime(now(), CLAIM_MS), tries: row('tries', '+', 1) }))
    .where('id', '=', due.forUpdate().skipLocked())
    .returningAll()
    .executeTakeFirst();
}

async function send({ db, settings }, news, origin) {
  const { address, isOn, unsubscribeToken } = await readMailSettings(db, news.userId);
  if (!address || !isOn) return;
  const message = composeNews(news, { origin, unsubscribeToken });
  if (printsCodes(settings)) {
    console.log(`Email for ${address}: ${message.subject}\n${message.text.replace(/^/gm, '  ')}`);
  } else if (settings.SMTP_URL) {
    // The id is the same on every try, so a mailbox can drop the repeat that a kill just after sending causes.
    const messageId = `<${news.id}@${origin ? new URL(origin).hostname : 'skincare-verify.invalid'}>`;
    await sendBySmtp(settings, { ...message, to: address, messageId, date: new Date(news.createdAt) });
  }
}

// Resolves to the error that sending ended with, if any.
async function sendUnderClaim(context, news, origin) {
  let renewal;
  const renewing = setInterval(() => {
    renewal = postpone(context, news, CLAIM_MS).catch((err) =>
      context.log.error({ err }, 'a claim was not renewed'),
    );
  }, CLAIM_MS / 3);
  const error = await send(context, news, origin).catch((failure) => failure);
  clearInterval(renewing);
  await renewal;
  return error;
}

/** Sends the messages that are due, until none is left or the mail server fails. Any number of instances may. */
export async function sendDueMail(context, { origin = context.settings.PUBLIC_URL, signal } = {}) {
  const { db, log, now } = context;
  while (!signal?.aborted) {
    const news = await claimNext(context);
    if (!news) return;
    const error = await sendUnderClaim(context, news, origin);
    const isRefused = error && isAboutMessage(error) && error.responseCode >= 500;
    const isFinished = !error || isRefused || news.createdAt < shiftTime(now(), -GIVE_UP_MS);

    if (isFinished) await db.deleteFrom('mailQueue').where('id', '=', news.id).execute();
    else await postpone(context, news, Math.min(FIRST_RETRY_MS * 2 ** (news.tries - 1), LONGEST_RETRY_MS));
    if (!error) continue;

    // The error's own message may quote the address, which must stay out of the log.
    const failure = { reason: error.code ?? error.name, status: error.responseCode, tries: news.tries };
    log.warn(failure, isFinished ? 'an email was given up' : 'an email was not sent and will be tried again');
    if (!isAboutMessage(error)) return;
  }
}

/**
 * Sends due mail now and every few seconds. Outside production, links fall back to `listeningOrigin`.
 * Returns a function that stops after the message in hand.
 */
export function startMail(context, { listeningOrigin }) {
  const { settings, log } = context;
  const origin = settings.PUBLIC_URL ?? (settings.NODE_ENV === 'production' ? undefined : listeningOrigin);
  if (!origin && settings.SMTP_URL) log.warn('Set PUBLIC_URL, or news by email has no links.');
  const stopping = new AbortController();
  const { signal } = stopping;

  async function keepSending() {
    do {
      await sendDueMail(context, { origin, signal }).catch((err) =>
        log.error({ err }, 'the mail queue failed'),
      );
    } while (await wait(POLL_MS, true, { signal }).catch(() => false));
  }

  const sending = keepSending();
  return () => {
    stopping.abort();
    return sending;
  };
}
