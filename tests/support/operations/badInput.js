import fc from 'fast-check';

const SEED = 8;
const nested = (open, close, depth) => `${open.repeat(depth)}1${close.repeat(depth)}`;
const asCursor = (text) => Buffer.from(text).toString('base64url');

// As JSON text, since some of these have no JavaScript value that would serialise to them.
const ODD_NUMBERS = [
  '0',
  '-1',
  '1.5',
  '2147483647',
  '2147483648',
  '9007199254740993',
  '1e308',
  '-1e999',
  '1e-320',
];
const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a long enough text with \0 in it',
  '\ud800',
  '%_\\\'";--',
  '__proto__',
  '٩'.repeat(13),
  'ﷺ'.repeat(60),
  'a'.repeat(5000),
  '9'.repeat(30),
  '0000-00-00T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
];
const ODD_SHAPES = [
  'null',
  'true',
  '[]',
  '{}',
  '[null]',
  '["\\u0000"]',
  '{"length":1e9}',
  JSON.stringify(Array(3000).fill('dry')),
  nested('[', ']', 20_000),
];
const ODD_VALUES = [...ODD_NUMBERS, ...ODD_TEXTS.map((text) => JSON.stringify(text)), ...ODD_SHAPES];

const ODD_CURSORS = [
  '["\\u0000","\\u0000"]',
  '["\\ud800","a"]',
  '[1e308,"a"]',
  '[1e-320,1,1]',
  '[2147483647,"a","a"]',
  '[2147483647,"a",1]',
  nested('[', ']', 300),
];
const ODD_PARAMETERS = [
  ...ODD_NUMBERS,
  'NaN',
  '%',
  '%ff%fe',
  '%ed%a0%80',
  '..%2f..%2fetc',
  ...ODD_TEXTS.map((text) => encodeURIComponent(text.toWellFormed())),
];

const sample = (arbitrary, numRuns, salt) => fc.sample(arbitrary, { seed: SEED + salt, numRuns });
const toQuery = (query) =>
  Object.entries(query).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);

function pathsIn(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, replacement) });
}

/** A valid example `{ params, query, body }` as it goes on the wire: `{ params, query: [], headers, payload }`. */
export function toWire({ params, query, body }) {
  const headers = body ? { 'content-type': 'application/json' } : {};
  return { params, query: toQuery(query), headers, payload: body && JSON.stringify(body) };
}

// A case is `{ change(example), isRefused }`. Where `isRefused` is not set, the change may happen to be valid.
const refused = (change) => ({ change, isRefused: true });

function addressCases({ params }, { queryNames, salt }) {
  const random = sample(fc.string({ unit: 'binary' }), 3, salt).map(encodeURIComponent);
  const withQuery = (name, value) => (example) => ({
    query: [...toQuery(example.query).filter((pair) => !pair.startsWith(`${name}=`)), `${name}=${value}`],
  });
  const valuesOf = (name) =>
    name === 'cursor'
      ? [...ODD_CURSORS.map(asCursor), '%00', '%ff', '1e308']
      : [...ODD_PARAMETERS, ...random];
  return [
    refused(withQuery('padding', 'a'.repeat(20_000))),
    refused(() => ({ headers: { 'x-padding': 'a'.repeat(20_000) } })),
    { change: withQuery('__proto__[a][b]', '%00') },
    { change: (example) => ({ query: toQuery(example.query).flatMap((pair) => [pair, pair]) }) },
    ...['authorization', 'idempotency-key', 'range', 'accept-encoding', 'content-type'].map((name) => ({
      change: (example) => ({ headers: { ...toWire(example).headers, [name]: 'bytes=9e99-ÿ;q=,' } }),
    })),
    ...queryNames.flatMap((name) => valuesOf(name).map((value) => ({ change: withQuery(name, value) }))),
    ...Object.keys(params).flatMap((name) =>
      ODD_PARAMETERS.filter(Boolean).map((value) => ({
        change: (example) => ({ params: { ...example.params, [name]: value } }),
      })),
    ),
  ];
}

