/**
 * A wrong read passes the check digit one time in ten, so no single read is believed.
 * @typedef {{ key: string, symbology: string, decoder?: string, band: import('./bands.js').Band }} Read
 */

export const MIN_BANDS = 3;
// EAN-8 and UPC-E have few digits to get wrong, and turn up by chance in other stripes.
const MIN_BANDS_FOR_SHORT_CODES = 4;
const MIN_LEAD = 4;

const countDistinct = (reads, field) => new Set(reads.map((read) => read[field])).size;

// The left half of an EAN-13 has the pattern of a UPC-E in number system 1, which GS1 does not issue.
const isHalfOfLongerCode = ({ key, symbology }) => symbology === 'upc_e' && !key.startsWith('00');

/** The reads of the commonest key, provided that they far outnumber all the others. */
function findLeader(reads) {
  const groups = [...new Set(reads.map(({ key }) => key))].map((key) =>
    reads.filter((read) => read.key === key),
  );
  return groups.find((group) => group.length >= MIN_LEAD * (reads.length - group.length)) ?? [];
}

/** The reads that settle a region: both decoders, in several bands, with no serious rival. Otherwise none. */
export function agreeingReads(reads) {
  const leader = findLeader(reads.filter((read) => !isHalfOfLongerCode(read)));
  const isShort = leader.some(({ symbology }) => symbology === 'ean8' || symbology === 'upc_e');
  const isSettled =
    countDistinct(leader, 'decoder') > 1 &&
    countDistinct(leader, 'band') >= (isShort ? MIN_BANDS_FOR_SHORT_CODES : MIN_BANDS);
  return isSettled ? leader : [];
}

/** The same for refocused bands, which give one read each. */
export function agreeingRefocusedReads(reads) {
  const leader = findLeader(reads);
  return leader.length >= MIN_BANDS ? leader : [];
}
