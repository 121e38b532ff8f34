import type { Context } from '../../context';
import type { MediaRow } from '../../db/tables/media';
import { HOUR, SECOND } from '../../time';
import { isSameSecret, keyedHash } from '../secrets';

/** An address stays the same for this long, so that players can cache it, and works for as long again. */
const STABLE_MS = 6 * HOUR;

export interface Signed {
  /** In seconds since 1970. */
  expires?: number;
  signature?: string;
  /** Whom the address of someone else's audio was given to. It works only while they may still reach that audio. */
  holder?: string;
}

type Addressable = Pick<MediaRow, 'id' | 'kind' | 'extension'> & Partial<Pick<MediaRow, 'ownerId'>>;

export const isPublic = ({ kind }: Addressable) => kind === 'clip';

export const fileNameOf = ({ id, extension }: Addressable) => `${id}.${extension}`;

export const previewNameOf = ({ id }: Addressable) => `${id}.preview.mp3`;

const signatureOf = (ctx: Context, id: string, expires: number, holder = '') =>
  keyedHash(ctx, 'audio', id, expires, holder);

/** When an address made now ends, in seconds since 1970. */
export const nextExpiry = (ctx: Context) => ((Math.floor(ctx.now().getTime() / STABLE_MS) + 2) * STABLE_MS) / SECOND;

function addressOf(ctx: Context, media: Addressable, name: string, userId?: string): string {
  const address = `${ctx.settings.publicUrl}/audio/${name}`;
  if (isPublic(media)) return address;
  const expires = nextExpiry(ctx);
  const holder = userId === media.ownerId ? undefined : userId;
  const signed = `${address}?expires=${expires}&signature=${signatureOf(ctx, media.id, expires, holder)}`;
  return holder ? `${signed}&holder=${holder}` : signed;
}

/**
 * Works in a plain player, for anyone who has it: give it only to those who may hear the audio. Name the user
 * it is for, unless they can never lose it.
 */
export const audioUrlOf = (ctx: Context, media: Addressable, userId?: string) =>
  addressOf(ctx, media, fileNameOf(media), userId);

/** Null until audio that plays everywhere exists. */
export function previewUrlOf(ctx: Context, media: MediaRow, userId?: string): string | null {
  if (!media.needsPreview) return audioUrlOf(ctx, media, userId);
  return media.previewBytes === null ? null : addressOf(ctx, media, previewNameOf(media), userId);
}

/** Whether this server made the address. It may have expired since. */
export const isSignedFor = (ctx: Context, id: string, { expires = 0, signature = '', holder }: Signed) =>
  isSameSecret(signature, signatureOf(ctx, id, expires, holder));
