import { useCallback, useEffect, useState } from 'react';
import { useBarePreview, usePreviewState } from '@/hooks/usePreview';
import { auditionOf, turnedTo, type Audition, type Setting } from '@/services/sounds/audition';
import type { Clip } from '@/services/sounds/clips';
import type { Line } from '@/services/sounds/listing';

function findClip(lines: readonly Line[], clipId: string) {
  for (const entry of lines) {
    if ('heading' in entry) continue;
    const clip = entry.clips.find(({ id }) => id === clipId);
    if (clip) return { entry, clip };
  }
}

/** The clip that is being tried, and its controls. It stops when it leaves the list, as its pause button does. */
export function useAudition(lines: readonly Line[]) {
  const preview = useBarePreview();
  const status = usePreviewState(preview, (state) => state.status);
  const [latest, setLatest] = useState<Audition>();
  const listed = latest && findClip(lines, latest.clip.id);
  const tried = listed && { ...listed, audition: latest };
  const isListed = listed !== undefined;

  useEffect(() => {
    if (!isListed) preview.pause();
  }, [isListed, preview]);

  const start = useCallback(
    (audition: Audition, fromMs = audition.startMs) => {
      setLatest(audition);
      preview.pause();
      preview.setPlan(audition.plan);
      preview.play(fromMs, audition.endMs);
    },
    [preview],
  );

  const hear = useCallback((clip: Clip, setting?: Setting) => start(auditionOf(clip, setting)), [start]);

  function toggle() {
    if (!tried || status !== 'paused') return preview.pause();
    const { startMs, endMs } = tried.audition;
    preview.play(preview.positionMs < endMs ? preview.positionMs : startMs, endMs);
  }

  function seek(clipMs: number) {
    if (!tried) return;
    const turned = turnedTo(tried.audition, preview.positionMs, clipMs);
    start(turned, turned.fromMs);
  }

  return { preview, status, tried, hear, toggle, seek };
}

export type Auditioning = ReturnType<typeof useAudition>;
