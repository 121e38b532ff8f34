import type { Arrangement } from '@mynah/core/arrangement/segment';
import { useCallback, useState } from 'react';
import { useIsDesktop } from '@/hooks/useIsDesktop';

export interface Opened {
  id: string;
  /** Sounds is open over the editor, to choose another sound for this segment. */
  swapping?: boolean;
}

/** What is open beside the cards, or over them on a phone. A desktop starts with Sounds. */
export function usePane(segments: Arrangement) {
  const desktop = useIsDesktop();
  const [opened, setOpened] = useState<Opened>();
  const [soundsOpen = desktop, setSoundsOpen] = useState<boolean>();
  const segment = segments.find(({ id }) => id === opened?.id);
  // Undo, or another device, can take away the segment that is being edited.
  if (opened && !segment) setOpened(undefined);

  /** Goes back by one: from a swap to its editor, and from an editor to whatever was there. */
  const close = useCallback(() => {
    if (!opened) setSoundsOpen(false);
    setOpened(opened?.swapping ? { id: opened.id } : undefined);
  }, [opened]);

  const browsing = soundsOpen ? 'sounds' : undefined;
  const editing = opened?.swapping ? 'swap' : 'editor';
  return {
    shows: segment ? editing : browsing,
    segment,
    setOpened,
    openSounds: () => {
      setOpened(undefined);
      setSoundsOpen(true);
    },
    close,
  } as const;
}
