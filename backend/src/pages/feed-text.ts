import linkify from 'linkify-string';

const DESCRIPTION_BYTES = 4000;
const ELLIPSIS = '…';

const words = new Intl.Segmenter(undefined, { granularity: 'word' });
const room = new Uint8Array(DESCRIPTION_BYTES - Buffer.byteLength(ELLIPSIS));

/** Text that fits a `description`, which directories measure in bytes. It is cut between words. */
export function fitDescription(text: string): string {
  if (Buffer.byteLength(text) <= DESCRIPTION_BYTES) return text;
  const { read } = new TextEncoder().encodeInto(text, room);
  const wordStart = words.segment(text).containing(read)!.index;
  return text.slice(0, wordStart || read).trimEnd() + ELLIPSIS;
}

const LINKS = {
  nl2br: true,
  defaultProtocol: 'https',
  validate: { url: (address: string) => /^(https?:\/\/|www\.)/i.test(address) },
};

/** The full stops of Indian scripts and Urdu, and a closing quotation mark, which would be taken into an address. */
const AFTER_ADDRESS = /(?=[।॥۔”])/;

/** Plain text as HTML paragraphs. Its web addresses become links, and anything like markup stays text. */
export const textToHtml = (text: string, link: { rel?: string } = {}) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.split(AFTER_ADDRESS).map((part) => linkify(part, { ...LINKS, ...link })))
    .map((parts) => `<p>${parts.join('')}</p>`)
    .join('');

/** Trackers take what follows their prefix as HTTPS unless it says otherwise. */
export function withTrackingPrefix(prefix: string | null, address: string): string {
  if (!prefix) return address;
  const { href, search } = new URL(prefix);
  return search ? href + address : href.replace(/\/?$/, '/') + address.replace(/^https:\/\//, '');
}
