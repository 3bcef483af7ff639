import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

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
