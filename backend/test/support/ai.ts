import { startAiServer } from '@mynah/dev/ai/server';
import { afterAll, beforeEach, expect, vi } from 'vitest';
import type { Client } from './client';
import { useServer } from './server';

/** A server whose real AI clients call the stand-in, which each test finds with these `models`. */
export async function useServerWithAi(models = {}) {
  const ai = await startAiServer(models);
  const usual = { ...ai.models };
  const server = useServer({ env: { ...ai.env, LOG_LEVEL: 'silent' } });
  beforeEach(() => void Object.assign(ai.models, usual));
  afterAll(ai.close);

  /** Runs jobs, and their retries, until no task of the episode is pending. */
  const settle = (user: Client, id: string) =>
    vi.waitFor(
      async () => {
        server.clock.advance(60_000);
        await server.runJobs();
        const { body } = await user.get(`/episodes/${id}/ai`);
        expect([body.transcribe.status, body.shownotes.status]).not.toContain('pending');
        return body;
      },
      { timeout: 240_000 },
    );

  async function generate(user: Client, id: string, task: string) {
    expect(await user.post(`/episodes/${id}/${task}`)).toMatchObject({ status: 202 });
    return settle(user, id);
  }
  return { server, models: ai.models, settle, generate };
}
