/** Sends every route seeded mutations of a valid request. A new route is tried with no change here. */
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createLog } from '../src/config/log';
import { MINUTE } from '../src/time';
import { addCreator, addEverything } from './support/lived-in';
import { chunkHeaders } from './support/media';
import { mutationsOf } from './support/mutations';
import {
  collectRoutes,
  FIELDS,
  inputsFor,
  nameOf,
  toRequest,
  withOwnHandlers,
  type Inputs,
  type Route,
} from './support/route-walk';
import { useServer } from './support/server';

/** How many odd values each field gets. MUTATIONS=100 tries them all. */
const EFFORT = Number(process.env.MUTATIONS ?? 5);

/** What these take away is made again for the next route. No route needs a love, a device or the like. */
const UNDOES = /^DELETE (?!.*\/(love|subscription|devices|player-colors|merge)$)|\/(draft|signout)$/;

const routes = collectRoutes();
let lastError: unknown;
const server = useServer({ log: createLog('error', { write: (line) => (lastError = JSON.parse(line).err?.message) }) });

const liftLimits = () => server.ctx.db.deleteFrom('rateLimits').execute();

async function send(route: Route, inputs: Inputs, headers: object, body = JSON.stringify(inputs.payload)) {
  const usual = route.url.includes('/media') && !body ? { ...chunkHeaders(0), 'upload-length': '1' } : {};
  const type = body ? { 'content-type': 'application/json' } : {};
  const request = { ...toRequest(route, inputs), payload: body, headers: { ...usual, ...type, ...headers } };
  const silence = setTimeout(MINUTE, { statusCode: 0, body: '' }, { ref: false });
  const reply = await Promise.race([server.app.inject(request), silence]);
  if (reply.statusCode !== 429) return reply;
  await liftLimits();
  return server.app.inject(request);
}

/** The thing that a route is about: the first one that its address does not call unknown. */
async function subjectOf(route: Route, ids: string[], fields: object, headers: object) {
  for (const id of ids) {
    const { statusCode, body } = await send(route, inputsFor(route, { ...fields, id }), headers);
    if (statusCode !== 404 && !body.includes('"invalid_input"')) return ids.indexOf(id);
  }
}

test('no mutation of a valid request makes any route fail or hang', { timeout: 10 * MINUTE }, async () => {
  const owner = await addCreator(server);
  const faults: string[] = [];
  const unreached: string[] = [];
  async function setUp() {
    await liftLimits();
    await server.ctx.db.deleteFrom('podcasts').where('ownerId', '=', owner.creator.user.id).execute();
    const creator = await server.signIn(owner.creator.user.email);
    const { ids, fields } = await addEverything(server, { ...owner, creator });
    return { ids: Object.values(ids), fields: { ...FIELDS, ...fields }, headers: creator.headers };
  }

  let world = await setUp();
  for (const [seed, route] of withOwnHandlers(routes).entries()) {
    const subject = await subjectOf(route, world.ids, world.fields, world.headers);
    if (subject === undefined) unreached.push(nameOf(route));
    const undoes = UNDOES.test(nameOf(route));
    if (undoes && route.schema?.body) world = await setUp();
    const known = { ...world.fields, id: world.ids[subject ?? 0] };
    const mutations = mutationsOf(inputsFor(route, known), inputsFor(route, known, true), EFFORT, seed);
    for (const { what, inputs, headers, body } of mutations) {
      const { statusCode } = await send(route, inputs, { ...world.headers, ...headers }, body);
      if (statusCode === 0) faults.push(`${nameOf(route)} hangs on ${what}`);
      if (statusCode === 500) faults.push(`${nameOf(route)} fails on ${what}: ${lastError}`);
    }
    if (undoes) world = await setUp();
  }

  expect(faults).toEqual([]);
  expect(unreached.length, `Only refused: ${unreached}`).toBeLessThan(routes.length / 8);
});
