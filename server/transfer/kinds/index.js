import { categories } from './categories.js';
import { articles, videos } from './learn.js';
import { offers } from './offers.js';
import { products } from './products.js';
import { sellers } from './sellers.js';

/**
 * What can be imported and exported, each after the kinds that it refers to. A kind has:
 * - `columns`: `{ name, type, aliases, required, onlyWhenNew, importOnly }`, where `required` is for new records.
 * - `needs`: the columns that can identify a row. A header has at least one.
 * - `matcher(db, rows)`: a function from a row's values to `{ keys, stored, values }`. No two rows may share a key.
 * - `save(trx, { added, updated, now })` and `page(db, { after, limit })`.
 * - Optionally `protection(stored)`, why a change needs --overwrite, and `takeNotes`, for the closing report.
 */
export const KINDS = { categories, products, sellers, offers, articles, videos };
