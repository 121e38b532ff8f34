import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** In a browser, takes the keyboard into the pane when a segment opens there, and back to its card afterwards. */
export function usePaneFocus(segmentId: string | undefined) {
  const pane = useRef<View>(null);
  useEffect(() => {
    if (!segmentId || Platform.OS !== 'web') return;
    const opener = document.activeElement as HTMLElement | null;
    const region = pane.current;
    region?.focus();
    return () => {
      if (([document.body, region] as unknown[]).includes(document.activeElement))
        opener?.focus({ preventScroll: true });
    };
  }, [segmentId]);
  return pane;
}
