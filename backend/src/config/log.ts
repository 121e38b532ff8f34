import type { FastifyRequest } from 'fastify';
import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** An error's other fields can hold the rows, addresses or credentials that caused it. */
function describeError(error: Error & { code?: string }) {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, code: error.code, message, stack };
}

/** Fastify would log the whole address, with any token or signature in it. */
const describeRequest = ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url });

export const createLog = (level: Settings['logLevel'], destination?: DestinationStream): Log =>
  pino({ level, serializers: { err: describeError, req: describeRequest } }, destination);
