import { z } from 'zod';
import { LIMITS } from '../limits';
import { plainTyping } from '../text';
import { idSchema, instantSchema, line } from './common';

export const THEMES = ['light', 'dark', 'system'] as const;

/** An email is copied as `Name <email>` from a mail app, with `mailto:` from a page, or with a sentence's last stop. */
const emailIn = (text: string) => plainTyping(text).replace(/^[^@<]*<|^mailto:|>?[.,;]?$/g, '');

export const emailSchema = z.string().overwrite(emailIn).max(254).pipe(z.email());

const localeSchema = line(35);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the user gives one. */
  displayName: z.string(),
  plan: z.enum(['free', 'pro']),
  proExpiresAt: instantSchema.nullable(),
  theme: z.enum(THEMES),
  locale: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const userChangeSchema = z
  .object({ displayName: line(LIMITS.displayName), theme: z.enum(THEMES), locale: localeSchema })
  .partial();
export type UserChange = z.infer<typeof userChangeSchema>;

/** The account's own email, typed to confirm. */
export const accountDeletionSchema = z.object({ email: emailSchema });

export const codeRequestSchema = z.object({ email: emailSchema, locale: localeSchema.optional() });

export const signInSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => plainTyping(code).replace(/[ .।-]/g, ''))
    .regex(/^\d{6}$/, 'The code has six digits.'),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
