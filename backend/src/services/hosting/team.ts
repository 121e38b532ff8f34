import type { NewTeamMember, TeamInvitation, TeamMember, TeamRole } from '@mynah/core/api/team';
import { LIMITS } from '@mynah/core/limits';
import { transaction, type Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { PodcastRow } from '../../db/tables/podcasts';
import { ApiError, notFound } from '../../errors';
import { enqueue } from '../../jobs/queue';
import { readerAt } from '../../mails/reader';
import { teamInvitationMail } from '../../mails/team-invitation';
import { spendInvitation } from './invitation-limits';
import { requireFeature } from '../pro/plans';

export async function listTeam(ctx: Context, podcast: PodcastRow): Promise<TeamMember[]> {
  const members = await ctx.db
    .selectFrom('teamMembers')
    .leftJoin('users', 'users.id', 'teamMembers.userId')
    .selectAll('teamMembers')
    .select('users.displayName')
    .where('podcastId', '=', podcast.id)
    .orderBy('invitedAt')
    .execute();
  return members.map((member) => ({
    ...member,
    status: member.userId ? 'active' : 'invited',
    invitedAt: member.invitedAt.toISOString(),
  }));
}

async function readMember(ctx: Context, podcast: PodcastRow, id: string): Promise<TeamMember> {
  const member = (await listTeam(ctx, podcast)).find((each) => each.id === id);
  if (!member) throw notFound('team member');
  return member;
}

async function requirePlaceFor(tx: Context, podcast: PodcastRow, email: string): Promise<void> {
  const selectOwner = tx.db.selectFrom('users').select('email').where('id', '=', podcast.ownerId);
  const owner = await selectOwner.forNoKeyUpdate().executeTakeFirstOrThrow();
  const team = await listTeam(tx, podcast);
  const known = team.find(({ invitedEmail }) => invitedEmail === email);
  if (email === owner.email || known?.status === 'active') {
    throw new ApiError(409, 'already_member', 'This person is already on the team.');
  }
  if (!known && team.length >= LIMITS.teamMembers) {
    throw new ApiError(409, 'team_full', `A team can have ${LIMITS.teamMembers} members.`);
  }
}

/** Inviting someone who has not answered yet mails them again, with the role that is given now. */
export async function inviteMember(ctx: Context, podcast: PodcastRow, { email, role }: NewTeamMember) {
  await requireFeature(ctx, podcast.ownerId, 'team');
  await spendInvitation(ctx, podcast, email);
  return transaction(ctx, async (tx) => {
    await requirePlaceFor(tx, podcast, email);
    const { id } = await tx.db
      .insertInto('teamMembers')
      .values({ podcastId: podcast.id, invitedEmail: email, role, invitedAt: tx.now() })
      .onConflict((conflict) => conflict.columns(['podcastId', 'invitedEmail']).doUpdateSet({ role }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueue(tx, 'mailTeamInvitation', { id }, { key: id });
    return readMember(tx, podcast, id);
  });
}

export async function changeRole(ctx: Context, podcast: PodcastRow, id: string, role: TeamRole): Promise<TeamMember> {
  const members = ctx.db.updateTable('teamMembers').where('podcastId', '=', podcast.id);
  await members.set({ role }).where('id', '=', id).execute();
  return readMember(ctx, podcast, id);
}

export async function removeMember(ctx: Context, podcast: PodcastRow, id: string): Promise<void> {
  await ctx.db.deleteFrom('teamMembers').where('podcastId', '=', podcast.id).where('id', '=', id).execute();
}

const selectUnanswered = (ctx: Context) =>
  ctx.db
    .selectFrom('teamMembers')
    .innerJoin('podcasts', 'podcasts.id', 'teamMembers.podcastId')
    .innerJoin('users', 'users.id', 'podcasts.ownerId')
    .select(['podcastId', 'title', 'role', 'displayName as host', 'invitedEmail as to'])
    .where('userId', 'is', null)
    .where('podcasts.deletedAt', 'is', null);

export const listTeamInvitations = (ctx: Context, user: UserRow): Promise<TeamInvitation[]> =>
  selectUnanswered(ctx).where('invitedEmail', '=', user.email).orderBy('invitedAt', 'desc').execute();

export async function joinTeam(ctx: Context, user: UserRow, podcastId: string): Promise<void> {
  await ctx.db
    .updateTable('teamMembers')
    .set({ userId: user.id })
    .where((where) => where.and({ podcastId, invitedEmail: user.email }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('invitation'));
}

/** Also declines an invitation. */
export async function leaveTeam(ctx: Context, user: UserRow, podcastId: string): Promise<void> {
  const own = ctx.db
    .deleteFrom('teamMembers')
    .where('podcastId', '=', podcastId)
    .where('invitedEmail', '=', user.email);
  await own.returning('id').executeTakeFirstOrThrow(() => notFound('invitation'));
}

export async function mailTeamInvitation(ctx: Context, { id }: { id: string }): Promise<void> {
  const invitation = await selectUnanswered(ctx).where('teamMembers.id', '=', id).executeTakeFirst();
  if (!invitation) return;
  const url = `${ctx.settings.publicUrl}/invitations`;
  await ctx.integrations.mail.send(teamInvitationMail(await readerAt(ctx, invitation.to), { ...invitation, url }));
}
