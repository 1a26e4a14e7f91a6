import { prepareZXingModule, purgeZXingModule, readBarcodes } from 'zxing-wasm/reader';

const TYPES = { EAN13: 'ean13', EAN8: 'ean8', UPCA: 'upc_a', UPCE: 'upc_e' };
const LONGEST_SIDE_PIXELS = 1280;

// The bars of EAN-8 96385074.
const REHEARSAL_BARS = '1010001011010111101111010110111010101001110111001010001001011100101';

// By default the library fetches its WebAssembly from a public CDN.
const OVERRIDES = { locateFile: (file) => `/${file}` };

/**
 * Ways to draw a frame, taken in turn. The decoder reads along rows and columns only, so turning finds a tilted
 * code, and shrinking firms up blurred bars. A misread also seldom repeats in another view, as it does in the same.
 */
const VIEWS = [
  { degrees: 0, size: 1 },
  { degrees: 0, size: 0.85 },
  { degrees: 0, size: 0.7 },
  { degrees: 30, size: 1 },
  { degrees: 30, size: 0.8 },
  { degrees: 0, size: 0.6 },
  { degrees: 0, size: 0.5 },
  { degrees: -30, size: 1 },
  { degrees: -30, size: 0.8 },
];

function draw(context, { source, width, height }, { degrees, size }) {
  const { canvas } = context;
  const scale = size * Math.min(1, LONGEST_SIDE_PIXELS / Math.max(width, height));
  canvas.width = Math.round(width * scale);
  canvas.height = Math.round(height * scale);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(scale, scale);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(source, -width / 2, -height / 2, width, height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

function drawRehearsal() {
  const source = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const context = source.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, source.width, source.height);
  context.fillStyle = 'black';
  [...REHEARSAL_BARS].forEach((bar, place) => bar === '1' && context.fillRect(180 + place * 4, 160, 4, 160));
  return { source, width: source.width, height: source.height };
}

function distanceFromCentre({ position: { topLeft, bottomRight } }, { width, height }) {
  return Math.hypot((topLeft.x + bottomRight.x) / width - 1, (topLeft.y + bottomRight.y) / height - 1);
}

/**
 * Resolves to `{ decode, views }`. `decode({ source, width, height }, view)` answers the code nearest the centre in the
 * shape of expo-camera's events, or null.
 */
export async function createFrameDecoder() {
  try {
    await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
  } catch (error) {
    // The library would otherwise answer every later attempt with this failure.
    purgeZXingModule();
    throw error;
  }
  const context = document
    .createElement('canvas')
    .getContext('2d', { alpha: false, willReadFrequently: true });

  async function decode(frame, view) {
    const image = draw(context, frame, view);
    const codes = await readBarcodes(image, { formats: Object.keys(TYPES) });
    const [nearest] = codes.sort((a, b) => distanceFromCentre(a, image) - distanceFromCentre(b, image));
    return nearest ? { type: TYPES[nearest.format], data: nearest.text } : null;
  }

  // WebAssembly is compiled function by function as it runs, so reading a drawn code speeds up the first real one.
  await decode(drawRehearsal(), VIEWS[0]);
  return { decode, views: VIEWS };
}
