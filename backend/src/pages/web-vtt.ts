import type { TranscriptLine } from '@mynah/core/api/transcripts';

/** Podcast apps know these three references, and would show others, such as an apostrophe's, as they are written. */
const asCueText = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const timestamp = (ms: number) => new Date(ms).toISOString().slice(11, -1);

export function renderWebVtt(lines: readonly TranscriptLine[]): string {
  const cues = lines.map(
    ({ startMs, endMs, text }) => `${timestamp(startMs)} --> ${timestamp(endMs)}\n${asCueText(text)}`,
  );
  return `${['WEBVTT', ...cues].join('\n\n')}\n`;
}
