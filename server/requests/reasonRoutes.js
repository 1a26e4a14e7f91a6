import { idParams, pageOf } from '../../domain/fields.js';
import { reasonInputSchema, reasonSchema } from '../../domain/moderation.js';
import { write } from '../http/write.js';
import { lockQueue } from './groups.js';
import { deleteReason, listReasons, saveReason } from './reasons.js';

export function reasonRoutes(app, context) {
  app.get(
    '/staff/reasons',
    { schema: { summary: "The team's saved reasons", response: { 200: pageOf(reasonSchema) } } },
    async () => ({ items: await listReasons(context.db), nextCursor: null }),
  );

  app.post(
    '/staff/reasons',
    { schema: { summary: 'Save a reason', body: reasonInputSchema, response: { 201: reasonSchema } } },
    write(context, saveReason, { status: 201, lockFirst: lockQueue }),
  );

  app.delete(
    '/staff/reasons/:id',
    { schema: { summary: 'Remove a saved reason', params: idParams } },
    write(context, deleteReason),
  );
}
