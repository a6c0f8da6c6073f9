import { z } from 'zod';
import { STATUS_BY_CODE } from '../../api/src/refusal.js';

const ref = (kind, name) => ({ $ref: `#/components/${kind}/${name}` });
const asJson = (schema) => ({ 'application/json': { schema } });

// A format says all that zod's long pattern for it does.
const withoutPatterns = ({ jsonSchema }) => jsonSchema.format && delete jsonSchema.pattern;

/** What a client may send, as JSON Schema. */
function inputSchema(...schemas) {
  const parts = schemas.filter(Boolean).map((schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any', override: withoutPatterns }));
  const required = parts.flatMap((part) => part.required ?? []);
  return { type: 'object', properties: Object.assign({}, ...parts.map(({ properties }) => properties)), ...(required.length && { required }) };
}

/** The fields of a route's query, JSON body and multipart form. */
export const inputsOf = (route) => ({
  query: route.query && inputSchema(route.query),
  body: route.body && inputSchema(route.body, route.alsoTakes),
  form: route.multipart && inputSchema(route.multipart),
});

function requestBody({ body, form }) {
  if (body) return { required: Boolean(body.required), content: asJson(body) };
  const properties = { ...form.properties, file: { type: 'string', format: 'binary', description: 'Send it as the last part.' } };
  return { required: true, content: { 'multipart/form-data': { schema: { ...form, properties, required: [...(form.required ?? []), 'file'] } } } };
}

function successes({ method, sendsFile }, { query, body, form }) {
  if (sendsFile) return { 200: ref('responses', 'File') };
  if (query?.properties.cursor) return { 200: ref('responses', 'Page') };
  const creates = method === 'post' && (body ?? form)?.properties.id;
  return creates ? { 200: ref('responses', 'Repeated'), 201: ref('responses', 'Created') } : { '2XX': ref('responses', 'Done') };
}

function operation(route) {
  const { method, path, summary, access } = route;
  const inputs = inputsOf(route);
  const { properties = {}, required = [] } = inputs.query ?? {};
  const parameters = [
    ...(path.includes(':id') ? [ref('parameters', 'id')] : []),
    ...Object.entries(properties).map(([name, schema]) => ({ name, in: 'query', ...(required.includes(name) && { required: true }), schema })),
  ];
  return {
    operationId: `${method}${path.replace(/\W+(\w)/g, (_match, initial) => initial.toUpperCase())}`,
    tags: [path.split('/')[1]],
    summary,
    ...(access === 'public' ? { security: [] } : { description: `Needs: ${[access].flat().join(' or ')}.` }),
    ...(parameters.length && { parameters }),
    ...((inputs.body || inputs.form) && { requestBody: requestBody(inputs) }),
    responses: { ...successes(route, inputs), default: ref('responses', 'Refusal') },
  };
}

const envelope = (description, ok, required, optional) => ({
  description,
  content: asJson({ type: 'object', properties: { ok: { const: ok }, ...required, ...optional }, required: ['ok', ...Object.keys(required)] }),
});

const STATUSES = { ...STATUS_BY_CODE, server_error: 500 };

const COMPONENTS = {
  securitySchemes: { session: { type: 'http', scheme: 'bearer', description: 'The token from POST /auth/login.' } },
  parameters: { id: { name: 'id', in: 'path', required: true, schema: { type: 'string', format: 'uuid' } } },
  responses: {
    Done: envelope('Done.', true, { data: {} }),
    Created: envelope('The new record.', true, { data: { type: 'object' } }),
    Repeated: envelope('The record that an earlier request with this id made.', true, { data: { type: 'object' } }),
    Page: envelope('One page. The cursor is null on the last.', true, { data: { type: 'array' }, next_cursor: { type: ['string', 'null'] } }),
    File: { description: "The file's bytes, as an attachment.", content: { '*/*': {} } },
    Refusal: envelope(
      `Refused. The status follows from the code: ${Object.entries(STATUSES)
        .map((pair) => pair.join(' '))
        .join(', ')}.`,
      false,
      { code: { enum: Object.keys(STATUSES) }, error: { type: 'string', description: 'A sentence for a person.' } },
      { fields: { type: 'object', additionalProperties: { type: 'string' } }, conflicts: { type: 'object' } }
    ),
  },
};

export function describeApi(routes, version) {
  const paths = {};
  for (const route of routes) (paths[route.path.replace(':id', '{id}')] ??= {})[route.method] = operation(route);
  const description = "Generated from the routes' zod schemas by `npm run openapi`. api.md explains the conventions and the records.";
  return { openapi: '3.1.0', info: { title: 'Admissions API', version, description }, security: [{ session: [] }], paths, components: COMPONENTS };
}
