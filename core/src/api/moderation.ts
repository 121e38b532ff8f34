import { z } from 'zod';
import { userSchema } from './accounts';
import { idSchema } from './common';

/** All that one user is ever told of another. */
export const personSchema = userSchema.pick({ id: true, displayName: true });
export type Person = z.infer<typeof personSchema>;

export const REPORT_KINDS = ['comment', 'message', 'episode', 'show'] as const;

export const REPORT_REASONS = ['spam', 'harassment', 'hate', 'sexual', 'violence', 'copyright', 'other'] as const;

export const reportSubjectSchema = z.object({ kind: z.enum(REPORT_KINDS), subjectId: idSchema });
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportSchema = reportSubjectSchema.extend({ reason: z.enum(REPORT_REASONS) });
export type Report = z.infer<typeof reportSchema>;
