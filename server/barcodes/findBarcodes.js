import { agreeingReads, agreeingRefocusedReads, MIN_BANDS } from './agreement.js';
import { cutBands } from './bands.js';
import { locateRegions, regionHolds } from './locate.js';
import { buildPyramid } from './plane.js';
import { refocus } from './refocus/fit.js';
import { renderModules, renderScanLines } from './scanLines.js';
import { invert } from './signal.js';

const REGIONS_REFOCUSED = 3;
// The three wide bands, then narrow ones, from the middle outwards.
const BANDS_REFOCUSED = [1, 0, 2, 7, 5, 9];
const BANDS_BEFORE_GIVING_UP = 2;

const asNegative = (bands) => bands.map((band) => ({ ...band, profile: invert(band.profile) }));

async function readBands(bands, decoders) {
  const reads = [];
  for (const band of bands) {
    for (const line of renderScanLines(band.profile)) {
      for (const [decoder, decode] of Object.entries(decoders)) {
        reads.push(...(await decode(line)).map((read) => ({ ...read, decoder, band })));
      }
    }
  }
  return agreeingReads(reads);
}

async function readBlurredBands(bands, { decoders, hasTime }) {
  const reads = [];
  let hasFitted = false;
  for (const [tried, index] of BANDS_REFOCUSED.entries()) {
    const canStillAgree = reads.length + BANDS_REFOCUSED.length - tried >= MIN_BANDS;
    const isPromising = hasFitted || tried < BANDS_BEFORE_GIVING_UP;
    if (!canStillAgree || !isPromising || !hasTime()) break;
    const modules = refocus(bands[index].profile);
    if (!modules) continue;
    hasFitted = true;
    const found = await decoders.zxing(renderModules(modules));
    reads.push(...found.map((read) => ({ ...read, band: bands[index] })));
    if (agreeingRefocusedReads(reads).length > 0) break;
  }
  return agreeingRefocusedReads(reads);
}

/**
 * The keys of the retail barcodes in a grey picture, most prominent first. Every likely region goes to the decoders.
 * Refocusing costs far more, so it runs only when they found nothing, and stops at the first code.
 * @param {import('./plane.js').Plane} plane
 * @param {{ decoders: object, hasTime?: () => boolean }} options Once `hasTime` is false, it answers with what it has.
 */
export async function findBarcodes(plane, { decoders, hasTime = () => true }) {
  const pyramid = buildPyramid(plane);
  const found = [];
  const unread = [];

  for (const region of locateRegions(pyramid)) {
    if (!hasTime()) break;
    // Each size of the picture finds the same barcode again, or a part of it.
    if (found.some((place) => regionHolds(place, region))) continue;
    const bands = cutBands(pyramid, region);
    let reads = await readBands(bands, decoders);
    if (reads.length === 0) reads = await readBands(asNegative(bands), decoders);
    if (reads.length === 0) unread.push(bands);
    found.push(...reads.map(({ key, band: { top, bottom } }) => ({ key, region, top, bottom })));
  }
  if (found.length > 0) return [...new Set(found.map(({ key }) => key))];

  const blurred = [...unread.slice(0, REGIONS_REFOCUSED), ...unread.slice(0, 1).map(asNegative)];
  for (const bands of blurred) {
    const [read] = await readBlurredBands(bands, { decoders, hasTime });
    if (read) return [read.key];
  }
  return [];
}
