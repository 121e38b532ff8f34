import type { TranscriptLine } from '@mynah/core/api/transcripts';
import { FormData } from 'undici';
import { z } from 'zod';
import type { Settings } from '../../config/settings';
import { SECOND } from '../../time';
import { callModel } from './model-server';

export interface Transcriber {
  knows(language: string): boolean;
  /** Takes a 16 kHz mono WAV, and gives times from its start. */
  transcribe(wav: Blob, language: string, signal: AbortSignal): Promise<TranscriptLine[]>;
}

const WHISPER_LANGUAGES = new Set(
  `af am ar as az ba be bg bn bo br bs ca cs cy da de el en es et eu fa fi fo fr gl gu ha he hi hr ht hu hy id is it ja
  jw ka kk km kn ko la lb ln lo lt lv mg mi mk ml mn mr ms mt my ne nl nn no oc pa pl ps pt ro ru sa sd si sk sl sn so
  sq sr su sv sw ta te tg th tk tl tr tt uk ur uz vi yi yo zh`.split(/\s+/),
);

const whisperCode = (language: string) => ({ jv: 'jw', nb: 'no' })[language] ?? language;

const FIELDS = {
  response_format: 'verbose_json',
  // Without these, whisper.cpp starts a new segment every 60 bytes, even inside a word or an Indic letter.
  max_len: '600',
  split_on_word: 'true',
};

const reply = z.object({ segments: z.array(z.object({ start: z.number(), end: z.number(), text: z.string() })) });

export function createTranscriber(settings: Settings): Transcriber | undefined {
  const { transcriptionUrl: url, transcriptionModel: model, transcriptionKey: key } = settings;
  if (!url) return undefined;
  return {
    knows: (language) => WHISPER_LANGUAGES.has(whisperCode(language)),
    async transcribe(wav, language, signal) {
      const body = new FormData();
      body.set('file', wav, 'episode.wav');
      for (const field of Object.entries({ ...FIELDS, model, language: whisperCode(language) })) body.set(...field);
      const { segments } = await callModel({ url, key }, '/audio/transcriptions', { body, reply, signal });
      return segments.map(({ start, end, text }) => ({ startMs: start * SECOND, endMs: end * SECOND, text }));
    },
  };
}
