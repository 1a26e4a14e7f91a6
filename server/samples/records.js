import { DAY_MS } from '../../domain/limits.js';
import { CHECKS } from '../../domain/product.js';
import { shiftTime } from '../../domain/time.js';
import { SAMPLE_ARTICLES, SAMPLE_ARTICLE_NOTE, SAMPLE_VIDEO } from './content/articles.js';
import { SAMPLE_CATEGORIES } from './content/categories.js';
import { SAMPLE_PRODUCTS } from './content/products.js';
import { SAMPLE_SELLERS } from './content/sellers.js';
import { SAMPLE_WARNINGS } from './content/warnings.js';

/** What the id of every sample record, and the name of every sample media file, begins with. */
export const SAMPLE_PREFIX = 'sample-';

export const SAMPLE_MODERATOR = { provider: 'email', subject: 'moderator@example.com' };

export const SAMPLE_SETTINGS = {
  pointsActive: true,
  nearbyRegions: ['US', 'GB'],
  faceAnalysisRegions: ['US', 'GB'],
  adTitle: 'Know your pack',
  adText: 'Five things to check before you buy. This is a sample banner.',
  adLink: `/article/${SAMPLE_PREFIX}check-a-pack`,
};

const CURRENCY_SIGNS = { US: '$', GB: '£' };
const PRICES_BY_PACK = { tube: 16, bottle: 18, carton: 14, pump: 22, tub: 20, jar: 28, dropper: 34 };

const sample = (key, fields) => ({ id: SAMPLE_PREFIX + key, sampleContent: 'yes', ...fields });

const offersOf = (seller, index) =>
  SAMPLE_PRODUCTS.filter(({ brand, verified }) => verified && seller.brands.includes(brand)).map(
    ({ barcode, pack }) => ({
      sellerId: SAMPLE_PREFIX + seller.key,
      barcode,
      priceText: CURRENCY_SIGNS[seller.region] + (PRICES_BY_PACK[pack] + (index % 4) * 0.5).toFixed(2),
    }),
  );

/** The samples as import rows by kind, dated back from `now`. Media cells name files in ./media. */
export function sampleRecords(now) {
  const daysAgo = (days) => shiftTime(now, -days * DAY_MS);
  return {
    categories: SAMPLE_CATEGORIES.map((category, index) => ({
      id: SAMPLE_PREFIX + category.name.toLowerCase().replaceAll(' ', '-'),
      ...category,
      order: index + 1,
    })),
    products: SAMPLE_PRODUCTS.map((product) =>
      sample(product.barcode, {
        barcode: product.barcode,
        name: `${product.range} ${product.type}`,
        brand: `${product.brand} (sample)`,
        category: product.category,
        ingredients: product.ingredients,
        tags: product.tags,
        imageUrls: product.pictures.map(({ file }) => file),
        verified: product.verified,
        verifiedAt: daysAgo(product.ageDays),
        badgeSource: 'staff',
        checks: CHECKS,
        createdAt: daysAgo(product.ageDays),
      }),
    ),
    warnings: SAMPLE_WARNINGS.map(({ ageDays, ...warning }) => ({
      id: `${SAMPLE_PREFIX}warning-${warning.barcode}`,
      ...warning,
      issuedAt: daysAgo(ageDays),
    })),
    sellers: SAMPLE_SELLERS.map(({ key, name, about, addressText, lat, lng, region, hours }) =>
      sample(key, {
        name: `${name} (sample)`,
        description: `${about} This shop is an invented sample.`,
        logoUrl: `${key}.webp`,
        verified: true,
        addressText,
        lat,
        lng,
        region,
        hours,
      }),
    ),
    offers: SAMPLE_SELLERS.flatMap(offersOf),
    articles: SAMPLE_ARTICLES.map(({ key, title, body, tags, ageDays }) =>
      sample(key, {
        title,
        body: `${body}\n\n${SAMPLE_ARTICLE_NOTE}`,
        coverUrl: `${key}.webp`,
        tags,
        publishedAt: daysAgo(ageDays),
      }),
    ),
    videos: [
      sample('video', {
        title: SAMPLE_VIDEO.title,
        description: SAMPLE_VIDEO.description,
        streamUrl: SAMPLE_VIDEO.file,
        coverUrl: SAMPLE_VIDEO.coverFile,
        durationSec: SAMPLE_VIDEO.slides.length * SAMPLE_VIDEO.secondsPerSlide,
        tags: SAMPLE_VIDEO.tags,
        publishedAt: daysAgo(SAMPLE_VIDEO.ageDays),
      }),
    ],
  };
}
