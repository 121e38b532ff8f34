/** Direction marks, joiners and the like. They come along unseen when text is copied from a chat, a page or a contact. */
export const withoutInvisibles = (text: string) => text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');

/** Every script's digits run from zero, and sets of ten stand side by side. */
function digitValue(digit: string): string {
  let steps = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(digit.codePointAt(0)! - steps - 1))) steps++;
  return String(steps % 10);
}

export const withPlainDigits = (text: string) => text.replace(/(?![0-9])\p{Nd}/gu, digitValue);

/** Text without what a keyboard chooses by itself: capitals, kinds of digit, quotation mark and dash, and spare spaces. */
export const plainTyping = (text: string) =>
  withPlainDigits(withoutInvisibles(text).normalize('NFKC'))
    .toLowerCase()
    .replace(/[‘’“”"]/g, "'")
    .replace(/[‐–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
