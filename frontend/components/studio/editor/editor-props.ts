import type { Arrangement, Segment } from '@mynah/core/arrangement/segment';
import type { Sources } from '@mynah/core/audio/source';

export interface EditorProps<Edited extends Segment = Segment> {
  segment: Edited;
  segments: Arrangement;
  sources: Sources;
  onClose: () => void;
}
