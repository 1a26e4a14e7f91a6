import { z } from 'zod';
import {
  AUTOMATIC_DOWNLOAD_BYTES,
  changePageSchema,
  copyPlanSchema,
  unpackChanges,
} from '../../domain/catalogCopy.js';
import { isNewer, stampSchema } from '../../domain/verdict.js';
import { MissingBlockError, applyChanges, findListings } from './blocks.js';

const PAGE_TIMEOUT_MS = 60_000;
export const PAST_EVERY_KEY = '~';

export const EMPTY_MANIFEST = {
  catalogId: null,
  epoch: 0,
  revision: 0,
  asOf: null,
  blocks: [],
  stretches: [],
  update: null,
};

/** What the copy holds, and the update that is under way, if any. A page counts only once this has been saved. */
export const manifestSchema = z.object({
  catalogId: z.string().nullable(),
  ...stampSchema.shape,
  asOf: z.number().nullable(),
  blocks: z.array(z.object({ firstKey: z.string(), file: z.string() })),
  // Runs of keys, in order, each with the stamp of the page that last covered it. `isLost`: its files have gone.
  stretches: z.array(
    z.object({
      through: z.string(),
      stamp: stampSchema.extend({ catalogId: z.string() }),
      asOf: z.number(),
      isLost: z.boolean().optional(),
    }),
  ),
  update: copyPlanSchema
    .extend({ epoch: z.number(), plannedAt: z.number(), cursor: z.string(), applied: z.number() })
    .nullable(),
});

export const stretchAt = ({ stretches }, key) => stretches.find(({ through }) => key <= through);

function withStretch(stretches, after, stretch) {
  const before = stretches.filter(({ through }) => through <= after);
  if (before.length > 0 && !isNewer(stretch.stamp, before.at(-1).stamp)) before.pop();
  return [...before, stretch, ...stretches.filter(({ through }) => through > stretch.through)];
}

/**
 * A device's copy of a change feed: every barcode's verdict or, with `only: 'warned'`, the barcodes that have had a
 * warning. An update moves through the keys a page at a time, and the copy is usable and truthful wherever it stops.
 * `listen()` is the verdict keeper's, which gives the plan's stamp its epoch. `onChange` hears of each manifest.
 */
