import { Layer, type LayerProps } from './Layer';
import { Overlays } from './Overlays';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Rises from the bottom on a phone, and is a centred dialog on a desktop. Its children exist only while it is open. */
export function Sheet({ open, onClosed, ...panel }: LayerProps & SheetPanelProps) {
  return (
    <Layer title={panel.title} open={open} onClose={panel.onClose} onClosed={onClosed}>
      <SheetPanel {...panel} />
      <Overlays />
    </Layer>
  );
}
