import { expect, test } from 'vitest';
import { signInSchema } from '../src/api/accounts';
import { line, paragraphs } from '../src/api/common';

test('pasted text loses what cannot be stored, and keeps its joiners, emoji and lines', () => {
  expect(line(120).parse('\uFEFF Night\u00A0 \u0000Tales\u001E\r\n')).toBe('Night Tales');
  expect(line(120).parse('क्\u200Dष 🎙️\uD83D')).toBe('क्\u200Dष 🎙️');
  expect(paragraphs(100).parse('One\r\n\r\nTwo ')).toBe('One\n\nTwo');
});

test('a line of spaces is empty', () => {
  expect(line(120).safeParse(' \t ').success).toBe(false);
});

test('an address and a code are read as people type them', () => {
  expect(signInSchema.parse({ email: ' Asha@Example.org ', code: '123 456' })).toEqual({
    email: 'asha@example.org',
    code: '123456',
  });
});
