import { buffer } from 'node:stream/consumers';
import { mediaName } from '../../domain/media.js';

async function readPhoto({ db, files, barcodeReader }, name) {
  const known = await db
    .selectFrom('photoChecks')
    .selectAll()
    .where('mediaName', '=', name)
    .executeTakeFirst();
  if (known) return JSON.parse(known.barcodes);

  const codes = await barcodeReader.read(await buffer(await files.read(name)));
  const barcodes = codes.flatMap(({ keys }) => keys);
  await db
    .insertInto('photoChecks')
    .values({ mediaName: name, barcodes: JSON.stringify(barcodes) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return barcodes;
}

/**
 * The barcodes in each photo, read when staff first ask and remembered, so a submission never waits for them.
 * Photos take turns, and stop once the moderator has moved on, which leaves the reader's other places to
 * shoppers. One that fails is null, and is tried again next time.
 */
export async function checkPhotos(context, { urls, isAbandoned }) {
  const photos = [];
  for (const url of urls) {
    if (isAbandoned()) break;
    const barcodes = await readPhoto(context, mediaName(url)).catch((error) => {
      context.log.warn({ code: error.code }, 'photo check failed');
      return null;
    });
    photos.push({ url, barcodes });
  }
  return photos;
}
