import { paginate } from '../http/paging.js';

const BADGE_ACTIONS = ['product.create', 'product.verify'];

const auditOf = (db, productId) =>
  db.selectFrom('auditEntries').where('targetType', '=', 'product').where('targetId', '=', productId);

function presentEntry(row) {
  const { note = null, changes = [], checks = [], reason, warningId, kind, text } = JSON.parse(row.details);
  return {
    ...row,
    moderatorName: row.moderatorName ?? '',
    byOperator: row.moderatorId === null,
    note,
    checks: BADGE_ACTIONS.includes(row.action) ? checks : [],
    reason: row.action === 'product.withdraw_badge' ? (reason ?? null) : null,
    // Installed apps can name only a listing's fields in `changes`.
    changes: warningId ? [] : changes,
    warning: warningId ? { kind, text, changed: changes.map(({ field }) => field) } : null,
  };
}

export function listHistory(db, { productId, cursor, limit }) {
  const query = auditOf(db, productId)
    .leftJoin('users', 'users.id', 'auditEntries.moderatorId')
    .selectAll('auditEntries')
    .select('users.displayName as moderatorName');
  const by = { 'auditEntries.createdAt': 'text', 'auditEntries.id': 'text' };
  return paginate(query, { by, cursor, limit }, presentEntry);
}

/** The pictures that staff put on a product: shoppers' photos as `publishedUrls`, and their own as `uploadedUrls`. */
export async function listAddedPictures(db, productId) {
  const entries = (await auditOf(db, productId).select('details').execute()).map((row) =>
    JSON.parse(row.details),
  );
  const gather = (name) => entries.flatMap((details) => details[name] ?? []);
  return { publishedUrls: gather('publishedUrls'), uploadedUrls: gather('uploadedUrls') };
}
