import {
  hasFeature,
  ownersPlanCode,
  PLAN_LIMITS,
  upgradeCode,
  upgradeReasonOf,
  type Plan,
  type PlanLimit,
  type ProFeature,
  type UpgradeReason,
} from '@mynah/core/plans';
import { transaction, type Context } from '../../context';
import { ApiError } from '../../errors';
import { changeEntitlements } from './entitlements';
import { planOf } from '../accounts/users';

const NAMES: Record<UpgradeReason, string> = {
  private_podcasts: 'private podcast',
  monthly_episodes: 'episodes in a podcast each month',
  scheduled_episodes: 'scheduled episodes at a time',
  analytics_days: 'days of analytics',
  ai: 'AI transcripts and show notes',
  advanced_analytics: 'advanced analytics',
  custom_player: 'custom player colours',
  website_link: 'a website link in the feed',
  plain_cover: 'a cover without the watermark',
  team: 'a team',
};

const selectPlan = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('users').select(['plan', 'proExpiresAt']).where('id', '=', userId);

export const readPlan = async (ctx: Context, ownerId: string) =>
  planOf(ctx, await selectPlan(ctx, ownerId).executeTakeFirstOrThrow());

/** Gives or takes back an operator's grant, which with no end date lasts until then. A purchase counts beside it. */
export function setPlan(ctx: Context, userId: string, plan: Plan, expiresAt: Date | null = null): Promise<void> {
  return changeEntitlements(ctx, [userId], async ({ db }) => {
    await db.deleteFrom('proGrants').where('userId', '=', userId).execute();
    if (plan === 'pro') await db.insertInto('proGrants').values({ userId, expiresAt }).execute();
  });
}

/** Refuses with 402 unless the podcast's owner has the feature. */
export async function requireFeature(ctx: Context, ownerId: string, feature: ProFeature): Promise<void> {
  if (hasFeature(await readPlan(ctx, ownerId), feature)) return;
  throw new ApiError(402, upgradeCode(feature), `The Pro plan is needed for ${NAMES[feature]}.`);
}

/** Refuses with 402 if the plan allows less than `wanted`, which includes what is being added. */
export function requireWithin(plan: Plan, limit: PlanLimit, wanted: number): void {
  const most = PLAN_LIMITS[limit][plan];
  if (wanted <= most) return;
  if (plan === 'pro') throw new ApiError(402, 'pro_limit', `The Pro plan allows ${most} ${NAMES[limit]}.`);
  throw new ApiError(402, upgradeCode(limit), `The Free plan allows ${most} ${NAMES[limit]}.`);
}

/** For `catch`: a team member who meets a limit is told whose plan it is, and is offered no upgrade. */
export function nameOwnersPlan({ role }: { role: string | null }) {
  return (error: ApiError): never => {
    const reason = role !== 'owner' && upgradeReasonOf(error.code);
    if (!reason) throw error;
    throw new ApiError(402, ownersPlanCode(reason), `${error.message} Only the podcast's owner can upgrade it.`);
  };
}

/** A transaction in which to count towards a limit and then add. Those of one owner run in turn, on any process. */
export function withPlan<Result>(
  ctx: Context,
  ownerId: string,
  work: (tx: Context, plan: Plan) => Promise<Result>,
): Promise<Result> {
  return transaction(ctx, async (tx) =>
    work(tx, planOf(tx, await selectPlan(tx, ownerId).forNoKeyUpdate().executeTakeFirstOrThrow())),
  );
}
