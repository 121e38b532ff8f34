import { z } from 'zod';
import { OperatorError } from '../errors';
import { setPlan } from '../services/plans';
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
  summary: 'Puts an account back on the Free plan.',
  async run(ctx, email) {
    const user = await requireAccount(ctx, email);
    await setPlan(ctx, user.id, 'free');
    return `${user.email} is on the Free plan.`;
  },
};
