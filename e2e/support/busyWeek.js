import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { photoOfBarcodes } from '../../tests/support/barcodePhotos.js';
import { requestActions } from '../../tests/support/requestActions.js';
import { reviewActions } from '../../tests/support/reviews.js';

const LONG_NAME =
  'Ultra-Restorative Overnight Ceramide and Niacinamide Barrier Concentrate, Fragrance Free, 50 ml';
const LONG_BRAND = 'Laboratoires Dermatologiques de la Vallée Fleurie';
const LONG_TEXT =
  'I have used this every evening for six weeks. It sinks in quickly, does not pill under sunscreen, and the ' +
  'tightness after washing is gone. The pump clogs: Methylchloroisothiazolinone/Methylisothiazolinone/Phenoxyethanol';

async function bodyOf(replying) {
  const { status, body } = await replying;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** The bytes of one of the sample catalog's pictures. */
export const samplePicture = (name) =>
  readFile(new URL(`../../server/samples/media/${name}.webp`, import.meta.url));

async function addRequests(api, { shopper, moderator }) {
  const { open, upload, decide } = requestActions(api);
  const pictures = await Promise.all(
    ['front', 'boxed', 'close'].map((view) => samplePicture(`9520000000035-${view}`)),
  );
  const send = async (photos, fields) =>
    open(shopper, { photoUrls: await Promise.all(photos.map((photo) => upload(shopper, photo))), ...fields });

  const barcode = api.seed.barcode(4242);
  const label = await photoOfBarcodes(barcode);
  const pending = await send([...pictures, label], { barcode, name: LONG_NAME, brand: LONG_BRAND });
  const asked = await send(pictures.slice(1), { name: 'Night Oil' });
  const rejected = await send(pictures.slice(2), { name: 'Lip Balm' });
  await bodyOf(
    decide(moderator, asked, 'ask', { note: 'Please add a readable photo of the ingredient list.' }),
  );
  await bodyOf(decide(moderator, rejected, 'reject', { note: 'The photos show another product.' }));
  return { pending, asked, rejected };
}

async function addReviews(api, { shopper, product }) {
  const { post, save, reportBy } = reviewActions(api);
  for (let n = 0; n < 12; n += 1) {
    await post(product, { stars: [5, 4, 5, 2][n % 4], skinType: ['dry', 'combination', null][n % 3] });
  }
  const review = await post(product, { displayName: 'Wolfeschlegelsteinhausenbergerdorff', text: LONG_TEXT });
  await reportBy(2, review, { reason: 'other', note: 'This reads like an advert.' });
  await bodyOf(save(shopper, product, { stars: 5, text: LONG_TEXT, skinType: 'combination' }));
}

async function addTicket({ shopper, moderator }) {
  const subject = 'My request for the overnight concentrate has been pending since last Tuesday';
  const ticket = await bodyOf(
    shopper.post('/tickets', { subject, category: 'verification', message: LONG_TEXT }),
  );
  await bodyOf(moderator.post(`/staff/tickets/${ticket.id}/reply`, { body: 'We will check it today.' }));
  await bodyOf(
    shopper.post('/tickets', { subject: 'Change my region', category: 'account', message: LONG_TEXT }),
  );
  return ticket;
}

/** Adds to the samples what a week of use leaves, with awkwardly long names, and answers the people and records. */
export async function addBusyWeek(api) {
  const first = async (path) => (await bodyOf(api.guest.get(path))).items[0];
  const shopper = await api.signIn({ displayName: 'Maria-Alexandra Featherstonehaugh' });
  const moderator = await api.signIn({ displayName: 'Mona', isModerator: true });
  await api.seed.category({ name: 'Essences, ampoules and concentrates' });
  const sample = await first('/products?barcode=9520000000011');
  const product = await api.seed.product({
    name: LONG_NAME,
    brand: LONG_BRAND,
    imageUrls: sample.imageUrls,
    ingredients: 'Aqua, Glycerin, Niacinamide, Methylchloroisothiazolinone, Caprylic/Capric Triglyceride',
  });
  const [seller, article, video] = await Promise.all(['/sellers', '/articles', '/videos'].map(first));

  await addReviews(api, { shopper, product });
  for (const target of [`product/${product.id}`, `product/${sample.id}`, `article/${article.id}`]) {
    await bodyOf(shopper.put(`/favorites/${target}`));
  }
  await bodyOf(
    shopper.patch('/me/skin-profile', {
      skinType: 'combination',
      concerns: ['redness', 'dark-spots', 'fine-lines'],
      sensitivity: 'medium',
      routineSteps: ['cleanser', 'moisturizer', 'sunscreen'],
      ageBand: 'undisclosed',
    }),
  );
  const requests = await addRequests(api, { shopper, moderator });
  const ticket = await addTicket({ shopper, moderator });
  return { shopper, moderator, sample, product, seller, article, video, requests, ticket };
}
