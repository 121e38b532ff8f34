/** Invitations to listen and to join a team share these, since both mail an address that the sender typed. */
import type { Context } from '../../context';
import type { PodcastRow } from '../../db/tables/podcasts';
import { DAY } from '../../time';
import { spend } from '../rate-limits';

export const INVITATIONS = { name: 'invitations', max: 300, windowMs: DAY };

const TO_ONE_ADDRESS = { name: 'invitations to this address', max: 5, windowMs: DAY };

export const spendInvitation = (ctx: Context, { ownerId }: PodcastRow, email: string) =>
  spend(ctx, TO_ONE_ADDRESS, `${ownerId} ${email}`);
