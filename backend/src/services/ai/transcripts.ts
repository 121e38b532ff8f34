import type { Transcript, TranscriptEdit, TranscriptLine, TranscriptSummary } from '@mynah/core/api/transcripts';
import { sql } from 'kysely';
import { spokenLines, wordsOf } from '../../ai/lines';
import { transaction, type Context } from '../../context';
import type { EpisodeRow } from '../../db/tables/podcasts';
import { ApiError, notFound } from '../../errors';
import { updateEpisode } from '../hosting/episodes';
import { lockEpisode } from '../hosting/publishing';

type Stored = Omit<Transcript, 'status' | 'text'>;

const COLUMNS = ['transcripts.id', 'transcripts.episodeId', 'transcripts.language', 'transcripts.lines'] as const;

const present = (stored: Stored): Transcript => ({ ...stored, status: 'done', text: wordsOf(stored.lines).join('\n') });

const missing = () => notFound('transcript');

const selectOwn = (ctx: Context, episodeId: string) =>
  ctx.db.selectFrom('transcripts').where('transcripts.episodeId', '=', episodeId);

/** The saved transcript of the audio that the episode now has. The caller has checked who may hear that. */
export async function readHeardTranscript(ctx: Context, episodeId: string): Promise<Transcript> {
  const stored = await selectOwn(ctx, episodeId)
    .innerJoin('episodes', 'episodes.id', 'transcripts.episodeId')
    .whereRef('episodes.transcriptId', '=', 'transcripts.id')
    .select(COLUMNS)
    .executeTakeFirstOrThrow(missing);
  return present({ ...stored, lines: spokenLines(stored.lines) });
}

export const readTranscript = async (ctx: Context, episodeId: string, id: string): Promise<Transcript> =>
  present(await selectOwn(ctx, episodeId).select(COLUMNS).where('id', '=', id).executeTakeFirstOrThrow(missing));

/** The words of this audio, with the creator's corrections if there are any. Empty if it has no transcript. */
export async function findWords(ctx: Context, episodeId: string, audioId: string): Promise<string[]> {
  const best = selectOwn(ctx, episodeId).select('lines').where('audioId', '=', audioId).orderBy('saved', 'desc');
  return wordsOf((await best.limit(1).executeTakeFirst())?.lines ?? []);
}

/** The audio that listeners have, and the merge that they would get next. */
async function currentAudioIds(ctx: Context, { id, audioId }: EpisodeRow): Promise<string[]> {
  const merge = await ctx.db.selectFrom('merges').select('mediaId').where('episodeId', '=', id).executeTakeFirst();
  return [audioId ?? [], merge?.mediaId ?? []].flat();
}

export async function listTranscripts(ctx: Context, episode: EpisodeRow): Promise<TranscriptSummary[]> {
  const current = await currentAudioIds(ctx, episode);
  const rows = await selectOwn(ctx, episode.id)
    .select(['id', 'audioId', 'saved', sql<TranscriptLine[]>`jsonb_path_query_array(lines, '$[0 to 3]')`.as('first')])
    .orderBy('createdAt', 'desc')
    .execute();

  function standingOf({ audioId, saved }: (typeof rows)[number]): TranscriptSummary['standing'] {
    if (!current.includes(audioId)) return 'outdated';
    if (!saved) return 'draft';
    return audioId === episode.audioId ? 'live' : 'waiting';
  }
  return rows.map((row) => ({ id: row.id, standing: standingOf(row), opening: wordsOf(row.first).join(' ') }));
}

/** Corrects a transcript and makes it the one for its audio. Lines that are not named stay, so two people's edits add up. */
export function saveTranscript(ctx: Context, episodeId: string, id: string, edits: TranscriptEdit[]): Promise<void> {
  return transaction(ctx, async (tx) => {
    const episode = await lockEpisode(tx, episodeId);
    const { lines, audioId } = await selectOwn(tx, episodeId)
      .select(['lines', 'audioId'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(missing);
    for (const { index, text } of edits) {
      const line = lines[index];
      if (!line) throw new ApiError(400, 'invalid_input', `edits: This transcript has no line ${index}.`);
      line.text = text;
    }

    const otherAudio = (await currentAudioIds(tx, episode)).filter((each) => each !== audioId);
    await tx.db
      .deleteFrom('transcripts')
      .where((where) => where.and({ episodeId, saved: true }))
      .where('id', '<>', id)
      .$if(otherAudio.length > 0, (replaced) => replaced.where('audioId', 'not in', otherAudio))
      .execute();
    await tx.db
      .updateTable('transcripts')
      .set({ lines: JSON.stringify(lines), saved: true })
      .where('id', '=', id)
      .execute();
    await updateEpisode(tx, episodeId, { transcriptId: id });
  });
}

export function deleteTranscript(ctx: Context, episodeId: string, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { transcriptId } = await lockEpisode(tx, episodeId);
    await tx.db.deleteFrom('transcripts').where('episodeId', '=', episodeId).where('id', '=', id).execute();
    if (transcriptId === id) await updateEpisode(tx, episodeId, { transcriptId: null });
  });
}
