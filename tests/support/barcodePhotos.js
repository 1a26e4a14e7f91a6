import bwipjs from 'bwip-js';
import sharp from 'sharp';

/** A printed barcode as a PNG. `format` is BWIPP's name: ean13, ean8, upca, upce, gs1datamatrix and so on. */
export function drawBarcode(text, { format = 'ean13', modulePixels = 3, isTransparent = false } = {}) {
  return bwipjs.toBuffer({
    bcid: format,
    text,
    scale: modulePixels,
    ...(!/matrix|qr/.test(format) && { height: 18, includetext: true }),
    padding: 14,
    ...(!isTransparent && { backgroundcolor: 'FFFFFF' }),
  });
}

/** A JPEG of a pack with these labels one above the other. */
export async function photoOfLabels(labels, { width = 800, height = 800 } = {}) {
  const rowHeight = Math.floor(height / (labels.length + 0.5));
  const layers = labels.map((input, row) => ({
    input,
    left: Math.floor(width / 5),
    top: 60 + row * rowHeight,
  }));
  return sharp({ create: { width, height, channels: 3, background: '#c9a79b' } })
    .composite(layers)
    .jpeg()
    .toBuffer();
}

/** A JPEG of a pack that carries these EAN-13 codes. */
export async function photoOfBarcodes(...codes) {
  return photoOfLabels(await Promise.all(codes.map((code) => drawBarcode(code))));
}
