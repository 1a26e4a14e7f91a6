import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import { articleSchema, articleSummarySchema, videoSchema } from '../../domain/learn.js';
import { tagsParameter } from '../../domain/tags.js';
import { found } from '../errors.js';
import { PUBLIC } from '../http/access.js';
import { pageFields } from '../http/paging.js';
import { listRanked, presentArticle, presentVideo, selectPublished } from './store.js';

const querystring = z.strictObject({ tags: tagsParameter.optional(), ...pageFields });

const KINDS = [
  { table: 'articles', present: presentArticle, listed: articleSummarySchema, whole: articleSchema },
  { table: 'videos', present: presentVideo, listed: videoSchema, whole: videoSchema },
];

export function learnRoutes(app, { db, now }) {
  for (const { table, present, listed, whole } of KINDS) {
    app.get(
      `/${table}`,
      {
        config: PUBLIC,
        schema: {
          summary: `Published ${table}, best match first`,
          querystring,
          response: { 200: pageOf(listed) },
        },
      },
      ({ query }) => listRanked(db, { table, now: now(), ...query }, present),
    );

    app.get(
      `/${table}/:id`,
      {
        config: PUBLIC,
        schema: { summary: `One of the ${table}`, params: idParams, response: { 200: whole } },
      },
      async ({ params }) =>
        present(
          found(await selectPublished(db, table, now()).where('id', '=', params.id).executeTakeFirst()),
        ),
    );
  }
}
