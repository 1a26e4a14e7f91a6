import { indexWords, joinWords } from '../../../domain/search.js';
import { updateIndex, searchWordsOf } from '../../search/wordIndex.js';
import { updateRows } from '../batches.js';
import { runScript } from '../script.js';

const PAGE_ROWS = 5000;

async function* pagesOf(query, key) {
  let rows = await query.orderBy(key).limit(PAGE_ROWS).execute();
  while (rows.length > 0) {
    yield rows;
    rows = await query.where(key, '>', rows.at(-1)[key]).orderBy(key).limit(PAGE_ROWS).execute();
  }
}

async function indexAnew(db) {
  await db.deleteFrom('productWords').execute();
  const products = db
    .selectFrom('products')
    .select(['number', 'name', 'brand', 'categoryId', 'barcode', 'otherBarcodes']);
  for await (const page of pagesOf(products, 'number')) {
    const rows = page.map(({ number, name, brand, categoryId, barcode, otherBarcodes }) => ({
      number,
      searchWords: searchWordsOf({
        name,
        brand,
        categoryId,
        barcodes: [barcode, ...JSON.parse(otherBarcodes)],
      }),
    }));
    await updateRows(db, 'products', { key: 'number', rows });
    await updateIndex(db, rows);
  }

  for await (const page of pagesOf(db.selectFrom('sellers').select(['id', 'name', 'addressText']), 'id')) {
    const rows = page.map(({ id, name, addressText }) => ({
      id,
      searchWords: joinWords(indexWords(`${name} ${addressText}`)),
    }));
    await updateRows(db, 'sellers', { key: 'id', rows });
  }
}

export async function up(db, { key }) {
  await runScript(
    db,
    `
    create table replaced_media (
      name ${key} primary key,
      replaced_at ${key} not null
    );

    create index staff_edits on audit_entries (target_id) where moderator_id is not null and action = 'product.edit';
    `,
  );
  await indexAnew(db);
}
