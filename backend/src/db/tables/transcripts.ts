import type { AiFailure, AiTask } from '@mynah/core/api/ai';
import type { TranscriptLine } from '@mynah/core/api/transcripts';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { Digest } from '../../ai/digest';

interface Words {
  episodeId: string;
  /** The merge that they were heard in. It is no foreign key, which would keep a replaced merge in the store. */
  audioId: string;
  language: string;
  lines: JSONColumnType<TranscriptLine[], string | undefined>;
}

/** A trigger keeps an episode's `transcriptId` on the saved transcript of its audio, or on none. */
interface TranscriptsTable extends Words {
  id: string;
  saved: Generated<boolean>;
  createdAt: Date;
}

/** A transcript in the making, shared by the runs that wait for it. After a failure or a cancel, the next run resumes it. */
interface TranscriptionsTable extends Words {
  id: Generated<string>;
  heardMs: Generated<number>;
  /** Of the current piece. */
  starts: Generated<number>;
}
export type TranscriptionRow = Selectable<TranscriptionsTable>;

/** The last run of each task for an episode. Its jobs stop when the row goes. */
interface AiRunsTable {
  id: Generated<string>;
  episodeId: string;
  task: AiTask;
  stage: 'transcribing' | 'writing' | 'done' | 'error';
  language: string;
  progress: Generated<number>;
  /** Of the current piece of writing. */
  starts: Generated<number>;
  reasonCode: AiFailure | null;
  digest: JSONColumnType<Digest | null, string | undefined, string | null>;
  notes: string | null;
}
export type AiRunRow = Selectable<AiRunsTable>;

export interface TranscriptTables {
  transcripts: TranscriptsTable;
  transcriptions: TranscriptionsTable;
  aiRuns: AiRunsTable;
}
