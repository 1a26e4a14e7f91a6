const SIGNATURE_BITS = 52;
const STEM_LENGTH = 3;

function hashOf(text, seed) {
  let hash = seed;
  for (const character of text) hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193) >>> 0;
  return (hash >>> 8) % SIGNATURE_BITS;
}

/**
 * A small Bloom filter of how words begin. A product can match a query only if its signature has every
 * bit of the query's, which rules most products out without reading them. The index stores these
 * values, so a change here needs a migration that rebuilds it.
 */
export function signatureOf(words) {
  const bits = new Set();
  for (const word of words) {
    if (word.length < STEM_LENGTH) continue;
    const stem = word.slice(0, STEM_LENGTH);
    bits.add(hashOf(stem, 0x811c9dc5)).add(hashOf(stem, 0x9e3779b9));
  }
  return [...bits].reduce((signature, bit) => signature + 2 ** bit, 0);
}
