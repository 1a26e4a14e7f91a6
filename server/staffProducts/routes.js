import { idParams, pageOf } from '../../domain/fields.js';
import {
  auditEntrySchema,
  newProductSchema,
  productEditSchema,
  staffProductSchema,
} from '../../domain/moderation.js';
import { found } from '../errors.js';
import { pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { stamped } from '../products/stamp.js';
import { findProduct } from '../products/store.js';
import { addProduct, editProduct, readStaffProduct } from './service.js';
import { listHistory } from './store.js';

export function staffProductRoutes(app, context) {
  const { db } = context;

  app.post(
    '/staff/products',
    { schema: { summary: 'Add a product', body: newProductSchema, response: { 201: staffProductSchema } } },
    write(context, addProduct, { status: 201 }),
  );

  app.get(
    '/staff/products/:id',
    {
      schema: {
        summary: 'A whole product, even when hidden, with its version and every barcode',
        params: idParams,
        response: { 200: staffProductSchema },
      },
    },
    stamped(db, ({ params }) => readStaffProduct(db, params.id)),
  );

  app.patch(
    '/staff/products/:id',
    {
      schema: {
        summary: 'Edit a product, or withdraw or restore its badge or listing',
        params: idParams,
        body: productEditSchema,
        response: { 200: staffProductSchema },
      },
    },
    write(context, editProduct),
  );

  app.get(
    '/staff/products/:id/history',
    {
      schema: {
        summary: 'What staff and imports have done to a product, newest first',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(auditEntrySchema) },
      },
    },
    async ({ params, query }) => {
      const { id } = found(await findProduct(db, params.id));
      return listHistory(db, { productId: id, ...query });
    },
  );
}
