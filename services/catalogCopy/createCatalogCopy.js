import { z } from 'zod';
import {
  AUTOMATIC_DOWNLOAD_BYTES,
  changePageSchema,
  copyPlanSchema,
  unpackChanges,
} from '../../domain/catalogCopy.js';
import { BLOCK_PREFIX, MissingBlockError, applyChanges, findListing } from './blocks.js';

const PAGE_TIMEOUT_MS = 60_000;
const PAST_EVERY_KEY = '~';
const EMPTY = { catalogId: null, revision: 0, asOf: null, blocks: [], update: null };

/** What the copy holds, and the update that is under way, if any. Saving it is what makes a page count. */
export const manifestSchema = z.object({
  catalogId: z.string().nullable(),
  revision: z.number(),
  asOf: z.number().nullable(),
  blocks: z.array(z.object({ firstKey: z.string(), file: z.string() })),
  update: copyPlanSchema
    .extend({ plannedAt: z.number(), cursor: z.string(), applied: z.number() })
    .nullable(),
});

/**
 * The device's copy of every barcode's verdict. An update moves through the keys a page at a time, and each
 * record is only ever replaced by a newer one, so the copy is usable and truthful wherever an update stops.
 */
export function createCatalogCopy({ files, manifests, callApi, now, newId, onProgress }) {
  let manifest;

  async function reload() {
    manifest = (await manifests.read()) ?? EMPTY;
    return manifest;
  }

  async function commit(next) {
    await manifests.write(next);
    const inUse = new Set(next.blocks.map(({ file }) => file));
    const replaced = manifest.blocks.filter(({ file }) => !inUse.has(file));
    manifest = next;
    await Promise.all(replaced.map(({ file }) => files.removeFile(file)));
  }

  // Removes what an interrupted page wrote but never committed, and starts over if the system has taken a file.
  async function tidy() {
    const names = new Set(await files.fileNames());
    if (!(await reload()).blocks.every(({ file }) => names.has(file))) await commit(EMPTY);
    const inUse = new Set(manifest.blocks.map(({ file }) => file));
    const strays = [...names].filter((name) => name.startsWith(BLOCK_PREFIX) && !inUse.has(name));
    await Promise.all(strays.map((name) => files.removeFile(name)));
  }

  async function applyNextPage(signal) {
    const { update } = manifest;
    const { since, cursor } = update;
    const page = await callApi('/catalog-copy/changes', {
      query: { since, cursor },
      schema: changePageSchema,
      signal,
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    // The whole catalog says nothing of keys that it lacks, so it replaces the stretch that it covers.
    const cleared = since === 0 && { after: cursor, through: page.nextCursor ?? PAST_EVERY_KEY };
    const blocks = await applyChanges({
      files,
      blocks: manifest.blocks,
      changes: unpackChanges(page),
      cleared,
      newId,
    });

    const { catalogId, revision, plannedAt: asOf } = update;
    const applied = update.applied + page.keySteps.length;
    await commit(
      page.nextCursor
        ? { ...manifest, blocks, update: { ...update, cursor: page.nextCursor, applied } }
        : { catalogId, revision, asOf, blocks, update: null },
    );
  }

  async function update({ isApproved = false, signal } = {}) {
    await tidy();
    const { catalogId, revision } = manifest;
    const plannedAt = now();
    const plan = await callApi('/catalog-copy', {
      query: { catalogId, revision },
      schema: copyPlanSchema,
      signal,
    });
    const isResuming = manifest.update?.catalogId === plan.catalogId;

    if (!isResuming && plan.since > 0 && plan.count === 0) {
      await commit({ ...manifest, revision: plan.revision, asOf: plannedAt, update: null });
      return {};
    }
    if (!isResuming && plan.estimatedBytes > AUTOMATIC_DOWNLOAD_BYTES && !isApproved)
      return { awaitingApproval: plan };

    if (!isResuming) await commit({ ...manifest, update: { ...plan, plannedAt, cursor: '', applied: 0 } });
    while (manifest.update) {
      onProgress(manifest.update);
      await applyNextPage(signal);
    }
    // A resumed update ends at the revision that it began with, which may be days old.
    return isResuming ? update({ signal }) : {};
  }

  async function clear() {
    await reload();
    await commit(EMPTY);
  }

  async function findIn({ blocks, asOf, update: unfinished }, keys) {
    const listings = await Promise.all(keys.map((key) => findListing(files, blocks, key)));
    return { matches: listings.filter(Boolean), asOf: asOf ?? unfinished?.plannedAt ?? null };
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

    /** `{ matches, asOf }` for these keys. A block can be replaced between reading the manifest and reading it. */
    find: async (keys) =>
      findIn(manifest ?? (await reload()), keys).catch(async () => findIn(await reload(), keys)),
  };
}
