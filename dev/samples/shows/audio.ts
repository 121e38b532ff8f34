import { randomUUID } from 'node:crypto';
import type { Context } from '@mynah/backend/context';
import type { EpisodeAccess } from '@mynah/backend/services/access';
import { listClips } from '@mynah/backend/services/library/library';
import { mergesOf } from '@mynah/backend/services/studio/merge-status';
import { requestMerge } from '@mynah/backend/services/studio/merges';
import { readArrangement, saveArrangement } from '@mynah/backend/services/studio/segments';
import { pause } from '@mynah/backend/time';
import { segmentInputSchema, type Segment } from '@mynah/core/arrangement/segment';
import { sourceUrlOf } from '@mynah/core/arrangement/source-url';

const PIECES = ['monsoon-letters', 'late-train-home', 'porch-light'];

/** How many times the bed plays in each of the recordings that episodes without chapters share. */
const LENGTHS = [2, 3, 4, 6];

/** A piece's intro, its bed once for each name, and its outro. */
async function compose(ctx: Context, turn: number, names: (string | undefined)[]): Promise<Segment[]> {
  const clips = (await listClips(ctx, 'music')).filter(({ piece }) => piece === PIECES[turn % PIECES.length]);
  const parts = [['intro', names[0]], ...names.map((name) => ['bed', name]), ['outro']];
  return parts.map(([cut, name], order) => {
    const clip = clips.find((each) => each.cut === cut)!;
    const sound = { sourceUrl: sourceUrlOf(clip.sourceId), clipId: clip.id, label: clip.name };
    return segmentInputSchema.parse({
      ...sound,
      id: randomUUID(),
      kind: 'music',
      order,
      name,
      trimEndMs: clip.durationMs,
    });
  });
}

async function arrange(ctx: Context, { podcast, episode }: EpisodeAccess, segments: Segment[]) {
  const { revision } = await readArrangement(ctx, episode.id);
  return saveArrangement(ctx, { id: podcast.ownerId }, episode, { revision, segments });
}

async function merge(ctx: Context, { podcast, episode }: EpisodeAccess, signal: AbortSignal): Promise<void> {
  await requestMerge(ctx, podcast.ownerId, episode.id);
  while ((await mergesOf(ctx, [episode])).get(episode.id)?.status === 'running') {
    await pause(100, signal);
    signal.throwIfAborted();
  }
}

async function copyMerge(ctx: Context, fromId: string, access: EpisodeAccess): Promise<void> {
  const { revision } = await arrange(ctx, access, (await readArrangement(ctx, fromId)).segments);
  const made = await ctx.db.selectFrom('merges').selectAll().where('episodeId', '=', fromId).executeTakeFirstOrThrow();
  const copy = { ...made, episodeId: access.episode.id, revision };
  await ctx.db
    .insertInto('merges')
    .values(copy)
    .onConflict((conflict) => conflict.column('episodeId').doUpdateSet(copy))
    .execute();
}

/** Gives episodes merged music from the bundled sounds. Most share a few merges, which keeps the first start cheap. */
export function createProducer(ctx: Context, signal: AbortSignal) {
  const firstOfLength = new Map<number, string>();
  let turn = 0;
  return async (access: EpisodeAccess, chapters?: string[]): Promise<void> => {
    const length = LENGTHS[++turn % LENGTHS.length]!;
    const twinId = chapters ? undefined : firstOfLength.get(length);
    if (twinId) return copyMerge(ctx, twinId, access);

    await arrange(ctx, access, await compose(ctx, turn, chapters ?? Array.from({ length })));
    await merge(ctx, access, signal);
    if (!chapters) firstOfLength.set(length, access.episode.id);
  };
}
