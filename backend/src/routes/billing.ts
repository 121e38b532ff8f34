import { billingStatusSchema, purchaseClaimSchema } from '@mynah/core/api/billing';
import { z } from 'zod';
import type { Context } from '../context';
import { ApiError } from '../errors';
import type { App } from '../http/app';
import { NO_CONTENT } from '../http/schemas';
import { claimPurchase, readBillingStatus } from '../services/pro/billing';
import { queuePurchaseCheck, requireStore } from '../services/pro/purchases';
import type { RateLimit } from '../services/rate-limits';
import { HOUR } from '../time';

/** Each claim spends some of the quota that the store gives this server. */
const CLAIMS: RateLimit = { name: 'reports of purchases', max: 60, windowMs: HOUR };

export function billingRoutes(app: App, ctx: Context): void {
  app.get(
    '/billing',
    { schema: { summary: 'My plan and purchase, and where Pro is sold', response: { 200: billingStatusSchema } } },
    ({ user }) => readBillingStatus(ctx, user.id),
  );

  app.post(
    '/billing/purchases',
    {
      config: { limit: CLAIMS },
      schema: {
        summary: 'Report a purchase of Pro, for the server to verify',
        body: purchaseClaimSchema,
        response: { 200: billingStatusSchema },
      },
    },
    async ({ user, body }) => {
      await claimPurchase(ctx, user, body);
      return readBillingStatus(ctx, user.id);
    },
  );

  app.post(
    '/billing/notifications/:store',
    {
      config: { auth: 'public' },
      schema: {
        summary: 'For a store to say that a purchase has changed',
        params: purchaseClaimSchema.pick({ store: true }),
        querystring: z.object({ token: z.string().optional() }),
        response: NO_CONTENT,
      },
    },
    async ({ params: { store }, query, body }, reply) => {
      const subject = await requireStore(ctx, store).readNotification(body, query.token);
      if (!subject) throw new ApiError(403, 'forbidden', 'This notification is not from the store.');
      if (subject.id) await queuePurchaseCheck(ctx, { store, id: subject.id });
      return reply.status(204).send();
    },
  );
}
