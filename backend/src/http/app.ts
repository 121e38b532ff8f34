import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';

/** Fastify, with requests and replies typed by each route's Zod schemas. */
export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** The routes of one subject. Each gets a scope of its own, so its hooks and body parsers reach no other. */
export type Routes = (app: App, ctx: Context) => void | Promise<void>;
