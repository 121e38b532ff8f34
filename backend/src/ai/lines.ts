import { lineTextSchema, LONGEST_LINE, type TranscriptLine } from '@mynah/core/api/transcripts';
import type { Stretch } from '@mynah/core/audio/stretch';
import { clamp } from '@mynah/core/numbers';

/** What Whisper writes for a quiet stretch. */
const NO_WORDS = /^\[ ?(blank_audio|silence) ?]$/i;

/**
 * Adds what was heard in a piece to the lines before it. A recogniser's times can overlap, have no length or run past
 * the audio, none of which WebVTT players take well.
 */
export function appendLines(before: readonly TranscriptLine[], heard: readonly TranscriptLine[], piece: Stretch) {
  const lines = [...before];
  const inEpisode = (ms: number) => Math.round(clamp(piece.startMs + ms, piece.startMs, piece.endMs));
  for (const line of heard) {
    const text = lineTextSchema.parse(line.text.normalize().slice(0, LONGEST_LINE));
    if (!text || NO_WORDS.test(text)) continue;
    const startMs = Math.max(inEpisode(line.startMs), lines.at(-1)?.endMs ?? 0);
    lines.push({ startMs, endMs: Math.max(inEpisode(line.endMs), startMs + 1), text });
  }
  return lines;
}

/** Leaves out the lines that the creator has emptied. */
export const spokenLines = (lines: readonly TranscriptLine[]) => lines.filter(({ text }) => text);

export const wordsOf = (lines: readonly TranscriptLine[]) => spokenLines(lines).map(({ text }) => text);
