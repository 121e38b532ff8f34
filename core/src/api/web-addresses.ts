import { z } from 'zod';
import { withoutInvisibles } from '../text';

/** With a scheme put in front, an email or a handle would read as a user's name at a host. */
const NAMES_A_USER = /^[^/]*\/\/[^/?#]*@/;

export const isAddress = (text: string) =>
  !/\s/.test(text) &&
  !NAMES_A_USER.test(text) &&
  z.url({ protocol: /^https?$/, hostname: /\./ }).safeParse(text).success;

/** Share sheets put a sentence around the address, and people leave off its scheme. */
export function addressIn(pasted: string): string {
  const text = withoutInvisibles(pasted).trim();
  const [found = text] = /https?:\/\/[^\s<>"“”]+/i.exec(text) ?? [];
  const address = found.replace(found.includes('(') ? /[.,;!'’।]+$/ : /[.,;!'’।)]+$/, '');
  return /^[a-z][a-z+-]*:/i.test(address) ? address : address.replace(/^\/*/, 'https://');
}
