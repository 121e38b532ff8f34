import { createRequire } from 'node:module';
import sharp from 'sharp';

interface Font {
  family: string;
  weight: string;
  /** Unicode's names for the scripts that it is here to draw. */
  scripts: string[];
}

const NOTO_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
  'Gujarati',
  'Gurmukhi',
  'Oriya',
  'Sinhala',
  'Arabic',
  'Hebrew',
  'Thai',
];

const EXTRA_BOLD = '800ExtraBold';
const DISPLAY = '400Regular';

const INTER: Font = { family: 'Inter', weight: EXTRA_BOLD, scripts: ['Latin', 'Greek', 'Cyrillic'] };

/** In order of preference. Each is a package under @expo-google-fonts, so the machine needs no font of its own. */
const FONTS: Font[] = [
  { family: 'Black Han Sans', weight: DISPLAY, scripts: ['Hangul'] },
  { family: 'Dela Gothic One', weight: DISPLAY, scripts: ['Hiragana', 'Katakana'] },
  { family: 'ZCOOL QingKe HuangYou', weight: DISPLAY, scripts: ['Han'] },
  INTER,
  ...NOTO_SCRIPTS.map((script) => ({ family: `Noto Sans ${script}`, weight: EXTRA_BOLD, scripts: [script] })),
];

const classOf = (property: 'sc' | 'scx', scripts: string[]) =>
  scripts.map((name) => `\\p{${property}=${name}}`).join('');

const LETTERS = classOf(
  'scx',
  FONTS.flatMap(({ scripts }) => scripts),
);

const UNDRAWABLE = new RegExp(`[^${LETTERS}\\x20-\\xff\\u200c-\\u2027\\p{Sc}]+`, 'gu');

/** The text without emoji and letters that no font here has, which would be drawn as boxes. */
export const drawable = (text: string) =>
  text
    .replace(UNDRAWABLE, ' ')
    .replace(/ [ \u200d]*/g, ' ')
    .trim();

/** Pango's description of the type for this text. The fonts of its own scripts lead, and the rest fill gaps. */
export function typeFor(text: string): { font: string; lineHeight: number } {
  const own = FONTS.filter(({ scripts }) => new RegExp(`[${classOf('sc', scripts)}]`, 'u').test(text));
  const families = [...new Set([...own, INTER, ...FONTS])].map(({ family }) => family).join(',');
  // A display font is heavy at its only weight, and asking it for bold would clog its strokes.
  return own[0]?.weight === DISPLAY
    ? { font: `${families}, 12`, lineHeight: 1.05 }
    : { font: `${families}, Ultra-Bold 12`, lineHeight: 0.9 };
}

function fileOf({ family, weight }: Font): string {
  const name = family.toLowerCase().replaceAll(' ', '-');
  const file = `${family.replaceAll(' ', '')}_${weight}.ttf`;
  return createRequire(import.meta.url).resolve(`@expo-google-fonts/${name}/${weight}/${file}`);
}

async function registerFonts(): Promise<void> {
  // On macOS, Pango would otherwise ask CoreText, which knows only installed fonts.
  process.env.PANGOCAIRO_BACKEND = 'fontconfig';
  // sharp takes one font file a call, and keeps it for the life of the process.
  for (const font of FONTS) await sharp({ text: { text: '.', fontfile: fileOf(font) } }).metadata();
}

let registered: Promise<void> | undefined;

export const loadFonts = () => (registered ??= registerFonts());