export function createCatalogCopy({ only, files, manifests, callApi, listen, now, newId, onChange }) {
  const prefix = `${only ?? 'catalog'}-`;
  let manifest = EMPTY_MANIFEST;

  function adopt(next) {
    manifest = next;
    onChange(manifest);
    return manifest;
  }

  const reload = async () => adopt((await manifests.read()) ?? EMPTY_MANIFEST);

  async function commit(next) {
    await manifests.write(next);
    const inUse = new Set(next.blocks.map(({ file }) => file));
    const replaced = manifest.blocks.filter(({ file }) => !inUse.has(file));
    adopt(next);
    await Promise.all(replaced.map(({ file }) => files.removeFile(file)));
  }

  // The stamps stay, so that a verdict which the copy had overruled does not come back when the copy goes.
  async function clear() {
    const { stretches } = await reload();
    await commit({
      ...EMPTY_MANIFEST,
      stretches: stretches.map((stretch) => ({ ...stretch, isLost: true })),
    });
  }

  // Removes what an interrupted page wrote but never committed, and starts over if the system has taken a file.
  async function tidy() {
    const names = new Set(await files.fileNames());
    if (!(await reload()).blocks.every(({ file }) => names.has(file))) await clear();
    const inUse = new Set(manifest.blocks.map(({ file }) => file));
    const strays = [...names].filter((name) => name.startsWith(prefix) && !inUse.has(name));
    await Promise.all(strays.map((name) => files.removeFile(name)));
  }

  async function applyNextPage(signal) {
    const { update } = manifest;
    const { catalogId, epoch, revision, since, cursor } = update;
    const page = await callApi('/catalog-copy/changes', {
      query: { only, since, cursor, catalogId, revision },
      schema: changePageSchema,
      signal,
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    if (page.catalogId !== catalogId || page.revision < revision) {
      await commit({ ...manifest, update: null });
      throw new Error('The catalog was restored during the update');
    }

    const through = page.nextCursor ?? PAST_EVERY_KEY;
    const blocks = await applyChanges({
      files,
      blocks: manifest.blocks,
      changes: unpackChanges(page),
      // The whole catalog says nothing of keys that it lacks, so it replaces all that the page covers.
      cleared: since === 0 && { after: cursor, through },
      newName: () => `${prefix}${newId()}.txt`,
    });
    const stamp = { catalogId, epoch, revision: page.revision };
    const stretches = withStretch(manifest.stretches, cursor, { through, stamp, asOf: now() });
    const applied = update.applied + page.keySteps.length;
    await commit(
      page.nextCursor
        ? { ...manifest, blocks, stretches, update: { ...update, cursor: through, applied } }
        : { catalogId, epoch, revision, asOf: update.plannedAt, blocks, stretches, update: null },
    );
  }

  async function update({ isApproved = false, signal } = {}) {
    await tidy();
    const plannedAt = now();
    const hear = listen();
    const plan = await callApi('/catalog-copy', {
      query: { only, catalogId: manifest.catalogId, revision: manifest.revision },
      schema: copyPlanSchema,
      signal,
    });
    const { catalogId, revision, since } = plan;
    const { epoch } = hear({ catalogId, revision });
    // The server cannot tell that its database was rolled back, once its revisions have passed the copy's again.
    if (since > 0 && epoch !== manifest.epoch) {
      await commit({ ...manifest, catalogId: null, update: null });
      return update({ isApproved, signal });
    }

    const isResuming = manifest.update?.catalogId === catalogId && manifest.update.epoch === epoch;
    if (!isResuming && plan.count === 0) {
      const stretches = [{ through: PAST_EVERY_KEY, stamp: { catalogId, epoch, revision }, asOf: plannedAt }];
      const blocks = since > 0 ? manifest.blocks : [];
      await commit({ catalogId, epoch, revision, asOf: plannedAt, blocks, stretches, update: null });
      return {};
    }
    if (!isResuming) {
      if (plan.estimatedBytes > AUTOMATIC_DOWNLOAD_BYTES && !isApproved) return { awaitingApproval: plan };
      const begun = { ...plan, epoch, plannedAt, cursor: '', applied: 0 };
      await commit({ ...manifest, catalogId: since > 0 ? catalogId : null, update: begun });
    }
    while (manifest.update) await applyNextPage(signal);
    // A resumed update ends at the revision that it began with, which may be days old.
    return isResuming ? update({ signal }) : {};
  }

  async function findIn(known, keys) {
    const found = await findListings(files, known.blocks, keys);
    return keys.map((barcode) => {
      const stretch = stretchAt(known, barcode);
      if (!stretch) return null;
      const absent = { barcode, verdict: 'unlisted', ...(only && { warnings: [] }) };
      const listing =
        stretch.isLost || found.get(barcode) === null
          ? { barcode, verdict: 'unknown' }
          : (found.get(barcode) ?? absent);
      return { ...listing, stamp: stretch.stamp, asOf: stretch.asOf };
    });
  }

  return {
    reload,
    clear,

    /** Brings the copy up to date, or resolves to `{ awaitingApproval: plan }` if that is too large to do unasked. */
    update: (options) =>
      update(options).catch(async (error) => {
        if (!(error instanceof MissingBlockError)) throw error;
        await clear();
        return update(options);
      }),

    /** A listing for each key, or null where no page has covered it yet. */
    async find(keys) {
      const known = manifest;
      const listings = await findIn(known, keys);
      // An update, here or in another tab, can replace a block between reading the manifest and reading the block.
      const isMissingBlock = ({ barcode, verdict }) =>
        verdict === 'unknown' && !stretchAt(known, barcode).isLost;
      return listings.filter(Boolean).some(isMissingBlock)
        ? findIn((await manifests.read()) ?? known, keys)
        : listings;
    },
  };
}
