import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useProgressMs } from '@/hooks/usePlayer';

export function HeardBar({ episode, height }: { episode: PlayableEpisode; height?: number }) {
  const { t } = useTranslation();
  const share = useProgressMs(episode.id) / (episode.durationSec * 1000);
  return <ProgressBar label={t('player.heard')} value={share} height={height} />;
}
