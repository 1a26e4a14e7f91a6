import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { scanGrayBuffer, ZBarConfigType, ZBarScanner, ZBarSymbolType } from '@undecaf/zbar-wasm';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { barcodeKeys } from '../../domain/barcode.js';

const SYMBOLOGY_BY_FORMAT = { EAN13: 'ean13', EAN8: 'ean8', UPCA: 'upc_a', UPCE: 'upc_e' };
export const RETAIL_FORMATS = Object.keys(SYMBOLOGY_BY_FORMAT);

const ZXING_LINE_OPTIONS = {
  formats: RETAIL_FORMATS,
  binarizer: 'FixedThreshold',
  minLineCount: 1,
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
};
// ZBar scans every second row here, once in each direction.
const ZBAR_ROWS = 4;

/** Compiles ZXing from the installed package. Left alone, it would fetch its WebAssembly from a CDN. */
export async function prepareZXing() {
  const path = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  await prepareZXingModule({
    overrides: { wasmBinary: await readFile(path) },
    fireImmediately: true,
  });
}

/** A ZBar scanner that knows the four retail formats and no others. */
export async function createRetailScanner() {
  const scanner = await ZBarScanner.create();
  scanner.setConfig(ZBarSymbolType.ZBAR_NONE, ZBarConfigType.ZBAR_CFG_ENABLE, 0);
  for (const format of RETAIL_FORMATS) {
    scanner.setConfig(ZBarSymbolType[`ZBAR_${format}`], ZBarConfigType.ZBAR_CFG_ENABLE, 1);
  }
  return scanner;
}

/** Either decoder's text and format name as `{ key, symbology }`, in a list that is empty when the code is invalid. */
export function toReads(text, format) {
  const symbology = SYMBOLOGY_BY_FORMAT[format.replace('ZBAR_', '')];
  return barcodeKeys(text, symbology).map((key) => ({ key, symbology }));
}

/** Grey pixels in the RGBA form that ZXing takes. */
export function toImageData({ data, width, height }) {
  const pixels = new Uint8ClampedArray(data.length * 4);
  for (let at = 0; at < data.length; at++) {
    pixels[4 * at] = pixels[4 * at + 1] = pixels[4 * at + 2] = data[at];
  }
  return { data: pixels, width, height };
}

/** The two decoders by name. Each takes one row of grey pixels and resolves to its reads. */
export async function loadDecoders() {
  await prepareZXing();
  const scanner = await createRetailScanner();
  scanner.setConfig(ZBarSymbolType.ZBAR_NONE, ZBarConfigType.ZBAR_CFG_X_DENSITY, 0);
  scanner.setConfig(ZBarSymbolType.ZBAR_NONE, ZBarConfigType.ZBAR_CFG_Y_DENSITY, 2);
  return {
    async zxing(line) {
      const image = toImageData({ data: line, width: line.length, height: 1 });
      const symbols = await readBarcodes(image, ZXING_LINE_OPTIONS);
      return symbols.flatMap(({ text, format }) => toReads(text, format));
    },
    async zbar(line) {
      const rows = new Uint8Array(line.length * ZBAR_ROWS);
      for (let row = 0; row < ZBAR_ROWS; row++) rows.set(line, row * line.length);
      const symbols = await scanGrayBuffer(rows.buffer, line.length, ZBAR_ROWS, scanner);
      return symbols.flatMap((symbol) => toReads(symbol.decode(), symbol.typeName));
    },
  };
}
