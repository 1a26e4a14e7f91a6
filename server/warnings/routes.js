import { idParams } from '../../domain/fields.js';
import { warningInput, warningSchema } from '../../domain/warning.js';
import { write } from '../http/write.js';
import { correctWarning, issueWarning, liftWarning } from './service.js';

export function warningRoutes(app, context) {
  const staffWrite = (change, options) =>
    write(
      context,
      ({ trx, user, params, body, now }) =>
        change(trx, params.id, { warning: body, by: { moderatorId: user.id }, now }),
      options,
    );

  app.post(
    '/staff/products/:id/warnings',
    {
      schema: {
        summary: 'Issue a warning. A recall of every batch also withdraws the badge',
        params: idParams,
        body: warningInput,
        response: { 201: warningSchema },
      },
    },
    staffWrite((trx, productId, input) => issueWarning(trx, { productId, ...input }), { status: 201 }),
  );

  app.put(
    '/staff/warnings/:id',
    {
      schema: {
        summary: 'Correct a warning',
        params: idParams,
        body: warningInput,
        response: { 200: warningSchema },
      },
    },
    staffWrite((trx, id, input) => correctWarning(trx, { id, ...input })),
  );

  app.delete(
    '/staff/warnings/:id',
    { schema: { summary: 'Lift a warning. A badge that it took stays withdrawn', params: idParams } },
    staffWrite((trx, id, input) => liftWarning(trx, { id, ...input })),
  );
}
