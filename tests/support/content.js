import { tagMask } from '../../domain/tags.js';
import { saveSellers } from '../../server/sellers/writer.js';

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
