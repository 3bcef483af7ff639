import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { z } from 'zod';

/** Returns a set that fills with `GET /v1/clients` and so on as this file's servers start. */
export function recordRegisteredRoutes() {
  const routes = new Set();
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', ({ method, url }) => {
      // HEAD runs the handler of GET and drops the body.
      if (method !== 'HEAD') routes.add(`${method} ${url}`);
    });
  });
  return routes;
}

/** Unlike `encodeURIComponent`, accepts non-strings and lone surrogates. */
function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

/** Fills the path parameters of `route` from `input`, and sends the rest as the query or body. */
export function callRoute(caller, route, input) {
  const [method, pathPattern] = route.split(' ');
  const remainingFields = { ...input };
  const path = pathPattern.replace(/:(\w+)/g, (_, field) => {
    delete remainingFields[field];
    return encodeUrlValue(input[field]);
  });
  if (method !== 'GET') {
    return caller.request(method, path, remainingFields, { 'idempotency-key': randomUUID() });
  }
  const parameters = Object.entries(remainingFields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`));
  return caller.request(method, `${path}?${parameters.join('&')}`);
}

/** Returns, as a zod schema, the reply that an OpenAPI `document` states for `route` and `status`. */
export function getReplySchema(document, route, status) {
  const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
  const { responses } = document.paths[`/v1${path}`][method.toLowerCase()];
  const { schema } = responses[status === 200 ? 200 : '4XX'].content['application/json'];
  // zod resolves references only under `definitions`.
  const json = JSON.stringify({ ...schema, definitions: document.components.schemas });
  const standalone = JSON.parse(json.replaceAll('#/components/schemas/', '#/definitions/'));
  return z.fromJSONSchema(standalone, { defaultTarget: 'openapi-3.0' });
}
