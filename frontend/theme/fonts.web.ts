import interExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { LATIN_RANGES } from '@mynah/core/scripts';
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import { SCRIPTS, type Weight } from './scripts';

const fontFamily = ['Inter', ...SCRIPTS.map(({ family }) => family), 'system-ui', 'sans-serif'].join(', ');

function declare(family: string, file: number, weight: string, unicodeRange: string) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace(family, source, { weight, unicodeRange, display: 'swap' }));
}

/** The browser fetches a declared font only once the page shows a character in its range. */
export async function loadFonts() {
  declare('Inter', interExtended, '100 900', LATIN_RANGES.extended);
  declare('Inter', inter, '100 900', LATIN_RANGES.basic);
  for (const { family, regular, bold, unicodeRange } of SCRIPTS) {
    declare(family, regular, '400', unicodeRange);
    declare(family, bold, '600 800', unicodeRange);
  }
  await document.fonts.load('1em Inter');
}

export const fontFor = (weight: Weight): TextStyle => ({ fontFamily, fontWeight: weight });
