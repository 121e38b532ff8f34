import { stat } from 'node:fs/promises';
import { z } from 'zod';
import { run, ToolFailure } from './ffmpeg';
import { CODECS, guardedInput, isContainer, type Container } from './formats';
import { AudioRejection, type RejectionCode } from './rejection';

const TIME_LIMIT_MS = 60_000;
const AAC_FRAME_SAMPLES = 1024;
/** Encoders add up to this much silence, which a header may count and a decoder may drop. */
const HEADER_SLACK_MS = 120;

const reportSchema = z.object({
  format: z.object({ format_name: z.string() }),
  streams: z.array(
    z.object({
      codec_type: z.string().optional(),
      codec_name: z.string().default(''),
      channels: z.number().default(0),
      sample_rate: z.coerce.number().catch(0),
      bit_rate: z.coerce.number().catch(0),
      duration: z.coerce.number().catch(0),
      nb_frames: z.coerce.number().catch(0),
      disposition: z.object({ attached_pic: z.number() }),
    }),
  ),
});

/** What a file says of itself. */
export interface Probe {
  container: Container;
  audio: z.infer<typeof reportSchema>['streams'][number];
  hasVideo: boolean;
  statesLength: boolean;
}

const MACHINE_TROUBLE = /No space left|quota exceeded|Input\/output error|Permission denied|No such file|Read-only/;

const CAUSES: [RegExp, RejectionCode][] = [
  [/\[(\w+_pipe|image2|gif|apng|mjpeg) @ \w+\] Format not on whitelist/, 'picture_file'],
  [/\[(hls|dash|concat) @ \w+\] Format not on whitelist|Not detecting m3u8/, 'playlist_file'],
  [/\[(tty|lrc|srt|webvtt) @ \w+\] Format not on whitelist/, 'not_audio'],
  [/Format not on whitelist/, 'unsupported_format'],
  [/\[(mov|wav|matroska|ogg|caf)\b/, 'damaged_audio'],
];

/** Turns ffmpeg's refusal of a file into a rejection. A fault of the machine stays as it is, to be tried again. */
export function blameFile(error: unknown, otherwise: RejectionCode): never {
  if (!(error instanceof ToolFailure) || MACHINE_TROUBLE.test(error.log)) throw error;
  const code = CAUSES.find(([sign]) => sign.test(error.log))?.[1] ?? otherwise;
  throw new AudioRejection(code, { cause: error });
}

/** Judges a file by its content, and rejects what is not accepted audio. */
export async function probe(path: string, signal?: AbortSignal): Promise<Probe> {
  if ((await stat(path)).size === 0) throw new AudioRejection('empty_file');
  const args = [...guardedInput(path), '-show_format', '-show_streams', '-of', 'json'];
  const { output, log } = await run('ffprobe', args, { timeLimitMs: TIME_LIMIT_MS, signal }).catch((error: unknown) =>
    blameFile(error, 'not_audio'),
  );
  const { format, streams } = reportSchema.parse(JSON.parse(output.toString()));
  const audio = streams.find((stream) => stream.codec_type === 'audio');
  const container = format.format_name.split(',').find(isContainer);
  if (!audio) throw new AudioRejection('not_audio');
  if (!container || !CODECS.includes(audio.codec_name)) throw new AudioRejection('unsupported_format');
  if (audio.channels === 0) throw new AudioRejection('damaged_audio');
  return {
    container,
    audio,
    hasVideo: streams.some((stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic),
    statesLength: !log.includes('Estimating duration'),
  };
}

/** True if the players of iOS, Android and browsers all open the file, show its true length and seek exactly. */
export function seeksEverywhere({ container, audio, hasVideo, statesLength }: Probe, decodedMs: number): boolean {
  const isTrue = (seconds: number) => Math.abs(seconds * 1000 - decodedMs) <= HEADER_SLACK_MS;
  if (hasVideo) return false;
  switch (`${container}/${audio.codec_name}`) {
    case 'mp3/mp3':
      // A variable bit rate is reported as its odd average, and players only estimate where to seek in it.
      return audio.bit_rate % 8000 === 0 && isTrue(audio.duration);
    case 'mov/aac':
      // The index of a fragmented file leaves its fragments out.
      return audio.nb_frames > 0 && isTrue((audio.nb_frames * AAC_FRAME_SAMPLES) / audio.sample_rate);
    case 'wav/pcm_s16le':
      return statesLength && isTrue(audio.duration);
    default:
      return false;
  }
}
