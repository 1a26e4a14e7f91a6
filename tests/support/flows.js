import assert from 'node:assert/strict';
import { testBarcode, testPhoto } from './seed.js';

/** The body of a reply that must be a success. */
export async function succeeding(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

const upload = async (person) => (await succeeding(person.upload(await testPhoto()))).url;

async function submit(person, barcode) {
  const fields = { barcode, name: 'Crème Apaisante 🌿', brand: 'Fernleaf', categoryId: 'serums' };
  return succeeding(person.post('/requests', { ...fields, photoUrls: [await upload(person)] }));
}

async function verifyProduct({ guest, shopper, staff }) {
  const barcode = testBarcode(1);
  const scan = async () => (await succeeding(guest.get(`/products?barcode=${barcode}`))).items;
  assert.deepEqual(await scan(), []);

  const { id, version, photoUrls } = await submit(shopper, barcode);
  const reread = () => succeeding(shopper.get(`/requests/${id}`));
  assert.equal((await guest.get(photoUrls[0])).status, 404);
  await succeeding(staff.get(photoUrls[0]));
  await succeeding(staff.get(`/staff/requests/${id}/photo-check`));
  await succeeding(staff.post(`/staff/requests/${id}/ask`, { version, note: 'Which size is it?' }));
  assert.equal((await reread()).status, 'needs_info');
  const answered = await succeeding(shopper.patch(`/requests/${id}`, { reply: '50 ml' }));
  const approval = { version: answered.version, product: { imageUrls: photoUrls } };
  await succeeding(staff.post(`/staff/requests/${id}/approve`, approval));

  const [product] = await scan();
  assert.deepEqual([(await reread()).status, product.verified], ['approved', true]);
  await succeeding(guest.get(`${product.imageUrls[0]}?size=thumbnail`));
  assert.equal((await succeeding(guest.get('/products?q=apaisante'))).items[0].id, product.id);
  return product;
}

async function reviewProduct({ guest, shopper, neighbour, staff }, product) {
  const path = `/products/${product.id}`;
  const text = 'Sinks in quickly.\nNo "sting", 100% calm \\ soft.';
  const review = await succeeding(shopper.put(`${path}/review`, { stars: 5, text, skinType: 'dry' }));
  await succeeding(neighbour.put(`${path}/review`, { stars: 4, text }));
  await succeeding(staff.put(`${path}/review`, { stars: 1, text }));
  await succeeding(neighbour.put(`/favorites/product/${product.id}`));
  assert.equal((await succeeding(guest.get(path))).ratingCount, 3);

  await succeeding(neighbour.post('/reports', { targetType: 'review', targetId: review.id, reason: 'spam' }));
  const [reportCase] = (await succeeding(staff.get('/staff/reports'))).items;
  assert.equal(reportCase.targetId, review.id);
  return { review, reportCase };
}

async function askForHelp({ shopper, staff }) {
  const ticket = await succeeding(
    shopper.post('/tickets', { subject: 'Help', category: 'other', message: 'A question.' }),
  );
  await succeeding(staff.post(`/staff/tickets/${ticket.id}/reply`, { body: 'An answer.' }));
  assert.equal((await succeeding(shopper.get(`/tickets/${ticket.id}`))).messages.length, 2);
  return ticket;
}

/**
 * Takes a barcode from a miss to a verified, reviewed product and uses the other features once, checking each
 * step. `people` are API clients: `{ guest, shopper, neighbour, staff }`. Needs the category "serums".
 */
export async function runFlows(people) {
  const { shopper, neighbour } = people;
  const product = await verifyProduct(people);
  const reviewed = await reviewProduct(people, product);
  const ticket = await askForHelp(people);
  await succeeding(shopper.patch('/me/skin-profile', { skinType: 'dry', concerns: ['redness'] }));
  const { avatarUrl } = await succeeding(
    shopper.patch('/me', { displayName: 'Ana', avatarUrl: await upload(shopper) }),
  );
  await succeeding(neighbour.get(avatarUrl));
  return { ...reviewed, product, ticket, avatarUrl, openRequest: await submit(shopper, testBarcode(2)) };
}

/** The people of `runFlows` on a stand-in. */
export async function gatherPeople({ guest, signIn, seed }) {
  await seed.category();
  return {
    guest,
    shopper: await signIn(),
    neighbour: await signIn(),
    staff: await signIn({ isModerator: true }),
  };
}
