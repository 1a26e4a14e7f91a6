import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import * as zbar from '@undecaf/zbar-wasm';
import * as zxing from 'zxing-wasm/reader';
import { createDecoders } from '../../reader/decoders.js';

/** The reader's decoders under Node. Left alone, ZXing would fetch its WebAssembly from a CDN. */
export async function loadDecoders() {
  const path = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  await zxing.prepareZXingModule({ overrides: { wasmBinary: await readFile(path) }, fireImmediately: true });
  return createDecoders({ zxing, zbar });
}
