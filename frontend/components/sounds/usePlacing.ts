import { isVoice, type Arrangement } from '@mynah/core/arrangement/segment';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { allSources } from '@/services/drafts/sources';
import { addClip } from '@/services/sounds/adding';
import type { Clip } from '@/services/sounds/clips';
import { usualPlacement, type Levels, type Placement } from '@/services/sounds/placement';
import { forgetSoundView } from '@/stores/sound-views';
import type { Auditioning } from './useAudition';

export interface Destination {
  episodeId: string;
  /** Asked when it is needed, so that a moving playhead renders nothing. */
  playheadMs: () => number;
  /** The segment whose sound is to be swapped for the chosen one. */
  swapId?: string;
  /** Closes the picker once a sound or a theme has gone into the episode. Without it the picker stays as it is. */
  onPlaced?: () => void;
}

/** Tries a clip where it would go in the episode, and puts it there. */
export function usePlacing(
  destination: Destination & { viewKey: string },
  segments: Arrangement,
  auditioning: Auditioning,
) {
  const { episodeId, playheadMs, swapId, viewKey, onPlaced } = destination;
  const { hear: audition, preview } = auditioning;
  const [wantsVoice, setWantsVoice] = useState(false);
  const hasVoice = segments.some(isVoice);
  const underVoice = wantsVoice && hasVoice;

  const placementOf = useCallback(
    (clip: Clip) => usualPlacement(clip, segments, playheadMs(), swapId),
    [segments, playheadMs, swapId],
  );

  const hear = useCallback(
    (clip: Clip, withVoice = underVoice) => {
      const setting = { segments, sources: allSources(), placement: placementOf(clip), playheadMs: playheadMs() };
      Keyboard.dismiss();
      setWantsVoice(withVoice);
      audition(clip, withVoice ? setting : undefined);
    },
    [underVoice, segments, placementOf, playheadMs, audition],
  );

  const finish = useCallback(() => {
    preview.pause();
    if (!onPlaced) return;
    onPlaced();
    forgetSoundView(viewKey);
  }, [preview, onPlaced, viewKey]);

  const add = useCallback(
    (clip: Clip, placement?: Placement, levels?: Partial<Levels>) => {
      if (addClip(episodeId, clip, placement ?? placementOf(clip), levels)) finish();
    },
    [episodeId, placementOf, finish],
  );

  return { hasVoice, underVoice, placementOf, hear, add, finish };
}

export type Placing = ReturnType<typeof usePlacing>;
