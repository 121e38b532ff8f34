import type { Podcast } from '@mynah/core/api/podcasts';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useStudioCode } from '@/components/studio/on-demand';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useLocalEpisodes } from '@/hooks/useLocalEpisodes';
import { useStartEpisode } from '@/hooks/useStartEpisode';
import { episodeCountOf } from './episode-count';

/** Starts a draft under a working title, and goes straight into its Studio. */
export function NewEpisodeButton({ podcast, ...look }: { podcast: Podcast } & Pick<ButtonProps, 'variant' | 'style'>) {
  const { t } = useTranslation();
  const create = useStartEpisode(podcast.id);
  useStudioCode();
  const number = episodeCountOf(podcast) + useLocalEpisodes(podcast.id).length + 1;

  function start() {
    create.mutate(t('podcast.workingTitle', { number }), { onSuccess: (id) => router.push(`/studio/${id}`) });
  }

  return <Button label={t('podcast.newEpisode')} icon={Mic} loading={create.isPending} onPress={start} {...look} />;
}
