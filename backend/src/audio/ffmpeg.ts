import { spawn } from 'node:child_process';
import type { Writable } from 'node:stream';

const LOG_KEPT_CHARS = 4000;
const CHECK_TIME_LIMIT_MS = 60_000;

type Tool = 'ffmpeg' | 'ffprobe';

interface RunOptions {
  timeLimitMs: number;
  signal?: AbortSignal;
  /** Each block is written before the next is asked for, so one buffer can carry them all. */
  input?: AsyncIterable<ArrayBufferView>;
}

/** The tool ran and gave up by itself, rather than being stopped or failing to start. */
export class ToolFailure extends Error {
  constructor(
    tool: Tool,
    readonly log: string,
  ) {
    super(`${tool} failed: ${log.trim()}`);
  }
}

async function feed(stdin: Writable, input: RunOptions['input']) {
  // A write fails only when the tool has ended, and its exit says why.
  stdin.on('error', () => undefined);
  for await (const { buffer, byteOffset, byteLength } of input ?? []) {
    const failure = await new Promise((resolve) => stdin.write(Buffer.from(buffer, byteOffset, byteLength), resolve));
    if (failure) return;
  }
  stdin.end();
}

/** Runs a tool without a shell. Whatever the outcome, the process has ended when this settles. */
export async function run(tool: Tool, args: readonly string[], { timeLimitMs, signal, input }: RunOptions) {
  signal?.throwIfAborted();
  const child = spawn(tool, ['-hide_banner', '-loglevel', 'warning', ...args], { signal, killSignal: 'SIGKILL' });
  const chunks: Buffer[] = [];
  let log = '';
  let failure: Error | undefined;
  const stop = (error: Error) => {
    failure ??= error;
    child.kill('SIGKILL');
  };
  const timer = setTimeout(() => stop(new Error(`${tool} ran past its time limit of ${timeLimitMs} ms.`)), timeLimitMs);
  child.on('error', (error) => (failure ??= error));
  child.stdout.on('data', (chunk: Buffer) => chunks.push(chunk));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (log = (log + text).slice(-LOG_KEPT_CHARS)));

  await Promise.all([new Promise((resolve) => child.on('close', resolve)), feed(child.stdin, input).catch(stop)]);
  clearTimeout(timer);
  signal?.throwIfAborted();
  if (failure) throw failure;
  // ffmpeg catches SIGINT and SIGTERM, and then exits with 255.
  if (child.signalCode || child.exitCode === 255) throw new Error(`${tool} was stopped from outside.`);
  // A disk that fills during the last write does not show in the exit code.
  if (child.exitCode !== 0 || /Error (writing trailer|closing file)/.test(log)) throw new ToolFailure(tool, log);
  return { output: Buffer.concat(chunks), log };
}

/** Throws one sentence that says what to do, unless audio can be read and MP3 written on this machine. */
export async function requireFfmpeg(): Promise<void> {
  const options = { timeLimitMs: CHECK_TIME_LIMIT_MS };
  const [encoders] = await Promise.all([
    run('ffmpeg', ['-encoders'], options),
    run('ffprobe', ['-version'], options),
  ]).catch((cause: unknown) => {
    throw new Error('ffmpeg was not found: install ffmpeg 5.1 or later, with ffprobe, and put it on the PATH.', {
      cause,
    });
  });
  if (!encoders.output.includes('libmp3lame')) {
    throw new Error('This ffmpeg cannot write MP3: install a build that includes libmp3lame.');
  }
}
