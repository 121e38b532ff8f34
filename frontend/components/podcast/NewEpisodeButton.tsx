import type { Podcast } from '@mynah/core/api/podcasts';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useCreateEpisode } from '@/hooks/useEpisodes';

/** Starts a draft under a working title, and goes straight into its Studio. */
export function NewEpisodeButton({ podcast, ...look }: { podcast: Podcast } & Pick<ButtonProps, 'variant' | 'style'>) {
  const { t } = useTranslation();
  const create = useCreateEpisode(podcast.id);
  // A press after a lost reply repeats the same id, and so makes no second draft.
  const id = useRef<string>(undefined);

  function start() {
    id.current ??= randomUUID();
    const title = t('podcast.workingTitle', { number: podcast.publishedCount + podcast.draftCount + 1 });
    create.mutate(
      { id: id.current, title },
      {
        onSuccess(episode) {
          id.current = undefined;
          router.push(`/studio/${episode.id}`);
        },
      },
    );
  }

  return <Button label={t('podcast.newEpisode')} icon={Mic} loading={create.isPending} onPress={start} {...look} />;
}
