import { expect, test } from 'vitest';
import { drawCover } from '../src/covers/draw';
import { drawable } from '../src/covers/fonts';

const cover = (title: string, id = 'one') => drawCover({ id, title });

test('titles in Indian scripts are drawn with every vowel sign and joiner', () => {
  const titles = ['रात की कहानियाँ।', 'இரவுக் கதைகள்', 'র‍্যাব', 'ਪੰਜਾਬੀ ਗੱਲਾਂ', 'رات کی کہانیاں', 'Chai & ₹10 “Café”'];
  expect(titles.map(drawable)).toEqual(titles);
});

test('what no font can draw is left out, and a title of nothing else leaves the picture alone', async () => {
  expect(drawable('🎙️ Night 👩‍🚀 Tales')).toBe('Night Tales');
  expect((await cover('🎙️')).equals(await cover('\u3164'))).toBe(true);
});

test.each(['कहानी', '<b>Tom & "Jerry\'s"', 'W'.repeat(120), '夜の物語'])('%s is drawn', async (title) => {
  expect((await cover(title)).equals(await cover('🎙️'))).toBe(false);
});

test('two shows of one title look different', async () => {
  expect((await cover('कहानी', 'two')).equals(await cover('कहानी'))).toBe(false);
});
