import { isBed, isLayer } from '@mynah/core/arrangement/segment';
import { BedEditor } from './BedEditor';
import type { EditorProps } from './editor-props';
import { LayerEditor } from './LayerEditor';
import { SegmentEditor } from './SegmentEditor';

/** The editor that fits a segment: a card's, a layer's or a bed's. */
export function Editor({ segment, ...props }: EditorProps) {
  if (isBed(segment)) return <BedEditor segment={segment} {...props} />;
  if (isLayer(segment)) return <LayerEditor segment={segment} {...props} />;
  return <SegmentEditor segment={segment} {...props} />;
}
