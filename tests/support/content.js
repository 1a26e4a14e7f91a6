import { randomBytes } from 'node:crypto';
import { tagMask } from '../../domain/tags.js';
import { saveSellers } from '../../server/sellers/writer.js';
import { insertProducts } from '../../server/products/writer.js';
import { testBarcode } from './seed.js';

const SELLER = {
  description: 'A test shop.',
  addressText: '1 Test Street',
  lat: 0,
  lng: 0,
  region: 'US',
  hours: '',
  verified: true,
};

/** Adds sellers, each with at least an `id`. */
export function seedSellers({ transact }, sellers) {
  return transact((trx) =>
    saveSellers(
      trx,
      sellers.map((seller) => ({ ...SELLER, name: seller.id, ...seller })),
    ),
  );
}

export function seedOffer({ db }, offer) {
  return db.insertInto('offers').values(offer).execute();
}

function seedLesson({ db, now }, table, { id, tags = [], ...fields }) {
  const row = { id, title: id, isSample: 0, tagMask: tagMask(tags), publishedAt: now(), ...fields };
  return db.insertInto(table).values(row).execute();
}

export const seedArticle = (context, article) =>
  seedLesson(context, 'articles', { body: 'Text.', readMinutes: 1, ...article });

export const seedVideo = (context, video) =>
  seedLesson(context, 'videos', {
    description: 'A test video.',
    streamUrl: '/api/v1/media/test.mp4',
    durationSec: 75,
    ...video,
  });

/** 3,200 unverified products whose names compress so badly that the offline copy passes 5 MB. */
export function seedBulkyCatalog({ transact, now }) {
  const product = (_, n) => ({
    barcodes: [testBarcode(n)],
    name: randomBytes(1500).toString('hex'),
    brand: '',
  });
  return transact((trx) => insertProducts(trx, Array.from({ length: 3200 }, product), now()));
}
