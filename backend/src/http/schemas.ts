import { z } from 'zod';

/** The `response` of a route that answers `reply.status(204).send()`. */
export const NO_CONTENT = { 204: z.undefined().describe('Done') };
