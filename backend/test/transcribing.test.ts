import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { hasPocketsphinx, pocketsphinx, sampleWords } from '@mynah/dev/ai/recognisers';
import { expect, test } from 'vitest';
import { probe } from '../src/audio/probe';
import { withScratchFile } from '../src/scratch';
import { useServerWithAi } from './support/ai';
import { addMedia, arrange, segmentOf, toneWav } from './support/media';
import { mergeEpisode } from './support/merges';
import { addMergedEpisode, signInPro } from './support/publishing';
import type { SignedIn } from './support/server';
import { addEpisode } from './support/shows';
import { joined, silence, tone, writeAudio } from './support/signals';

const { server, models, generate } = await useServerWithAi();

async function linesOf(creator: SignedIn, id: string) {
  const { transcribe, transcripts } = await generate(creator, id, 'transcribe');
  expect(transcribe).toMatchObject({ status: 'done', progress: 1 });
  return (await creator.get(`/episodes/${id}/transcripts/${transcripts[0].id}`)).body.lines;
}

test('a long episode goes in pieces that end in pauses, and its times run on across them', async () => {
  // A sentence every 7 seconds, so the three-minute mark falls inside one.
  const audio = joined(...Array(30).fill(joined(tone(6, 300), silence(1))));
  const file = await withScratchFile(async (path) => readFile(await writeAudio(`${path}.wav`, audio, ['-ar', '8000'])));
  const creator = await signInPro(server);
  const { id } = await addMergedEpisode(server, creator, { audio: file });
  const sent = [];
  models.recognise = async (path, language) => {
    const { progress } = (await creator.get(`/episodes/${id}/ai`)).body.transcribe;
    sent.push({ ...(await probe(path)).audio, isSmall: (await stat(path)).size < 6.5e6, progress });
    return sampleWords(path, language);
  };

  const lines = await linesOf(creator, id);
  const wav = { codec_name: 'pcm_s16le', sample_rate: 16_000, channels: 1, isSmall: true };
  expect(sent).toMatchObject([
    { ...wav, progress: 0 },
    { ...wav, progress: expect.closeTo(181 / 210, 2) },
  ]);
  expect(lines).toHaveLength(30);
  const errors = lines.flatMap(({ startMs, endMs }, index) => [startMs - index * 7000, endMs - index * 7000 - 6000]);
  expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(200);
}, 300_000);

const reading = (name: string) =>
  `/usr/share/pocketsphinx/test/data/librivox/sense_and_sensibility_01_austen_64kb-${name}.wav`;

test.runIf(hasPocketsphinx && existsSync(reading('0880')))(
  'real speech comes back from a real recogniser, with each sentence at its time',
  async () => {
    models.recognise = pocketsphinx;
    const creator = await signInPro(server);
    const { id } = await addEpisode(creator);
    const first = await addMedia(server, creator, await readFile(reading('0880')));
    const second = await addMedia(server, creator, await readFile(reading('0890')));
    const pause = await addMedia(server, creator, toneWav(1, 0));
    await arrange(
      creator,
      id,
      [first, pause, second].map((take, order) => segmentOf(take, { order })),
    );
    const { durationMs } = await mergeEpisode(server, creator, id);

    const lines = await linesOf(creator, id);
    const saying = (words: string) => lines.find(({ text }) => text.includes(words));
    expect(saying('young man').endMs).toBeLessThanOrEqual(first.durationMs + 200);
    expect(saying('rather selfish').startMs).toBeGreaterThanOrEqual(first.durationMs + 800);
    expect(lines[0].startMs).toBeLessThan(600);
    expect(lines.at(-1).endMs).toBeGreaterThan(durationMs - 600);
  },
  300_000,
);
