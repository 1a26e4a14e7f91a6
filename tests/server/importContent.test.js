import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { standInFor } from '../support/standIn.js';
import { transferFor } from '../support/transfer.js';

const SAMPLE_MEDIA = fileURLToPath(new URL('../../server/samples/media', import.meta.url));
const SELLERS = `Name;Address;Latitude;Longitude;Country;Verified
Rose & Co;1 High Street, London;51,5136;-0,1269;uk;Ja
Rose & Co;2 Low Street, Leeds;53,8;-1,55;GB;yes
Fern;3 Main Street;40,7;-74;US;`;

async function setUp(t) {
  const standIn = await standInFor(t);
  return { ...standIn, ...transferFor(standIn) };
}

test('categories are found by name or id, and new ones go last', async (t) => {
  const { load, guest, seed } = await setUp(t);
  await seed.category({ id: 'masks', name: 'face_mask', kind: 'other', order: 5 });
  await load('categories', 'name,kind\nVitamins,Supplements\nFace mask,treatment');
  await load('categories', 'id,name\nmasks,Masks');
  const { items } = (await guest.get('/categories')).body;
  assert.deepEqual(
    items.map(({ name, kind }) => `${name} ${kind}`),
    ['Masks treatment', 'Vitamins supplement'],
  );
  assert.deepEqual((await load('categories', 'name,kind\nTotal,')).problems, [
    '2: A new category needs kind.',
  ]);
});

test('sellers take decimal commas, are told apart by address, and are found by Near me', async (t) => {
  const { load, guest, list } = await setUp(t);
  const { counts, notes } = await load('sellers', SELLERS);
  assert.deepEqual([counts, notes.unverified], [{ added: 3 }, 1]);
  assert.deepEqual((await load('sellers', SELLERS)).counts, { unchanged: 3 });

  const changes = await load('sellers', 'name,hours,lat\nFern,9 to 5,\nRose & Co,9 to 6,\nNew,,91');
  assert.match(changes.problems.join('\n'), /^3: 2 records are called.*\n4: lat "91" is not between/);
  assert.deepEqual(
    (await list('sellers')).map(({ region, hours }) => region + hours),
    ['GB', 'GB', 'US9 to 5'],
  );
  const { items } = (await guest.get('/sellers?lat=51.51&lng=-0.12&radiusKm=10')).body;
  assert.deepEqual(
    items.map(({ addressText }) => addressText),
    ['1 High Street, London'],
  );
});

test('an import does not bring back a seller that staff hid', async (t) => {
  const { load, list, context } = await setUp(t);
  await load('sellers', SELLERS);
  const hiddenAt = context.now();
  await context.db.updateTable('sellers').set({ hiddenAt }).execute();
  await load('sellers', 'name,verified\nFern,yes');
  assert.equal((await list('sellers')).at(-1).hiddenAt, hiddenAt);
});

test('offers name their seller and product by id, or by name and barcode', async (t) => {
  const { load, list, seed } = await setUp(t);
  await load('sellers', SELLERS);
  const { id, barcode } = await seed.product();
  const { counts, problems } = await load(
    'offers',
    `seller;barcode;price\nfern;${barcode};12,50 €\nNobody;${barcode};1\nFern;${seed.barcode(7)};1\nFern;${barcode};2`,
  );
  assert.deepEqual(counts, { added: 1, bad: 3 });
  assert.match(
    problems.join('\n'),
    /^3: There is no seller "Nobody".*\n4: There is no product.*\n5: The same offer is on line 2/,
  );

  const [{ sellerId, priceText }] = await list('offers');
  assert.equal(priceText, '12,50 €');
  await load('offers', `sellerId,productId,priceText\n${sellerId},${id},$9`);
  assert.deepEqual(
    (await list('offers')).map((offer) => offer.priceText),
    ['$9'],
  );
});

test("an article's read time follows its text unless the file gives one", async (t) => {
  const { load, list } = await setUp(t);
  await load('articles', 'title,body,date,readMinutes\nShort,"- one\r\n- two",14 Mar 2026,\nSet,Text,,7');
  await load('articles', `title,body,tags\nShort,${'word '.repeat(450)},\nSet,Text,dry`);
  const [short, set] = await list('articles');
  assert.deepEqual([short.readMinutes, short.publishedAt], ['3', '2026-03-14T00:00:00.000Z']);
  assert.deepEqual([set.readMinutes, set.tags], ['7', 'dry']);
});

test('an article with an id of its own never overwrites another of the same title', async (t) => {
  const { load, list, save } = await setUp(t);
  await load('articles', 'id,title,body\nmay,Monthly tips,May');
  await load('articles', 'id,title,body\njune,Monthly tips,June');
  assert.deepEqual(
    (await list('articles')).map(({ body }) => body),
    ['June', 'May'],
  );
  assert.deepEqual((await load('articles', await save('articles'))).counts, { unchanged: 2 });
  assert.deepEqual((await load('articles', 'title,body\nNew,One\nnew,Two')).counts, { added: 1, bad: 1 });
});

test('a local video is stored and served in ranges, and another kind of file is refused', async (t) => {
  const { load, list, guest } = await setUp(t);
  const file = 'title,streamUrl,durationSec\nSteps,three-steps.mp4,12\nStill,video-cover.webp,1';
  const { problems } = await load('videos', file, { folder: SAMPLE_MEDIA });
  assert.match(problems.join(), /^3: .*neither MP4 nor WebM/);
  const [{ streamUrl }] = await list('videos');
  const { status, body } = await guest.get(streamUrl, { range: 'bytes=4-7' });
  assert.deepEqual([status, body.toString()], [206, 'ftyp']);
});
