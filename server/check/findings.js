// Each check takes `{ db, settings, environment }` and yields what it finds: a problem with its remedy.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import pg from 'pg';
import { offeredMethods } from '../config/signInMethods.js';
import { readConfig } from '../config/store.js';
import { chooseFiles } from '../context.js';
import { withTransport } from '../mail/smtp.js';
import { countBorrowedMedia } from '../media/ownership.js';
import { holdsSamples } from '../samples/state.js';

const ANSWER_TIMEOUT_MS = 10_000;
const MEDIA_TRIED = 20;
const LEGAL_LINKS = {
  privacyUrl: ['privacy policy', 'https://...'],
  termsUrl: ['terms', 'https://...'],
  supportEmail: ['support address', 'ADDRESS'],
};

const blocks = (problem, remedy) => ({ isBlocking: true, problem, remedy });
const advice = (problem, remedy) => ({ isBlocking: false, problem, remedy });
const isLocal = (host) => /^(localhost|127(\.\d+){3}|\[?::1\]?|\/.*)$/.test(host);

function* mode({ settings, environment }) {
  if (settings.NODE_ENV !== 'production') {
    yield blocks(
      'The server is in development mode, which can print sign-in codes.',
      'Set NODE_ENV=production.',
    );
  }
  if (!settings.RATE_LIMITS) yield blocks('Rate limits are off.', 'Unset RATE_LIMITS.');
  if (!(settings.DATABASE_URL && settings.S3_URL) && !path.isAbsolute(environment.DATA_DIR ?? '')) {
    yield blocks('Where data is kept depends on the working folder.', `Set DATA_DIR=${settings.DATA_DIR}.`);
  }
  if (!existsSync(settings.WEB_DIR)) {
    yield advice(
      'The web app is not built, so its account deletion page is missing.',
      'Run "npm run build:web".',
    );
  }
}

function* address({ settings: { PUBLIC_URL, TRUST_PROXY, HOST } }) {
  if (!PUBLIC_URL?.startsWith('https://')) {
    yield blocks('There is no public https:// address.', 'Set PUBLIC_URL to the one that phones call.');
  }
  if (!TRUST_PROXY) {
    yield blocks(
      'Behind an HTTPS proxy, all guests would share one rate limit.',
      "Set TRUST_PROXY to the proxy's address.",
    );
  } else if (!Array.isArray(TRUST_PROXY) && !isLocal(HOST)) {
    yield advice(
      'Whoever reaches the server without the proxy can pose as any address.',
      "Set TRUST_PROXY to the proxies' addresses, not their count.",
    );
  }
}

async function* mail({ settings: { SMTP_URL, MAIL_FROM } }) {
  if (!SMTP_URL) return yield blocks('There is no mail server.', 'Set SMTP_URL.');
  if (/@localhost\b/.test(MAIL_FROM)) yield blocks('Mail would come from localhost.', 'Set MAIL_FROM.');
  try {
    // This connects and signs in, and sends nothing.
    await withTransport({ SMTP_URL }, (transport) => transport.verify());
  } catch (error) {
    yield blocks(`The mail server does not accept us (${error.message}).`, 'Check SMTP_URL.');
  }
}

/** Judged from the address as the driver reads it, so that no password travels in the clear to find out. */
export function* databaseTls({ settings: { DATABASE_URL } }) {
  if (!DATABASE_URL) return;
  const { host, ssl } = new pg.Client(DATABASE_URL);
  if (isLocal(host) || (ssl && ssl.rejectUnauthorized !== false)) return;
  const isChosen = new URL(DATABASE_URL).searchParams.has('sslmode');
  yield (isChosen ? advice : blocks)(
    `The connection to ${host} ${ssl ? 'accepts any certificate' : 'is not encrypted'}.`,
    `Put sslmode=verify-full in DATABASE_URL${isChosen ? '' : ', or sslmode=disable on a private network'}.`,
  );
}

async function* content({ db }) {
  if (await holdsSamples(db))
    yield blocks('Sample content is loaded.', 'Run "skincare-verify sample remove".');
  const moderator = await db
    .selectFrom('users')
    .leftJoin('sampleState', 'sampleState.moderatorId', 'users.id')
    .select('users.id')
    .where('isModerator', '=', 1)
    .where('sampleState.id', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (!moderator) yield blocks('Nobody can decide requests.', 'Run "skincare-verify moderator add EMAIL".');
}

async function* config({ db, settings }) {
  const values = await readConfig(db);
  for (const [key, [name, example]] of Object.entries(LEGAL_LINKS)) {
    if (!values[key])
      yield blocks(`The app shows no ${name}.`, `Run "skincare-verify config set ${key} ${example}".`);
  }
  const offered = offeredMethods(values, settings);
  const waiting = values.signInMethods.filter((method) => method !== 'email' && !offered.includes(method));
  for (const method of waiting) {
    yield advice(
      `Sign-in by ${method} is on but not offered.`,
      'Set its credentials, as docs/sign-in.md lists.',
    );
  }
  if (waiting.length === values.signInMethods.length) {
    yield blocks('No way to sign in is offered.', 'Run "skincare-verify config set signInMethods email".');
  }
}

async function isOpenToAll(S3_URL, name) {
  const address = `${S3_URL.replace(/\/$/, '')}/${name}`;
  const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
  return (await fetch(address, { method: 'HEAD', redirect: 'manual', signal })).ok;
}

async function* mediaStore({ db, settings }) {
  // Trying a folder would create it, and with no database DATA_DIR may be mistyped.
  if (!db && !settings.S3_URL) return;
  const files = await chooseFiles(settings);
  const trial = `${randomUUID()}.partial`;
  await files.put(trial, Buffer.from('A trial by skincare-verify check.\n'));
  try {
    await buffer(await files.read(trial));
    if (settings.S3_URL && (await isOpenToAll(settings.S3_URL, trial))) {
      yield blocks("Anyone can read the bucket, shoppers' private photos included.", 'Make it private.');
    }
  } finally {
    await files.remove(trial);
  }
  if (settings.S3_URL?.startsWith('http:') && !isLocal(new URL(settings.S3_URL).hostname)) {
    yield advice('Photos travel to the bucket unencrypted.', 'Use an https:// address in S3_URL.');
  }
  if (settings.DATABASE_URL && !settings.S3_URL) {
    yield advice('Media is in a folder of this machine.', 'Set S3_URL before adding a second one.');
  }
  if (!db) return;

  const some = await db.selectFrom('media').select('name').limit(MEDIA_TRIED).execute();
  const present = await Promise.all(some.map(({ name }) => files.has(name)));
  if (present.includes(false)) {
    yield blocks(
      "The store lacks some of the database's media.",
      'Check DATA_DIR or S3_URL, or restore a backup.',
    );
  }
  const borrowed = await countBorrowedMedia(db);
  if (borrowed > 0) {
    yield advice(
      `Another database stored ${borrowed} of this one's media, so deleting an account leaves those files.`,
      'If it is retired, back up and restore with --overwrite --take-over.',
    );
  }
}

/** The checks by subject. Those in `DATABASE_CHECKS` need `db`. */
export const SETTING_CHECKS = {
  Mode: mode,
  Address: address,
  Mail: mail,
  Database: databaseTls,
  Media: mediaStore,
};
export const DATABASE_CHECKS = { Content: content, Config: config };
