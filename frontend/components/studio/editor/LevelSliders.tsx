import type { Segment } from '@mynah/core/arrangement/segment';
import { adjust } from '@mynah/core/arrangement/settings';
import { useStudio } from '../studio-context';
import { LevelRows } from './LevelRows';

export function LevelSliders({ segment, roomMs }: { segment: Segment; roomMs?: number }) {
  const { edit } = useStudio();
  return (
    <LevelRows levels={segment} roomMs={roomMs} onChange={(change) => edit((all) => adjust(all, segment.id, change))} />
  );
}
