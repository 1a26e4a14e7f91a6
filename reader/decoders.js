import { barcodeKeys } from '../domain/barcode.js';

const SYMBOLOGY_BY_FORMAT = { EAN13: 'ean13', EAN8: 'ean8', UPCA: 'upc_a', UPCE: 'upc_e' };
export const RETAIL_FORMATS = Object.keys(SYMBOLOGY_BY_FORMAT);

const LINE_OPTIONS = {
  formats: RETAIL_FORMATS,
  binarizer: 'FixedThreshold',
  minLineCount: 1,
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
};
// Plain text keeps GS1's separators. The default puts brackets in their place, which a batch may also contain.
const MATRIX_OPTIONS = { formats: ['DataMatrix', 'QRCode'], textMode: 'Plain' };
// ZBar scans every second row here, once in each direction.
const ZBAR_ROWS = 4;

/** Either decoder's text and format name as `{ key, symbology }`, in a list that is empty when the code is invalid. */
export function toReads(text, format) {
  const symbology = SYMBOLOGY_BY_FORMAT[format.replace('ZBAR_', '')];
  return barcodeKeys(text, symbology).map((key) => ({ key, symbology }));
}

/** Grey pixels as a PGM file, which ZXing takes without a detour through RGBA. */
function toGreyFile({ data, width, height }) {
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}

/** A ZBar scanner that knows the four retail formats and no others. */
export async function createRetailScanner({ ZBarScanner, ZBarSymbolType, ZBarConfigType }) {
  const scanner = await ZBarScanner.create();
  scanner.setConfig(ZBarSymbolType.ZBAR_NONE, ZBarConfigType.ZBAR_CFG_ENABLE, 0);
  for (const format of RETAIL_FORMATS) {
    scanner.setConfig(ZBarSymbolType[`ZBAR_${format}`], ZBarConfigType.ZBAR_CFG_ENABLE, 1);
  }
  return scanner;
}

/**
 * Wraps the two decoding libraries. The caller passes them in, ready to run, since Node and a browser load their
 * WebAssembly differently. Each of `lines` takes one row of grey pixels, and `matrices` takes a whole picture.
 */
export async function createDecoders({ zxing, zbar }) {
  const scanner = await createRetailScanner(zbar);
  scanner.setConfig(zbar.ZBarSymbolType.ZBAR_NONE, zbar.ZBarConfigType.ZBAR_CFG_X_DENSITY, 0);
  scanner.setConfig(zbar.ZBarSymbolType.ZBAR_NONE, zbar.ZBarConfigType.ZBAR_CFG_Y_DENSITY, 2);
  return {
    lines: {
      async zxing(line) {
        const file = toGreyFile({ data: line, width: line.length, height: 1 });
        const symbols = await zxing.readBarcodes(file, LINE_OPTIONS);
        return symbols.flatMap(({ text, format }) => toReads(text, format));
      },
      async zbar(line) {
        const rows = new Uint8Array(line.length * ZBAR_ROWS);
        for (let row = 0; row < ZBAR_ROWS; row++) rows.set(line, row * line.length);
        const symbols = await zbar.scanGrayBuffer(rows.buffer, line.length, ZBAR_ROWS, scanner);
        return symbols.flatMap((symbol) => toReads(symbol.decode(), symbol.typeName));
      },
    },
    /** Every QR code and DataMatrix in the picture, as findCodes answers them. */
    async matrices(plane) {
      const symbols = await zxing.readBarcodes(toGreyFile(plane), MATRIX_OPTIONS);
      return symbols.map(({ format, text, position: { topLeft, bottomRight } }) => ({
        type: format === 'DataMatrix' ? 'datamatrix' : 'qr',
        data: text,
        centre: {
          x: (topLeft.x + bottomRight.x) / 2 / plane.width,
          y: (topLeft.y + bottomRight.y) / 2 / plane.height,
        },
      }));
    },
  };
}
