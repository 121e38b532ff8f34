import { composeMail } from './layout';
import type { Reader } from './reader';

type Takedown = Record<'kind' | 'title' | 'url', string>;

export function takedownMail(reader: Reader, { kind, title, url }: Takedown) {
  const { label, ...words } = reader.words.takedown(title, kind === 'episode');
  return composeMail(reader, { ...words, focus: { label, url } });
}
