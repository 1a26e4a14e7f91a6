import { sql } from 'kysely';
import { accountsOf } from '../accounts/people.js';
import { recordAudit } from '../audit.js';
import { countRows } from '../db/count.js';
import { newId } from '../db/ids.js';
import { Refusal, found } from '../errors.js';
import { paginate } from '../http/paging.js';
import { queueNews } from '../mail/store.js';
import { attachUploads } from '../media/store.js';
import { findProduct, presentWholeProduct } from '../products/store.js';

// "My pack looks different". Nothing here writes to a product: only a moderator's own warning changes what it says.

const BY_AGE = { 'packReports.createdAt': 'text', 'packReports.id': 'text' };
// A literal, so that the planner can match the partial index.
const OPEN = sql.lit('open');

const presentReport = (row) => ({ ...row, photoUrls: JSON.parse(row.photoUrls) });

function selectPackReports(db) {
  return db
    .selectFrom('packReports')
    .innerJoin('products', 'products.id', 'packReports.productId')
    .selectAll('packReports')
    .select('products.name as productName');
}

export async function filePackReport({ trx, user, params, body: { photoUrls, batch, boughtAt, note }, now }) {
  const product = found(await findProduct(trx, params.id));
  await attachUploads(trx, { urls: photoUrls, ownerId: user.id });
  const row = await trx
    .insertInto('packReports')
    .values({
      id: newId(),
      productId: product.id,
      userId: user.id,
      photoUrls: JSON.stringify(photoUrls),
      batch: batch || null,
      boughtAt,
      note: note || null,
      status: 'open',
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return presentReport({ ...row, productName: product.name });
}

/** A page of an account's pack reports, newest first, about one product or any. */
export function listOwnPackReports(db, { userId, productId, cursor, limit }) {
  const own = selectPackReports(db)
    .where('userId', '=', userId)
    .$if(Boolean(productId), (query) => query.where('productId', '=', productId));
  return paginate(own, { by: BY_AGE, cursor, limit }, presentReport);
}

/** A page of a product's open pack reports, oldest first. */
export function listOpenPackReports(db, { productId, cursor, limit }) {
  const open = selectPackReports(db).where('productId', '=', productId).where('status', '=', OPEN);
  return paginate(open, { by: BY_AGE, direction: 'asc', cursor, limit }, presentReport);
}

/** A page of the products that have open pack reports, the longest wait first. */
export function listPackGroups(db, { cursor, limit }) {
  const groups = db
    .selectFrom('packReports')
    .innerJoin('users', 'users.id', 'packReports.userId')
    .select(({ fn }) => [
      'productId',
      fn.min('packReports.createdAt').as('since'),
      fn.countAll().as('reportCount'),
      fn.count('users.personId').distinct().as('peopleCount'),
    ])
    .where('status', '=', OPEN)
    .groupBy('productId');
  const products = db
    .selectFrom(groups.as('packs'))
    .innerJoin('products', 'products.id', 'packs.productId')
    .select(['id', 'name', 'brand', 'imageUrls', 'since', 'reportCount', 'peopleCount']);
  return paginate(
    products,
    { by: { since: 'text', id: 'text' }, direction: 'asc', cursor, limit },
    (row) => ({
      ...row,
      imageUrls: JSON.parse(row.imageUrls),
    }),
  );
}

export function countPackGroups(db) {
  return countRows(db, db.selectFrom('packReports').where('status', '=', OPEN).groupBy('productId'));
}

/** Gives one outcome to the reports that a moderator looked at. If a colleague decided any of them, to none. */
export async function decidePackReports({
  trx,
  user,
  person,
  params,
  body: { reportIds, outcome, note },
  now,
}) {
  const product = presentWholeProduct(found(await findProduct(trx, params.id)));
  if (outcome === 'warned' && product.warnings.length === 0) {
    throw new Refusal('invalid_transition', { message: 'Issue the warning first.' });
  }
  const chosen = trx.selectFrom('packReports').where('id', 'in', reportIds);
  if (await countRows(trx, chosen.where('userId', 'in', accountsOf(trx, person.id))))
    throw new Refusal('own_case');

  const decided = await trx
    .updateTable('packReports')
    .set({ status: outcome, staffNote: note || null, decidedAt: now })
    .where('id', 'in', reportIds)
    .where('productId', '=', product.id)
    .where('status', '=', 'open')
    .returning(['id', 'userId'])
    .execute();
  if (decided.length < new Set(reportIds).size) throw new Refusal('stale_version');

  const news = { kind: `pack_${outcome}`, about: product.name, note, path: `/product/${product.id}`, now };
  for (const userId of new Set(decided.map((report) => report.userId)))
    await queueNews(trx, { userId, ...news });

  await recordAudit(trx, {
    moderatorId: user.id,
    action: 'pack.decide',
    targetType: 'packs',
    targetId: product.id,
    details: { outcome, reportIds },
    now,
  });
}
