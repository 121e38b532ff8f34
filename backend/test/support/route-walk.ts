/** Makes a valid request for any route from its schemas alone, so that a test can try them all. */
import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { API_BASE } from '@mynah/core/api/common';
import { perObject } from '@mynah/core/memo';
import { afterAll } from 'vitest';
import { z } from 'zod';
import { DAY, later } from '../../src/time';

/** Values for fields whose rules a schema does not spell out. A route that answers `invalid_input` needs one. */
export const FIELDS: Record<string, unknown> = {
  email: 'someone@example.com',
  code: '123456',
  challenge: '0'.repeat(64),
  language: 'en',
  q: 'Hushed',
  url: 'https://example.org/show',
  background: '#000000',
  accent: '#ffffff',
  scheduledAt: later(new Date(), 2 * DAY).toISOString(),
};

const PARAMETER = /:(\w+)(\(.*?\))?\??/g;

export interface Route {
  method: string;
  url: string;
  schema?: Partial<Record<'params' | 'querystring' | 'body', unknown>>;
}

export type Inputs = Record<'params' | 'query' | 'payload', any>;

export const nameOf = ({ method, url }: Route) => `${method} ${url.replace(API_BASE, '')}`;

/** Fills with every route of the servers that this test file builds from now on. */
export function collectRoutes(): Route[] {
  const routes: Route[] = [];
  const watch = ({ fastify }: any) =>
    fastify.addHook('onRoute', ({ method, url, schema }: any) => {
      routes.push(...[method].flat().map((each) => ({ method: each, url, schema })));
    });
  subscribe('fastify.initialization', watch);
  afterAll(() => void unsubscribe('fastify.initialization', watch));
  return routes;
}

/** Leaves out the HEAD routes that Fastify adds, which run their GET's handler. */
export const withOwnHandlers = (routes: Route[]) =>
  routes.filter(
    ({ method, url, schema }) =>
      method !== 'HEAD' ||
      !routes.some((other) => other.method === 'GET' && other.url === url && other.schema === schema),
  );

/** A value for a JSON schema. Fields are taken from `known` by name, and an id that it does not name is `known.id`. */
function sampleOf(schema: any, known: Record<string, unknown>, isFull: boolean): any {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return sampleOf(choice, known, isFull);
  if ('const' in schema || schema.enum) return schema.const ?? schema.enum[0];
  if (schema.type === 'object') {
    const isWanted = ([name, field]: [string, any]) =>
      isFull || name in known || field.format === 'uuid' || schema.required?.includes(name);
    const fields = Object.entries(schema.properties ?? {}).filter(isWanted);
    const valueOf = (name: string, field: any) =>
      name in known && (field.enum?.includes(known[name]) ?? true) ? known[name] : sampleOf(field, known, isFull);
    const values = fields.map(([name, field]) => [name, valueOf(name, field)]);
    return Object.fromEntries(values.filter(([, value]) => value !== undefined));
  }
  if (schema.type === 'array')
    return Array.from({ length: schema.minItems ?? Number(isFull) }, () => sampleOf(schema.items, known, isFull));
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number') return Math.max(schema.minimum ?? 1, 1);
  const byFormat = { uuid: known.id, 'date-time': new Date().toISOString(), uri: 'https://example.org/' };
  return byFormat[schema.format as keyof typeof byFormat] ?? 'x'.repeat(schema.minLength || 1);
}

const jsonSchemaOf = perObject((part: z.ZodType) => z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' }));

/** With `isFull` it has the optional fields too, whose values may not be valid. */
export function inputsFor({ url, schema = {} }: Route, known: Record<string, unknown>, isFull = false): Inputs {
  const [params = {}, query, payload] = [schema.params, schema.querystring, schema.body].map((part) =>
    part instanceof z.ZodType ? sampleOf(jsonSchemaOf(part), known, isFull) : undefined,
  );
  // A body's own id names what the call would create.
  if (payload?.id) payload.id = randomUUID();
  for (const [, name] of url.matchAll(PARAMETER)) params[name] ??= known.id;
  return { params, query, payload };
}

export function toRequest({ method, url }: Route, { params, query, payload }: Inputs) {
  const path = url.replace(PARAMETER, (_, name) => encodeURIComponent(`${params[name]}`.toWellFormed()));
  return { method: method as 'GET', url: `${path}?${new URLSearchParams(query)}`, payload };
}

export const requestFor = (route: Route, known: Record<string, unknown>) => toRequest(route, inputsFor(route, known));
