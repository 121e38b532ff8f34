import type { Arrangement, Segment } from '@mynah/core/arrangement/segment';
import { createContext, use } from 'react';
import type { Preview } from '@/services/preview/preview';

export type Edit = (segments: Arrangement) => Segment[];

/** What every part of the Studio can do. It stays the same object, so reading it never causes a render. */
export interface Studio {
  episodeId: string;
  preview: Preview;
  /** False if the edit was refused, which the creator has then been told. `done` is shown with an Undo button. */
  edit: (change: Edit, done?: string) => boolean;
  /** Throws a refusal instead, for a field that shows it in place. A run of nudges to one field is one undo. */
  editField: (change: Edit, field: string) => void;
  remove: (segment: Segment) => void;
  openEditor: (segmentId: string) => void;
  openSwap: (segmentId: string) => void;
}

export const StudioContext = createContext<Studio | null>(null);

export const useStudio = () => use(StudioContext)!;
