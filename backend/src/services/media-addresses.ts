import type { Context } from '../context';
import type { MediaRow } from '../db/tables/media';
import { HOUR, SECOND } from '../time';
import { isSameSecret, keyedHash } from './secrets';

/** An address stays the same for this long, so that players can cache it, and works for as long again. */
const STABLE_MS = 6 * HOUR;

export interface Signed {
  /** In seconds since 1970. */
  expires?: number;
  signature?: string;
}

type Addressable = Pick<MediaRow, 'id' | 'kind' | 'extension'>;

export const isPublic = ({ kind }: Addressable) => kind === 'clip';

export const fileNameOf = ({ id, extension }: Addressable) => `${id}.${extension}`;

export const previewNameOf = ({ id }: Addressable) => `${id}.preview.mp3`;

const signatureOf = (ctx: Context, id: string, expires: number) => keyedHash(ctx, 'audio', id, expires);

/** When an address made now ends, in seconds since 1970. */
export const nextExpiry = (ctx: Context) => ((Math.floor(ctx.now().getTime() / STABLE_MS) + 2) * STABLE_MS) / SECOND;

function addressOf(ctx: Context, media: Addressable, name: string): string {
  const address = `${ctx.settings.publicUrl}/audio/${name}`;
  if (isPublic(media)) return address;
  const expires = nextExpiry(ctx);
  return `${address}?expires=${expires}&signature=${signatureOf(ctx, media.id, expires)}`;
}

/** Works in a plain player, for anyone who has it: give it only to those who may hear the audio. */
export const audioUrlOf = (ctx: Context, media: Addressable) => addressOf(ctx, media, fileNameOf(media));

/** Null until audio that plays everywhere exists. */
export function previewUrlOf(ctx: Context, media: MediaRow): string | null {
  if (!media.needsPreview) return audioUrlOf(ctx, media);
  return media.previewBytes === null ? null : addressOf(ctx, media, previewNameOf(media));
}

/** Whether this server made the address. It may have expired since. */
export const isSignedFor = (ctx: Context, id: string, { expires = 0, signature = '' }: Signed) =>
  isSameSecret(signature, signatureOf(ctx, id, expires));
