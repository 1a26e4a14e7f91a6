import { z } from 'zod';
import { id, idParams, pageOf } from '../../domain/fields.js';
import {
  packDecisionInput,
  packGroupSchema,
  packReportInput,
  packReportSchema,
} from '../../domain/report.js';
import { pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { limitReporting } from './filing.js';
import {
  decidePackReports,
  filePackReport,
  listOpenPackReports,
  listOwnPackReports,
  listPackGroups,
} from './packs.js';

export function packReportRoutes(app, context) {
  const { db } = context;

  app.post(
    '/products/:id/pack-reports',
    {
      schema: {
        summary: 'Send staff photos of a pack that looks different from the listing',
        params: idParams,
        body: packReportInput,
        response: { 201: packReportSchema },
      },
    },
    write(context, limitReporting(context, filePackReport), { status: 201 }),
  );

  app.get(
    '/me/pack-reports',
    {
      schema: {
        summary: "The caller's pack reports, with what staff decided",
        querystring: pageQuery.extend({ productId: id.optional() }),
        response: { 200: pageOf(packReportSchema) },
      },
    },
    ({ user, query }) => listOwnPackReports(db, { userId: user.id, ...query }),
  );

  app.get(
    '/staff/pack-reports',
    {
      schema: {
        summary: 'The products that have open pack reports',
        querystring: pageQuery,
        response: { 200: pageOf(packGroupSchema) },
      },
    },
    ({ query }) => listPackGroups(db, query),
  );

  app.get(
    '/staff/products/:id/pack-reports',
    {
      schema: {
        summary: "A product's open pack reports",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(packReportSchema) },
      },
    },
    ({ params, query }) => listOpenPackReports(db, { productId: params.id, ...query }),
  );

  app.post(
    '/staff/products/:id/pack-reports/decide',
    {
      schema: {
        summary: 'Tell the senders of some pack reports what staff found',
        params: idParams,
        body: packDecisionInput,
        response: { 204: z.null() },
      },
    },
    write(context, decidePackReports),
  );
}
