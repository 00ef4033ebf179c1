import fc from 'fast-check';
import { pathOf } from './routeTable.js';

// Each arbitrary here spoils a valid request, as `{ path, payload, headers }`.

const JSON_TYPE = { 'content-type': 'application/json' };
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const around = (middle) =>
  fc.tuple(fc.string(), middle, fc.string()).map((parts) => parts.join('a'));

const unstorableText = around(fc.constantFrom('\0', '\ud800', '\udfff', '\x1b'));
const overlongText = fc.integer({ min: 600, max: 20_000 }).map((length) => 'x'.repeat(length));
const hugeNumber = fc.constantFrom(1e308, -1e308, 2 ** 53, -(2 ** 31) - 1, 2 ** 31);
const structure = fc.oneof(
  fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 2 })),
  fc.constantFrom([null], [[]], ['a'], { toString: 1, valueOf: 1 }, { length: 1e9 }),
  fc.constant(JSON.parse(nested(500))),
);

function wrongValueFor(key, valid) {
  const notText = [fc.double({ noNaN: true, noDefaultInfinity: true }), fc.boolean(), structure];
  if (/password/i.test(key)) return fc.oneof(...notText, overlongText);
  if (typeof valid === 'string') return fc.oneof(...notText, overlongText, unstorableText);
  if (typeof valid === 'number') return fc.oneof(hugeNumber, fc.string(), fc.boolean(), structure);
  return fc.oneof(hugeNumber, fc.string(), structure);
}

/** A copy of `valid` with one value, at any depth, that its field never takes. */
function withWrongValue(valid) {
  return fc.oneof(
    ...Object.entries(valid).map(([key, value]) => {
      const wrong =
        typeof value === 'object'
          ? fc.oneof(withWrongValue(value), hugeNumber, fc.string())
          : wrongValueFor(key, value);
      return wrong.map((spoilt) => Object.assign(structuredClone(valid), { [key]: spoilt }));
    }),
  );
}

const notAnObject = fc.oneof(
  fc.constantFrom('', 'null', 'true', '1e999', '"text"', '[]'),
  fc.integer({ min: 2, max: 16_000 }).map(nested),
);

const unreadableBody = fc.oneof(
  fc.string().map((text) => `{${text}"`),
  fc.uint8Array().map((bytes) => Buffer.from([0xff, ...bytes])),
  fc.constantFrom('{"__proto__":{"role":"moderator"}}', '{"constructor":{"prototype":{}}}'),
  fc.constantFrom(nested(20_000), JSON.stringify({ note: 'x'.repeat(40_000) })),
);

const wrongContentType = fc.constantFrom(
  'text/plain',
  'application/xml',
  'multipart/form-data',
  'application/x-www-form-urlencoded',
  ';;',
  'json',
);

const urlJunk = fc.oneof(
  fc.constantFrom(
    '',
    '%00',
    'a%00b',
    '%ED%A0%80',
    '%FF',
    '%',
    '%25',
    '%27--',
    'NaN',
    'Infinity',
    '1e999',
    '-1',
    '1e-320',
    '9'.repeat(400),
    'x'.repeat(3000),
    '__proto__',
  ),
  fc.string({ unit: 'binary' }).map(encodeURIComponent),
);

const keyPart = fc.oneof(
  fc.string(),
  unstorableText,
  hugeNumber,
  fc.double(),
  fc.integer(),
  fc.constantFrom(null, {}, [], 'score', 'name', 'distance'),
);
const forgedCursor = fc
  .array(keyPart, { maxLength: 4 })
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const QUERY_NAMES = [
  'lat',
  'lng',
  'radiusKm',
  'q',
  'sort',
  'shields',
  'noServiceCharge',
  'openAt',
  'limit',
  'cursor',
  'status',
  'ids',
];
const junkParameter = fc.oneof(
  fc.tuple(fc.constantFrom(...QUERY_NAMES), urlJunk),
  fc.tuple(fc.constant('cursor'), forgedCursor),
);

function withJunkQuery(request) {
  return fc.tuple(junkParameter, fc.boolean()).map(([[name, junk], isRepeated]) => {
    const query = new URLSearchParams(request.query);
    if (!isRepeated) query.delete(name);
    return { path: `${pathOf({ ...request, query })}&${name}=${junk}` };
  });
}

const wrongToken = fc.oneof(
  fc.constantFrom('', 'Bearer', 'Basic YTpi'),
  fc.string().map((text) => `Bearer ${text}`),
);

/** All the ways to spoil `request`. A spoilt write is never valid; a spoilt read may be. */
export function spoil(request, { needsToken }) {
  const valid = {
    path: pathOf(request),
    payload: JSON.stringify(request.body),
    headers: JSON_TYPE,
  };
  const ways = [];

  if (request.method === 'GET') ways.push(withJunkQuery(request), withJunkQuery(request));
  else {
    ways.push(
      unreadableBody.map((payload) => ({ payload })),
      wrongContentType.map((type) => ({ payload: 'a=1', headers: { 'content-type': type } })),
    );
  }
  if (request.body) {
    ways.push(
      {
        weight: 6,
        arbitrary: withWrongValue(request.body).map((body) => ({ payload: JSON.stringify(body) })),
      },
      notAnObject.map((payload) => ({ payload })),
    );
  }
  if (request.id)
    ways.push(urlJunk.map((junk) => ({ path: pathOf({ ...request, id: `z${junk}` }) })));
  if (needsToken)
    ways.push(wrongToken.map((authorization) => ({ headers: { ...JSON_TYPE, authorization } })));

  return fc.oneof(...ways).map((spoilt) => ({ ...valid, ...spoilt }));
}
