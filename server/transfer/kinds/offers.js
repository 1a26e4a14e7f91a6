import { text } from '../../../domain/fields.js';
import { insertRows } from '../../db/batches.js';
import { findByBarcodes } from '../../products/store.js';
import { barcode } from '../barcodeCell.js';
import { line, recordId } from '../cells.js';
import { RowProblem, shown } from '../problems.js';
import { findSellers, sellerName } from './sellers.js';
import { recordFinder, valuesOf } from './shared.js';

async function sellerFinder(db, rows) {
  const sellers = await findSellers(db, { ids: valuesOf(rows, 'sellerId'), names: valuesOf(rows, 'seller') });
  const find = recordFinder(sellers, { label: 'name' });
  const findSellerId = ({ sellerId, seller }) => {
    if (!sellerId && !seller) throw new RowProblem('An offer needs seller or sellerId.');
    const match = find({ id: sellerId, name: seller });
    if (!match)
      throw new RowProblem(`There is no seller ${shown(seller ?? sellerId)}. Import sellers first.`);
    return match.id;
  };
  return { sellerIds: ['', ...sellers.map(({ id }) => id)], findSellerId };
}

async function productFinder(db, rows) {
  const byBarcode = await findByBarcodes(db, valuesOf(rows, 'barcode'));
  const byId = await db
    .selectFrom('products')
    .select('id')
    .where('id', 'in', valuesOf(rows, 'productId'))
    .execute();
  const idByKey = new Map(byBarcode.map((product) => [product.matchedBarcode, product.id]));
  const knownIds = new Set(byId.map(({ id }) => id));

  const find = ({ productId, barcode: keys = [] }) => {
    const scanned = keys.map((key) => idByKey.get(key)).filter(Boolean);
    if (!knownIds.has(productId)) return [...new Set(scanned)];
    if (keys.length > 0 && !scanned.includes(productId)) {
      throw new RowProblem('productId and barcode name different products. Empty one of them.');
    }
    return [productId];
  };
  return {
    productIds: [...new Set(['', ...idByKey.values(), ...knownIds])],
    findProductId(values) {
      const given = values.barcode?.[0] ?? values.productId;
      if (!given) throw new RowProblem('An offer needs barcode or productId.');
      const ids = find(values);
      if (ids.length === 0)
        throw new RowProblem(`There is no product ${shown(given)}. Import products first.`);
      if (ids.length > 1)
        throw new RowProblem('The barcode finds two products. Give its 13-digit form, as export lists it.');
      return ids[0];
    },
  };
}

const keyOf = ({ sellerId, productId }) => `${sellerId} ${productId}`;

export const offers = {
  singular: 'offer',
  needs: ['sellerId', 'seller'],
  columns: [
    { name: 'sellerId', type: recordId, onlyWhenNew: true },
    { name: 'seller', aliases: ['sellerName', 'shop', 'store'], type: sellerName, onlyWhenNew: true },
    { name: 'productId', type: recordId, onlyWhenNew: true },
    { name: 'barcode', type: barcode, onlyWhenNew: true },
    { name: 'priceText', aliases: ['price'], type: line(text({ max: 60 })) },
  ],

  async matcher(db, rows) {
    const { sellerIds, findSellerId } = await sellerFinder(db, rows);
    const { productIds, findProductId } = await productFinder(db, rows);
    const held = await db
      .selectFrom('offers')
      .selectAll()
      .where('productId', 'in', productIds)
      .where('sellerId', 'in', sellerIds)
      .execute();
    const byKey = new Map(held.map((offer) => [keyOf(offer), offer]));
    return (given) => {
      const values = {
        sellerId: findSellerId(given),
        productId: findProductId(given),
        priceText: given.priceText,
      };
      return { keys: [keyOf(values)], stored: byKey.get(keyOf(values)), values };
    };
  },

  save(trx, { added, updated }) {
    const rows = [...added, ...updated.map(({ stored, changes }) => ({ ...stored, ...changes }))];
    return insertRows(
      trx,
      'offers',
      rows.map(({ sellerId, productId, priceText = null }) => ({ sellerId, productId, priceText })),
      (insert) =>
        insert.onConflict((conflict) =>
          conflict
            .columns(['sellerId', 'productId'])
            .doUpdateSet((row) => ({ priceText: row.ref('excluded.priceText') })),
        ),
    );
  },

  page: (db, { after = { sellerId: '', productId: '' }, limit }) =>
    db
      .selectFrom('offers')
      .innerJoin('sellers', 'sellers.id', 'offers.sellerId')
      .innerJoin('products', 'products.id', 'offers.productId')
      .select(['sellerId', 'productId', 'priceText', 'sellers.name as seller', 'products.barcode'])
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('sellerId', 'productId'), '>', tuple(after.sellerId, after.productId)),
      )
      .orderBy('sellerId')
      .orderBy('productId')
      .limit(limit)
      .execute(),
};
