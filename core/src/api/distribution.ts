import { z } from 'zod';
import { idSchema, instantSchema, line } from './common';
import { addressIn, isAddress } from './web-addresses';

/** Share buttons add these to say who shared. */
const TRACKING = /^(si|uo|igsh|fbclid|utm_\w+)$/;

function withoutTracking(address: string): string {
  const url = new URL(address);
  for (const name of [...url.searchParams.keys()]) if (TRACKING.test(name)) url.searchParams.delete(name);
  return url.href;
}

const pastedLinkSchema = line(1000)
  .overwrite((text) => text && addressIn(text))
  .refine(isAddress, 'Give a web address, such as https://example.com/my-show.')
  .transform(withoutTracking);

export const newLinkSchema = z.object({ url: pastedLinkSchema });

const statusSchema = z.enum(['not_submitted', 'submitted', 'live', 'rejected']);
export type DistributionStatus = z.infer<typeof statusSchema>;

/** A `listingUrl` goes only with `live`, and an empty one removes the link. */
export const markSchema = z.object({
  status: statusSchema,
  listingUrl: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(pastedLinkSchema.nullable())
    .nullish(),
});
export type Mark = z.infer<typeof markSchema>;

const colorSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => text.replace(/^#?(\w)(\w)(\w)$/, '$1$1$2$2$3$3').replace(/^(?=\w)/, '#'))
  .regex(/^#[0-9a-f]{6}$/, 'Give a colour such as #10b981.');

export const playerColorsSchema = z.object({ background: colorSchema, accent: colorSchema });
export type PlayerColors = z.infer<typeof playerColorsSchema>;

const distributionSchema = z.object({
  id: idSchema,
  podcastId: idSchema,
  platform: z.string(),
  name: z.string(),
  status: statusSchema,
  listingUrl: z.string().nullable(),
  updatedAt: instantSchema,
  /** Mynah calls the platform's `api`, or lists the show in a partner's `catalog`, or the creator fills in a `form`. */
  method: z.enum(['api', 'catalog', 'form']),
  formUrl: z.string().nullable(),
  mailsOwner: z.boolean(),
  /** A call that has not got through yet, or was given up. */
  delivery: z.enum(['sending', 'failed']).nullable(),
  /** The platform's own words, when it refused the call. */
  reason: z.string().nullable(),
});
export type Distribution = z.infer<typeof distributionSchema>;

const linkSchema = z.object({ id: idSchema, name: z.string(), url: z.string() });
export type ShowLink = z.infer<typeof linkSchema>;

/** Everywhere that a podcast is, or can be put. */
export const reachSchema = z.object({
  platforms: distributionSchema.array(),
  links: linkSchema.array(),
  micrositeUrl: z.string(),
  /** Its latest episodes. Add `/episodes/:id` for one of them. */
  embedUrl: z.string(),
  /** Null unless the embedded player is using them. */
  playerColors: playerColorsSchema.nullable(),
});
export type Reach = z.infer<typeof reachSchema>;
