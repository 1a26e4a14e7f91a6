import { text } from '../../../domain/fields.js';
import { foldText } from '../../../domain/search.js';
import { country } from '../../config/country.js';
import { newId } from '../../db/ids.js';
import { saveSellers } from '../../sellers/writer.js';
import { code, decimal, line, paragraphs, pastMoment, yesOrNo } from '../cells.js';
import { picture } from '../mediaCells.js';
import { ID_COLUMN, SAMPLE_COLUMN, countUnverified, matchByIdOrLabel, pageById, valuesOf } from './shared.js';

export const sellerName = line(text({ max: 200 }));

const toRecord = (row) => ({ ...row, verified: Boolean(row.verified), sampleContent: Boolean(row.isSample) });

function toSeller({
  id = newId(),
  name,
  logoUrl,
  description = '',
  addressText,
  lat,
  lng,
  region,
  hours = '',
  verified = false,
}) {
  return { id, name, logoUrl, description, addressText, lat, lng, region, hours, verified };
}

/** The sellers that have one of these ids or names. */
export function findSellers(db, { ids, names }) {
  return db
    .selectFrom('sellers')
    .selectAll()
    .where((seller) => seller.or([seller('id', 'in', ids), seller('sortName', 'in', names.map(foldText))]))
    .execute();
}

export const sellers = {
  singular: 'seller',
  needs: ['name', 'id'],
  columns: [
    ID_COLUMN,
    { name: 'name', aliases: ['seller', 'sellerName', 'shop', 'store'], type: sellerName, required: true },
    { name: 'description', type: paragraphs(text({ max: 2000 })) },
    { name: 'addressText', aliases: ['address'], type: paragraphs(text({ max: 300 })), required: true },
    { name: 'lat', aliases: ['latitude'], type: decimal({ min: -90, max: 90 }), required: true },
    {
      name: 'lng',
      aliases: ['longitude', 'lon', 'long'],
      type: decimal({ min: -180, max: 180 }),
      required: true,
    },
    {
      name: 'region',
      aliases: ['country', 'countryCode'],
      type: code(country, 'is not a two-letter country code, such as US or GB.'),
      required: true,
    },
    { name: 'hours', aliases: ['openingHours'], type: paragraphs(text({ max: 500 })) },
    { name: 'logoUrl', aliases: ['logo'], type: picture },
    { name: 'verified', aliases: ['isVerified'], type: yesOrNo },
    { name: 'hiddenAt', type: pastMoment, onlyWhenNew: true },
    SAMPLE_COLUMN,
  ],

  async matcher(db, rows) {
    const found = await findSellers(db, { ids: valuesOf(rows, 'id'), names: valuesOf(rows, 'name') });
    return matchByIdOrLabel(found.map(toRecord), { label: 'name', detail: 'addressText' });
  },

  async save(trx, { added, updated }) {
    await saveSellers(
      trx,
      added.map((values) => ({
        ...toSeller(values),
        hiddenAt: values.hiddenAt ?? null,
        isSample: values.sampleContent,
      })),
    );
    await saveSellers(
      trx,
      updated.map(({ stored, changes }) => toSeller({ ...stored, ...changes })),
    );
  },

  takeNotes(db, { added, notes }) {
    notes.unverified += countUnverified(added);
  },

  page: async (db, paging) => (await pageById(db.selectFrom('sellers').selectAll(), paging)).map(toRecord),
};
