import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { decode } from '@mynah/backend/audio/decode';
import { speechIn } from '@mynah/core/audio/speech';
import { unite } from '@mynah/core/audio/stretch';

/** Times are in seconds. */
interface Segment {
  start: number;
  end: number;
  text: string;
}

export type Recogniser = (wavPath: string, language: string) => Promise<Segment[]>;

const POCKETSPHINX = '/usr/bin/pocketsphinx_continuous';
const ENGLISH_MODEL = '/usr/share/pocketsphinx/model/en-us';
/** Such as `young(2) 1.320 1.650 0.98`. Silence and noise are in brackets, and do not match. */
const TIMED_WORD = /^([\w'.-]+)(?:\(\d+\))? ([\d.]+) ([\d.]+) [\d.]+$/gm;
const SENTENCE_GAP_SECONDS = 0.4;
const LONGEST_SEGMENT_SECONDS = 10;

export const hasPocketsphinx = existsSync(POCKETSPHINX) && existsSync(ENGLISH_MODEL);

/** Really recognises English, with about a third of the words wrong. */
export const pocketsphinx: Recogniser = async (wavPath) => {
  // Left to drop silence by itself, it loses count of the time.
  const options = [
    '-time',
    'yes',
    '-remove_silence',
    'no',
    '-dither',
    'yes',
    '-maxhmmpf',
    '3000',
    '-logfn',
    '/dev/null',
  ];
  const { stdout } = await promisify(execFile)(POCKETSPHINX, ['-infile', wavPath, ...options]);
  const segments: Segment[] = [];
  for (const [, text = '', from, to] of stdout.matchAll(TIMED_WORD)) {
    const [start, end, last] = [Number(from), Number(to), segments.at(-1)];
    const goesOn = last && start - last.end < SENTENCE_GAP_SECONDS && end - last.start < LONGEST_SEGMENT_SECONDS;
    if (goesOn) Object.assign(last, { end, text: `${last.text} ${text}` });
    else segments.push({ start, end, text });
  }
  return segments;
};

const SAMPLE_SENTENCES = [
  'This is a sample transcript from the development server.',
  'Each line starts and ends with a sound in your episode, but its words are made up.',
  'Install pocketsphinx to have English speech recognised here.',
  'For words that are good enough to publish, name a Whisper server in the settings.',
];

/** Finds when there is sound, and puts a sample sentence there. */
export const sampleWords: Recogniser = async (wavPath) => {
  const { measured } = await decode(wavPath, `${wavPath}.pcm`, { mastered: true });
  return unite(speechIn(measured.measurement), SENTENCE_GAP_SECONDS * 1000).map(({ startMs, endMs }, index) => ({
    start: startMs / 1000,
    end: endMs / 1000,
    text: SAMPLE_SENTENCES[index % SAMPLE_SENTENCES.length]!,
  }));
};

export const bestRecogniser: Recogniser = (wavPath, language) =>
  (hasPocketsphinx && language === 'en' ? pocketsphinx : sampleWords)(wavPath, language);
