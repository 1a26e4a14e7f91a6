import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import {
  decisionInput,
  reportCaseSchema,
  reportCountSchema,
  reportInput,
  reportSchema,
} from '../../domain/report.js';
import { pageFields } from '../http/paging.js';
import { write } from '../http/write.js';
import { decideCase } from './decisions.js';
import { fileReport } from './filing.js';
import { countOpenCases, listCases } from './queue.js';

const DECISION_SUMMARIES = {
  hide: 'Hide the reported content',
  dismiss: 'Dismiss the reports, and restore a review that they hid',
  restore: 'Undo a hide',
};

const queueQuery = z.strictObject({
  status: z
    .enum(['open', 'actioned'])
    .default('open')
    .describe('actioned lists what moderators have hidden.'),
  ...pageFields,
});

export function reportRoutes(app, context) {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a review, product or seller',
        body: reportInput,
        response: { 201: reportSchema },
      },
    },
    write(context, ({ trx, user, body, now }) => fileReport(trx, { reporterId: user.id, input: body, now }), {
      status: 201,
    }),
  );

  app.get(
    '/staff/reports',
    {
      schema: {
        summary: 'The Reports queue, one row per target',
        querystring: queueQuery,
        response: { 200: pageOf(reportCaseSchema) },
      },
    },
    ({ query }) => listCases(context.db, query),
  );

  app.get(
    '/staff/reports/count',
    { schema: { summary: 'How many targets await a decision', response: { 200: reportCountSchema } } },
    async () => ({ count: await countOpenCases(context.db) }),
  );

  for (const [decision, summary] of Object.entries(DECISION_SUMMARIES)) {
    app.post(
      `/staff/reports/:id/${decision}`,
      { schema: { summary, params: idParams, body: decisionInput, response: { 204: z.null() } } },
      write(context, ({ trx, user, params, body, now }) =>
        decideCase(trx, { id: params.id, decision, moderatorId: user.id, input: body, now }),
      ),
    );
  }
}
