import { composeMail } from './layout';
import type { Reader } from './reader';

type Failure = Record<'title' | 'podcastTitle' | 'url', string>;

export function publishingFailedMail(reader: Reader, { title, podcastTitle, url }: Failure) {
  const { label, ...words } = reader.words.publishingFailed(title, podcastTitle);
  return composeMail(reader, { ...words, focus: { label, url } });
}
