/** Makes a valid request for any route from its schemas alone, so that a test can try them all. */
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { z } from 'zod';

export interface Route {
  method: string;
  url: string;
  schema?: Partial<Record<'params' | 'querystring' | 'body', unknown>>;
}

/** Fills with every route of the servers that are built from now on. */
export function collectRoutes(): Route[] {
  const routes: Route[] = [];
  subscribe('fastify.initialization', ({ fastify }: any) =>
    fastify.addHook('onRoute', ({ method, url, schema }: any) => {
      routes.push(...[method].flat().map((each) => ({ method: each, url, schema })));
    }),
  );
  return routes;
}

/** A value for a JSON schema. Fields are taken from `known` by name, and an id that it does not name is `known.id`. */
function sampleOf(schema: any, known: Record<string, unknown>): any {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return sampleOf(choice, known);
  if ('const' in schema || schema.enum) return schema.const ?? schema.enum[0];
  if (schema.type === 'object') {
    const isWanted = ([name, field]: [string, any]) =>
      name in known || field.format === 'uuid' || schema.required?.includes(name);
    const fields = Object.entries(schema.properties ?? {}).filter(isWanted);
    return Object.fromEntries(fields.map(([name, field]) => [name, known[name] ?? sampleOf(field, known)]));
  }
  if (schema.type === 'array') return Array.from({ length: schema.minItems ?? 0 }, () => sampleOf(schema.items, known));
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number') return Math.max(schema.minimum ?? 1, 1);
  const byFormat = { uuid: known.id, 'date-time': new Date().toISOString(), uri: 'https://example.org/' };
  return byFormat[schema.format as keyof typeof byFormat] ?? 'x'.repeat(schema.minLength || 1);
}

export function requestFor({ method, url, schema = {} }: Route, known: Record<string, unknown>) {
  const [params = {}, query, payload] = [schema.params, schema.querystring, schema.body].map((part) =>
    part instanceof z.ZodType
      ? sampleOf(z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' }), known)
      : undefined,
  );
  // A body's own id names what the call would create.
  if (payload?.id) payload.id = randomUUID();
  const path = url.replace(/:(\w+)(\(.*?\))?\??/g, (_, name) => encodeURIComponent(params[name] ?? known.id));
  return { method: method as 'GET', url: `${path}?${new URLSearchParams(query)}`, payload };
}
