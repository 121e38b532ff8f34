import { readFile } from 'node:fs/promises';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import crc16 from 'crc/calculators/crc16';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { run } from '../../src/audio/ffmpeg';
import { FRAME_SAMPLES, MalformedMp3, readFrames } from '../../src/audio/mp3/frames';
import { joinRuns } from '../../src/audio/mp3/join';
import { BLOCK_SAMPLES, slicesOf } from '../../src/audio/slices';
import { between, decodeAudio, rmsDb, snrDb } from '../support/listening';
import { joined, mixed, noise, silence, speech, tone } from '../support/signals';
import { take, useWorkbench } from './workbench';

const { source, merge, mix, cache, originals } = useWorkbench();

const ONE_ENCODE = { shortest: 999, longest: 999, overlap: 0 };
const MANY_JOINS = { shortest: 1, longest: 1, overlap: 2 };
const NO_FRAME_FITS = { shortest: 2, longest: 2, overlap: 0 };
const SEEDED = { seed: 20270108, numRuns: 500 };

/** The frames of a merged file, from its Info frame on. */
async function frameBytes(path: string) {
  const bytes = await readFile(path);
  return bytes.subarray(bytes.indexOf('Info') - 36);
}

describe('joins', () => {
  test.each([
    ['speech over a hum', MANY_JOINS, mixed(speech(9), tone(9, 110, 0.01))],
    ['a tone', MANY_JOINS, tone(6, 997)],
    ['noise', MANY_JOINS, noise(6)],
    ['noise that starts and stops', MANY_JOINS, joined(silence(1.9), noise(1.3), silence(1.27), noise(1.53))],
    ['speech, where the overlap has to be widened', NO_FRAME_FITS, mixed(speech(7), noise(7, 0.003))],
  ])('%s: as long as one encode and within 1.5 dB of it everywhere', async (_, sliceSizes, audio) => {
    const segments = [take(await source(audio))];
    const meant = await mix(segments);
    const [whole] = await decodeAudio(await merge(segments, { sliceSizes: ONE_ENCODE }));
    const [sliced] = await decodeAudio(await merge(segments, { sliceSizes }));

    expect([sliced.length, whole.length]).toEqual([audio.length, audio.length]);
    for (let second = 0; second < audio.length / SAMPLE_RATE - 0.2; second += 0.1) {
      const [ofSliced, ofWhole, ofMeant] = [sliced, whole, meant].map((each) => between(each, second, second + 0.2));
      if (rmsDb(ofMeant) < -80) expect(rmsDb(ofSliced)).toBeLessThan(-50);
      else expect(snrDb(ofSliced, ofMeant), `at ${second} s`).toBeGreaterThan(snrDb(ofWhole, ofMeant) - 1.5);
    }
  });

  test('silence stays silent through its joins', async () => {
    const [left, right] = await decodeAudio(await merge([take(await source(silence(5)))], { sliceSizes: MANY_JOINS }));
    expect([left.length, rmsDb(left), rmsDb(right)]).toEqual([5 * SAMPLE_RATE, -Infinity, -Infinity]);
  });

  test('slices cover any episode, overlap, and start on whole frames', () => {
    const lengths = fc.oneof(fc.integer({ min: 1, max: 6 * 3600 * SAMPLE_RATE }), fc.integer({ min: 1, max: 9e6 }));
    const covers = fc.property(lengths, fc.integer({ min: 1, max: 64 }), (samples, cores) => {
      const slices = slicesOf(samples, cores);
      expect([slices[0].from, slices.at(-1)!.to]).toEqual([0, samples]);
      return slices.slice(1).every(({ from, to }, index) => {
        const before = slices[index];
        return from % FRAME_SAMPLES === 0 && before.to - from === 2 * BLOCK_SAMPLES && to > before.to;
      });
    });
    fc.assert(covers, SEEDED);
  });

  test.each([
    [0.1, 1],
    [5, 2],
    [30, 6],
  ])('%d minutes start %d encoders on two cores, each with as much to do', (minutes, count) => {
    const lengths = slicesOf(minutes * 60 * SAMPLE_RATE, 2).map(({ from, to }) => to - from);
    expect(lengths).toHaveLength(count);
    expect(Math.min(...lengths) / Math.max(...lengths)).toBeGreaterThan(0.97);
  });
});

