import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { waveformBars } from '@mynah/core/audio/source';
import { describe, expect, test } from 'vitest';
import { writePreview } from '../../src/audio/preview';
import { AudioRejection } from '../../src/audio/rejection';
import { between, decodeAudio, ffmpeg, loudnessOfFile, snrDb, toneDb } from '../support/listening';
import { mixed, noise, silence, speech, tone, writeAudio } from '../support/signals';
import { writeWav } from '../support/wav';
import { FLOAT_WAV, originalAt, useWorkbench } from './workbench';

const { folder, cache, newPath } = useWorkbench();
const talk = speech(3);

const file = (extension: string, options = '', audio: Float32Array | Float32Array[] = talk) =>
  writeAudio(newPath(extension), audio, options.split(' ').filter(Boolean));

const measure = async (path: string | Promise<string>, mastered = false) =>
  cache.measure(originalAt(await path, mastered));

async function edited(made: string | Promise<string>, edit: (bytes: Buffer) => Buffer | string) {
  const path = await made;
  await writeFile(path, edit(await readFile(path)));
  return path;
}

async function named(content: string | Buffer) {
  const path = newPath('mp3');
  await writeFile(path, content);
  return path;
}

async function picture(extension = 'png') {
  const path = newPath(extension);
  await ffmpeg('-f', 'lavfi', '-i', 'color=orange:s=64x64', '-frames:v', '1', path);
  return path;
}

const decoded = (path: string, mastered = false) =>
  cache.use(originalAt(path, mastered), async (pcm) => ({
    channels: pcm.channels,
    samples: await pcm.read(0, pcm.length, new Float32Array(2 * pcm.length)),
  }));

describe('accepted audio', () => {
  test.each([
    ['a constant-rate MP3', 'mp3', '', 'audio/mpeg', true],
    ['a variable-rate MP3', 'mp3', '-q:a 4', 'audio/mpeg', false],
    ['a variable-rate MP3 with no Xing header', 'mp3', '-q:a 4 -write_xing 0', 'audio/mpeg', false],
    ['an M4A', 'm4a', '', 'audio/mp4', true],
    ['a fragmented MP4', 'm4a', '-movflags empty_moov -frag_duration 500000', 'audio/mp4', false],
    ['a 16-bit WAV', 'wav', '', 'audio/wav', true],
    ['a 24-bit extensible WAV', 'wav', '-c:a pcm_s24le -ar 96000', 'audio/wav', false],
    ['a float WAV in six channels', 'wav', '-c:a pcm_f32le -ac 6', 'audio/wav', false],
    ['a WebM recording with no duration', 'webm', '-c:a libopus -live 1', 'audio/webm', false],
    ['Ogg Opus', 'ogg', '-c:a libopus', 'audio/ogg', false],
    ['ADTS AAC', 'aac', '', 'audio/aac', false],
  ])('%s has its decoded length and a waveform', async (_, extension, options, contentType, playsEverywhere) => {
    const measured = await measure(file(extension, options));
    expect(measured).toMatchObject({ extension, contentType, playsEverywhere });
    expect(Math.abs(measured.measurement.durationMs - 3000)).toBeLessThan(60);
    expect(new Set(waveformBars(measured.measurement, 30)).size).toBeGreaterThan(15);
  });

  test.each([
    ['a CAF of unknown size', 'caf', Buffer.alloc(8, 0xff)],
    ['a WAV that claims to be empty', 'wav', Buffer.alloc(4)],
  ])('%s, as a killed recorder leaves it, is whole', async (_, extension, size) => {
    const path = edited(file(extension), (bytes) => (size.copy(bytes, bytes.indexOf('data') + 4), bytes));
    expect(await measure(path)).toMatchObject({ extension, measurement: { durationMs: 3000 }, playsEverywhere: false });
  });

  test('a WAV whose header stopped counting after a second is whole', async () => {
    const path = edited(writeWav(newPath('wav'), talk), (bytes) => {
      bytes.writeUInt32LE(36 + 88_200, 4);
      bytes.writeUInt32LE(88_200, 40);
      return bytes;
    });
    expect(await measure(path)).toMatchObject({ measurement: { durationMs: 3000 }, playsEverywhere: false });
  });

  test.each([
    ['a recorder’s notes', 'iXML\0\x40\0\0'],
    ['a list that was cut short', 'LIST\0\x50\0\0adtl'],
    ['a bare ID3 tag', 'ID3\x03\0\0\0\x01\0\0'],
  ])('a WAV that ends in %s has no more than its audio', async (_, head) => {
    const tail = [Buffer.from(head), Buffer.alloc(0x4000, 'notes')];
    const path = edited(writeWav(newPath('wav'), talk), (bytes) => Buffer.concat([bytes, ...tail]));
    expect((await measure(path)).measurement.durationMs).toBe(3000);
  });

  test.each([
    ['mp3', ''],
    ['aac', ''],
    ['wav', ''],
    ['caf', ''],
    ['webm', '-c:a libopus -live 1'],
    ['m4a', '-movflags empty_moov -frag_duration 500000'],
  ])('%s cut off mid-frame is kept up to the cut', async (extension, options) => {
    const path = edited(file(extension, options), (bytes) => bytes.subarray(0, (0.7 * bytes.length) | 1));
    const { measurement, playsEverywhere } = await measure(path);
    expect(Math.abs(measurement.durationMs - 2100)).toBeLessThan(400);
    expect(playsEverywhere).toBe(false);
  });

  test.each(['mp3', 'm4a'])('%s with a cover picture is audio', async (extension) => {
    const cover = ['-i', await picture(), '-map', '0', '-map', '1', '-c:v', 'copy', '-disposition:v', 'attached_pic'];
    expect(await measure(writeAudio(newPath(extension), talk, cover))).toMatchObject({
      extension,
      playsEverywhere: true,
    });
  });

  test('MP3s of different rates laid end to end lose nothing where they meet', async () => {
    const bare = '-write_xing 0 -id3v2_version 0';
    const second = await readFile(await file('mp3', `${bare} -ar 48000`));
    const { measurement } = await measure(
      edited(file('mp3', `${bare} -ac 2`), (first) => Buffer.concat([first, second])),
    );
    expect(Math.abs(measurement.durationMs - 6040)).toBeLessThan(40);
  });

  test('the name of a file means nothing', async () => {
    let path = await file('m4a');
    for (const name of ['TAKE 1.MP3', 'कहानी.m4a', '-i take:2 %d']) {
      await rename(path, (path = join(folder, name)));
      expect(await measure(path)).toMatchObject({ extension: 'm4a', contentType: 'audio/mp4' });
    }
  });
});

