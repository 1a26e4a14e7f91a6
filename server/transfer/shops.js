import { LIST_LIMIT, looseName } from './cells.js';
import { shown } from './problems.js';
import { openScratchMap } from './scratchMap.js';

// Each shop below has `isIts(has)`, which knows its header; `headings`, the cells that its rule needs; and the
// `rule`. A rule gets rows as `{ line, product, own }`, where `product` holds the text under our own column
// names and `own` the filled cells under each entry of `headings`. It yields the rows that are products.

// WooCommerce lists by id, so a variation is nearly always below its parent.
const MOST_VARIATIONS_WAITING = 5000;

const ADDRESS_SEPARATOR = /[,;|\s]+(?=https?:\/\/)/i;

function pictureList(cells) {
  const addresses = cells.flatMap((cell) => (cell ? cell.split(ADDRESS_SEPARATOR) : []));
  return [...new Set(addresses)].slice(0, LIST_LIMIT).join('|');
}

/** The last name of a path such as "Skin > Toners". Google's numbered categories name nothing. */
function lastOfPath(path = '') {
  const name = path.split('>').at(-1).trim();
  return /^(\d+|uncategori[sz]ed)$/i.test(name) ? '' : name;
}

/** A variant's cells, with its product's where it has none. Barcodes are each pack's own. */
function inheriting(variant, product) {
  const filled = Object.entries(variant).filter(([name, cell]) => cell !== '' || /barcode/i.test(name));
  return { ...product, ...Object.fromEntries(filled) };
}

/** The variants among one Shopify product's rows. The first row describes the product, and any may add a picture. */
function* shopifyVariants(rows) {
  const [{ product: shared, own: first }] = rows;
  const pictures = rows.flatMap(({ own }) => own.picture);
  for (const row of rows) {
    const { product, own } = row;
    if (!product.barcode && !product.name && own.options.length + own.sku.length === 0) continue;
    const variant = inheriting(product, shared);
    const options = own.options.filter(
      (option) => option !== 'Default Title' && !` ${variant.name} `.includes(` ${option} `),
    );
    variant.name &&= [variant.name, ...options].join(' ');
    variant.brand ||= first.vendor[0];
    variant.category ||= first.type[0] ?? lastOfPath(first.path[0]);
    variant.imageUrls ||= pictureList([...own.variantPicture, ...pictures]);
    yield { ...row, product: variant };
  }
}

const shopify = {
  name: 'a Shopify export',
  isIts: (has) => has('Title') && (has('Handle') || has('URL handle')),
  headings: {
    handle: ['Handle', 'URL handle'],
    vendor: ['Vendor'],
    type: ['Type', 'Custom Product Type'],
    path: ['Product Category', 'Standardized Product Type'],
    options: ['Option1 Value', 'Option2 Value', 'Option3 Value'],
    sku: ['Variant SKU', 'SKU'],
    picture: ['Image Src', 'Product image URL'],
    variantPicture: ['Variant Image', 'Variant image URL'],
  },
  async *rule(rows) {
    let group = [];
    for await (const row of rows) {
      const handle = row.own?.handle[0];
      if (group.length > 0 && (!handle || handle !== group[0].own.handle[0])) {
        yield* shopifyVariants(group);
        group = [];
      }
      if (row.problem) yield row;
      else group.push(row);
    }
    if (group.length > 0) yield* shopifyVariants(group);
  },
};

// WooCommerce parts a list with commas, and writes a comma inside a name as "\,".
const wooList = (cell = '') => cell.split(/(?<!\\),/).map((item) => item.replaceAll('\\,', ','));
const deepest = (paths) => paths.toSorted((a, b) => b.split('>').length - a.split('>').length)[0];

