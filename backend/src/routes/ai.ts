import { AI_TASKS, episodeAiSchema, type AiTask } from '@mynah/core/api/ai';
import { idParamsSchema as params } from '@mynah/core/api/common';
import type { Context } from '../context';
import type { App } from '../http/app';
import { requireEpisode } from '../services/access';
import { describeAi, dismissRun, requestRun } from '../services/ai/ai-requests';

const SUMMARIES: Record<AiTask, { start: string; dismiss: string }> = {
  transcribe: { start: 'Start transcribing an episode', dismiss: 'Stop transcribing' },
  shownotes: { start: 'Start generating show notes', dismiss: 'Stop generating show notes, or drop the suggestion' },
};

export function aiRoutes(app: App, ctx: Context): void {
  const response = { 200: episodeAiSchema };

  app.get(
    '/episodes/:id/ai',
    { schema: { summary: "The progress and results of an episode's AI tasks", params, response } },
    async ({ user, params: { id } }) => describeAi(ctx, (await requireEpisode(ctx, user, id, 'edit')).episode),
  );

  for (const task of AI_TASKS) {
    app.post(
      `/episodes/:id/${task}`,
      { schema: { summary: SUMMARIES[task].start, params, response: { 202: episodeAiSchema } } },
      async ({ user, params: { id } }, reply) => {
        const access = await requireEpisode(ctx, user, id, 'edit');
        await requestRun(ctx, access, task);
        return reply.status(202).send(await describeAi(ctx, access.episode));
      },
    );

    app.delete(
      `/episodes/:id/${task}`,
      { schema: { summary: SUMMARIES[task].dismiss, params, response } },
      async ({ user, params: { id } }) => {
        const { episode } = await requireEpisode(ctx, user, id, 'edit');
        await dismissRun(ctx, id, task);
        return describeAi(ctx, episode);
      },
    );
  }
}
