import interExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import { SCRIPTS, type Weight } from './scripts';

const LATIN = 'U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212';
const LATIN_EXTENDED = 'U+0100-02FF, U+1E00-1E9F, U+1EF2-1EFF, U+20A0-20C0';

const fontFamily = ['Inter', ...SCRIPTS.map(({ family }) => family), 'system-ui', 'sans-serif'].join(', ');

function declare(family: string, file: number, weight: string, unicodeRange: string) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace(family, source, { weight, unicodeRange, display: 'swap' }));
}

/** The browser fetches a declared font only once the page shows a character in its range. */
export async function loadFonts() {
  declare('Inter', interExtended, '100 900', LATIN_EXTENDED);
  declare('Inter', inter, '100 900', LATIN);
  for (const { family, regular, bold, unicodeRange } of SCRIPTS) {
    declare(family, regular, '400', unicodeRange);
    declare(family, bold, '600 800', unicodeRange);
  }
  await document.fonts.load('1em Inter');
}

export const fontFor = (weight: Weight): TextStyle => ({ fontFamily, fontWeight: weight });
