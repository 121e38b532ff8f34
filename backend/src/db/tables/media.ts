import type { Media, UploadMetadata } from '@mynah/core/api/media';
import type { Chapter } from '@mynah/core/arrangement/chapters';
import type { Stretch } from '@mynah/core/audio/stretch';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

/** One stored file. A row that any foreign key points at is never cleaned up. */
interface MediaTable {
  id: string;
  /** A `clip` is library audio, which is public. A `cleaned` is the noise-reduced copy of an upload. */
  kind: UploadMetadata['kind'] | 'clip' | 'cleaned' | 'merge';
  ownerId: string | null;
  status: Media['status'];
  reason: string | null;
  reasonCode: string | null;
  bytes: number;
  contentType: Generated<string>;
  extension: Generated<string>;
  durationMs: Generated<number>;
  lufs: number | null;
  peakDb: Generated<number>;
  levels: Generated<string>;
  peaks: Generated<string>;
  /** A few dozen peaks, for lists. */
  waveform: Generated<string>;
  loopPoints: Stretch | null;
  barMs: number | null;
  needsPreview: Generated<boolean>;
  previewBytes: number | null;
  cleanedId: string | null;
  /** Of a `merge`. */
  chapters: JSONColumnType<Chapter[] | null, string | undefined>;
  /** For a part: the take that it is being joined into, and its place there. */
  wholeId: string | null;
  partNumber: number | null;
  /** Bundled with some release of the app, which may place it in a draft at any time. */
  permanent: Generated<boolean>;
  /** Null while the last clean-up found it in use. */
  unusedSince: Generated<Date | null>;
}

/** Without the readings, which run to a megabyte for a long take. */
export type MediaRow = Omit<
  Selectable<MediaTable>,
  'levels' | 'peaks' | 'chapters' | 'wholeId' | 'partNumber' | 'permanent' | 'unusedSince'
>;

interface UploadLocksTable {
  mediaId: string;
  holder: string;
  /** Another request is waiting, so the holder should let go. */
  wanted: boolean;
  expiresAt: Date;
}

export interface MediaTables {
  media: MediaTable;
  uploadLocks: UploadLocksTable;
}
