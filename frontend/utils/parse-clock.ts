/** The zero of Arabic, Urdu, and each Indian script from Devanagari to Malayalam. Its other digits follow it. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];
const CLOCK = /^(\d+(?::[0-5]?\d){0,2})?(?:[.,\u066b](\d*))?s?$/;

function plainDigit(character: string) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((each) => code >= each && code < each + 10);
  return zero === undefined ? character : String(code - zero);
}

/** Reads a typed position in audio, such as 5, 0:05, 1:02:03.5 or 12,5, as milliseconds. */
export function parseClock(text: string): number | undefined {
  const plain = Array.from(text.normalize('NFKC').replace(/\s/g, ''), plainDigit).join('');
  const [, whole = '', fraction = ''] = CLOCK.exec(plain.toLowerCase()) ?? [];
  if (!whole && !fraction) return undefined;
  const seconds = whole.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return Math.round((seconds + Number(`0.${fraction}`)) * 1000);
}
