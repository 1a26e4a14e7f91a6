import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { decodePhoto } from '../../server/media/images.js';

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const decode = (bytes) => decodePhoto(bytes, 100, (image) => image.toBuffer());

test('a picture that is decoded whole has a lower limit, which the refusal names', async () => {
  const picture = blank(4000, 3300);
  await assert.rejects(decode(await picture.clone().jpeg({ progressive: true }).toBuffer()), {
    code: 'photo_too_large',
    message: /13 megapixels/,
  });
  assert.equal((await sharp(await decode(await picture.jpeg().toBuffer())).metadata()).width, 100);
});

test('a very long picture is refused, however few pixels it has', async () => {
  await assert.rejects(decode(await blank(10_001, 2).png().toBuffer()), {
    code: 'photo_too_large',
    message: /10,000 pixels/,
  });
});

test('large photos take turns, also after a failure, and an ordinary one does not wait for them', async () => {
  const [large, ordinary] = await Promise.all(
    [blank(5000, 50), blank(400, 300)].map((image) => image.jpeg().toBuffer()),
  );
  let failFirst;
  let first;
  await new Promise((started) => {
    first = decodePhoto(large, 100, () => {
      started();
      return new Promise((_, reject) => (failFirst = reject));
    });
  });
  let hasSecondStarted = false;
  const second = decodePhoto(large, 100, async () => (hasSecondStarted = true));

  await decode(ordinary);
  assert.equal(hasSecondStarted, false);
  failFirst(new Error('truncated'));
  await assert.rejects(first, { code: 'not_an_image' });
  assert.equal(await second, true);
});
