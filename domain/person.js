import { z } from 'zod';
import { text, timestamp } from './fields.js';
import { DAY_MS } from './limits.js';

/** How long after deleting an account its person cannot review, mark reviews helpful or count towards hiding. */
export const WAIT_AFTER_DELETION_MS = 30 * DAY_MS;
export const SUSPENSION_NOTE_LIMIT = 500;

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/**
 * What all the identities of one person have in common. Email addresses that differ only by a `+tag`, or by dots
 * at Gmail, reach one mailbox. Hashes of this text are stored, so its form must never change.
 */
export function personAddress({ provider, subject }) {
  if (provider !== 'email') return `${provider}:${subject}`;
  const [local, domain] = subject.split('@');
  const untagged = local.replace(/(?!^)\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `email:${untagged.replaceAll('.', '')}@gmail.com`
    : `email:${untagged}@${domain}`;
}

export const suspensionInput = z.strictObject({
  note: text({ max: SUSPENSION_NOTE_LIMIT }).describe('The reason, which the suspended person is shown.'),
  rejectRequests: z.boolean().default(false).describe('Also reject their pending verification requests.'),
});

const suspension = z.object({ since: timestamp, note: z.string().nullable() }).nullable();

export const standingSchema = z.object({
  suspension,
  waitsUntil: timestamp.nullable().describe('After a deletion: when this person can review and vote again.'),
});

const account = z.object({ id: z.string(), displayName: z.string() });
const recent = (fields) =>
  z.array(z.object({ id: z.string(), ...fields, status: z.string(), createdAt: timestamp }));

/** What staff see of an account. Its counts and lists cover all the accounts of the same person. */
export const accountHistorySchema = account.extend({
  avatarUrl: z.string().nullable(),
  createdAt: timestamp,
  isModerator: z.boolean(),
  isOwn: z.boolean(),
  suspension,
  otherAccounts: z.array(account),
  counts: z.object({
    reviews: z.number(),
    requests: z.number(),
    pendingRequests: z.number(),
    tickets: z.number(),
  }),
  requests: recent({ name: z.string() }),
  tickets: recent({ subject: z.string() }),
  actions: z.array(z.object({ id: z.string(), action: z.string(), by: z.string(), createdAt: timestamp })),
});
