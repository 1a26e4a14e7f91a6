import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { z } from 'zod';
import { changePageSchema, copyPlanSchema } from '../../domain/catalogCopy.js';
import { id } from '../../domain/fields.js';
import { MINUTE_MS } from '../../domain/limits.js';
import { PUBLIC } from '../http/access.js';
import { createPages, gunzip } from './pages.js';

// The first lets a proxy keep a page that is tied to a plan. The second makes it ask whether the page still holds.
const CACHING = { forPlan: 'public, max-age=0, s-maxage=300', live: 'public, no-cache' };

const revision = z.coerce.number().int().min(0);
const only = z
  .literal('warned')
  .optional()
  .describe('Only barcodes that have or had a warning, with the warnings.');

export function catalogCopyRoutes(app, { db }) {
  const pages = createPages(db);
  // Node accepts one connection in each turn of its event loop. Sending one page a turn keeps the turns short,
  // however many phones are downloading, so a scan on a new connection is never far from the front.
  const inTurn = pLimit(1);

  app.get(
    '/catalog-copy',
    {
      config: PUBLIC,
      schema: {
        summary: "What it takes to bring a device's copy of the catalog up to date",
        querystring: z.strictObject({ catalogId: id.optional(), revision: revision.default(0), only }),
        response: { 200: copyPlanSchema },
      },
    },
    ({ query }) => pages.plan(query),
  );

  app.get(
    '/catalog-copy/changes',
    {
      // A limit of its own, and a high one: a download is hundreds of pages, and a carrier's phones share an address.
      config: { ...PUBLIC, rateLimit: { max: 6000, timeWindow: MINUTE_MS } },
      compress: false,
      schema: {
        summary: 'The change feed: barcodes that changed since a revision',
        querystring: z.strictObject({
          since: revision.default(0),
          catalogId: id.optional().describe("The plan's. With `revision`, it lets a proxy keep the page."),
          revision: revision.optional().describe("The plan's. The page is never older."),
          only,
          cursor: z
            .string()
            .regex(/^\d{13}$/)
            .optional(),
        }),
        response: { 200: changePageSchema },
      },
    },
    async ({ query, headers }, reply) => {
      const { body, etag, suitsPlan } = await pages.page(query);
      await inTurn(nextTurn);
      reply.headers({
        etag,
        vary: 'accept-encoding',
        'cache-control': suitsPlan ? CACHING.forPlan : CACHING.live,
      });
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      if (!/\bgzip\b(?!\s*;\s*q=0(?!\.0*[1-9]))/.test(headers['accept-encoding'])) return gunzip(body);
      return reply.header('content-encoding', 'gzip').send(body);
    },
  );
}
