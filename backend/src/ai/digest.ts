/** Show notes from a transcript of any length: its pieces are summed up, then those summaries, until one piece is left. */
import { episodeTextSchema } from '@mynah/core/api/episodes';
import type { Writer } from '../integrations/ai/writer';
import { materialTokensOf, promptFor } from './prompts';
import { packLines } from './text-pieces';

/** A summary is held to this share of a piece, so every round is shorter than the last, however much the model says. */
const SUMMARY_SHARE = 0.3;

/** How far the writing has come. It is stored between calls to the model. */
export interface Digest {
  /** What is left to read in this round. */
  pieces: string[];
  summaries: string[];
  calls: number;
}

export const startDigest = ({ contextTokens }: Writer, lines: readonly string[]): Digest => ({
  pieces: packLines(lines, materialTokensOf(contextTokens)),
  summaries: [],
  calls: 0,
});

export function progressOf({ pieces, summaries, calls }: Digest): number {
  const inLaterRounds = Math.floor((pieces.length + summaries.length) / 2);
  return calls / (calls + pieces.length + inLaterRounds);
}

/** Show notes are plain text, and models write Markdown even when asked not to. */
const withoutMarkdown = (text: string) =>
  text
    .replace(/^```.*$|^#+ +|\*\*/gm, '')
    .replace(/^ *[-*] +/gm, '• ')
    .replace(/\n{3,}/g, '\n\n');

const withoutLastLine = (text: string) => text.replace(/\n.*$/, '');

/** Makes one call to the model. Gives the notes if it was the last, and nothing if the model declined. */
export async function advanceDigest(
  writer: Writer,
  digest: Digest,
  language: string,
  signal: AbortSignal,
): Promise<{ notes: string } | { digest: Digest } | undefined> {
  const [piece = '', ...pieces] = digest.pieces;
  const isLast = pieces.length === 0 && digest.summaries.length === 0;
  const prompt = promptFor(isLast ? 'notes' : 'summary', piece, language, writer.contextTokens);
  const answer = await writer.write(prompt, signal);
  const whole = answer.isCutShort ? withoutLastLine(answer.text) : answer.text;
  const text = episodeTextSchema.shape.showNotes.parse(withoutMarkdown(whole));
  if (!text) return undefined;
  if (isLast) return { notes: text };

  const [summary = ''] = packLines([text], materialTokensOf(writer.contextTokens) * SUMMARY_SHARE);
  const summaries = [...digest.summaries, summary];
  const round = pieces.length > 0 ? { pieces, summaries } : startDigest(writer, summaries);
  return { digest: { ...round, calls: digest.calls + 1 } };
}
