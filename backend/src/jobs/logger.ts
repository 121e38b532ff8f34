import { Logger } from 'graphile-worker';
import type { Log } from '../config/log';

const LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** Passes on the queue's sentences but not their details, which hold each job's payload. */
export const queueLogger = (log: Log) => new Logger((scope) => (level, message) => log[LEVELS[level]](scope, message));
