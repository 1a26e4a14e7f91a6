import assert from 'node:assert/strict';
import { test } from 'node:test';
import { API_PREFIX, mediaName } from '../../domain/media.js';
import { standInFor } from '../support/standIn.js';

const list = (text) => text.trim().split(/,\s+/);

const OPEN_TO_ALL = list(`
  GET /health, GET /config, GET /openapi.json, GET /categories, GET /rails, GET /recommendations,
  GET /products, GET /products/:id, GET /products/:id/reviews, GET /products/:id/skin-ratings,
  GET /products/:id/sellers, GET /catalog-copy, GET /catalog-copy/changes, POST /barcodes/read,
  GET /articles, GET /articles/:id, GET /videos, GET /videos/:id,
  GET /sellers, GET /sellers/:id, GET /sellers/:id/products, GET /media/:name,
  POST /auth/email/start, POST /auth/email/verify, POST /auth/phone/start, POST /auth/phone/verify,
  GET /auth/google/start, GET /auth/google/callback, GET /auth/apple/start, POST /auth/apple/callback,
  POST /auth/apple/nonce, POST /auth/apple/verify, POST /auth/handoff,
  GET /mail/unsubscribe/:token, POST /mail/unsubscribe/:token, GET /users/:id/deletion`);

// These act on the caller's own records, whoever the caller is.
const SIGNED_IN = list(`
  GET /me, PATCH /me, DELETE /me, POST /auth/sign-out, GET /me/points, GET /me/reviews, POST /media,
  GET /me/hidden-reviewers, PUT /me/hidden-reviewers/:id, DELETE /me/hidden-reviewers/:id,
  GET /me/skin-profile, PATCH /me/skin-profile, PUT /me/face-traits, DELETE /me/face-traits,
  GET /favorites, GET /favorites/product, GET /favorites/article,
  PUT /favorites/:targetType/:targetId, DELETE /favorites/:targetType/:targetId,
  GET /products/:id/review, PUT /products/:id/review, DELETE /products/:id/review, POST /reports,
  GET /requests, POST /requests, GET /requests/unread, GET /tickets, POST /tickets, GET /tickets/unread-count,
  GET /me/standing, PUT /reviews/:id/helpful, DELETE /reviews/:id/helpful, GET /products/:id/helpful-marks,
  POST /products/:id/pack-reports, GET /me/pack-reports, GET /me/mail, PUT /me/mail`);

// Each with a valid body, so that only ownership can be the reason for a refusal.
const OWNER_ONLY = {
  'GET /requests/:id': undefined,
  'PATCH /requests/:id': { name: 'Renamed' },
  'POST /requests/:id/finish': undefined,
  'PUT /requests/:id/seen': { position: 1 },
  'DELETE /requests/:id': undefined,
  'GET /tickets/:id': undefined,
  'POST /tickets/:id/messages': { body: 'Hello' },
  'PUT /tickets/:id/read': { version: 1 },
};

const STAFF_ONLY = list(`
  GET /staff/requests, GET /staff/requests/counts, GET /staff/requests/:id, GET /staff/requests/:id/photo-check,
  GET /staff/requests/:id/matches, POST /staff/requests/:id/approve, POST /staff/requests/:id/reject,
  POST /staff/requests/:id/ask, GET /staff/reasons, POST /staff/reasons, DELETE /staff/reasons/:id,
  GET /staff/products/:id, PATCH /staff/products/:id, GET /staff/products/:id/history,
  POST /staff/products/:id/warnings, PUT /staff/warnings/:id, DELETE /staff/warnings/:id,
  GET /staff/reports, GET /staff/reports/count, POST /staff/reports/:id/hide, POST /staff/reports/:id/dismiss,
  POST /staff/reports/:id/restore, GET /staff/tickets, GET /staff/tickets/count, GET /staff/tickets/:id,
  POST /staff/tickets/:id/reply, POST /staff/tickets/:id/close, POST /staff/products,
  POST /staff/reports/:id/undo, POST /staff/reviews/:id/hide, GET /staff/sellers/:id, GET /staff/pack-reports,
  GET /staff/products/:id/pack-reports, POST /staff/products/:id/pack-reports/decide, GET /staff/users/:id,
  GET /staff/users/:id/reviews, PUT /staff/users/:id/suspension, DELETE /staff/users/:id/suspension`);

async function ownersRecords({ signIn, seed }) {
  const owner = await signIn({ email: 'private@example.com' });
  const product = await seed.product();
  const { url } = (await owner.upload(await seed.photo())).body;
  const submission = {
    barcode: seed.barcode(1),
    name: 'PRIVATE',
    brand: 'PRIVATE',
    categoryId: product.categoryId,
  };
  const request = (await owner.post('/requests', { ...submission, photoUrls: [url] })).body;
  const ticket = (await owner.post('/tickets', { subject: 'PRIVATE', category: 'other', message: 'PRIVATE' }))
    .body;
  await owner.put(`/products/${product.id}/review`, { stars: 4, text: 'A review for all to read.' });
  await owner.post('/reports', {
    targetType: 'product',
    targetId: product.id,
    reason: 'other',
    note: 'PRIVATE',
  });

  const ids = { requests: request.id, tickets: ticket.id };
  const addressOf = (path) =>
    path
      .replace(/(\w+)\/:id/, (_, resource) => `${resource}/${ids[resource] ?? product.id}`)
      .replace(':targetType/:targetId', `product/${product.id}`)
      .replace(':name', mediaName(url));
  return {
    owner,
    addressOf,
    secrets: new RegExp(`PRIVATE|private@|${mediaName(url)}|${request.id}|${ticket.id}`),
  };
}

test('every route answers a guest, another shopper and a moderator as it should', async (t) => {
  const standIn = await standInFor(t);
  const { owner, addressOf, secrets } = await ownersRecords(standIn);
  const routes = standIn.routes
    .filter(({ url, method }) => url.startsWith(API_PREFIX) && !url.endsWith('*') && method !== 'HEAD')
    .map(({ url, method }) => `${method} ${url.slice(API_PREFIX.length)}`);
  const known = [...OPEN_TO_ALL, ...SIGNED_IN, ...Object.keys(OWNER_ONLY), ...STAFF_ONLY];
  assert.deepEqual(routes.toSorted(), known.toSorted(), 'Every route must be listed in this test.');

  // The owner's request has to be there for the other routes.
  for (const route of routes.toSorted((a, b) => a.startsWith('DELETE') - b.startsWith('DELETE'))) {
    const [method, path] = route.split(' ');
    const call = (person) => person.call(method, addressOf(path), OWNER_ONLY[route]);
    const guest = await call(standIn.guest);
    const shopper = await call(await standIn.signIn());
    const moderator = await call(await standIn.signIn({ isModerator: true }));
    const isForbidden = ({ body }) => body.error?.code === 'forbidden';

    for (const { status } of [guest, shopper, moderator]) assert.ok(status < 500, route);
    for (const { body } of [guest, shopper]) assert.doesNotMatch(JSON.stringify(body), secrets, route);
    assert.equal(guest.status === 401, !OPEN_TO_ALL.includes(route), route);
    assert.deepEqual([shopper, moderator].map(isForbidden), [STAFF_ONLY.includes(route), false], route);
    if (route in OWNER_ONLY) {
      assert.deepEqual([shopper.status, moderator.status], [404, 404], route);
      assert.ok(![400, 404].includes((await call(owner)).status), route);
    }
    if (route === 'GET /media/:name')
      assert.deepEqual([guest.status, shopper.status, moderator.status], [404, 404, 200]);
  }
});
