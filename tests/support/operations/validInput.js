import { APP_RETURN_URL } from '../../../domain/signIn.js';
import { apiClient } from '../apiClient.js';
import { seedArticle, seedOffer, seedSellers, seedVideo } from '../content.js';
import { succeeding } from '../flows.js';
import { seeder, testBarcode, testPhoto } from '../seed.js';

const TEXT = 'A plain sentence that is long enough.';
const SECRET = 'a'.repeat(64);
const PHOTO = await testPhoto();

// Values for the fields whose rules the OpenAPI document cannot express.
const KNOWN_VALUES = {
  email: 'guest@example.com',
  phone: '+12025550143',
  region: 'US',
  code: '135790',
  returnUrl: APP_RETURN_URL,
  challenge: SECRET,
  state: SECRET,
  handoff: SECRET,
  verifier: SECRET,
  nonce: SECRET,
  categoryId: 'serums',
  symbology: 'ean13',
  writtenAt: '2026-01-01T00:00:00.000Z',
  displayName: 'Ana',
  imageUrls: [],
  productId: null,
  verified: true,
  withdrawn: false,
  seenUpdatedAt: undefined,
  productVersion: undefined,
  reviewOf: undefined,
  token: SECRET,
  newImageUrls: [],
  replaces: ['none'],
  saveId: 'first',
  sourceUrl: 'https://example.com/notice',
  batches: ['A1'],
};
const QUERIES = {
  '/products': { q: 'serum' },
  '/sellers': { lat: 48.858372, lng: 2.294481 },
  '/recommendations': { tags: 'dry' },
};

function exampleOf(schema, name, values) {
  if (name in values) return values[name];
  const { type, properties = {}, items, minimum = 1, maxLength, ...rest } = (schema.anyOf ?? [schema])[0];
  if (rest.enum) return rest.enum[0];
  if (type === 'array') return [exampleOf(items, '', values)];
  if (type === 'string') return TEXT.slice(0, maxLength);
  if (type === 'boolean') return true;
  if (type !== 'object') return minimum;
  return Object.fromEntries(
    Object.entries(properties).map(([key, inner]) => [key, exampleOf(inner, key, values)]),
  );
}

/**
 * Makes `validInput(path, operation)`, which sets up fresh records for a route of the OpenAPI document and
 * resolves to a call that the route accepts: `{ token, params, query, body }`.
 */
export async function prepareValidInput(context, origin) {
  const seed = seeder(context);
  let count = 1000;
  const newBarcode = () => testBarcode((count += 1));
  const newPerson = async () => {
    const session = await seed.session({ email: `fuzz${(count += 1)}@example.com`, isModerator: true });
    return { ...session, ...apiClient(origin, session.token) };
  };
  const newProduct = () => seed.product({ barcode: newBarcode() });
  const upload = async (person) => (await succeeding(person.upload(PHOTO))).url;
  // Nobody may decide their own case.
  const senderFor = (person, path) => (path.startsWith('/staff') ? newPerson() : person);
  const other = await newPerson();
  await succeeding(other.put(`/products/${(await newProduct()).id}/review`, { stars: 3, text: TEXT }));
  await seedSellers(context, [{ id: 'shop' }]);
  await seedOffer(context, { sellerId: 'shop', productId: (await newProduct()).id });
  await seedArticle(context, { id: 'lesson' });
  await seedVideo(context, { id: 'lesson' });

  async function openRequest(person, path, method) {
    const fields = { barcode: newBarcode(), name: 'Cream', brand: 'Fernleaf', categoryId: 'serums' };
    const sender = await senderFor(person, path);
    const request = await succeeding(
      sender.post('/requests', { ...fields, photoUrls: [await upload(sender)] }),
    );
    const isFinishing = path.endsWith('/finish');
    if (method !== 'PATCH' && !isFinishing) return request;
    await succeeding(
      other.post(`/staff/requests/${request.id}/ask`, { version: request.version, note: TEXT }),
    );
    if (isFinishing) await seed.product({ barcode: fields.barcode });
    return succeeding(person.get(`/requests/${request.id}`));
  }

  async function openCase(person, path) {
    const { id: productId } = await newProduct();
    await succeeding(
      other.post('/reports', { targetType: 'product', targetId: productId, reason: 'false_information' }),
    );
    const read = () =>
      context.db.selectFrom('reportCases').selectAll().where('productId', '=', productId).executeTakeFirst();
    const { id, version } = await read();
    if (/\/(restore|undo)$/.test(path))
      await succeeding(other.post(`/staff/reports/${id}/hide`, { version }));
    return read();
  }

  async function openPackReport(productId) {
    const sender = await newPerson();
    const fields = { boughtAt: 'A market stall', photoUrls: [await upload(sender)] };
    return (await succeeding(sender.post(`/products/${productId}/pack-reports`, fields))).id;
  }

  const targets = {
    reviews: async () =>
      succeeding(
        (await newPerson()).put(`/products/${(await newProduct()).id}/review`, { stars: 3, text: TEXT }),
      ),
    users: async () => (await seed.session({ email: `fuzz${(count += 1)}@example.com` })).user,
    warnings: async (person) =>
      succeeding(
        person.post(`/staff/products/${(await newProduct()).id}/warnings`, { kind: 'recall', text: TEXT }),
      ),
    requests: openRequest,
    reports: openCase,
    products: newProduct,
    tickets: async (person, path) =>
      succeeding(
        (await senderFor(person, path)).post('/tickets', {
          subject: 'Help',
          category: 'other',
          message: TEXT,
        }),
      ),
    reasons: (person) => succeeding(person.post('/staff/reasons', { decision: 'ask', text: TEXT })),
    'hidden-reviewers': () => other.user,
    sellers: () => ({ id: 'shop' }),
    articles: () => ({ id: 'lesson' }),
    videos: () => ({ id: 'lesson' }),
  };

  return async function validInput({ path, method, operation }) {
    const { parameters = [], requestBody } = operation;
    const schema = requestBody?.content['application/json']?.schema;
    const wants = (name) => path.includes(`{${name}}`) || schema?.properties?.[name];
    const person = await newPerson();
    const target = await targets[/([\w-]+)\/\{id\}/.exec(path)?.[1]]?.(person, path, method);
    const photoUrl =
      (wants('photoUrls') || wants('avatarUrl') || path.includes('{name}')) && (await upload(person));
    const values = {
      ...KNOWN_VALUES,
      id: target?.id,
      version: target?.version ?? 1,
      barcode: (path.startsWith('/staff') && target?.barcode) || newBarcode(),
      barcodes: [newBarcode()],
      photoUrls: [photoUrl],
      avatarUrl: photoUrl,
      reportIds: wants('reportIds') && [await openPackReport(target.id)],
      targetType: 'product',
      targetId: wants('targetId') && (await newProduct()).id,
      ...(path.includes('{name}') && { name: photoUrl.split('/').at(-1) }),
    };
    const required = (place) =>
      Object.fromEntries(
        parameters
          .filter((parameter) => parameter.in === place && parameter.required)
          .map(({ name, schema: inner }) => [name, exampleOf(inner, name, values)]),
      );
    const query = { ...required('query'), ...QUERIES[path] };
    return {
      token: person.token,
      params: required('path'),
      query,
      body: schema && exampleOf(schema, '', values),
    };
  };
}
