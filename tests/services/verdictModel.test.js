import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { railsSchema } from '../../domain/catalog.js';
import { pageOf } from '../../domain/fields.js';
import { DAY_MS } from '../../domain/limits.js';
import { PRODUCTS_IN, productSchema } from '../../domain/product.js';
import { headlineOf, listingFor, verdictOf } from '../../domain/verdict.js';
import { ApiError } from '../../services/apiCall.js';
import { renewCatalogId } from '../../server/catalogCopy/feed.js';
import { insertRows } from '../../server/db/batches.js';
import { readStamp } from '../../server/products/stamp.js';
import { findByBarcodes, presentProduct } from '../../server/products/store.js';
import { deleteProduct } from '../../server/products/writer.js';
import { issueWarning, liftWarning } from '../../server/warnings/service.js';
import { testBarcode } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';
import { transferFor } from '../support/transfer.js';
import { createVerdictDevice } from '../support/verdictDevice.js';

const RUNS = Number(process.env.MODEL_RUNS ?? 40);
const KEYS = [1, 2, 3, 4].map(testBarcode);
const TABLES = ['catalogState', 'products', 'productBarcodes', 'productWords', 'warnings'];
const page = pageOf(productSchema);

/** The catalog and what staff and the operator do to it. `states` holds what was true of each key after each change. */
async function openCatalog(standIn) {
  const { context, seed } = standIn;
  const { db, transact, now } = context;
  const staff = await standIn.signIn({ isModerator: true });
  const { load } = transferFor(standIn);
  const states = [];
  let [backup, names] = [null, 0];

  const productAt = async (key) => (await findByBarcodes(db, [key])).map(presentProduct)[0];
  async function edit(key, changesFor) {
    const product = await productAt(key);
    if (!product) return;
    const { body } = await staff.get(`/staff/products/${product.id}`);
    await staff.patch(`/staff/products/${product.id}`, { version: body.version, ...changesFor(body) });
  }
  const snapshot = () => Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute()));
  const restore = (tables) =>
    transact(async (trx) => {
      for (const table of TABLES.toReversed()) await trx.deleteFrom(table).execute();
      for (const [index, table] of TABLES.entries()) await insertRows(trx, table, tables[index]);
      await renewCatalogId(trx);
    });

  const changes = {
    add: async (key) =>
      (await productAt(key)) || seed.product({ barcode: key, name: `Item ${(names += 1)}` }),
    badge: (key) => edit(key, ({ verified }) => ({ verified: !verified })),
    hide: (key) => edit(key, ({ withdrawn }) => ({ withdrawn: !withdrawn })),
    moveBarcode: (key, other) =>
      edit(key, ({ barcodes }) => ({ barcodes: [other, ...barcodes.filter((one) => one !== key)] })),
    addBarcode: (key, other) => edit(key, ({ barcodes }) => ({ barcodes: [...barcodes, other] })),
    async remove(key) {
      const product = await productAt(key);
      if (product) await transact((trx) => deleteProduct(trx, product.id));
    },
    async warn(key) {
      const product = await productAt(key);
      const [standing] = product?.warnings ?? [];
      const warning = { kind: 'recall', text: 'Recalled.', batches: ['A1'] };
      if (standing) await transact((trx) => liftWarning(trx, { id: standing.id, now: now() }));
      else if (product)
        await transact((trx) => issueWarning(trx, { productId: product.id, warning, now: now() }));
    },
    import: (key, other) =>
      load(
        'products',
        `barcode,name,verified\n${key},Item ${(names += 1)},no\n${other},Item ${(names += 1)},yes`,
        { overwrite: true },
      ),
    backUp: async () => (backup = await snapshot()),
    restore: () => backup && restore(backup),
  };

  async function record() {
    const products = await Promise.all(KEYS.map(productAt));
    states.push({
      ...(await readStamp(db)),
      ...Object.fromEntries(KEYS.map((key, index) => [key, products[index]])),
    });
  }

  await seed.category();
  const empty = await snapshot();
  return {
    states,
    changes,
    record,
    async reset() {
      await restore(empty);
      for (const key of KEYS.slice(0, 2)) await changes.add(key);
      await changes.addBarcode(KEYS[0], KEYS[2]);
      [backup, states.length] = [null, 0];
      await record();
    },
  };
}

