import { z } from 'zod';
import { OperatorError } from '../errors';
import { readPlan, setPlan } from '../services/pro/plans';
import { DAY, later } from '../time';
import { requireAccount, type Command } from './command';

const daysSchema = z.coerce.number().int().min(1).max(36_500).optional();

export const grantPro: Command = {
  takes: ['<email>', '[days]'],
  summary: 'Gives an account Pro, for some days or until it is ended.',
  async run(ctx, email, length?: string) {
    const { data: days, success } = daysSchema.safeParse(length);
    if (!success) throw new OperatorError('Give the days as a whole number, such as 30.');
    const user = await requireAccount(ctx, email);
    const until = days ? later(ctx.now(), days * DAY) : null;
    await setPlan(ctx, user.id, 'pro', until);
    return `${user.email} has Pro until ${until?.toISOString() ?? 'it is ended'}.`;
  },
};

export const endPro: Command = {
  takes: ['<email>'],
  summary: 'Takes back the Pro that grant-pro gave. A purchase is left alone.',
  async run(ctx, email) {
    const user = await requireAccount(ctx, email);
    await setPlan(ctx, user.id, 'free');
    const isPaying = (await readPlan(ctx, user.id)) === 'pro';
    return `${user.email} ${isPaying ? 'keeps Pro, which they pay a store for' : 'is on the Free plan'}.`;
  },
};
