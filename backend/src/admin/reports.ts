import { REPORT_KINDS, reportSubjectSchema } from '@mynah/core/api/moderation';
import { OperatorError } from '../errors';
import { closeReports, listReported } from '../services/social/reports';
import { takeDown } from '../services/social/takedowns';
import type { Command } from './command';

function subjectOf(kind: string, subjectId: string) {
  const { data } = reportSubjectSchema.safeParse({ kind, subjectId });
  if (!data) throw new OperatorError(`Give a kind (${REPORT_KINDS.join(', ')}) and an id, as "reports" lists them.`);
  return data;
}

export const reports: Command = {
  takes: [],
  summary: 'Lists what users have reported, the most reported first.',
  async run(ctx) {
    const entries = (await listReported(ctx)).map(({ kind, subjectId, author, count, reasons, since, excerpt }) =>
      [
        `${kind} ${subjectId}`,
        `  By ${author}. Reports: ${count} (${reasons}), since ${since.toISOString()}.`,
        // Quoted, so that a user's line breaks cannot pass for another entry.
        `  ${JSON.stringify(excerpt)}`,
      ].join('\n'),
    );
    return entries.join('\n\n') || 'There are no reports.';
  },
};

export const takeDownContent: Command = {
  takes: ['<kind>', '<id>'],
  summary: 'Removes a comment, message, episode or show for good.',
  run: async (ctx, kind, id) => `The ${kind} is down. Reports closed: ${await takeDown(ctx, subjectOf(kind, id))}.`,
};

export const dismissReports: Command = {
  takes: ['<kind>', '<id>'],
  summary: 'Closes the reports of something, and leaves it up.',
  run: async (ctx, kind, id) => `Reports closed: ${await closeReports(ctx, subjectOf(kind, id))}.`,
};
