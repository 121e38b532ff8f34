import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';

export function healthRoutes(app: App, ctx: Context): void {
  app.get(
    '/health',
    {
      config: { auth: 'public' },
      schema: { summary: 'Whether the server is ready', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' as const };
    },
  );
}
