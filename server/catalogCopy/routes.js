import { z } from 'zod';
import { changePageSchema, copyPlanSchema } from '../../domain/catalogCopy.js';
import { id } from '../../domain/fields.js';
import { MINUTE_MS } from '../../domain/limits.js';
import { PUBLIC } from '../http/access.js';
import { createPlanner, readChanges } from './feed.js';

const revision = z.coerce.number().int().min(0).default(0);
const only = z
  .literal('warned')
  .optional()
  .describe('Only barcodes that have or had a warning, with the warnings.');

export function catalogCopyRoutes(app, { db }) {
  const plan = createPlanner(db);

  app.get(
    '/catalog-copy',
    {
      config: PUBLIC,
      schema: {
        summary: "What it takes to bring a device's copy of the catalog up to date",
        querystring: z.strictObject({ catalogId: id.optional(), revision, only }),
        response: { 200: copyPlanSchema },
      },
    },
    ({ query }) => plan(query),
  );

  app.get(
    '/catalog-copy/changes',
    {
      // A limit of its own, so that a long download never uses up the shopper's look-ups.
      config: { ...PUBLIC, rateLimit: { max: 600, timeWindow: MINUTE_MS } },
      schema: {
        summary: 'The change feed: barcodes that changed since a revision',
        querystring: z.strictObject({
          since: revision,
          only,
          cursor: z
            .string()
            .regex(/^\d{13}$/)
            .optional(),
        }),
        response: { 200: changePageSchema },
      },
    },
    ({ query }) => readChanges(db, query),
  );
}