function bodyCases({ body }, { salt }) {
  const json = (payload, type = 'application/json') =>
    refused(() => ({ headers: { 'content-type': type }, payload }));
  const malformed = [
    json('{"a":'),
    json(Buffer.from([0x7b, 0x00, 0xff, 0xfe])),
    json('{"__proto__":{"isModerator":true}}'),
    json(JSON.stringify({ text: 'a'.repeat(1_000_000) })),
    json(nested('[', ']', 200_000)),
    json('<a/>', 'application/xml'),
  ];
  if (!body) return malformed;

  const withValue = (path, text) => (example) => ({
    payload: JSON.stringify(replaced(example.body, path, '@here@')).replace('"@here@"', () => text),
  });
  const withByte =
    ([place, byte]) =>
    (example) => {
      const bytes = Buffer.from(JSON.stringify(example.body));
      return { payload: Buffer.from(bytes.with(place % bytes.length, byte)) };
    };
  const random = sample(fc.json({ stringUnit: 'binary' }), 3, salt);
  return [
    ...malformed,
    json(nested('[', ']', 49_000)),
    json(nested('{"a":', '}', 16_000)),
    json('text', 'text/plain'),
    json('--x--', 'multipart/form-data; boundary=x'),
    ...pathsIn(body).flatMap((path) =>
      [...ODD_VALUES, ...random].map((text) => ({ change: withValue(path, text) })),
    ),
    ...sample(fc.tuple(fc.nat(), fc.nat(255)), 10, salt).map((edit) => ({ change: withByte(edit) })),
  ];
}

/** A multipart body of `parts`, each `[disposition, content]`, as it goes on the wire. */
export function multipart(parts, ending = '--x--\r\n') {
  const pieces = parts.flatMap(([disposition, content]) => [
    `--x\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`,
    content,
    '\r\n',
  ]);
  const payload = Buffer.concat([...pieces, ending].map((piece) => Buffer.from(piece)));
  return { headers: { 'content-type': 'multipart/form-data; boundary=x' }, payload };
}

export const FILE_PART = 'name="file"; filename="photo.jpg"';

function uploadCases({ photo, salt }) {
  const megabytes = (count) => Buffer.alloc(count * 1024 * 1024);
  const valid = multipart([[FILE_PART, photo]]);
  const edits = sample(fc.tuple(fc.nat(valid.payload.length - 1), fc.nat(255)), 60, salt);
  return [
    refused(() => multipart([])),
    refused(() => multipart([['name="file"', 'text']])),
    refused(() => multipart([['name="other"; filename="a.jpg"', megabytes(4)]])),
    refused(() => multipart([['name="__proto__"; filename="a.jpg"', photo]])),
    refused(() => multipart(Array(5000).fill(['name="a"', 'b']))),
    refused(() => multipart([[FILE_PART, megabytes(40)]])),
    refused(() => multipart([[FILE_PART, photo]], '')),
    refused(() => multipart([[FILE_PART, multipart([[FILE_PART, 'inner']]).payload]])),
    refused(() => ({ ...valid, payload: '' })),
    refused(() => ({ ...valid, payload: megabytes(4) })),
    refused(() => ({ ...valid, headers: { 'content-type': 'multipart/form-data' } })),
    refused(() => ({ headers: { 'content-type': 'application/json' }, payload: '{"file":"a"}' })),
    {
      change: () =>
        multipart([
          [FILE_PART, photo],
          [FILE_PART, megabytes(4)],
        ]),
    },
    { change: () => multipart([[`name="file"; filename="\0${'../'.repeat(40_000)}"`, photo]]) },
    ...edits.map(([place, byte]) => ({
      change: () => ({ ...valid, payload: Buffer.from(valid.payload.with(place, byte)) }),
    })),
  ];
}

/** Seeded ways to spoil a valid example of `route`: `{ method, queryNames, isUpload, photo, salt }`. */
export function listBadInput(example, route) {
  return [
    ...addressCases(example, route),
    ...(route.method === 'GET' ? [] : bodyCases(example, route)),
    ...(route.isUpload ? uploadCases(route) : []),
  ];
}