const wooCommerce = {
  name: 'a WooCommerce export',
  isIts: (has) => has('Type') && (has('Parent') || has('GTIN, UPC, EAN, or ISBN')),
  headings: { type: ['Type'], id: ['ID'], sku: ['SKU'], parent: ['Parent'], paths: ['Categories'] },
  async *rule(rows) {
    const parents = openScratchMap();
    const keyOf = (sku) => sku.normalize('NFKC').toLowerCase();
    const parentOf = ({ own }) => parents.get(keyOf(own.parent[0]));
    function withParent(row) {
      const parent = parentOf(row);
      if (parent) return { ...row, product: inheriting(row.product, JSON.parse(parent)) };
      return {
        ...row,
        remark: `Its parent ${shown(row.own.parent[0])} is not in the file, and so adds nothing to it.`,
      };
    }
    const waiting = [];
    try {
      for await (const row of rows) {
        if (row.problem) {
          yield row;
          continue;
        }
        const { product, own } = row;
        product.category ||= lastOfPath(deepest(wooList(own.paths[0])));
        product.brand = wooList(product.brand).map(lastOfPath).join(', ');
        product.imageUrls = pictureList([product.imageUrls]);
        if (/variable|grouped/i.test(own.type[0])) {
          for (const key of [`id:${own.id[0]}`, ...own.sku]) parents.set(keyOf(key), JSON.stringify(product));
          if (product.barcode) yield row;
        } else if (own.parent.length === 0) yield row;
        else if (parentOf(row)) yield withParent(row);
        else if (waiting.push(row) > MOST_VARIATIONS_WAITING) yield withParent(waiting.shift());
      }
      yield* waiting.map(withParent);
    } finally {
      parents.close();
    }
  },
};

const googleMerchant = {
  name: 'a Google Merchant feed',
  isIts: (has) => has('title') && (has('image_link') || (has('id') && has('gtin'))),
  headings: {
    pictures: ['image_link', 'additional_image_link'],
    paths: ['product_type', 'google_product_category'],
  },
  async *rule(rows) {
    for await (const row of rows) {
      if (!row.problem) {
        row.product.imageUrls ||= pictureList(row.own.pictures);
        row.product.category ||= row.own.paths.map(lastOfPath).find(Boolean);
      }
      yield row;
    }
  },
};

const SHOPS = [shopify, wooCommerce, googleMerchant];
const FILLED_BY_RULES = ['brand', 'category', 'imageUrls'];
// A shop's ids and dates are its own, and its rule reads its categories.
const NOT_OURS = ['id', 'createdAt', 'mainCategoryEn'];

export const isOpenBeautyFacts = (header) => header.includes('created_t');

/** The shop that wrote a product file with this header, if any. */
export function findShop(header) {
  const headings = header.map(looseName);
  return SHOPS.find((shop) => shop.isIts((heading) => headings.includes(looseName(heading))));
}

/** A shop's table as one with our own columns, and `used`, the indexes of the header's cells that feed it. */
export function readAsProducts(shop, { header, found, rows, kind }) {
  const headings = header.map(looseName);
  const indexesOf = (name) =>
    headings.flatMap((heading, index) => (heading === looseName(name) ? [index] : []));
  const ownIndexes = Object.entries(shop.headings).map(([key, names]) => [key, names.flatMap(indexesOf)]);
  const ours = found.filter(({ column }) => !NOT_OURS.includes(column.name));
  const columns = kind.columns.filter(
    (column) => FILLED_BY_RULES.includes(column.name) || ours.some((at) => at.column === column),
  );

  async function* named() {
    for await (const { cells, ...row } of rows) {
      const at = (index) => cells[index]?.trim() ?? '';
      if (cells) {
        row.product = Object.fromEntries(ours.map(({ column, index }) => [column.name, at(index)]));
        row.own = Object.fromEntries(
          ownIndexes.map(([key, indexes]) => [key, indexes.map(at).filter(Boolean)]),
        );
      }
      yield row;
    }
  }
  async function* products() {
    for await (const row of shop.rule(named())) {
      const { line, product, mayBeGarbled, remark } = row;
      yield product
        ? { line, mayBeGarbled, remark, cells: columns.map(({ name }) => product[name] ?? '') }
        : row;
    }
  }
  return {
    found: columns.map((column, index) => ({ column, index })),
    rows: products(),
    used: [...ours.map(({ index }) => index), ...ownIndexes.flatMap(([, indexes]) => indexes)],
  };
}
