import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import sharp from 'sharp';
import { decodePhoto } from '../../server/media/images.js';

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const decode = (bytes) => decodePhoto(bytes, 'grey');

const decoders = [];
subscribe('child_process', (started) => decoders.push(started.process));

test('a picture that is decoded whole has a lower limit, which the refusal names', async () => {
  const picture = blank(4000, 3300);
  await assert.rejects(decode(await picture.clone().jpeg({ progressive: true }).toBuffer()), {
    code: 'photo_too_large',
    message: /13 megapixels/,
  });
  await assert.rejects(decode(await blank(2300, 2200).toColourspace('rgb16').png().toBuffer()), {
    code: 'photo_too_large',
    message: / 4 megapixels/,
  });
  assert.equal((await decode(await picture.jpeg().toBuffer())).width, 2560);
});

test('a very long picture is refused, however few pixels it has', async () => {
  await assert.rejects(decode(await blank(10_001, 2).png().toBuffer()), {
    code: 'photo_too_large',
    message: /10,000 pixels/,
  });
});

test('large photos that arrive together each get their own result, also after a broken one', async () => {
  const photos = await Promise.all([2001, 2002, 2003].map((width) => blank(width, 400).jpeg().toBuffer()));
  photos[1] = photos[1].subarray(0, 900);
  const results = await Promise.allSettled(photos.map(decode));
  assert.deepEqual(
    results.map(({ value, reason }) => value?.width ?? reason.code),
    [2001, 'not_an_image', 2003],
  );
});

test('a small photo does not wait for the decoder, and a decoder that dies is replaced', async () => {
  const [large, small] = await Promise.all(
    [blank(5000, 50), blank(400, 300)].map((image) => image.jpeg().toBuffer()),
  );
  await decode(large);
  decoders.at(-1).kill('SIGSTOP');
  const stuck = assert.rejects(decode(large), { name: 'AbortError' });

  assert.equal((await decode(small)).width, 400);
  decoders.at(-1).kill('SIGKILL');
  await stuck;
  assert.equal((await decode(large)).width, 2560);
});
