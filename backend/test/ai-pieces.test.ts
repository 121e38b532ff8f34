import { expect, test } from 'vitest';
import { advanceDigest, progressOf, startDigest } from '../src/ai/digest';
import { appendLines } from '../src/ai/lines';
import { packLines } from '../src/ai/text-pieces';
import { randomFrom } from './support/signals';

/** A tokeniser that is poor at everything but English. */
const tokensIn = (text: string) => text.length / 4 + text.replace(/\p{ASCII}/gu, '').length * 1.7;

test.each([
  ['en', 'and the keeper climbed the stairs again to see about the lamp that night'],
  ['ta', 'அன்று இரவு காவலர் விளக்கைப் பார்க்க மீண்டும் படிகளில் ஏறினார்'],
  ['zh', '那天晚上看守人又一次爬上楼梯去看那盏灯'],
])('six hours in %s fit a small model piece by piece, however much it says', async (language, sentence) => {
  const lines = Array.from({ length: (6 * 3600) / 5 }, (_, index) => `${sentence} ${index}`);
  const prompts = [];
  const write = async (prompt) => (prompts.push(prompt), { text: sentence.repeat(50), isCutShort: true });
  const writer = { contextTokens: 4096, write };

  let next: any = { digest: startDigest(writer, lines) };
  while (next.digest) {
    expect(progressOf(next.digest)).toBeLessThan(1);
    next = await advanceDigest(writer, next.digest, language, new AbortController().signal);
  }
  expect(next.notes).toContain(sentence);
  const sizes = prompts.map(
    ({ instructions, material, replyTokens }) => tokensIn(instructions + material) + replyTokens,
  );
  expect(Math.max(...sizes)).toBeLessThan(4096);
  expect(prompts.flatMap(({ material }) => material.match(/^.* \d+$/gm) ?? [])).toEqual(lines);
  expect(prompts.findIndex(({ instructions }) => instructions.includes('show notes'))).toBe(prompts.length - 1);
});

test('a line that is too long by itself is cut between words', () => {
  expect(packLines(['one two three four five', 'six'], 5)).toEqual(['one two three', 'four five\nsix']);
});

test('whatever times a recogniser gives, lines are in order and have a length', () => {
  const random = randomFrom(7);
  const anyMs = () => random() * 14_000 - 2000;
  let lines = [];
  for (let startMs = 0; startMs < 500_000; startMs += 10_000) {
    const heard = [' a\n b', ' [BLANK_AUDIO]', '\0', 'a b'].map((text) => ({ startMs: anyMs(), endMs: anyMs(), text }));
    lines = appendLines(lines, heard, { startMs, endMs: startMs + 10_000 });
  }
  expect(lines.map(({ text }) => text)).toEqual(Array(100).fill('a b'));
  expect(lines.filter(({ startMs, endMs }, at) => endMs <= startMs || startMs < (lines[at - 1]?.endMs ?? 0))).toEqual(
    [],
  );
});
