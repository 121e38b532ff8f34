import { coverAt } from '@mynah/core/covers';
import { KEPT_COVER_SIZE, useKeptCovers } from '@/stores/downloads';
import { useOnline } from './useOnline';

/** Where to draw a cover from: the copy that came with a download, unless a sharper one is wanted and can be had. */
export function useCoverSource(url: string | undefined, pixels: number) {
  const kept = useKeptCovers((covers) => url && covers[url]);
  const online = useOnline();
  if (kept && (pixels <= KEPT_COVER_SIZE || !online)) return kept;
  return url && coverAt(url, pixels);
}
