import { afterEach, expect, test, vi } from 'vitest';
import { requireFfmpeg, run, ToolFailure } from '../../src/audio/ffmpeg';

const ENDLESS = ['-re', '-f', 'lavfi', '-i', 'anullsrc', '-f', 'null', '-'];
const FROM_PIPE = ['-f', 'f32le', '-i', 'pipe:0'];
const timeLimitMs = 60_000;

afterEach(() => vi.unstubAllEnvs());

test('a missing ffmpeg is one sentence that says what to do', async () => {
  await requireFfmpeg();
  vi.stubEnv('PATH', '/nowhere');
  await expect(requireFfmpeg()).rejects.toThrow(/^ffmpeg was not found: install ffmpeg 5\.1 or later/);
});

test('a run ends at its time limit', async () => {
  await expect(run('ffmpeg', ENDLESS, { timeLimitMs: 50 })).rejects.toThrow('time limit');
});

test('a tool that quits while it is fed says why', async () => {
  const input = (async function* () {
    for (;;) yield new Float32Array(65_536);
  })();
  const running = run('ffmpeg', [...FROM_PIPE, '-f', 'nonsense', '-'], { input, timeLimitMs });
  await expect(running).rejects.toThrow(ToolFailure);
  await expect(running).rejects.toThrow('nonsense');
});

test('input that fails stops the tool, and is never taken for the end of the audio', async () => {
  const input = (async function* () {
    yield new Float32Array(100);
    throw new Error('The disk failed.');
  })();
  await expect(run('ffmpeg', [...FROM_PIPE, '-f', 'null', '-'], { input, timeLimitMs })).rejects.toThrow('disk failed');
});