// The keys that a reply speaks of.
function keysTold(path, { query }, reply) {
  if (path === '/catalog-copy') return [];
  if (path === '/catalog-copy/changes') return query.only ? [] : KEYS;
  const products = PRODUCTS_IN[reply.items ? 'items' : reply.new ? 'rails' : 'self'](reply);
  return [...products.flatMap(({ barcodes }) => barcodes), ...(query?.barcode ? [query.barcode] : [])];
}

/**
 * A phone on a bad network. The server answers each call at once, but the reply is held until `deliver` hands it over
 * or loses it. `toldAt` is, for each key, the newest state of the catalog that a delivered reply has spoken of.
 */
async function openPhone(origin, states) {
  const device = createVerdictDevice(origin);
  const { send } = device;
  const phone = { toldAt: {}, heardAt: 0, seen: [], held: [], clockOffset: 0, isUpdating: false };
  const answering = [];
  device.now = () => Date.now() + phone.clockOffset;

  device.send = (path, options) => {
    const askedAt = states.length - 1;
    const answer = send(path, options).then(
      (reply) => ({ reply }),
      (error) => ({ error }),
    );
    answering.push(answer);
    return new Promise((resolve, reject) => {
      phone.held.push(async (isLost) => {
        const { reply, error } = await answer;
        if (isLost) return reject(new ApiError({ code: 'unreachable' }));
        if (error) return reject(error);
        // A page of a catalog that has been restored since its plan is refused, and tells the phone nothing.
        const isRefused = path.endsWith('changes') && reply.catalogId !== options.query.catalogId;
        if (!isRefused) {
          // The server may send a page that it built earlier.
          const isOfPage = ({ catalogId, revision }) =>
            catalogId === reply.catalogId && revision === reply.revision;
          const answeredAt = path.endsWith('changes') ? states.findIndex(isOfPage) : askedAt;
          for (const key of keysTold(path, options, reply))
            phone.toldAt[key] = Math.max(phone.toldAt[key] ?? 0, answeredAt);
          phone.heardAt = Math.max(phone.heardAt, answeredAt);
        }
        resolve(reply);
      });
    });
  };

  async function settle() {
    do {
      await Promise.all(answering.splice(0));
      await new Promise(setImmediate);
    } while (answering.length > 0);
  }

  let verdicts = await device.open();
  const read = (path, call, about) =>
    void verdicts.read(path, call, about).then(
      (reply) => phone.seen.push(...PRODUCTS_IN[about.productsIn](reply)),
      () => null,
    );
  async function update(copies) {
    if (phone.isUpdating) return;
    const running = verdicts;
    phone.isUpdating = true;
    try {
      for (const copy of copies) await running[copy].update();
    } catch (error) {
      assert.match(error.message, /unreachable|restored|closed/);
    }
    if (running === verdicts) phone.isUpdating = false;
  }
  const deliver = (position, isLost) => phone.held.splice(position % phone.held.length, 1)[0]?.(isLost);

  const actions = {
    scan: (key) =>
      read('/products', { query: { barcode: key }, schema: page }, { productsIn: 'items', keys: [key] }),
    rails: () => read('/rails', { schema: railsSchema }, { productsIn: 'rails' }),
    list: () => read('/products', { query: { verified: false }, schema: page }, { productsIn: 'items' }),
    open(key, other, position) {
      const productId = phone.seen[position % phone.seen.length]?.id;
      if (productId)
        read(`/products/${productId}`, { schema: productSchema }, { productsIn: 'self', productId });
    },
    update: () => void update(['warned', 'catalog']),
    updateWarnings: () => void update(['warned']),
    deliver: (key, other, position) => deliver(position),
    lose: (key, other, position) => deliver(position, true),
    async deliverAll() {
      while (phone.held.length > 0) {
        await deliver(0);
        await settle();
      }
    },
    async restart() {
      Object.assign(phone, { held: [], isUpdating: false });
      verdicts = await device.open();
    },
    removeCopy: () => phone.isUpdating || verdicts.catalog.clear(),
    loseFiles: () => device.disk.clear(),
    clearHistory: () => phone.held.length === 0 && verdicts.forgetReplies(),
    jumpClock: (key, other, position) => (phone.clockOffset = (position - 3) * DAY_MS),
  };
  return { phone, actions, settle, find: () => verdicts.find(KEYS) };
}

