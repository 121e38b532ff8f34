import { toEpisodeMs, toSourceMs, type Slot } from '@mynah/core/arrangement/timeline';
import type { Stretch } from '@mynah/core/audio/stretch';
import { useState } from 'react';
import { usePreviewState } from '@/hooks/usePreview';
import { useStudio } from '../studio-context';

/** Less than this before the end, Play starts over. */
const NEAR_END_MS = 100;

/**
 * The preview's playhead, as a position in one segment's source. Once placed by hand it stays on its word through
 * edits, and can rest on a part that is cropped away, until the preview moves again.
 */
export function useCursor(slot: Slot) {
  const { preview } = useStudio();
  const playing = usePreviewState(preview, ({ status }) => status !== 'paused');
  const [placed, setPlaced] = useState<{ sourceMs: number; positionMs: number }>();
  const sourceMsAt = (positionMs: number) =>
    positionMs === placed?.positionMs ? placed.sourceMs : toSourceMs(slot, positionMs);
  const read = () => sourceMsAt(preview.positionMs);

  return {
    playing,
    sourceMsAt,
    read,
    moveTo: (sourceMs: number) => {
      preview.pause();
      preview.seek(toEpisodeMs(slot, sourceMs));
      setPlaced({ sourceMs, positionMs: preview.positionMs });
    },
    /** Plays from the cursor to the end of a stretch of the source, or from `againMs` if it is already there. */
    toggle: ({ startMs, endMs }: Stretch, againMs = startMs) => {
      if (playing) return preview.pause();
      const fromMs = [read(), againMs].find((ms) => ms < endMs - NEAR_END_MS) ?? startMs;
      preview.play(toEpisodeMs(slot, fromMs), toEpisodeMs(slot, endMs));
    },
  };
}

export type Cursor = ReturnType<typeof useCursor>;
