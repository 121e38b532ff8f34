import type { Context } from '../context';
import type { JobPayloads } from './payloads';

export async function revokeSignIn(ctx: Context, { issuer, refreshToken }: JobPayloads['revokeSignIn']): Promise<void> {
  await ctx.integrations.identityProviders.find((provider) => provider.issuer === issuer)?.revoke(refreshToken);
}
