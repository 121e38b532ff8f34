import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';

export type Weight = 400 | 600 | 700 | 800;

/** The scripts of the app's own languages. Every other script is drawn with the system's font for it. */
export const SCRIPTS = [
  {
    family: 'NotoSansDevanagari',
    letters: /[\u0900-\u0963]/,
    unicodeRange: 'U+0900-097F, U+200C-200D, U+25CC',
    regular: NotoSansDevanagari_400Regular,
    bold: NotoSansDevanagari_700Bold,
  },
  {
    family: 'NotoSansBengali',
    letters: /[\u0980-\u09FF]/,
    unicodeRange: 'U+0980-09FF, U+200C-200D, U+25CC',
    regular: NotoSansBengali_400Regular,
    bold: NotoSansBengali_700Bold,
  },
  {
    family: 'NotoSansTamil',
    letters: /[\u0B80-\u0BFF]/,
    unicodeRange: 'U+0B80-0BFF, U+200C-200D, U+25CC',
    regular: NotoSansTamil_400Regular,
    bold: NotoSansTamil_700Bold,
  },
];
