import { categories } from './categories.js';
import { articles, videos } from './learn.js';
import { offers } from './offers.js';
import { products } from './products.js';
import { sellers } from './sellers.js';
import { warnings } from './warnings.js';

/**
 * What can be imported and exported, each after the kinds that it refers to. A kind has:
 * - `columns`: `{ name, type, aliases, required, onlyWhenNew, importOnly }`, where `required` is for new records.
 * - `needs`: the columns that can identify a row. A header has at least one.
 * - `matcher(db, rows, options)`: a function from a row's values to `{ keys, stored, values, remark }`. No two rows may
 *   share a key, and the report prints the `remark`.
 * - `save(trx, { added, updated, now })` and `page(db, { after, limit })`.
 * - Optionally `protection(stored, changes)`, why a change needs --overwrite; `takeNotes`, for the closing report; and
 *   `followsRevision`, when every change to its records raises the catalog's revision.
 */
export const KINDS = { categories, products, warnings, sellers, offers, articles, videos };
