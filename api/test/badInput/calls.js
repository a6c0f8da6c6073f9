import fc from 'fast-check';
import { LIMITS } from '#rules';

// A call is { about, ...what replaces parts of the working call }. Body values are JSON text, so that they can be what no object can.

const SEED = 8;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const json = JSON.stringify;

const BAD_TEXT = ['a\0b', 'x'.repeat(LIMITS.longText + 1)];
const DEEP = `${'['.repeat(20000)}${']'.repeat(20000)}`;
const BAD_JSON = [...BAD_TEXT, 'a\ud800b', { toString: 1, valueOf: 1 }, [[{}]], ['a\0b']].map((value) => json(value)).concat('1e999', DEEP);
const BAD_IDS = [UNKNOWN_ID, 'nothing', '1', '%00', '%ff', '%ED%A0%80', "'%20or%201=1", 'x'.repeat(3000)];
const BAD_BODIES = [
  ...['{"cut": ', '[]', 'null', '"text"', '\0', json({ filler: 'x'.repeat(LIMITS.jsonBytes) })].map((body) => ({ body })),
  { body: 'city=Pune', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
  { body: '{}', headers: { 'content-type': 'application/json; charset=koi8-r' } },
  { body: '{}', headers: { 'content-encoding': 'gzip' } },
];

const cursorOf = (position) => Buffer.from(json(position)).toString('base64url');
const TIME = '2027-01-01T00:00:00.000Z';
const FORGED_CURSORS = [{}, [], ['a\0b', UNKNOWN_ID], [TIME, 'nothing'], [TIME, 2 ** 31], [2 ** 31], ['0000-01-01T00:00:00Z', 1]]
  .map(cursorOf)
  .concat('nothing');

/** Values at the edge of some type. A field may take them or refuse them. */
const EDGES = [
  null,
  '',
  true,
  -1,
  2 ** 31,
  0.5,
  [],
  '0000-01-01',
  '9999-12-31T23:59:59-23:59',
  '%_\\\'"$1?:a',
  '__proto__',
  'constructor',
  '11111111-1111-4111-8111-111111111111',
];
const RANDOM = fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 2 })), { seed: SEED, numRuns: 500 });

const fieldsOf = (schema) => Object.keys(schema?.properties ?? {});
const mentions = (schema, field, word) => json(schema.properties[field]).includes(`"${word}"`);

function inBody({ body }, field, value) {
  const others = Object.entries(body ?? {}).filter(([name]) => name !== field);
  return { about: `${field}: ${value}`, body: `{${[...others.map(([name, kept]) => `${json(name)}:${json(kept)}`), `${json(field)}:${value}`]}}` };
}

function inQuery({ query }, field, ...values) {
  const changed = new URLSearchParams(query);
  changed.delete(field);
  for (const value of values) changed.append(field, value);
  return { about: `?${field}=${json(values)}`, query: changed.toString() };
}

function inForm({ body }, field, value) {
  const changed = new FormData();
  changed.append(field, value);
  for (const [name, kept] of body) if (name !== field) changed.append(name, kept);
  return { about: `form ${field}: ${json(value)}`, body: changed };
}

/** Earlier values that no record can have had. */
function* badEarlierValues(body, working) {
  const times = fieldsOf(body).filter((field) => mentions(body, field, 'date-time'));
  for (const field of [...Object.keys(working.body), ...times]) {
    const edit = { body: { [field]: TIME, ...working.body } };
    for (const value of BAD_JSON) yield inBody(edit, 'was', `{${json(field)}:${value}}`);
  }
}

/** Calls that the route must refuse. */
export function* badCalls({ path }, { query, body, form }, working) {
  if (path.includes(':id')) for (const id of BAD_IDS) yield { about: `id ${id}`, id };

  for (const field of fieldsOf(query)) {
    for (const value of field === 'cursor' ? FORGED_CURSORS : BAD_TEXT) yield inQuery(working, field, value);
    yield inQuery(working, field, 'a\0b', 'twice');
  }

  if (body) for (const call of BAD_BODIES) yield { about: json(call), ...call };
  for (const field of fieldsOf(body)) {
    if (field === 'was') yield* badEarlierValues(body, working);
    else for (const value of BAD_JSON) yield inBody(working, field, value);
    if (field.endsWith('_id')) yield inBody(working, field, json('nothing'));
  }

  if (!form) return;
  for (const field of [...fieldsOf(form), 'file']) for (const value of BAD_TEXT) yield inForm(working, field, value);
  yield inForm(working, 'file', new Blob([]));
  yield { about: 'JSON for a form', body: {} };
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=cut']) {
    yield { about: type, body: '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF', headers: { 'content-type': type } };
  }
}

/** Calls that the route may take or refuse, but must survive. */
export function* oddCalls({ query, body, form }, working) {
  let drawn = 0;
  const values = () => [...EDGES, ...[0, 1].map(() => RANDOM[drawn++ % RANDOM.length])];
  const asText = (value) => (typeof value === 'string' ? value : json(value));
  for (const field of fieldsOf(query)) {
    for (const value of values()) yield inQuery(working, field, asText(value));
    yield { about: `?${field} in broken UTF-8`, query: `${inQuery(working, field).query}&${field}=%ED%A0%80%ff` };
  }
  for (const field of fieldsOf(body)) for (const value of values()) yield inBody(working, field, json(value));
  for (const field of fieldsOf(form)) for (const value of values()) yield inForm(working, field, asText(value));
}
