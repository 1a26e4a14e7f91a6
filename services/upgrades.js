import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import { productSchema } from '../domain/product';
import { describeCode } from '../domain/scannedCode';
import { isListed, listingOf } from '../domain/verdict';
import { PAST_EVERY_KEY } from './catalogCopy/createCatalogCopy';
import { exclusively } from './exclusively';
import { readText, writeFile } from './files';
import { productsOfQuery } from './queries';
import { readStored, writeStored } from './storage';
import { FORMAT_VERSION, unwrapStored, wrapStored } from './storedFormat';

// The names of keys and files are spelt out here, since a step must keep working whatever later releases call them.

const FORMAT_KEY = 'format';
const records = z.array(z.looseObject({}));

const PRODUCTS_IN_BY_PATH = [
  [/^\/rails$/, 'rails'],
  [/^\/products\/[^/]+$/, 'self'],
  [/^\/(products|recommendations|favorites\/product|sellers\/[^/]+\/products)$/, 'items'],
];

const toSavedQuery = ({ queryKey, data, updatedAt }) => ({
  queryKey,
  queryHash: hashKey(queryKey),
  meta: { persist: true, productsIn: PRODUCTS_IN_BY_PATH.find(([path]) => path.test(queryKey[1]))?.[1] },
  state: {
    data,
    dataUpdatedAt: updatedAt,
    status: 'success',
    fetchStatus: 'idle',
    error: null,
    dataUpdateCount: 1,
    errorUpdateCount: 0,
  },
});

function toStretches({ catalogId, revision, asOf, update }) {
  const stretch = (through, from, time) => ({
    through,
    stamp: { catalogId: from.catalogId, epoch: 0, revision: from.revision },
    asOf: time,
  });
  const updated = update?.cursor ? [stretch(update.cursor, update, update.plannedAt)] : [];
  return catalogId ? [...updated, stretch(PAST_EVERY_KEY, { catalogId, revision }, asOf)] : updated;
}

// Format 1 had no stamps, so the copy outranks what the saved replies and the history say. Only bad news that arrived
// after the copy is put level with it.
function toHeard({ queries, history, manifest }) {
  const ofProducts = queries.flatMap((query) =>
    productsOfQuery(query)
      .flatMap((product) => productSchema.safeParse(product).data ?? [])
      .map((product) => ({ ...listingOf(product), warnings: undefined, asOf: query.state.dataUpdatedAt })),
  );
  const ofScans = history.flatMap(
    ({ digits, symbology, outcome, scannedAt, isWaiting, name, productId, imageUrl }) => {
      const { keys } = describeCode(digits, symbology);
      const listing = { barcode: keys[0], verdict: outcome, name, productId, imageUrl, asOf: scannedAt };
      return keys.length === 1 && !isWaiting && (isListed(listing) || outcome === 'notFound')
        ? [listing]
        : [];
    },
  );
  const oldestFirst = [...ofScans, ...ofProducts].sort((a, b) => a.asOf - b.asOf);
  return [...new Map(oldestFirst.map((listing) => [listing.barcode, listing])).values()].map((listing) => {
    const isLaterBadNews = listing.verdict !== 'verified' && listing.asOf > manifest?.asOf;
    return {
      ...listing,
      isOpened: true,
      stamp: { epoch: 0, revision: isLaterBadNews ? manifest.revision : 0 },
    };
  });
}

// Verdicts get one owner, saved replies say where their products are, and the copy knows its revision key by key.
async function toFormat2() {
  const history = await readStored('scanHistory', records, 1);
  const manifest = await readStored('catalogCopy', z.looseObject({}), 1);
  const queries = unwrapStored(await readText('queries.json'), records, 1)?.map(toSavedQuery);

  if ((history || queries) && !(await readText('verdicts.json'))) {
    const heard = toHeard({ queries: queries ?? [], history: history ?? [], manifest });
    await writeFile('verdicts.json', wrapStored({ latest: null, heard }));
  }
  if (queries) await writeFile('queries.json', wrapStored({ queries }));
  if (manifest) {
    const update = manifest.update && { ...manifest.update, epoch: 0 };
    await writeStored('catalogCopy', { ...manifest, epoch: 0, update, stretches: toStretches(manifest) });
  }
  if (history) {
    const entries = history.map((entry) => (entry.isUnseen ? { ...entry, outcome: 'unreachable' } : entry));
    await writeStored('scanHistory', entries);
  }
}

/** The step that leads to each format. One that was cut short runs again, so it reads only values of earlier formats. */
const STEPS = { 2: toFormat2 };

/** Brings what an earlier release stored on this device up to the present format. Call it before reading anything. */
export function upgradeStorage() {
  return exclusively(FORMAT_KEY, async () => {
    for (let format = (await readStored(FORMAT_KEY, z.number())) ?? 1; format < FORMAT_VERSION; format += 1) {
      await STEPS[format + 1]();
      await writeStored(FORMAT_KEY, format + 1);
    }
  });
}
