import { expect, test } from 'vitest';
import { emailSchema, signInSchema } from '../src/api/accounts';
import { line, paragraphs } from '../src/api/common';
import { scheduleSchema } from '../src/api/episodes';
import { isSameTitle, podcastChangeSchema } from '../src/api/podcasts';

test('pasted text loses what cannot be stored, and keeps its joiners, emoji and lines', () => {
  expect(line(120).parse('\uFEFF Night\u00A0 \u0000Tales\u001E\r\n')).toBe('Night Tales');
  expect(line(120).parse('क्\u200Dष 🎙️\uD83D')).toBe('क्\u200Dष 🎙️');
  expect(paragraphs(100).parse('One\r\n\r\nTwo ')).toBe('One\n\nTwo');
  expect(paragraphs(100).parse('From\vWord\u2028or Notes')).toBe('From\nWord\nor Notes');
});

test.each([' \t ', '\u200B \u200D', '\u3164'])('a line with nothing to see is empty: %j', (text) => {
  expect(line(120).safeParse(text).success).toBe(false);
});

test.each([
  " D'Souza@Example.org ",
  'd’souza＠example.org.',
  "\u202Ad'souza@example.org\u202C",
  "mailto:d'souza@example.org",
  `"D'Souza, Asha" <d'souza@example.org>,`,
])('the email %j is read as it was meant', (text) => expect(emailSchema.parse(text)).toBe("d'souza@example.org"));

test.each(['a@example.org, b@example.org', 'A <a@example.org>, B <b@example.org>', 'a@example.org, B <b@example.org>'])(
  'neither is chosen of %j',
  (text) => expect(emailSchema.safeParse(text).success).toBe(false),
);

test.each(['123 456', '123–456.', '\u200E123456\n', '१२३४५६', '১২৩৪৫৬।'])('the code %j has six digits', (text) => {
  expect(signInSchema.shape.code.parse(text)).toBe('123456');
});

test.each([
  ['websiteUrl', 'My site: \u202Ahttps://example.org/tales\u202C.', 'https://example.org/tales'],
  ['websiteUrl', '//example.org', 'https://example.org'],
  ['websiteUrl', 'asha@example.org', undefined],
  ['websiteUrl', '@night.tales', undefined],
  ['language', ' HI', 'hi'],
  ['language', 'xx', undefined],
  ['language', 'constructor', undefined],
  ['trackingPrefix', '\u200Ehttps://example.org/e/\u200B', 'https://example.org/e/'],
])('the %s %j gives %s', (field, text, value) => {
  expect(podcastChangeSchema.safeParse({ [field]: text }).data?.[field]).toBe(value);
});

test('a title is confirmed without the marks in it that cannot be seen or typed', () => {
  expect(isSameTitle('क्ष 2 🎙', '\u200Fक्\u200Dष २ 🎙\uFE0F')).toBe(true);
  expect(isSameTitle('दिल', 'दाल')).toBe(false);
});

test.each([
  ['2030-01-31T18:00+05:30', '2030-01-31T18:00:00+05:30'],
  ['2030-01-31 18:00:00+0530', '2030-01-31T18:00:00+05:30'],
  ['2030-01-31T18:00:00', undefined],
  ['9999-12-31T23:00:00-12:00', undefined],
])('the time %s is scheduled as %s', (scheduledAt, time) => {
  expect(scheduleSchema.safeParse({ scheduledAt }).data?.scheduledAt).toBe(time);
});
