import type { FastifyRequest } from 'fastify';
import type { Origin } from '../analytics/plays';

const LONGEST_USER_AGENT = 400;

/** Read it before waiting for anything: a connection that has closed no longer has an address. */
export const originOf = ({ ip, headers }: FastifyRequest): Origin => ({
  address: ip || '',
  userAgent: headers['user-agent']?.slice(0, LONGEST_USER_AGENT) ?? '',
});
