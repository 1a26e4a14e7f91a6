import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/limits.js';
import { sweep } from '../../server/upkeep/index.js';
import { refusalOf, requestDesk } from '../support/requests.js';
import { testBarcode } from '../support/seed.js';
import { transferFor } from '../support/transfer.js';

async function setUp(t) {
  const desk = await requestDesk(t);
  const { ana, guest, staff, decide, open } = desk;
  const request = await open(ana);
  const [photo] = request.photoUrls;
  const { productId } = (await decide(staff, request, 'approve', { product: { imageUrls: [photo] } })).body;
  assert.equal((await guest.get(photo)).status, 200);

  return {
    ...desk,
    ...transferFor(desk),
    request,
    photo,
    removePictures: () => staff.patch(`/staff/products/${productId}`, { version: 1, imageUrls: [] }),
    /** What each of `people` gets for an address once the sweep has had its turn. */
    async statusesOf(url, people) {
      desk.advanceClock(2 * DAY_MS);
      await sweep(desk.context, { isDaily: false });
      return Promise.all(people.map(async (person) => (await person.get(url)).status));
    },
  };
}

test('a photo that staff take off a product is private again, and goes with its sender', async (t) => {
  const { ana, ben, guest, staff, photo, removePictures, statusesOf } = await setUp(t);
  await removePictures();
  assert.deepEqual(await statusesOf(photo, [guest, ben, ana, staff]), [404, 404, 200, 200]);
  await ana.delete('/me');
  assert.equal((await staff.get(photo)).status, 404);
});

test("a published photo outlives its sender's account until staff take it off", async (t) => {
  const { ana, guest, staff, photo, removePictures, statusesOf } = await setUp(t);
  await ana.delete('/me');
  assert.deepEqual(await statusesOf(photo, [guest]), [200]);
  await removePictures();
  assert.deepEqual(await statusesOf(photo, [guest, staff]), [404, 404]);
});

test("an import that replaces a shopper's photo makes it private again", async (t) => {
  const { ana, guest, request, photo, load, statusesOf } = await setUp(t);
  const file = `barcode,imageUrls\n${request.barcode},https://example.com/pack.jpg`;
  await load('products', file);
  await load('products', file, { overwrite: true, dryRun: true });
  assert.deepEqual(await statusesOf(photo, [guest]), [200]);
  await load('products', file, { overwrite: true });
  assert.deepEqual(await statusesOf(photo, [guest, ana]), [404, 200]);
});

test('an avatar cannot double as the photo of a request, which replacing it would delete', async (t) => {
  const { ana, submit, upload } = await requestDesk(t);
  const avatarUrl = await upload(ana);
  await ana.patch('/me', { avatarUrl });
  assert.deepEqual(refusalOf(await submit(ana, { photoUrls: [avatarUrl] })), [400, 'upload_missing']);
});

test('a file that an import replaces is removed once no record shows it', async (t) => {
  const { context, guest, staff, seed, load, list, statusesOf } = await setUp(t);
  await writeFile(path.join(context.settings.DATA_DIR, 'cover.jpg'), await seed.photo());
  await load('articles', 'id,title,body,coverUrl\none,One,Text,cover.jpg');
  const [{ coverUrl }] = await list('articles');

  await load('articles', `id,title,body,coverUrl\none,,,https://example.com/a.jpg\ntwo,Two,Text,${coverUrl}`);
  assert.deepEqual(await statusesOf(coverUrl, [guest]), [200]);
  await load('articles', 'id,coverUrl\ntwo,https://example.com/b.jpg');
  assert.deepEqual(await statusesOf(coverUrl, [guest, staff]), [404, 404]);
});

test('an interrupted import leaves nothing public that it replaced', async (t) => {
  const { context, guest, request, photo, seed, load, list, statusesOf } = await setUp(t);
  await writeFile(path.join(context.settings.DATA_DIR, 'front.jpg'), await seed.photo());
  await load('products', `barcode,name,imageUrls\n${testBarcode(900)},Oil,front.jpg`);
  const { imageUrls: file } = (await list('products')).at(-1);

  const rows = [request.barcode, testBarcode(900)].map((barcode) => `${barcode},https://example.com/a.jpg`);
  const onProgress = () => assert.fail('interrupted');
  await assert.rejects(
    load('products', `barcode,imageUrls\n${rows.join('\n')}`, { overwrite: true, onProgress }),
  );
  assert.equal((await guest.get(photo)).status, 404);
  assert.deepEqual(await statusesOf(file, [guest]), [404]);
});