function assertNothingStale(believed, { phone, states }) {
  for (const listing of believed) {
    const since = (index) => states.slice(index).map((state) => state[listing.barcode]);
    if (listing.verdict === 'verified') {
      const wasTrue = since(phone.toldAt[listing.barcode] ?? 0).some((product) => product?.verified);
      assert.ok(wasTrue, `${listing.barcode} is verified, though a reply has said otherwise`);
    }
    if (headlineOf(listing) !== 'verified') continue;
    // A plain Verified also claims to be as new as anything that the phone has heard, and to carry no warning.
    const clear = since(phone.heardAt).filter(
      (product) => product?.verified && product.warnings.length === 0,
    );
    assert.ok(clear.length > 0, `${listing.barcode} shows Verified from before the catalog changed`);
    for (const product of phone.seen.filter(({ barcode }) => barcode === listing.barcode)) {
      const hasBadge = headlineOf(listingFor(product, listing)) === 'verified';
      assert.ok(
        !hasBadge || clear.some(({ id }) => id === product.id),
        `${product.name} wears another product's badge`,
      );
    }
  }
}

test('nothing says Verified once a reply has said otherwise, whatever happens in whatever order', async (t) => {
  const standIn = await standInFor(t);
  const catalog = await openCatalog(standIn);
  const { states, changes } = catalog;
  const often = [
    'scan',
    'rails',
    'list',
    'open',
    'update',
    'deliver',
    'deliver',
    'deliverAll',
    'deliverAll',
    'badge',
  ];
  const seldom = [
    'lose',
    'restart',
    'updateWarnings',
    'removeCopy',
    'loseFiles',
    'clearHistory',
    'jumpClock',
  ];
  const key = fc.constantFrom(...KEYS);
  const step = fc.tuple(
    fc.constantFrom(...often, ...often, ...seldom, ...Object.keys(changes)),
    key,
    key,
    fc.nat(6),
  );
  let verifiedCount = 0;

  async function play(steps) {
    await catalog.reset();
    const { phone, actions, settle, find } = await openPhone(standIn.origin, states);
    for (const [name, ...inputs] of steps) {
      await (changes[name] ?? actions[name])(...inputs);
      if (changes[name]) await catalog.record();
      await settle();
      const believed = await find();
      assertNothingStale(believed, { phone, states });
      verifiedCount += believed.filter((listing) => headlineOf(listing) === 'verified').length;
    }

    for (const name of ['deliverAll', 'update', 'deliverAll']) {
      await actions[name]();
      await settle();
    }
    const truth = KEYS.map((barcode) => states.at(-1)[barcode]);
    assert.deepEqual(
      (await find()).map(({ verdict, warnings, isBehind }) => [
        verdict.replace('notFound', 'unlisted'),
        warnings,
        isBehind,
      ]),
      truth.map((product) => [product ? verdictOf(product) : 'unlisted', product?.warnings ?? [], false]),
    );
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 70, size: 'max' }), play), {
    seed: 11,
    numRuns: RUNS,
  });
  assert.ok(verifiedCount > RUNS * 5, 'The runs must also show badges, or they prove nothing.');
});
