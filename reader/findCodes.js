import { codeOfRead } from '../domain/scannedCode.js';
import { cutBands, WIDE_BANDS } from './bands.js';
import { byScore, locateRegions, MAX_REGIONS, regionHolds } from './locate.js';
import { buildPyramid } from './plane.js';
import { decodeBands, hasAnyRead, refocusBands } from './readRegion.js';
import { SYMBOL_MODULES } from './refocus/pattern.js';
import { invert } from './signal.js';

// A region's score grows with its width, so this still finds a second barcode a fifth the size of the first.
const MIN_SHARE_OF_FOUND_SCORE = 0.2;
const REGIONS_REFOCUSED = 3;
const LARGE_PICTURE_PIXELS = 500_000;
// ZXing needs about this many pixels to each square of a 2D code.
const MATRIX_MODULE_PX = 2.5;

const wideOnes = (bands) => bands.slice(0, WIDE_BANDS);
const narrowOnes = (bands) => bands.slice(WIDE_BANDS);
const twoNarrowOnes = (bands) => [bands[5], bands[9]];
const asNegative = (bands) => bands.map((band) => ({ ...band, profile: () => invert(band.profile()) }));

/** A region's reads, dark on light or light on dark. Unless `sampleOf` its bands gives a read, it is passed over. */
async function readRegion(region, { sampleOf, mayRefocus, ...options }) {
  for (const bands of [region.bands, asNegative(region.bands)]) {
    const reads = (await hasAnyRead(sampleOf(bands), options)) ? await decodeBands(bands, options) : [];
    if (reads.length > 0) return reads;
  }
  return mayRefocus ? refocusBands(region.bands, options) : [];
}

async function readRegions(regions, { sampleOf, refocusesFirst, ...options }) {
  const found = [];
  for (const [rank, region] of regions.entries()) {
    if (!options.hasTime() || region.score < found[0]?.region.score * MIN_SHARE_OF_FOUND_SCORE) break;
    // Each size of the picture finds the same barcode again, or a part of it.
    if (found.some((read) => regionHolds(read.region, read.band, region))) continue;
    const reads = await readRegion(region, {
      ...options,
      // Few pictures hold a second barcode, so the search for one is brief.
      sampleOf: found.length > 0 ? twoNarrowOnes : sampleOf,
      mayRefocus: refocusesFirst && rank === 0,
    });
    found.push(...reads.map((read) => ({ ...read, region })));
  }
  return found;
}

/** The slow searches: every region's narrow bands, and then refocusing more regions. */
async function searchHarder(regions, options) {
  const found = await readRegions(regions, { ...options, sampleOf: narrowOnes });
  if (found.length > 0) return found;
  const negative = regions.slice(0, 1).map((region) => ({ ...region, bands: asNegative(region.bands) }));
  for (const region of [...regions.slice(0, REGIONS_REFOCUSED), ...negative]) {
    const reads = await refocusBands(region.bands, options);
    if (reads.length > 0) return reads.map((read) => ({ ...read, region }));
  }
  return [];
}

/** In a large picture most barcodes show at half size, where looking costs a quarter, so full size comes second. */
function levelsInTurn(pyramid) {
  const levels = [...pyramid.keys()];
  return pyramid[0].data.length >= LARGE_PICTURE_PIXELS ? [levels.slice(1), [0]] : [levels];
}

/** A 2D code's modules are no finer than those of the barcode beside it, so large bars allow a half-size search. */
function planeForMatrices([full, half], [read]) {
  const hasLargeBars = read?.region.length / SYMBOL_MODULES >= 2 * MATRIX_MODULE_PX;
  return (hasLargeBars && half) || full;
}

/**
 * The codes in a grey picture: retail barcodes, most prominent first, and then every QR code and DataMatrix. Each is
 * `{ type, data }` as in a camera's event, with its `centre` as shares of the picture's width and height. A barcode
 * `isCertain` when it is so sharp that a second frame would add nothing.
 * @param {import('./plane.js').Plane} plane
 * @param {object} options
 * @param {object} options.decoders From createDecoders.
 * @param {() => boolean} [options.hasTime] Once it is false, the answer is what has been found so far.
 * @param {boolean} [options.isQuick] Leave out refocusing and the other slow searches.
 */
export async function findCodes(plane, { decoders, hasTime = () => true, isQuick = false }) {
  const options = { decoders, hasTime };
  const pyramid = buildPyramid(plane);
  const regions = [];
  let reads = [];
  for (const levels of levelsInTurn(pyramid)) {
    const located = locateRegions(pyramid, levels).map((region) => ({
      ...region,
      bands: cutBands(pyramid, region),
    }));
    // The likeliest region is nearly always the barcode, so it is refocused before the others are looked at.
    const refocusesFirst = !isQuick && regions.length === 0;
    reads = await readRegions(located, { ...options, sampleOf: wideOnes, refocusesFirst });
    regions.push(...located);
    if (reads.length > 0) break;
  }
  const matrices = await decoders.matrices(planeForMatrices(pyramid, reads));
  const hasProduct = reads.length > 0 || matrices.some((read) => codeOfRead(read, Date.now()));
  if (!hasProduct && !isQuick)
    reads = await searchHarder(regions.sort(byScore).slice(0, MAX_REGIONS), options);

  const barcodes = reads
    .filter(({ key }, place) => reads.findIndex((read) => read.key === key) === place)
    .map(({ key, symbology, isCertain, region: { x, y } }) => ({
      type: symbology,
      data: key,
      isCertain,
      centre: { x: x / plane.width, y: y / plane.height },
    }));
  return [...barcodes, ...matrices];
}
