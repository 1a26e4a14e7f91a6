import { z } from 'zod';
import { PRODUCTS_IN } from '../../domain/product.js';
import {
  STAMP_HEADER,
  believe,
  isNewer,
  listingOf,
  listingSchema,
  newestOf,
  parseStamp,
  stampSchema,
} from '../../domain/verdict.js';
import { EMPTY_MANIFEST, createCatalogCopy, stretchAt } from '../catalogCopy/createCatalogCopy.js';

// How many listings are saved of those that the shopper opened, and of the others that are ahead of the copies.
const SAVED_OF_EACH = 500;
const NO_STAMP = { catalogId: null, epoch: 0, revision: 0 };

export const savedVerdictsSchema = z.object({
  latest: stampSchema.extend({ catalogId: z.string() }).nullable(),
  heard: z.array(listingSchema.extend({ isOpened: z.boolean().optional() })),
});

/** `latest` is the highest stamp met, `heard` what the API last said of each barcode, and the rest are manifests. */
export const NOTHING_KNOWN = { latest: null, heard: {}, catalog: EMPTY_MANIFEST, warned: EMPTY_MANIFEST };

const later = (stamp, other) => (!stamp || (other && isNewer(other, stamp)) ? other : stamp);
const isBadNews = ({ verdict, warnings }) => verdict !== 'verified' || warnings?.length > 0;

function withListings(heard, listings) {
  const merged = { ...heard };
  for (const listing of listings) {
    const known = merged[listing.barcode];
    merged[listing.barcode] = {
      ...newestOf([listing, known]),
      isOpened: listing.isOpened || known?.isOpened,
    };
  }
  return merged;
}

/**
 * The keeper of all that a device knows about barcodes: what the API's replies said, and the two offline copies.
 * Nothing else on the device decides a verdict. `saved` ({ read, change }) is its storage, and `copyParts(name)` gives
 * a copy's. `onChange(state)` hears of every change, and `onReply()` of every reply that was stamped.
 */
