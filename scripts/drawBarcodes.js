// Draws the barcodes that the README offers for a first scan.
import { writeFile } from 'node:fs/promises';
import bwipjs from 'bwip-js/node';

const BARCODES = {
  verified: '9520000000011',
  unverified: '9520000000028',
  warning: '9520000000257',
  unknown: '9529999999993',
};

for (const [outcome, text] of Object.entries(BARCODES)) {
  const picture = await bwipjs.toBuffer({
    bcid: 'ean13',
    text,
    scale: 4,
    height: 18,
    includetext: true,
    // A white margin keeps the code readable on a page in dark mode.
    backgroundcolor: 'FFFFFF',
    paddingwidth: 14,
    paddingheight: 8,
  });
  await writeFile(new URL(`../docs/images/barcode-${outcome}.png`, import.meta.url), picture);
}
