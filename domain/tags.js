import { z } from 'zod';

export const SKIN_TYPES = ['dry', 'oily', 'combination', 'normal'];
export const CONCERNS = [
  'acne',
  'dryness',
  'redness',
  'dark-spots',
  'fine-lines',
  'pores',
  'dullness',
  'sun-care',
];

/** The vocabulary of products, articles, videos and profiles. Stored masks depend on its order: only append. */
export const TAGS = [...SKIN_TYPES, ...CONCERNS];

export const tagList = z.array(z.enum(TAGS)).max(TAGS.length);

/** A `tags=dry,acne` query parameter. */
export const tagsParameter = z
  .string()
  .max(200)
  .transform((value) => value.split(',').filter(Boolean))
  .pipe(tagList);

/** Tags as bits of an integer, which a database can index. */
export function tagMask(tags) {
  return TAGS.reduce((mask, tag, bit) => (tags.includes(tag) ? mask | (1 << bit) : mask), 0);
}

export function tagsOfMask(mask) {
  return TAGS.filter((_, bit) => mask & (1 << bit));
}
