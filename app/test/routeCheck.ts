// Holds the fake server to core's table of routes, as the real one is held.
import { API } from '@releve/core';
import { z } from 'zod';

const patternOf = ({ method, path }) => RegExp(`^${method} ${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

const routeOf = (call) => Object.values(API).find((route) => patternOf(route).test(call.route));

const asText = (fields = {}) =>
  Object.fromEntries(
    Object.entries(fields).flatMap(([name, value]) => (value == null ? [] : [[name, String(value)]])),
  );

/** The parts of a multipart call, by name. */
export const partsOf = ({ body }) =>
  Object.fromEntries(
    body
      .getParts()
      .map(({ fieldName, string, uri, name, type }) => [fieldName, string ?? { uri, name, type }]),
  );

/** Samples go by readable ids such as `request-1`, so an id's format is not checked. */
const faultsOf = (label, schema, value) =>
  (schema.safeParse(value).error?.issues ?? [])
    .filter(({ format }) => format !== 'guid')
    .map(({ path, message }) => `${[label, ...path].join('.')}: ${message}`);

export function callFaults(call) {
  const route = routeOf(call);
  if (!route) return [`${call.route}: no such route`];
  const { params = z.undefined(), query = z.strictObject({}), body = z.undefined() } = route;
  return [
    ...faultsOf('params', params, patternOf(route).exec(call.route).groups),
    ...faultsOf('query', query, asText(call.params)),
    ...faultsOf('body', body, route.upload ? partsOf(call) : call.body),
  ].map((fault) => `${call.route} ${fault}`);
}

const fieldsOf = (value, path = 'answer') =>
  Object.entries(value !== null && typeof value === 'object' ? value : {})
    .filter(([, part]) => part !== undefined)
    .flatMap(([name, part]) => [`${path}.${name}`, ...fieldsOf(part, `${path}.${name}`)]);

export function answerFaults(call, answer) {
  const { produces, response = z.undefined() } = routeOf(call) ?? {};
  if (produces) return [];
  const { success, data } = response.safeParse(answer);
  if (!success) return faultsOf(`${call.route} answer`, response, answer);
  // Parsing drops an unknown field, and fills in a missing one that has a default.
  const [given, expected] = [new Set(fieldsOf(answer)), new Set(fieldsOf(data))];
  return [
    ...[...given]
      .filter((field) => !expected.has(field))
      .map((field) => `${call.route} ${field}: never sent`),
    ...[...expected].filter((field) => !given.has(field)).map((field) => `${call.route} ${field}: missing`),
  ];
}
