export const VERDICTS = ['verified', 'unverified', 'withdrawn'];

/** How a scan can end. Before that it is `loading`; an invalid code never becomes a scan. */
export const OUTCOMES = [...VERDICTS, 'ambiguous', 'notFound', 'unreachable'];

export function verdictOf({ withdrawn, verified }) {
  if (withdrawn) return 'withdrawn';
  return verified ? 'verified' : 'unverified';
}

/** What a scan shows of a product. The catalog copy's records have this shape too, without the last two fields. */
export function listingOf(product) {
  return {
    barcode: product.barcode,
    verdict: verdictOf(product),
    verifiedAt: product.verifiedAt,
    name: product.name,
    brand: product.brand,
    productId: product.id,
    imageUrl: product.imageUrls[0],
  };
}

/**
 * The newer of two listings for one barcode, each with its `asOf` in milliseconds. A newer record of the catalog
 * copy keeps the cached product's link, unless it has another name and may be another product.
 */
export function newerListing(cached, copied) {
  if (!cached || !copied) return cached ?? copied;
  if (cached.asOf >= copied.asOf) return cached;
  return cached.name === copied.name ? { ...cached, ...copied } : copied;
}

function savedListings({ keys, cached, copied, answeredAt }) {
  // Whatever is older than the server's last answer for this code has been confirmed or refuted by it.
  const find = (listings, key) => listings.find(({ barcode, asOf }) => barcode === key && asOf >= answeredAt);
  const [first, second] = keys
    .map((key) => newerListing(find(cached, key), find(copied, key)))
    .filter(Boolean);
  const isSameProduct = second && first.name === second.name && first.brand === second.brand;
  return [first, isSameProduct ? null : second].filter(Boolean);
}

function resultOf(listings, whenNone) {
  const outcome = listings.length > 1 ? 'ambiguous' : (listings[0]?.verdict ?? whenNone);
  return { outcome, listings };
}

/** The `{ outcome, listings }` of the server's answer, which alone can say that a code is not found. */
export function resultOfAnswer(products) {
  return resultOf(products.map(listingOf), 'notFound');
}

/**
 * The `{ outcome, listings }` of a scan that the server has not answered, from the `cached` products and the
 * `copied` records of the catalog copy. `hasFailed` says that the look-up is over.
 */
export function resultOfSaved({ keys, cached = [], copied = [], answeredAt = 0, hasFailed }) {
  // With two readings, the one that this device knows may not be the pack in hand.
  if (keys.length > 1 && !hasFailed) return resultOf([], 'loading');
  return resultOf(savedListings({ keys, cached, copied, answeredAt }), hasFailed ? 'unreachable' : 'loading');
}
