import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { PHOTO_LIMIT_BYTES } from '../../domain/limits.js';
import { publishMedia, storeVideo } from '../../server/media/store.js';
import { testPhoto } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';

test('an upload is turned upright, shrunk, stripped of metadata and given a thumbnail', async (t) => {
  const shopper = await (await standInFor(t)).signIn();
  const sideways = await sharp(await testPhoto({ width: 3000, height: 1500 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();

  const { url } = (await shopper.upload(sideways)).body;
  const { format, width, height, exif } = await sharp((await shopper.get(url)).body).metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 1000, 2000, undefined]);
  assert.equal((await sharp((await shopper.get(`${url}?size=thumbnail`)).body).metadata()).height, 480);
});

test('what is not a photo, or is past a limit, is refused with the reason', async (t) => {
  const shopper = await (await standInFor(t)).signIn();
  const refusals = [
    [Buffer.from('just text'), 'not_an_image'],
    [Buffer.alloc(0), 'not_an_image'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_an_image'],
    [(await testPhoto({ width: 900, height: 900 })).subarray(0, 900), 'not_an_image'],
    [Buffer.alloc(PHOTO_LIMIT_BYTES + 1), 'photo_too_large'],
    [await testPhoto({ width: 7100, height: 7100 }), 'photo_too_large'],
  ];

  for (const [bytes, code] of refusals) assert.equal((await shopper.upload(bytes)).body.error.code, code);
});

test('a photo answers only its owner and staff until it is published', async (t) => {
  const { signIn, guest, context } = await standInFor(t);
  const [owner, other, moderator] = [await signIn(), await signIn(), await signIn({ isModerator: true })];
  const { url } = (await owner.upload(await testPhoto())).body;
  const statuses = (path) =>
    Promise.all([owner, moderator, other, guest].map(async (person) => (await person.get(path)).status));

  assert.deepEqual(await statuses(url), [200, 200, 404, 404]);
  assert.deepEqual(await statuses(`${url}?size=thumbnail`), [200, 200, 404, 404]);
  assert.equal((await owner.get(url)).headers.get('cache-control'), 'no-store');

  await publishMedia(context.db, { urls: [url] });
  assert.deepEqual(await statuses(url), [200, 200, 200, 200]);
});

test('video is served in byte ranges', async (t) => {
  const { guest, context } = await standInFor(t);
  const url = await storeVideo(context, {
    name: 'clip.mp4',
    content: Buffer.from('0123456789'),
    byteSize: 10,
  });
  const read = async (range) => {
    const { status, headers, body } = await guest.get(url, { range });
    return [status, headers.get('content-range'), status === 416 ? body.error.code : String(body)];
  };

  assert.deepEqual(await read('bytes=2-4'), [206, 'bytes 2-4/10', '234']);
  assert.deepEqual(await read('bytes=-2'), [206, 'bytes 8-9/10', '89']);
  assert.deepEqual(await read('nonsense'), [200, null, '0123456789']);
  assert.deepEqual(await read('bytes=10-'), [416, 'bytes */10', 'range_not_satisfiable']);
});
