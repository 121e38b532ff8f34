/**
 * Aims every route that the server has at one creator's things, as people who have no part in them. A new route is
 * tried with no change here, and is expected to refuse.
 */
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { setPlan } from '../src/services/pro/plans';
import { DAY, later } from '../src/time';
import { addMedia, arrange, segmentOf, TUS } from './support/media';
import { addMergedEpisode, addPublishedEpisode, signInPro } from './support/publishing';
import { collectRoutes, FIELDS, nameOf, requestFor, withOwnHandlers, type Route } from './support/route-walk';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';
import { addTeamMember } from './support/team';

/** What any listener may do to a public show and its published episodes. It is still tried on all the rest. */
const LISTENER_ACTIONS: RegExp[] = [/\/subscription$/, /\/plays$/, /\/love$/, /\/comments$/];

/** What either role opens: the dashboard, and being a listener of the private show. */
const TEAM_ROUTES = [
  ...LISTENER_ACTIONS,
  /^(GET|HEAD) \/(podcasts(\/:id)?|shows\/:id(\/episodes)?|episodes\/:id(\/published|\/transcript)?)$/,
  /^POST \/(threads|reports)$/,
  /\/membership$/,
];
const EDITING_ROUTES = [/ \/episodes\//, / \/podcasts\/:id\/(episodes|theme)/, /^GET \/media\/:id$/, /\/cleaned$/];

/** `hidden` are the targets that stay closed even on the routes which the role opens. */
const TEAM = [
  { who: 'an editor', role: 'editor', email: 'editor@example.com', may: [...TEAM_ROUTES, ...EDITING_ROUTES] },
  {
    who: 'a viewer',
    role: 'viewer',
    email: 'viewer@example.com',
    may: [...TEAM_ROUTES, / \/analytics/],
    hidden: /draft|scheduled|removed|take|sound/,
  },
];

/** Someone with a role in the podcasts joins with `may`: the routes that their role opens. */
const OUTSIDERS: { who: string; email?: string; may?: RegExp[] }[] = [
  { who: 'a stranger' },
  { who: 'another creator', email: 'rival@example.com' },
  { who: 'a revoked listener and removed editor', email: 'revoked@example.com' },
  ...TEAM,
];

interface Target {
  what: string;
  isOpen: boolean;
  fields: { id: string } & Record<string, unknown>;
}

const routes = collectRoutes();
const server = useServer();
const targets: Target[] = [];
/** Everything private or unpublished has this word in its text. */
const secrets = ['hushed'];
/** Those that not even the team is told. */
let ownersSecrets: string[];
/** The rival's own podcast, with the owner's things named inside it. */
let crossed: Target['fields'];

beforeAll(async () => {
  const owner = await signInPro(server);
  const hushed = { title: 'Hushed title', description: 'Hushed words' };
  const open = await addPodcast(owner);
  const closed = await addPodcast(owner, { ...hushed, visibility: 'private' });
  const published = await addPublishedEpisode(server, owner, { podcastId: open.id });
  const members = await addPublishedEpisode(server, owner, { ...hushed, podcastId: closed.id });
  const draft = await addEpisode(owner, { ...hushed, podcastId: open.id });
  const scheduled = await addMergedEpisode(server, owner, { ...hushed, podcastId: open.id });
  const removed = await addPublishedEpisode(server, owner, { ...hushed, podcastId: open.id });
  const take = await addMedia(server, owner);
  await arrange(owner, draft.id, [segmentOf(take, { name: 'Hushed take' })]);
  await owner.post(`/episodes/${scheduled.id}/schedule`, { scheduledAt: later(new Date(), DAY) });
  await owner.delete(`/episodes/${removed.id}`);
  const { body: sound } = await owner.post('/sounds', { sourceId: take.id, name: 'Hushed sound', kind: 'sfx' });

  const listeners = `/podcasts/${closed.id}/listeners`;
  const { body: invited } = await owner.post(listeners, { email: 'hushed@example.com' });
  const { body: revoked } = await owner.post(listeners, { email: 'revoked@example.com' });
  const { audioUrl } = (await (await server.signIn(revoked.email)).get(`/episodes/${members.id}`)).body;
  await owner.delete(`${listeners}/${revoked.id}`);

  const former = await addTeamMember(server, owner, closed.id, 'editor', revoked.email);
  await owner.delete(`/podcasts/${closed.id}/team/${former.memberId}`);
  const { body: member } = await owner.post(`/podcasts/${open.id}/team`, { email: invited.email, role: 'viewer' });
  for (const { role, email } of TEAM) {
    for (const { id } of [open, closed]) await addTeamMember(server, owner, id, role, email);
  }

  const rival = await server.signIn('rival@example.com');
  await setPlan(server.ctx, rival.user.id, 'pro');
  const rivals = await addPodcast(rival, { visibility: 'private' });
  await server.runJobs();

  const tokenOf = ({ rssUrl }: any) => new URL(rssUrl).searchParams.get('token')!;
  const lapsed = { token: tokenOf(revoked), pass: audioUrl.split('/').at(-2), listenerId: invited.id };
  function aim(what: string, thing: any, episode = thing, isOpen = false) {
    const { podcastId, id: episodeId, audioUrl } = episode;
    const audioId = audioUrl?.match(/([\w-]{36})\.mp3/)?.[1];
    const ids = { id: thing.id, podcastId, podcast: podcastId, episodeId, audioId, memberId: member.id };
    targets.push({ what, isOpen, fields: { ...lapsed, ...ids, name: `${thing.id}.wav`, title: open.title } });
    if (!isOpen) secrets.push(thing.id);
  }
  aim('a public show', open, published, true);
  aim('a published episode', published, published, true);
  aim('a private show', closed, members);
  aim('a private episode', members);
  aim('a draft', draft);
  aim('a scheduled episode', scheduled);
  aim('a removed episode', removed);
  aim('a take', take, draft);
  aim('a saved sound', sound, draft);
  ownersSecrets = [owner.user.email, invited.email, tokenOf(closed), tokenOf(invited)];
  secrets.push(...ownersSecrets);
  crossed = { id: rivals.id, episodeId: removed.id, listenerId: invited.id, memberId: member.id };
});

/** The owner's rows in every table. Counts are left out, since listeners may move them. */
async function ownersRows(): Promise<string[]> {
  const { db } = server.ctx;
  const ids = targets.map(({ fields }) => fields.id).join('|');
  const tables = (await db.introspection.getTables()).filter(({ schema }) => schema === 'public');
  const selects = tables.map(
    ({ name }) => sql`
      select ${name} || (to_jsonb(t) - 'love_count' - 'comment_count')::text as line
      from ${sql.table(name)} t where t::text ~ ${ids}`,
  );
  const { rows } = await sql<{ line: string }>`${sql.join(selects, sql` union all `)}`.execute(db);
  return rows.map(({ line }) => line);
}

function aimedRequest(route: Route, fields: Target['fields']) {
  // Only in a path is a name that of the owner's file. In a body it is the outsider's own text.
  const name = route.url.includes(':name') ? fields.name : 'A name';
  return requestFor(route, { ...FIELDS, ...fields, name });
}

/** A route that names nothing gets the same request whatever the target, and is tried once. */
function distinctTargets(route: Route) {
  const requests = new Set(targets.map(({ fields }) => JSON.stringify(aimedRequest(route, fields))));
  return requests.size > 1 ? targets : targets.slice(-1);
}

async function call(route: Route, fields: Target['fields'], headers: object) {
  const request = aimedRequest(route, fields);
  const sent = JSON.stringify(request).toLowerCase();
  const send = () => server.app.inject({ ...request, headers: { ...headers, ...TUS, 'upload-length': '1' } });
  let reply = await send();
  if (reply.statusCode === 429) reply = await server.ctx.db.deleteFrom('rateLimits').execute().then(send);
  const said = (reply.body + JSON.stringify(reply.headers)).toLowerCase();
  return { request, sent, reply, said };
}

const isRead = ({ method }: Route) => ['GET', 'HEAD'].includes(method);

async function faultOf(route: Route, { fields, isOpen }: Omit<Target, 'what'>, headers: object) {
  const { request, sent, reply, said } = await call(route, fields, headers);
  const leak = secrets.find((secret) => said.includes(secret.toLowerCase()) && !sent.includes(secret.toLowerCase()));
  if (leak || /hushed[ @]/.test(said)) return `reveals ${leak ?? 'private text'}`;
  if (reply.statusCode === 500 || /"(invalid_input|rate_limited)"/.test(said)) return `was not judged: ${reply.body}`;

  if (route.url.includes('/analytics') && reply.statusCode < 300) return 'gives analytics';
  const isAllowed = isOpen && (isRead(route) || LISTENER_ACTIONS.some((action) => action.test(nameOf(route))));
  const isAimed = request.url.split('?')[0].includes(fields.id) && fields !== crossed;
  return isAimed && !isAllowed && reply.statusCode < 300 ? `answers ${reply.statusCode}` : undefined;
}

test.each(OUTSIDERS)(
  'no route shows $who anything private, or lets them change it',
  async ({ email, may = [] }) => {
    const before = await ownersRows();
    const faults: string[] = [];
    for (const route of withOwnHandlers(routes).filter((each) => !may.some((allowed) => allowed.test(nameOf(each))))) {
      const { headers } = email ? await server.signIn(email) : server.guest;
      const hasTwoIds = /:id\b.*:\w+Id\b/.test(route.url);
      const mixed = hasTwoIds ? [{ what: 'mixed ids', isOpen: false, fields: crossed }] : [];
      for (const target of [...distinctTargets(route), ...mixed]) {
        const fault = await faultOf(route, target, headers);
        if (fault) faults.push(`${nameOf(route)}, for ${target.what}, ${fault}`);
      }
    }
    expect(faults).toEqual([]);
    const after = new Set(await ownersRows());
    expect(before.filter((row) => !after.has(row))).toEqual([]);
    const added = [...after].filter((row) => !before.includes(row));
    expect(added.filter((row) => secrets.some((secret) => row.includes(secret)))).toEqual([]);
  },
  180_000,
);

test.each(TEAM)('what $who may read shows nothing beyond the role', async ({ email, may, hidden }) => {
  const { headers } = await server.signIn(email);
  for (const route of withOwnHandlers(routes).filter(
    (each) => isRead(each) && may.some((allowed) => allowed.test(nameOf(each))),
  )) {
    for (const target of targets) {
      const { said } = await call(route, target.fields, headers);
      const fault =
        route.url.includes(':id') && hidden?.test(target.what)
          ? await faultOf(route, target, headers)
          : ownersSecrets.find((secret) => said.includes(secret.toLowerCase()));
      expect.soft(fault, `${nameOf(route)}, for ${target.what}`).toBeUndefined();
    }
  }
});

test('the walk sees every route, and would notice what the owner is shown', async () => {
  const documented = Object.keys(server.app.swagger().paths!).map((path) => path.replace(/{(\w+)}/g, ':$1'));
  expect(routes.map(({ url }) => url)).toEqual(expect.arrayContaining(documented));

  const { headers } = await server.signIn(secrets.find((secret) => secret.includes('@')));
  const route = routes.find((each) => nameOf(each) === 'GET /episodes/:id')!;
  expect(
    await faultOf(
      route,
      targets.find(({ what }) => what === 'a draft')!,
      headers,
    ),
  ).toBe('reveals hushed');
});
