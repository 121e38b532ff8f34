import type { Cut } from '@mynah/core/arrangement/segment';
import type { PackClip } from '@mynah/core/library/pack';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface PacksTable {
  name: string;
  /** Where packs share a clip's id, the highest wins. */
  rank: number;
  /** Changes whenever any of its clips does. */
  digest: string;
}

interface ClipsTable {
  pack: string;
  id: string;
  position: number;
  mediaId: string;
  details: JSONColumnType<Omit<PackClip, 'file'>>;
}

interface SavedSoundsTable {
  id: Generated<string>;
  ownerId: string;
  mediaId: string;
  name: string;
  kind: PackClip['kind'];
  trimStartMs: number;
  trimEndMs: number;
  cuts: JSONColumnType<Cut[]>;
  createdAt: Date;
}
export type SavedSoundRow = Selectable<SavedSoundsTable>;

export interface LibraryTables {
  packs: PacksTable;
  clips: ClipsTable;
  savedSounds: SavedSoundsTable;
}
