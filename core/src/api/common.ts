import { z } from 'zod';
import { withoutInvisibles } from '../text';

export const API_BASE = '/api/v1';

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const instantSchema = z.iso.datetime({ offset: true });

/** `code` is stable and the app translates it; `message` is one English sentence that names the cause. */
export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export const pageQuerySchema = z.object({ page: z.coerce.number().int().min(1).max(100_000).default(1) });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextPage: z.int().nullable() });

export interface Page<Item> {
  items: Item[];
  nextPage: number | null;
}

/**
 * Control characters and halves of a character arrive by pasting, and neither XML nor PostgreSQL can hold them. Text
 * in which nothing can be seen is empty.
 */
function tidy(text: string): string {
  const storable = text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\uFEFF\uFFFE\uFFFF]/gu, '');
  return withoutInvisibles(storable).trim() && storable.normalize('NFC').trim();
}

/** Typed or pasted text that may have several lines. */
export const paragraphs = (longest: number) => z.string().overwrite(tidy).max(longest);

/** Typed or pasted text of one line. */
export const lineOrEmpty = (longest: number) =>
  z
    .string()
    .overwrite((text) => tidy(text).replace(/\s+/g, ' '))
    .max(longest);

export const line = (longest: number) => lineOrEmpty(longest).min(1);
