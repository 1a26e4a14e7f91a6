import { hash } from 'node:crypto';
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/mobile';
import { LinkifyIt } from 'linkify-it';
import { RegExpMatcher, englishRecommendedTransformers, parseRawPattern } from 'obscenity';
import { barcodeKeys } from '../../domain/barcode.js';
import { INVISIBLE } from '../../domain/review.js';

// Wherever a text could be honest it passes: readers can still report it.

// "2.5ml.It lasted" has the form of an address, so one without "http" or "www" is judged by its ending.
const SURE_ENDINGS = ['com', 'net', 'org', 'biz', 'xyz', 'io', 'ly', 'ru', 'cn', 'uk', 'tk', 'gg', 'рф'];
const WORD_ENDINGS = ['shop', 'store', 'online', 'site', 'club', 'info', 'link', 'app', 'beauty', 'co'];
const INVITES_A_VISIT = /(?:\b(?:at|from|visit|go to|check out)|:)\s*$/i;
const links = new LinkifyIt({ fuzzyLink: true }).tlds([...SURE_ENDINGS, ...WORD_ENDINGS], true);

function isLink({ schema, raw, index }, text) {
  if (schema.startsWith('http')) return true;
  const [host, path] = raw.split('/');
  const ending = host.split('.').at(-1);
  // A capital after the full stop starts a sentence, unless the whole address is in capitals.
  if (ending !== ending.toLowerCase() && host !== host.toUpperCase()) return false;
  if (SURE_ENDINGS.includes(ending.toLowerCase()) || schema === 'mailto:') return true;
  if (path) return !/^(?:am|pm)$/i.test(ending);
  return WORD_ENDINGS.includes(ending.toLowerCase()) && INVITES_A_VISIT.test(text.slice(0, index));
}

// Dates and prices have fewer digits than this. Batches, barcodes and order numbers may have as many.
const PHONE_DIGITS = 9;
const NAMES_A_CODE =
  /\b(?:batch|lot|code|barcode|ean|upc|gtin|order|ref|serial|sku|item|tracking|ndc)\b\D{0,20}$/i;
const INVITES_A_CALL =
  /\b(?:call|text|txt|ring|phone|tel|sms|dm|contact|whats ?app|telegram|viber|wechat)\b\D{0,20}$/i;
const DIALLING_FORM =
  /^(?:\(\d{3}\) ?\d{3}[ .-]\d{4}|(?:1[ .-])?\d{3}([ .-])\d{3}\1\d{4}|0\d{2,4}[ -]\d{3,4}[ -]?\d{3,4})$/;

function isPhoneNumber({ startsAt, endsAt }, text) {
  const [before, written] = [text.slice(0, startsAt), text.slice(startsAt, endsAt)];
  if (written.replace(/\D/g, '').length < PHONE_DIGITS) return false;
  if (/^\(?\+/.test(written)) return !/\d$/.test(before);
  if (NAMES_A_CODE.test(before)) return false;
  return INVITES_A_CALL.test(before) || (DIALLING_FORM.test(written) && barcodeKeys(written).length === 0);
}

function hasPhoneNumber(text, region) {
  return [...new Set([region, 'US', 'GB'])]
    .filter((country) => isSupportedCountry(country))
    .flatMap((defaultCountry) => findPhoneNumbersInText(text, { defaultCountry, extended: true }))
    .some((found) => isPhoneNumber(found, text));
}

// Obscenity sees through look-alike letters, digits and repeats. Its own word list is not used: it holds swearing,
// and everyday words of other languages ("negro", "Abo", "ngga"). `|` is a word's edge, and `[s]` is optional.
// It reads a doubled letter other than b, e, g, l, o or s as one, hence "trany".
const SLURS = `nigger[s] nigga[s] niggaz sandnigger[s] faggot[s] trany tranies shemale[s] kike[s] yid[s] chinky
  chingchong spics wetback[s] beaner[s] raghead[s] towelhead[s] pakis coons darkie[s] gooks retarded mongoloid[s]`;
const slurs = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms: SLURS.split(/\s+/).map((word, id) => ({ id, pattern: parseRawPattern(`|${word}|`) })),
});

/** What in a text holds it for staff: 'slur', 'link', 'phone' or null. `region` is its author's, if known. */
export function findObjection(typed, region) {
  const text = typed.normalize('NFKC').replace(INVISIBLE, '');
  if (slurs.hasMatch(text)) return 'slur';
  if (/\bwww\.[\w-]+\.\w/i.test(text) || links.match(text)?.some((link) => isLink(link, text))) return 'link';
  return hasPhoneNumber(text, region) ? 'phone' : null;
}

// A text is held when it already stands under this many other products.
const OTHER_PRODUCTS = 3;
// Many people write "Works great, would buy again". Nobody writes this many letters alike by chance.
const DISTINCTIVE_LETTERS = 60;

const lettersOf = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(/[^\p{L}\p{N}\p{M}]/gu, '');

// Steps from product to product, so that it takes no longer however many copies each has.
async function isUnderManyProducts(copies) {
  let productId = '';
  for (let count = 0; count < OTHER_PRODUCTS; count += 1) {
    const next = copies.select('productId').where('productId', '>', productId).orderBy('productId').limit(1);
    productId = (await next.executeTakeFirst())?.productId;
    if (!productId) return false;
  }
  return true;
}

/** The columns of a review that follow from its text: `heldFor`, and the `textDigest` that finds its copies. */
export async function screenText(db, { text, productId, personId, region }) {
  const letters = lettersOf(text);
  const isDistinctive = letters.length >= DISTINCTIVE_LETTERS;
  // A short text is a copy only of the same person's, so theirs is part of its digest.
  const textDigest = hash('sha256', isDistinctive ? letters : `${personId} ${letters}`, 'base64url');
  const copies = db
    .selectFrom('reviews')
    .where('textDigest', '=', textDigest)
    .where('productId', '!=', productId);
  const heldFor = findObjection(text, region) ?? ((await isUnderManyProducts(copies)) ? 'copied' : null);
  return { heldFor, textDigest };
}
