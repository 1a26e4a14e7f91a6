import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { HOUR_MS } from '../../domain/limits.js';
import { countRows } from '../db/count.js';
import { createGate } from '../db/gate.js';
import { readStamp } from '../products/stamp.js';
import { changesOf, hasChangedWithin, readChanges } from './feed.js';

// The whole of a million products, and some updates.
const CACHE_BYTES = 32_000_000;
const ENTRY_BYTES = 1000;
// Within the time that a phone waits for a plan.
const BUILD_WAIT_MS = 10_000;

const gzip = promisify(zlib.gzip);
export const gunzip = promisify(zlib.gunzip);

async function pack(page) {
  const body = await gzip(JSON.stringify(page));
  const { revision, nextCursor, names } = page;
  return {
    body,
    etag: `W/"${hash('sha256', body, 'base64url')}"`,
    revision,
    nextCursor,
    count: names.length,
  };
}

/** The offline copy's plans and pages. A page is built once, however many phones ask for it. */
export function createPages(db) {
  const building = createGate({ atOnce: 1, waitLimitMs: BUILD_WAIT_MS });
  const underWay = new Map();
  const pages = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }) => body.length + ENTRY_BYTES,
    ttl: HOUR_MS,
  });

  // Callers share a read that has not begun yet, so none gets a revision from before it asked.
  const oneAtATime = pLimit(1);
  let nextRead;
  const readLive = () =>
    (nextRead ??= oneAtATime(() => {
      nextRead = undefined;
      return readStamp(db);
    }));

  // Most changes touch one page of the whole catalog. The others only need the new revision written on them.
  async function renew(earlier, { live, place }) {
    const isUnchanged =
      earlier?.revision < live.revision &&
      place.since === 0 &&
      !place.only &&
      !(await hasChangedWithin(db, {
        since: earlier.revision,
        after: place.cursor,
        through: earlier.nextCursor,
      }));
    if (!isUnchanged) return readChanges(db, place);
    return { ...JSON.parse(await gunzip(earlier.body)), revision: live.revision };
  }

  async function build(key, wanted) {
    const page = await pack(await building.run(() => renew(pages.get(key), wanted)));
    pages.set(key, page);
    return page;
  }

  function pageAt(place, { live, oldestRevision = live.revision }) {
    const key = [live.catalogId, place.only, place.since, place.cursor].join();
    const kept = pages.get(key);
    // One from beyond the live revision would come from before the database was rolled back.
    if (kept?.revision >= oldestRevision && kept.revision <= live.revision) return kept;

    // A build that began at an earlier revision may be too old, so callers share only one for the same.
    const buildKey = `${key} ${live.revision}`;
    if (!underWay.has(buildKey)) {
      underWay.set(
        buildKey,
        build(key, { live, place }).finally(() => underWay.delete(buildKey)),
      );
    }
    return underWay.get(buildKey);
  }

  async function measure({ feed, live }) {
    const count = await building.run(() => countRows(db, changesOf(db, feed)));
    if (count === 0) return { count, estimatedBytes: 0 };
    const sample = await pageAt(feed, { live });
    return { count, estimatedBytes: Math.ceil((sample.body.length * count) / Math.max(sample.count, 1)) };
  }
  const sizes = new LRUCache({ max: 200, fetchMethod: (key, stale, { context }) => measure(context) });

  return {
    /** What a device's update would fetch. The revision is always the live one. */
    async plan({ only, ...device }) {
      const live = await readLive();
      const since =
        device.catalogId === live.catalogId && device.revision <= live.revision ? device.revision : 0;
      const size =
        since === live.revision
          ? { count: 0, estimatedBytes: 0 }
          : await sizes.fetch([live.catalogId, only, since, live.revision].join(), {
              context: { feed: { since, only }, live },
            });
      return { ...live, since, ...size };
    },

    /**
     * A gzipped page as `{ body, etag, suitsPlan }`. It is never older than the `revision` of the device's plan, which
     * is what the device records. For a device that names no plan of this catalog, it is the live page.
     */
    async page({ catalogId, revision, ...place }) {
      const live = await readLive();
      const suitsPlan = catalogId === live.catalogId && revision <= live.revision;
      const { body, etag } = await pageAt(place, { live, oldestRevision: suitsPlan ? revision : undefined });
      return { body, etag, suitsPlan };
    },
  };
}
