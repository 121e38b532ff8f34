import { LATIN_RANGES } from '@mynah/core/scripts';
import { packagedFile } from './files';

/** In the order of their Unicode blocks, which are 128 characters each from U+0900. */
const INDIAN_SCRIPTS = [
  'devanagari',
  'bengali',
  'gurmukhi',
  'gujarati',
  'oriya',
  'tamil',
  'telugu',
  'kannada',
  'malayalam',
];

/** The dandas, the joiners and the dotted circle. */
const SHARED_SIGNS = 'U+0964-0965, U+200C-200D, U+25CC';

function blockAt(index: number): string {
  const first = 0x900 + index * 128;
  return `U+${first.toString(16)}-${(first + 127).toString(16)}, ${SHARED_SIGNS}`;
}

const FONTS = [
  { name: 'latin-ext', source: 'inter', range: LATIN_RANGES.extended },
  { name: 'latin', source: 'inter', range: LATIN_RANGES.basic },
  ...INDIAN_SCRIPTS.map((name, index) => ({ name, source: `noto-sans-${name}`, range: blockAt(index) })),
];

/** One family of many files. A browser fetches a file only once the page shows a character in its range. */
export const FONT_RULES = FONTS.map(
  ({ name, range }) =>
    `@font-face{font-family:Mynah;font-weight:100 900;font-display:swap;src:url(/fonts/${name}.woff2);unicode-range:${range}}`,
).join('');

export function fontFile(name: string): string | undefined {
  const source = FONTS.find((font) => font.name === name)?.source;
  return source && packagedFile(`@fontsource-variable/${source}/files/${source}-${name}-wght-normal.woff2`);
}
