import { z } from 'zod';
import type { Role } from '../roles';
import { idSchema, instantSchema } from './common';
import { invitationSchema } from './listeners';

export const TEAM_ROLES = ['editor', 'viewer'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

export const isTeamRole = (role: Role): role is TeamRole => TEAM_ROLES.some((each) => each === role);

export const teamRoleSchema = z.object({ role: z.enum(TEAM_ROLES) });

export const newTeamMemberSchema = invitationSchema.extend(teamRoleSchema.shape);
export type NewTeamMember = z.infer<typeof newTeamMemberSchema>;

export const teamMemberSchema = teamRoleSchema.extend({
  id: idSchema,
  podcastId: idSchema,
  invitedEmail: z.string(),
  status: z.enum(['invited', 'active']),
  invitedAt: instantSchema,
  /** These two are null until the invitation is accepted. */
  userId: idSchema.nullable(),
  displayName: z.string().nullable(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

/** An invitation as the one who is invited sees it. */
export const teamInvitationSchema = teamRoleSchema.extend({
  podcastId: idSchema,
  title: z.string(),
  /** The owner's display name, which may be empty. */
  host: z.string(),
});
export type TeamInvitation = z.infer<typeof teamInvitationSchema>;
