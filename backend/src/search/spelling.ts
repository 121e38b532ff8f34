/** Gives one spelling to texts that read the same. A change here needs a migration that queues `reindexSearch`. */
import { withoutInvisibles, withPlainDigits } from '@mynah/core/text';

const ACCENTS = /(?<=[\p{sc=Latin}\p{sc=Greek}])\p{Mn}+/gu;
const NUKTAS = /\u093C|\u09BC|\u0A3C|\u0ABC|\u0B3C|\u0C3C|\u0CBC/g;
const OPTIONAL_ARABIC_MARKS = /[\u064B-\u0652]|\u0670|\u0640/g;

/** After a vowel or its sign, the two nasal marks are written for each other. On a bare consonant, हँस is not हंस. */
const CANDRABINDU_ON_VOWEL = /(?<![क-ह])\u0901/g;

/** Letters that keyboards produce in more than one way. */
const VARIANTS: Record<string, string> = {
  ...{ 'अ\u093E': 'आ', 'अ\u094B': 'ओ', 'अ\u094C': 'औ', 'अ\u0949': 'ऑ', 'अ\u0945': 'ॲ', 'ए\u0947': 'ऐ' },
  ...{ '\u093E\u0947': '\u094B', '\u093E\u0948': '\u094C', '\u093E\u0945': '\u0949' },
  ...{ 'অ\u09BE': 'আ', ৎ: 'ত্', ৰ: 'র' },
  ...{ 'ਅ\u0A3E': 'ਆ', '\u0A70': '\u0A02', 'અ\u0ABE': 'આ', ஶ்ரீ: 'ஸ்ரீ' },
  ...{ 'ൻ\u0D4D': 'ന്', ൺ: 'ണ്', ൻ: 'ന്', ർ: 'ര്', ൽ: 'ല്', ൾ: 'ള്', ൿ: 'ക്', '\u0D46\u0D57': '\u0D57' },
  ...{ '\u064A': '\u06CC', '\u0649': '\u06CC', '\u0643': '\u06A9', '\u0647': '\u06C1' },
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' },
};
const VARIANT = new RegExp(Object.keys(VARIANTS).join('|'), 'g');

/** Unicode lays the Indian scripts out alike, so a letter has the same place in the block of each. */
const placeOf = (letter: string) => letter.charCodeAt(0) & 0x7f;
const inScriptOf = (letter: string, ...places: number[]) =>
  String.fromCharCode(...places.map((place) => letter.charCodeAt(0) - placeOf(letter) + place));

const VIRAMA = placeOf('\u094D');

/** Each comes right after the four stops that are made in the same part of the mouth. */
const NASALS = ['ङ', 'ञ', 'ण', 'न', 'म'].map(placeOf);

const ANUSVARA = '\u0902|\u0982|\u0A82|\u0B02|\u0C02|\u0C82';
const LAST_ANUSVARA = new RegExp(`(${ANUSVARA})$`);
const NASAL_BEFORE_LETTER = new RegExp(`(${ANUSVARA}|न्(?=[च-ढ]))(?=(.))`, 'g');

/** An anusvara before a consonant is short for that consonant's own nasal: हिंदी is हिन्दी. In Bengali it is always ঙ. */
function spellNasal(written: string, _: string, next: string): string {
  const nasal = NASALS.find((place) => next <= inScriptOf(written, place) && next >= inScriptOf(written, place - 4));
  const keepsItsSound = written === '\u0982' && nasal !== NASALS[0];
  return nasal && !keepsItsSound ? inScriptOf(written, nasal, VIRAMA) : written;
}

export const plainSpelling = (text: string) =>
  withPlainDigits(withoutInvisibles(text).normalize('NFKD'))
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(NUKTAS, '')
    .replace(OPTIONAL_ARABIC_MARKS, '')
    .replace(VARIANT, (variant) => VARIANTS[variant]!)
    .replace(CANDRABINDU_ON_VOWEL, '\u0902')
    .replace(NASAL_BEFORE_LETTER, spellNasal);

/** How the longer words that begin with this one begin, since the next letter decides how an anusvara is spelt. */
export function beginningsOf(word: string): string[] {
  const [anusvara] = LAST_ANUSVARA.exec(word) ?? [];
  return anusvara ? [word, ...NASALS.map((nasal) => word.slice(0, -1) + inScriptOf(anusvara, nasal, VIRAMA))] : [word];
}
