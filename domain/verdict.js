import { z } from 'zod';
import { QUARTER_HOUR_MS } from './limits.js';
import { byGravity, kindOf, warningSchema } from './warning.js';

/** What the catalog can say of a product that it lists. `withdrawn` is a listing that staff hid. */
export const LISTED_VERDICTS = ['verified', 'unverified', 'badgeWithdrawn', 'withdrawn'];

export const isListed = ({ verdict }) => LISTED_VERDICTS.includes(verdict);

export function verdictOf({ withdrawn, verified, badgeWithdrawnAt }) {
  if (withdrawn) return 'withdrawn';
  if (verified) return 'verified';
  return badgeWithdrawnAt ? 'badgeWithdrawn' : 'unverified';
}

/** The header that says which catalog a reply comes from, and which revision that catalog had reached. */
export const STAMP_HEADER = 'catalog-stamp';

export const formatStamp = ({ catalogId, revision }) => `${catalogId}.${revision}`;

export function parseStamp(text) {
  const [, catalogId, revision] = /^([\w-]+)\.(\d+)$/.exec(text) ?? [];
  return catalogId ? { catalogId, revision: Number(revision) } : null;
}

/**
 * A stamp as a device keeps it. A restore takes revisions back, so the device counts the catalogs that it has met:
 * any revision of a later `epoch` is newer than every revision of an earlier one.
 */
export const stampSchema = z.object({ epoch: z.number(), revision: z.number() });

export const isNewer = (stamp, other) => (stamp.epoch - other.epoch || stamp.revision - other.revision) > 0;

/**
 * What one source says about one barcode, true at `stamp` and learnt at `asOf` by the device's clock. Beside the
 * listed verdicts there are `notFound` (the server's answer), `unlisted` (missing from the offline copy) and `unknown`.
 */
export const listingSchema = z.object({
  barcode: z.string(),
  verdict: z.string(),
  decidedAt: z.string().nullish().describe('When the badge was given or withdrawn.'),
  reason: z.string().nullish().describe('Why the badge was withdrawn.'),
  name: z.string().optional(),
  brand: z.string().optional(),
  warnings: z.array(warningSchema).optional(),
  productId: z.string().optional(),
  imageUrl: z.string().optional(),
  badgeSource: z.string().nullish(),
  checks: z.array(z.string()).optional(),
  stamp: stampSchema,
  asOf: z.number(),
});

/** The part of a listing that the offline copy holds too. */
export const summaryOf = (product) => ({
  barcode: product.barcode,
  verdict: verdictOf(product),
  decidedAt: product.verifiedAt ?? product.badgeWithdrawnAt,
  reason: product.withdrawalReason,
  name: product.name,
  brand: product.brand,
  warnings: product.warnings,
});

export const listingOf = (product) => ({
  ...summaryOf(product),
  productId: product.id,
  imageUrl: product.imageUrls[0],
  badgeSource: product.badgeSource,
  checks: product.checks,
});

const words = (text = '') => text.replace(/\s/g, ' ');

/** Whether two listings are of one product. The offline copy has no ids, so there the name and brand decide. */
export function isSameProduct(one, other) {
  if (one.productId && other.productId) return one.productId === other.productId;
  const hasNoBrand = [one, other].some(({ verdict }) => verdict === 'withdrawn');
  return words(one.name) === words(other.name) && (hasNoBrand || words(one.brand) === words(other.brand));
}

/** The listing with the highest stamp. Of two with the same stamp, the first, unless it knows nothing. */
export function newestOf(listings) {
  const beats = (next, best) =>
    isNewer(next.stamp, best.stamp) || (best.verdict === 'unknown' && !isNewer(best.stamp, next.stamp));
  return listings.filter(Boolean).reduce((best, next) => (!best || beats(next, best) ? next : best), null);
}

// The offline copy rounds a badge's date down to a quarter of an hour.
const isSameBadge = (one, other) =>
  one.verdict === other.verdict &&
  Math.abs(Date.parse(one.decidedAt) - Date.parse(other.decidedAt)) < QUARTER_HOUR_MS;

// What an older reply still adds to the copy's newer record.
function withDetails(newest, heard) {
  if (!heard || heard === newest) return newest;
  if (newest.verdict === 'unlisted' && heard.verdict === 'notFound')
    return { ...newest, verdict: 'notFound' };
  if (!isListed(newest)) return { ...newest, name: heard.name, brand: heard.brand };
  if (!isListed(heard) || !isSameProduct(newest, heard)) return newest;
  const { productId, imageUrl, badgeSource, checks } = heard;
  return {
    ...newest,
    productId,
    imageUrl: newest.verdict === 'withdrawn' ? undefined : imageUrl,
    ...(isSameBadge(newest, heard) && { badgeSource, checks }),
  };
}

/**
 * What a device believes about a barcode: the one rule behind every badge. Its sources are what the API last said
 * (`heard`), the offline copy (`copied`) and the small copy of warned barcodes (`warned`). The highest stamp wins.
 * `isBehind` says that the catalog is known to have changed since, which may or may not concern this barcode.
 */
export function believe({ barcode, heard, copied, warned, latest }) {
  // A barcode that the warned copy lacks has no warnings, but may well be listed.
  const newest = newestOf([heard, copied, warned?.name === undefined ? null : warned]);
  if (!newest) return { barcode, verdict: 'unknown', warnings: [], isBehind: false };

  // Only the warned copy and the API's replies speak of warnings.
  const forWarnings = newestOf([heard, warned].filter((source) => source?.warnings));
  const isBehind =
    Boolean(latest) && [newest, forWarnings].some((source) => source && isNewer(latest, source.stamp));
  return { ...withDetails(newest, heard), warnings: byGravity(forWarnings?.warnings ?? []), isBehind };
}

/** A barcode's listing as it bears on a `product` shown with it, which must never wear another product's badge. */
export function listingFor(product, listing) {
  const own = { productId: product.id, name: product.name, brand: product.brand };
  if (listing.verdict === 'notFound') return { ...listing, verdict: 'unlisted' };
  if (!isListed(listing) || isSameProduct(listing, own)) return listing;
  const { barcode, warnings } = listing;
  return { barcode, verdict: 'unknown', warnings, isBehind: false };
}

/** A listing's verdict as it is worded: a badge that may have gone since is only `wasVerified`. */
export const shownVerdict = ({ verdict, isBehind }) =>
  verdict === 'verified' && isBehind ? 'wasVerified' : verdict;

/** The kind of a warning as it is worded. */
export const shownWarning = (warning) =>
  kindOf(warning) === 'recall' && warning.batches.length > 0 ? 'batchRecall' : kindOf(warning);

/** The one thing to say of a listing where there is room for one: its gravest warning, or else its verdict. */
export const headlineOf = (listing) =>
  listing.warnings.length > 0 ? shownWarning(listing.warnings[0]) : shownVerdict(listing);
