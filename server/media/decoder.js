// The program that decoderProcess.js runs. A message names each job, and its photo follows on standard input.
import { render } from './renderings.js';

const input = process.stdin[Symbol.asyncIterator]();

async function receive(byteCount) {
  const bytes = Buffer.allocUnsafe(byteCount);
  for (let filled = 0; filled < byteCount;) filled += (await input.next()).value.copy(bytes, filled);
  return bytes;
}

async function work({ rendering, byteCount }) {
  process.send({ result: await render(await receive(byteCount), rendering) });
}

// Photos lie outside the JavaScript heap, which is too quiet here to be collected unasked.
process.on('message', (job) => work(job).then(() => globalThis.gc()));
process.on('disconnect', () => process.exit());
// These reach every process of a group. The server still has photos to finish, and disconnects when it ends.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