describe('refused files', () => {
  const playlist = async (lines: (audio: string) => string) => named(lines(await file('mp3')));

  test.each<[string, string, () => Promise<string>]>([
    ['an empty file', 'empty_file', () => named('')],
    ['a header with no audio after it', 'empty_file', () => file('wav', '', silence(0))],
    ['a PNG', 'picture_file', async () => named(await readFile(await picture()))],
    ['a JPEG', 'picture_file', async () => named(await readFile(await picture('jpg')))],
    ['text', 'not_audio', () => named('Notes for the next episode.\n'.repeat(99))],
    [
      'a streaming playlist',
      'playlist_file',
      () => playlist((audio) => `#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n${audio}\n#EXT-X-ENDLIST\n`),
    ],
    [
      'a list for ffmpeg to join',
      'playlist_file',
      () => playlist((audio) => `ffconcat version 1.0\nfile ${audio.split('/').at(-1)}\n`),
    ],
    ['FLAC', 'unsupported_format', () => file('flac')],
    ['a film with no sound', 'not_audio', () => picture('mp4')],
    ['an M4A that lost its index', 'damaged_audio', () => edited(file('m4a'), (bytes) => bytes.subarray(0, 9000))],
    ['samples that are not numbers', 'damaged_audio', () => writeAudio(newPath('wav'), talk.with(99, NaN), FLOAT_WAV)],
  ])('%s is refused as %s', async (_, code, make) => {
    const rejection = await measure(make()).catch((error) => error);
    expect(rejection).toBeInstanceOf(AudioRejection);
    expect(rejection.code).toBe(code);
  });

  test('a fault of the machine is not blamed on the file', async () => {
    await expect(measure(newPath('wav'))).rejects.not.toBeInstanceOf(AudioRejection);
  });
});

describe('conditioning', () => {
  test("loudness agrees with ffmpeg's meter", async () => {
    const path = await file('wav', '-ar 48000', [talk, speech(3, { seed: 2 })]);
    const { measurement } = await measure(path);
    expect(Math.abs(measurement.lufs! - (await loudnessOfFile(path)).lufs)).toBeLessThan(0.15);
  });

  test('energy below hearing is gone before the level is taken', async () => {
    const rumbling = await file('wav', '', mixed(talk, tone(3, 12, 0.5)));
    const [clean, rumbled] = [await measure(file('wav')), await measure(rumbling)];
    expect(rumbled.measurement.lufs).toBeCloseTo(clean.measurement.lufs!, 1);
    expect(toneDb((await decoded(rumbling)).samples, 12)).toBeLessThan(-45);
  });

  test('a library clip keeps every sample, also when it sounds on one side only', async () => {
    const left = mixed(talk, tone(3, 30));
    const { channels, samples } = await decoded(await writeAudio(newPath('wav'), [left, silence(3)], FLOAT_WAV), true);
    expect(channels).toBe(2);
    expect(samples.length).toBe(2 * left.length);
    expect(samples.every((sample, at) => sample === (at % 2 ? 0 : left[at / 2]))).toBe(true);
  });

  test('the preview of a one-sided take is the voice alone, at its level and to the sample', async () => {
    const original = originalAt(await file('wav', '', [noise(3, 0.002), talk]));
    expect(await cache.measure(original)).toMatchObject({ playsEverywhere: false });
    const preview = newPath('mp3');
    await writePreview(cache, original, preview);

    const [heard] = await decodeAudio(preview, 1);
    const { samples } = await decoded(await file('wav'));
    expect(heard.length).toBe(talk.length);
    expect(snrDb(between(heard, 0, 3), samples)).toBeGreaterThan(18);
    expect(await measure(preview)).toMatchObject({ playsEverywhere: true });
  });
});
