// A process that shrinks one large photo, from standard input to standard output, without loss.
import { buffer } from 'node:stream/consumers';
import { UNDECODABLE_STATUS, fitWithin, openImage } from './images.js';

try {
  const { image } = await openImage(await buffer(process.stdin));
  process.stdout.write(
    await fitWithin(image, Number(process.argv[2])).png({ compressionLevel: 0 }).toBuffer(),
  );
} catch {
  process.exitCode = UNDECODABLE_STATUS;
}
