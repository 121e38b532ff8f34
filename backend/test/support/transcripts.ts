import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context';

/** Gives the episode's merge an unsaved transcript, with five seconds for each text. Returns its path in the API. */
export async function addTranscript({ ctx }: { ctx: Context }, episodeId: string, texts: string[]) {
  const id = randomUUID();
  const audioId = ctx.db.selectFrom('merges').select('mediaId').where('episodeId', '=', episodeId);
  const lines = texts.map((text, index) => ({ startMs: index * 5000, endMs: (index + 1) * 5000, text }));
  await ctx.db
    .insertInto('transcripts')
    .values({ id, episodeId, audioId, language: 'en', lines: JSON.stringify(lines), createdAt: ctx.now() })
    .execute();
  return `/episodes/${episodeId}/transcripts/${id}`;
}
