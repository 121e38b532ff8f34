import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** An error's other fields can hold the rows, addresses or credentials that caused it. */
function describeError(error: Error & { code?: string }) {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, code: error.code, message, stack };
}

export const createLog = (level: Settings['logLevel'], destination?: DestinationStream): Log =>
  pino({ level, serializers: { err: describeError } }, destination);
