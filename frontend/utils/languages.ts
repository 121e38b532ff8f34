import ISO6391 from 'iso-639-1';

/** English, then India's languages by their number of speakers. */
const FIRST = ['en', 'hi', 'bn', 'mr', 'te', 'ta', 'gu', 'ur', 'kn', 'or', 'ml', 'pa', 'as', 'ks', 'ne', 'sd', 'sa'];

/** Where the standard's English name is not the one that people search for. */
const USUAL_NAMES: Record<string, string> = { or: 'Odia', pa: 'Punjabi' };

/** A language's name in that language. */
export const languageName = (code: string) => ISO6391.getNativeName(code) || code;

export function languageOption(value: string) {
  const label = languageName(value);
  const english = USUAL_NAMES[value] ?? ISO6391.getName(value);
  return { value, label, detail: english === label ? undefined : english };
}

const others = ISO6391.getAllCodes()
  .filter((code) => !FIRST.includes(code))
  .sort((a, b) => (ISO6391.getName(a) < ISO6391.getName(b) ? -1 : 1));

/** Every language that a podcast can be in. */
export const LANGUAGE_OPTIONS = [...FIRST, ...others].map(languageOption);
