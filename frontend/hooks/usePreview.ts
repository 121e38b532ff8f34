import type { MixPlan } from '@mynah/core/mix/plan';
import { onlineManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';
import { output } from '@/services/preview/output';
import { Preview, type PreviewState } from '@/services/preview/preview';
import { audioUriOf, keepClipAudio } from '@/services/sounds/clip-audio';
import { toastError } from '@/stores/toast';

const onUnplayable = () => toastError({ code: onlineManager.isOnline() ? 'unplayable' : 'unplayable_offline' });

/** A preview that stops when its screen is left. The caller gives it its plans. */
export function useBarePreview() {
  const [preview] = useState(() => new Preview({ output, uriOf: audioUriOf, onUnplayable }));
  useFocusEffect(useCallback(() => preview.pause, [preview]));
  useEffect(() => {
    // A phone stops the timers of an app in the background, and expo-audio restarts paused players on its return.
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background' && Platform.OS !== 'web') preview.release();
    });
    return () => {
      watching.remove();
      preview.release();
    };
  }, [preview]);
  return preview;
}

/** The preview of an episode or a part of one. It follows the plan as it changes, also while it plays. */
export function usePreview(plan: MixPlan) {
  const preview = useBarePreview();
  const sourceIds = useMemo(() => [...new Set(plan.cues.map((cue) => cue.sourceId))].sort().join(), [plan]);
  useEffect(() => preview.setPlan(plan), [preview, plan]);
  useEffect(() => keepClipAudio(sourceIds.split(',')), [sourceIds]);
  return preview;
}

/** Renders again only when the selected value changes. The position does some 30 times a second. */
export const usePreviewState = <Value>(preview: Preview, select: (state: PreviewState) => Value) =>
  useStore(preview.store, select);
