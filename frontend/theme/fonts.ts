import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import { SCRIPTS, type Weight } from './scripts';

export async function loadFonts() {
  await Promise.all([
    loadAsync({
      Inter400: Inter_400Regular,
      Inter600: Inter_600SemiBold,
      Inter700: Inter_700Bold,
      Inter800: Inter_800ExtraBold,
    }),
    ...SCRIPTS.map(({ family, regular, bold }) => loadAsync({ [`${family}400`]: regular, [`${family}700`]: bold })),
  ]);
}

/** A phone takes one font file for a run of text, so the text's script chooses it. */
export function fontFor(weight: Weight, text = ''): TextStyle {
  const script = SCRIPTS.find(({ letters }) => letters.test(text));
  return { fontFamily: script ? `${script.family}${weight === 400 ? 400 : 700}` : `Inter${weight}` };
}
