/** Every decision about who may reach a podcast or an episode. Routes ask here first, and hand the rows to a service. */
import { can, type Ability, type Role } from '@mynah/core/roles';
import { expressionBuilder } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import type { UserRow } from '../db/tables/accounts';
import type { EpisodeRow, PodcastRow } from '../db/tables/podcasts';
import { ApiError, notFound } from '../errors';

/** Null when nobody is signed in. */
export type Caller = Pick<UserRow, 'id'> | null;

export interface PodcastAccess {
  podcast: PodcastRow;
  role: Role;
  /** The caller, for whom a private show's addresses are made. */
  holderId: string | null;
}

export interface EpisodeAccess extends PodcastAccess {
  episode: EpisodeRow;
}

/** The ids of the podcasts that a user is invited to hear. */
export const selectInvitations = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('invitedListeners')
    .innerJoin('users', 'users.email', 'invitedListeners.email')
    .select('invitedListeners.podcastId')
    .where('users.id', '=', userId);

/** The ids of the podcasts on whose teams a user is. */
const selectTeams = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('teamMembers').select('teamMembers.podcastId').where('teamMembers.userId', '=', userId);

export const selectTeamRoles = (ctx: Context, userId: string) => selectTeams(ctx, userId).select('role');

export async function roleIn(
  ctx: Context,
  podcast: Pick<PodcastRow, 'id' | 'ownerId' | 'visibility'>,
  caller: Caller,
): Promise<Role | null> {
  if (podcast.ownerId === caller?.id) return 'owner';
  const member =
    caller && (await selectTeamRoles(ctx, caller.id).where('podcastId', '=', podcast.id).executeTakeFirst());
  if (member) return member.role;
  if (podcast.visibility === 'public') return 'listener';
  if (!caller) return null;
  const invitation = await selectInvitations(ctx, caller.id).where('podcastId', '=', podcast.id).executeTakeFirst();
  return invitation ? 'listener' : null;
}

/** For a query that has `podcasts`: true of those in which `findAccess` would give the caller a role. */
export function mayHear(ctx: Context, caller: Caller) {
  const is = expressionBuilder<Tables, 'podcasts'>();
  const ways = [is('podcasts.visibility', '=', 'public')];
  if (caller) {
    ways.push(
      is('podcasts.ownerId', '=', caller.id),
      is('podcasts.id', 'in', selectInvitations(ctx, caller.id)),
      is('podcasts.id', 'in', selectTeams(ctx, caller.id)),
    );
  }
  return is('podcasts.deletedAt', 'is', null).and(is.or(ways));
}

/** Null if the podcast does not exist, is deleted, or is hidden from the caller. */
export async function findAccess(ctx: Context, caller: Caller, podcastId: string): Promise<PodcastAccess | null> {
  const podcast = await ctx.db
    .selectFrom('podcasts')
    .selectAll()
    .where('id', '=', podcastId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  const role = podcast && (await roleIn(ctx, podcast, caller));
  return role ? { podcast, role, holderId: caller?.id ?? null } : null;
}

function requireAbility(role: Role, ability: Ability): void {
  if (!can(role, ability)) throw new ApiError(403, 'forbidden', 'You are not allowed to do this in this podcast.');
}

export async function requirePodcast(
  ctx: Context,
  caller: Caller,
  id: string,
  ability: Ability,
): Promise<PodcastAccess> {
  const access = await findAccess(ctx, caller, id);
  if (!access) throw notFound('podcast');
  requireAbility(access.role, ability);
  return access;
}

/** Until it is published, an episode exists only for those who may edit it. */
export async function requireEpisode(
  ctx: Context,
  caller: Caller,
  id: string,
  ability: Ability,
): Promise<EpisodeAccess> {
  const episode = await ctx.db
    .selectFrom('episodes')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  const access = episode && (await findAccess(ctx, caller, episode.podcastId));
  if (!access || (episode.status !== 'published' && !can(access.role, 'edit'))) throw notFound('episode');
  requireAbility(access.role, ability);
  return { ...access, episode };
}

/** An episode as its listeners have it: a draft is not found, even by those who work on it. */
export async function requireHeardEpisode(ctx: Context, caller: Caller, id: string): Promise<EpisodeAccess> {
  const access = await requireEpisode(ctx, caller, id, 'listen');
  if (access.episode.status !== 'published') throw notFound('episode');
  return access;
}
