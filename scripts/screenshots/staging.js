import sharp from 'sharp';
import { samplePicture } from '../../e2e/support/busyWeek.js';
import { drawBarcode } from '../../tests/support/barcodePhotos.js';
import { requestActions } from '../../tests/support/requestActions.js';
import { reviewActions } from '../../tests/support/reviews.js';

export const BARCODE = '9520000000011';

const HOUR_MS = 3_600_000;
const REVIEWS = [
  [3, 'oily', 'Pleasant, but I need two rounds to get sunscreen off.'],
  [5, 'normal', 'One pump is enough, so the bottle lasts.'],
  [5, 'dry', 'Gentle enough for every morning.'],
  [4, 'dry', 'A light rose scent that fades quickly.'],
  [4, 'normal', 'Rinses clean, and the pump locks for travel.'],
  [5, 'dry', 'My skin feels soft after washing, never tight.'],
];

/** A JPEG of the back of a sample pack, as a phone's camera sees it. */
export async function drawPackInView() {
  const line = (y, size, words) =>
    `<text x="640" y="${y}" font-size="${size}" font-family="serif" text-anchor="middle" fill="#5c3a3d">${words}</text>`;
  const pack = `<svg width="1280" height="720">
    <linearGradient id="round"><stop stop-color="#c98b8b"/><stop offset=".4" stop-color="#f0c9c6"/><stop offset="1" stop-color="#c08080"/></linearGradient>
    <rect width="1280" height="720" fill="#e9ddd3"/>
    <rect x="440" y="96" width="400" height="800" rx="90" fill="url(#round)"/>
    <rect x="470" y="150" width="340" height="700" rx="12" fill="#fffaf5"/>
    ${line(200, 30, 'Dewy Morning')}${line(230, 16, 'Gel Cleanser · 150 ml · SAMPLE')}
  </svg>`;
  const label = await drawBarcode(BARCODE);
  const { width, height } = await sharp(label).metadata();
  return sharp(Buffer.from(pack))
    .composite([
      {
        input: label,
        blend: 'multiply',
        left: Math.round(640 - width / 2),
        top: Math.round(370 - height / 2),
      },
    ])
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Gives a sample product reviews, and a sample shopper a request that was asked about, answered and approved. */
export async function stageSamples(api) {
  const { open, upload, decide } = requestActions(api);
  const [product] = (await api.guest.get(`/products?barcode=${BARCODE}`)).body.items;
  for (const [position, [stars, skinType, text]] of REVIEWS.entries()) {
    await reviewActions(api).post(product, {
      displayName: `Sample reviewer ${position + 1}`,
      stars,
      skinType,
      text,
    });
  }

  const shopper = await api.signIn({ displayName: 'Sample Shopper' });
  const moderator = await api.signIn({ isModerator: true });
  const request = await open(shopper, {
    name: 'First Light Travel Serum',
    brand: 'Halcyne Lab (sample)',
    photoUrls: [await upload(shopper, await samplePicture('9520000000035-boxed'))],
  });
  api.advanceClock(HOUR_MS);
  await decide(moderator, request, 'ask', { note: 'Which size is this pack?' });
  api.advanceClock(HOUR_MS / 3);
  const answered = await shopper.patch(`/requests/${request.id}`, { reply: 'The 10 ml travel size.' });
  api.advanceClock(HOUR_MS / 2);
  await decide(moderator, answered.body, 'approve', { product: { imageUrls: request.photoUrls } });
  return { shopper, product, request };
}