describe('the file', () => {
  test('is 128 kbps stereo, with a true Info frame, tags and chapters', async () => {
    const chapters = [
      { title: 'शुरुआत', startMs: 0, endMs: 1500 },
      { title: 'Q & A 🎙', startMs: 1500, endMs: 4321 },
    ];
    const tags = { title: 'कहानी', podcastTitle: 'Night Tales', chapters };
    const path = await merge([take(await source(speech(5)), { trimEndMs: 4321 })], { tags, sliceSizes: MANY_JOINS });

    const show = ['-show_format', '-show_streams', '-show_chapters', '-of', 'json'];
    const report = JSON.parse((await run('ffprobe', [...show, path], { timeLimitMs: 60_000 })).output.toString());
    expect(report).toMatchObject({
      streams: [{ codec_name: 'mp3', sample_rate: '44100', channels: 2, bit_rate: '128000' }],
      format: { tags: { title: 'कहानी', album: 'Night Tales' } },
      chapters: chapters.map(({ title, startMs, endMs }) => ({ start: startMs, end: endMs, tags: { title } })),
    });
    expect((await decodeAudio(path))[0].length).toBe(Math.round(4.321 * SAMPLE_RATE));

    const bytes = await frameBytes(path);
    const [info, ...frames] = readFrames(bytes);
    expect([info.readUInt32BE(44), info.readUInt32BE(48)]).toEqual([frames.length, bytes.length]);
    expect(info.readUInt16BE(188)).toBe(crc16(Buffer.concat(frames)));
    expect(info.readUInt16BE(190)).toBe(crc16(info.subarray(0, 190)));
  });

  test('damaged frames are read whole or refused, and can be joined if read', async () => {
    const valid = await frameBytes(await merge([take(await source(speech(1.5)))]));
    const starts = readFrames(valid).map(({ byteOffset }) => byteOffset - valid.byteOffset);
    const change = fc.record({ frame: fc.constantFrom(...starts), byte: fc.nat(7), value: fc.nat(255) });
    const length = fc.oneof(fc.constant(valid.length), fc.nat(valid.length));
    const outcomes = new Set();
    const survives = fc.property(fc.array(change, { maxLength: 3 }), length, (changes, kept) => {
      const bytes = Buffer.from(valid.subarray(0, kept));
      for (const { frame, byte, value } of changes) bytes[frame + byte] = value;
      try {
        const frames = readFrames(bytes);
        expect(Buffer.concat(frames).equals(bytes)).toBe(true);
        joinRuns({ first: 0, frames }, { first: 3, frames: readFrames(valid) }, 0);
        outcomes.add('read');
      } catch (error) {
        if (!(error instanceof MalformedMp3)) throw error;
        outcomes.add('refused');
      }
    });
    fc.assert(survives, SEEDED);
    expect(outcomes.size).toBe(2);
  });
});

describe('running', () => {
  test('progress rises in many steps to 1', async () => {
    const steps: number[] = [];
    await merge([take(await source(silence(12)))], { onProgress: (progress) => steps.push(progress) });
    expect(steps.length).toBeGreaterThan(8);
    expect(steps).toEqual(steps.toSorted((a, b) => a - b));
    expect(steps.at(-1)).toBe(1);
  });

  test('a short merge overtakes a six-hour one, which can then be aborted', async () => {
    const talk = await source(speech(22));
    const sixHours = Array.from({ length: 981 }, () => take(talk));
    const abort = new AbortController();
    let progress = 0;
    const long = merge(sixHours, { signal: abort.signal, onProgress: (done) => (progress = done) });
    await expect.poll(() => progress, { interval: 5 }).toBeGreaterThan(0);

    await merge([take(talk, { trimEndMs: 1000 })]);
    expect(progress).toBeLessThan(0.2);
    abort.abort(new Error('Cancelled.'));
    await expect(long).rejects.toThrow('Cancelled.');
  });

  test('a source that cannot be read fails the merge with its own error', async () => {
    const [good, lost] = [await source(silence(4)), await source(silence(4))];
    const lease = (id: string) =>
      id === lost.id ? Promise.reject(new Error('No store.')) : cache.lease(originals[id]);
    await expect(merge([take(good), take(lost)], { lease, sliceSizes: MANY_JOINS })).rejects.toThrow('No store.');
  });
});
