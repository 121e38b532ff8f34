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

/** In order of preference. Each is a package under @expo-google-fonts, so covers are the same on every machine. */
const FONTS: Font[] = [
  { family: 'Inter', weight: '800ExtraBold', scripts: ['Latin', 'Greek', 'Cyrillic'] },
  ...NOTO_SCRIPTS.map((script) => ({ family: `Noto Sans ${script}`, weight: '800ExtraBold', scripts: [script] })),
  { family: 'Black Han Sans', weight: '400Regular', scripts: ['Hangul'] },
  { family: 'Dela Gothic One', weight: '400Regular', scripts: ['Hiragana', 'Katakana'] },
  { family: 'ZCOOL QingKe HuangYou', weight: '400Regular', scripts: ['Han'] },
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

/** Font families for Pango. Those of the text's own scripts lead, so its spaces and signs come from them too. */
export function familiesFor(text: string): string {
  const own = FONTS.filter(({ scripts }) => new RegExp(`[${classOf('sc', scripts)}]`, 'u').test(text));
  return [...new Set([...own, ...FONTS])].map(({ family }) => family).join(',');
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
