// A Web Worker that finds the codes in a camera's frames. decoder.web.js starts it.
/* global importScripts, zbarWasm */
import { expose } from 'comlink';
import * as zxing from 'zxing-wasm/reader';
import { codeOfRead, isSamePack } from '../../domain/scannedCode';
import { createDecoders } from '../../reader/decoders';
import { findCodes } from '../../reader/findCodes';

// After this long, a newer frame is the better bet.
const FRAME_LIMIT_MS = 1000;
// The bars of EAN-8 96385074.
const REHEARSAL_BARS = '1010001011010111101111010110111010101001110111001010001001011100101';
const REHEARSALS = 4;

// The build puts both libraries' WebAssembly at the site's root. ZXing would otherwise go to a public CDN.
const locateFile = (file) => `/${file}`;

const context = new OffscreenCanvas(1, 1).getContext('2d', { alpha: false, willReadFrequently: true });
let decoders;

function toPlane(frame, scale) {
  const [width, height] = [frame.width, frame.height].map((side) => Math.round(side * scale));
  Object.assign(context.canvas, { width, height });
  context.drawImage(frame, 0, 0, width, height);
  frame.close();
  const { data: rgba } = context.getImageData(0, 0, width, height);
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at++) {
    data[at] = (77 * rgba[4 * at] + 150 * rgba[4 * at + 1] + 29 * rgba[4 * at + 2]) >> 8;
  }
  return { data, width, height };
}

/**
 * The reads of the pack nearest the frame's centre, its 2D code first so that the scan has its batch. With no product
 * in view, `hasProduct` is false and the reads are of other 2D codes.
 */
async function read(frame, { scale, isQuick }) {
  const plane = toPlane(frame, scale);
  const stopAt = performance.now() + FRAME_LIMIT_MS;
  const reads = await findCodes(plane, { decoders, isQuick, hasTime: () => performance.now() < stopAt });
  const offCentre = ({ centre }) => Math.hypot(centre.x - 0.5, centre.y - 0.5);
  const codeOf = (found) => codeOfRead(found, Date.now());
  const products = reads.filter(codeOf);
  const [nearest] = products.toSorted((a, b) => offCentre(a) - offCentre(b));
  if (!nearest) return { reads, hasProduct: false };
  const ofNearest = products.filter((found) => isSamePack(codeOf(found), codeOf(nearest)));
  return { reads: ofNearest.reverse(), hasProduct: true };
}

function drawRehearsal() {
  const drawing = new OffscreenCanvas(640, 480).getContext('2d');
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, 640, 480);
  drawing.fillStyle = 'black';
  [...REHEARSAL_BARS].forEach((bar, place) => bar === '1' && drawing.fillRect(180 + place * 4, 160, 4, 160));
  return drawing.canvas.transferToImageBitmap();
}

async function load() {
  // ZBar's module build needs import.meta, which Metro cannot give a worker, so this is its plain script.
  importScripts('/zbar.js');
  zbarWasm.setModuleArgs({ locateFile });
  await zxing.prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
  decoders = await createDecoders({ zxing, zbar: zbarWasm });
  // Code is compiled as it runs, so reading a drawn barcode speeds up the first real one.
  for (let round = 0; round < REHEARSALS; round++) await read(drawRehearsal(), { scale: 1, isQuick: true });
}

expose({ load, read });
