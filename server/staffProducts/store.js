import { paginate } from '../http/paging.js';

const auditOf = (db, productId) =>
  db.selectFrom('auditEntries').where('targetType', '=', 'product').where('targetId', '=', productId);

export function listHistory(db, { productId, cursor, limit }) {
  const query = auditOf(db, productId)
    .leftJoin('users', 'users.id', 'auditEntries.moderatorId')
    .selectAll('auditEntries')
    .select('users.displayName as moderatorName');
  const by = { 'auditEntries.createdAt': 'text', 'auditEntries.id': 'text' };
  return paginate(query, { by, cursor, limit }, (row) => {
    const { note = null, changes = [] } = JSON.parse(row.details);
    return { ...row, note, changes };
  });
}

/** The shoppers' photos that approvals have published on a product. */
export async function listPublishedPhotos(db, productId) {
  const rows = await auditOf(db, productId).select('details').execute();
  return rows.flatMap((row) => JSON.parse(row.details).publishedUrls ?? []);
}
