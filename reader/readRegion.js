import { agreeingReads, agreeingRefocusedReads, MIN_BANDS } from './agreement.js';
import { refocus } from './refocus/fit.js';
import { renderModules, renderScanLines } from './scanLines.js';

// The three wide bands, then narrow ones, from the middle outwards.
const BANDS_REFOCUSED = [1, 0, 2, 7, 5, 9];
const BANDS_BEFORE_GIVING_UP = 2;
// Of 18: nine scan lines for each of two decoders.
const CERTAIN_READS_PER_BAND = 12;

/** Whether ZXing reads anything in these bands. Most regions are print or the pack's edge, and end here. */
export async function hasAnyRead(bands, { decoders }) {
  for (const band of bands) {
    for (const line of renderScanLines(band.profile())) {
      if ((await decoders.lines.zxing(line)).length > 0) return true;
    }
  }
  return false;
}

/**
 * Gives band after band to both decoders, and answers the reads that agree. It stops early if they have no rival, and
 * marks them `isCertain` if most attempts gave that read.
 */
export async function decodeBands(bands, { decoders }) {
  const reads = [];
  for (const [index, band] of bands.entries()) {
    for (const line of renderScanLines(band.profile())) {
      for (const [decoder, decode] of Object.entries(decoders.lines)) {
        reads.push(...(await decode(line)).map((read) => ({ ...read, decoder, band })));
      }
    }
    if (reads.length > 0 && agreeingReads(reads).length === reads.length) {
      const isCertain = reads.length >= CERTAIN_READS_PER_BAND * (index + 1);
      return reads.map((read) => ({ ...read, isCertain }));
    }
  }
  return agreeingReads(reads);
}

/** Refocuses band after band, each with no knowledge of the others, and answers the reads that agree. */
export async function refocusBands(bands, { decoders, hasTime }) {
  const reads = [];
  let hasFitted = false;
  for (const [tried, index] of BANDS_REFOCUSED.entries()) {
    const canStillAgree = reads.length + BANDS_REFOCUSED.length - tried >= MIN_BANDS;
    const isPromising = hasFitted || tried < BANDS_BEFORE_GIVING_UP;
    if (!canStillAgree || !isPromising || !hasTime()) break;
    const modules = refocus(bands[index].profile());
    if (!modules) continue;
    hasFitted = true;
    const found = await decoders.lines.zxing(renderModules(modules));
    reads.push(...found.map((read) => ({ ...read, band: bands[index] })));
    if (agreeingRefocusedReads(reads).length > 0) break;
  }
  return agreeingRefocusedReads(reads);
}
