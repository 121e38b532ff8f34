import { composeMail } from './layout';
import type { Reader } from './reader';

export const signInCodeMail = (reader: Reader, code: string, minutes: number) =>
  composeMail(reader, { ...reader.words.signInCode(code, minutes), focus: { code } });
