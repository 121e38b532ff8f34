import type { User } from './api/accounts';

export type Plan = User['plan'];

/** The most that each plan allows. A podcast has its owner's plan, whoever works on it. */
export const PLAN_LIMITS = {
  private_podcasts: { free: 1, pro: Infinity },
  /** In one podcast and one calendar month. */
  monthly_episodes: { free: 10, pro: 100 },
  /** At a time, in all of a creator's podcasts. */
  scheduled_episodes: { free: 3, pro: Infinity },
  analytics_days: { free: 30, pro: Infinity },
} as const satisfies Record<string, Record<Plan, number>>;
export type PlanLimit = keyof typeof PLAN_LIMITS;

const PRO_FEATURES = ['ai', 'advanced_analytics', 'custom_player', 'website_link', 'plain_cover', 'team'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

const FEATURES: Record<Plan, readonly ProFeature[]> = { free: [], pro: PRO_FEATURES };

export const hasFeature = (plan: Plan, feature: ProFeature) => FEATURES[plan].includes(feature);

/** Why Pro is being offered. */
export type UpgradeReason = PlanLimit | ProFeature;

const REASONS = [...(Object.keys(PLAN_LIMITS) as PlanLimit[]), ...PRO_FEATURES];

/** The error code of a 402 that Pro would have avoided. */
export const upgradeCode = <Reason extends UpgradeReason>(reason: Reason) => `plan_${reason}` as const;

export const upgradeReasonOf = (code: unknown) => REASONS.find((reason) => upgradeCode(reason) === code);

/** The error code of the same 402 for a team member, whose own Pro would not have helped. */
export const ownersPlanCode = (reason: UpgradeReason) => `owners_${upgradeCode(reason)}`;

export const ownersReasonOf = (code: unknown) => REASONS.find((reason) => ownersPlanCode(reason) === code);

/** The calendar month, in UTC, that an episode of this moment counts in. `end` is the next month's start. */
export function monthOf(moment: Date): { start: Date; end: Date } {
  const startOf = (months: number) => new Date(Date.UTC(moment.getUTCFullYear(), moment.getUTCMonth() + months));
  return { start: startOf(0), end: startOf(1) };
}
