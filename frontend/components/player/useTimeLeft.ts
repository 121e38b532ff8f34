import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { useTranslation } from 'react-i18next';
import { useListening } from '@/stores/listening';
import { formatDuration } from '@/utils/format';

/** An episode's length, what is left of it, or that it has been played. */
export function useTimeLeft({ id, durationSec }: PlayableEpisode) {
  const { t } = useTranslation();
  const position = useListening(({ positions }) => positions[id]);
  if (position === 'finished') return { text: t('player.played'), isFinished: true };
  const time = formatDuration(durationSec * 1000 - (position ?? 0));
  return { text: position ? t('player.left', { time }) : time, isFinished: false };
}