export function createVerdicts({ saved, copyParts, callApi, now, onChange, onReply }) {
  let state = NOTHING_KNOWN;
  let [requestCount, lastAnswered] = [0, 0];

  function change(fields) {
    state = { ...state, ...fields };
    onChange(state);
  }

  function openCopy(name, only) {
    const adopt = (manifest) =>
      change({
        [name]: manifest,
        latest: manifest.stretches.map(({ stamp }) => stamp).reduce(later, state.latest),
      });
    return createCatalogCopy({ ...copyParts(name), only, callApi, listen, now, onChange: adopt });
  }
  const catalog = openCopy('catalog');
  const warned = openCopy('warned', 'warned');

  /**
   * Call before sending a request. The function that it returns gives the reply's stamp its epoch, which rises when the
   * server has another catalog than before, as after a restore.
   */
  function listen() {
    const known = state.latest;
    const number = (requestCount += 1);
    return ({ catalogId, revision }) => {
      const { latest } = state;
      // Revisions only rise, so a reply below what was known before asking comes from a database that was rolled back.
      const isRolledBack = known?.epoch === latest?.epoch && revision < known?.revision;
      const isSameCatalog = !latest || (catalogId === latest.catalogId && !isRolledBack);
      // A slow reply from the earlier catalog must not bring that one back.
      if (!isSameCatalog && number < lastAnswered) {
        return { epoch: Math.min(known?.epoch ?? Infinity, latest.epoch - 1), revision };
      }

      lastAnswered = Math.max(lastAnswered, number);
      const stamp = { catalogId, epoch: (latest?.epoch ?? 0) + (isSameCatalog ? 0 : 1), revision };
      if (later(latest, stamp) !== latest) change({ latest: stamp });
      return stamp;
    };
  }

  const isAheadOfCopies = ({ barcode, stamp }) =>
    [state.catalog, state.warned].some((copy) => {
      const stretch = stretchAt(copy, barcode);
      return !stretch || stretch.isLost || isNewer(stamp, stretch.stamp);
    });

  // Bad news is never dropped before the copies have it, or their older good news would show again.
  function worthSaving(listings) {
    const newestFirst = listings.sort((a, b) => b.asOf - a.asOf);
    const ahead = newestFirst.filter(isAheadOfCopies);
    const opened = newestFirst.filter(({ isOpened }) => isOpened);
    const overruling = ahead.filter((listing) => isBadNews(listing) && listing.stamp.revision > 0);
    return [...new Set([...opened.slice(0, SAVED_OF_EACH), ...ahead.slice(0, SAVED_OF_EACH), ...overruling])];
  }

  const byBarcode = (listings = []) =>
    Object.fromEntries(listings.map((listing) => [listing.barcode, listing]));

  // Only what is new is added to what is stored, which another tab may have changed or cleared.
  const save = (listings) =>
    saved.change((stored) => ({
      latest: later(stored?.latest, state.latest) ?? null,
      heard: worthSaving(Object.values(withListings(byBarcode(stored?.heard), listings))),
    }));

  function hear({ stamp: { epoch, revision }, products, keys = [], productId }) {
    const asOf = now();
    const isOpened = keys.length > 0 || Boolean(productId);
    // A product that changed while its reply was being made has a later revision than the reply's stamp.
    const learnt = (product) => ({
      stamp: { epoch, revision: Math.max(revision, product?.revision ?? 0) },
      asOf,
    });

    const listed = byBarcode(
      products.flatMap((product) =>
        [product.barcode, ...product.barcodes].map((barcode) => ({
          ...listingOf(product),
          ...learnt(product),
          barcode,
        })),
      ),
    );
    const missed = keys
      .filter((key) => !listed[key])
      .map((barcode) => ({ barcode, verdict: 'notFound', warnings: [], ...learnt() }));
    // These keys have left their product. Whether another product has taken them, this reply does not say.
    const spokenOf = new Map([[productId, null], ...products.map((product) => [product.id, product])]);
    const left = Object.values(state.heard)
      .filter((known) => known.productId && spokenOf.has(known.productId) && !listed[known.barcode])
      .map(({ barcode, name, brand, productId: id }) => ({
        barcode,
        name,
        brand,
        verdict: 'unknown',
        ...learnt(spokenOf.get(id)),
      }));

    const listings = [...left, ...missed, ...Object.values(listed)].map((listing) => ({
      ...listing,
      isOpened,
    }));
    const isNews = ({ barcode, stamp }) =>
      !state.heard[barcode] || isNewer(stamp, state.heard[barcode].stamp);
    const mustSave = isOpened || listings.some((listing) => isNews(listing) && isAheadOfCopies(listing));
    change({ heard: withListings(state.heard, listings) });
    return mustSave ? listings : [];
  }

  /**
   * Calls a route whose reply holds products, and takes in what it says. `keys` are the barcodes that it asks about,
   * so that a miss counts too, and `productId` the product that a 404 would be about.
   */
  async function read(path, call, { productsIn, keys, productId }) {
    const place = listen();
    let given = null;
    const onHeaders = (headers) => (given = parseStamp(headers.get(STAMP_HEADER)));

    function takeIn(products) {
      const { latest } = state;
      // A proxy that drops the header leaves the order of arrival to decide.
      const listings = hear({
        stamp: given ? place(given) : (latest ?? NO_STAMP),
        products,
        keys,
        productId,
      });
      if (listings.length > 0 || state.latest !== latest) save(listings);
      onReply();
    }

    try {
      const reply = await callApi(path, { ...call, onHeaders });
      takeIn(PRODUCTS_IN[productsIn](reply));
      return reply;
    } catch (error) {
      if (error.status === 404 && productId) takeIn([]);
      throw error;
    }
  }

  /** What the two copies hold for each key, as `believe` takes it. */
  async function readCopies(keys) {
    const [copied, withWarnings] = await Promise.all([catalog.find(keys), warned.find(keys)]);
    return keys.map((barcode, index) => ({ barcode, copied: copied[index], warned: withWarnings[index] }));
  }

  /** The listing that the device believes for each key. */
  async function find(keys) {
    const records = await readCopies(keys);
    return records.map((record) =>
      believe({ ...record, heard: state.heard[record.barcode], latest: state.latest }),
    );
  }

  return {
    catalog,
    warned,
    read,
    readCopies,
    find,

    /** Reads the device's storage. Doing so again takes in what another tab has learnt. */
    async load() {
      const [stored] = await Promise.all([saved.read(), catalog.reload(), warned.reload()]);
      const heard = withListings(byBarcode(stored?.heard), Object.values(state.heard));
      change({ latest: later(state.latest, stored?.latest) ?? null, heard });
    },

    /** The listings that have a warning, among many keys. Only those few are looked for in the large copy. */
    async findWarned(keys) {
      const records = await warned.find(keys);
      const suspects = keys.filter((key, index) =>
        [records[index], state.heard[key]].some((source) => source?.warnings?.length),
      );
      return (await find(suspects)).filter(({ warnings }) => warnings.length > 0);
    },

    /** Forgets the replies, which tell what was scanned. Only those stay that overrule a badge in the copies. */
    async forgetReplies() {
      const candidates = Object.values(state.heard).filter(
        (listing) => isBadNews(listing) && isAheadOfCopies(listing),
      );
      const records = await readCopies(candidates.map(({ barcode }) => barcode));
      const heard = candidates
        .filter((_, index) => believe(records[index]).verdict === 'verified')
        .map((listing) => ({ ...listing, isOpened: false }));
      change({ heard: byBarcode(heard) });
      await saved.change((stored) => ({ latest: later(stored?.latest, state.latest) ?? null, heard }));
    },
  };
}
