import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { apiClient } from '../support/apiClient.js';
import { installationFor } from '../support/installation.js';
import { serve } from '../support/operations/services.js';
import { seeder, testPhoto } from '../support/seed.js';
import { beginUpload } from '../support/slowUpload.js';

const PHOTO = await testPhoto({ width: 2000, height: 1500 });

async function startScene(t, settings) {
  const installation = await installationFor(t, { engine: 'sqlite' });
  const { token } = await seeder(await installation.open()).session();
  const { origin } = await serve(installation, { RATE_LIMITS: 'off', ...settings });
  return { origin, token };
}

test('uploads that stall, large or many, keep nobody else out', async (t) => {
  const { origin, token } = await startScene(t, { UPLOAD_STALL_SECONDS: '600' });
  const stalled = [];
  for (const byteCount of [13_100_000, 13_100_000, 13_100_000, ...Array(40).fill(500)]) {
    stalled.push(beginUpload(origin, { path: '/barcodes/read' }));
    stalled.at(-1).reply.catch(() => {});
    await stalled.at(-1).send(Buffer.alloc(byteCount));
  }

  const photo = Buffer.concat([PHOTO], 2_000_000);
  assert.equal((await apiClient(origin, token).upload(photo)).status, 200);
  assert.equal((await apiClient(origin).upload(photo, '/barcodes/read')).status, 200);

  const large = stalled.slice(0, 3);
  for (const upload of large) upload.end();
  const codes = await Promise.all(large.map(async ({ reply }) => (await reply).body.error.code));
  assert.deepEqual(codes.sort(), ['busy', 'not_an_image', 'not_an_image']);
});

test('an upload that stops is ended, and one that crawls for twice as long finishes', async (t) => {
  const { origin, token } = await startScene(t, { UPLOAD_STALL_SECONDS: '3' });
  const [silent, stopped, crawling] = Array.from({ length: 3 }, () => beginUpload(origin, { token }));
  await stopped.send(Buffer.alloc(13_000_000));
  const pieceBytes = Math.ceil(PHOTO.length / 30);
  for (let start = 0; start < PHOTO.length; start += pieceBytes) {
    await crawling.send(PHOTO.subarray(start, start + pieceBytes));
    await wait(200);
  }
  crawling.end();

  assert.equal((await crawling.reply).status, 200);
  for (const { reply } of [silent, stopped]) {
    const { status, body } = await reply;
    assert.deepEqual([status, body.error.code], [408, 'upload_stalled']);
  }
});
