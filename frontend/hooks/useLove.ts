import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { useQuery } from '@tanstack/react-query';
import { lovesApi } from '@/services/api/social';
import { withAccount } from '@/services/sign-in';
import { socialKeys } from '@/services/social/keys';
import { queueAction } from '@/stores/outbox';
import { useWaiting } from './useUnsent';

/** An episode's love as it will be once the outbox is empty. */
export function useLove({ id, loveCount }: Pick<PlayableEpisode, 'id' | 'loveCount'>) {
  const { data } = useQuery({ queryKey: socialKeys.love(id), queryFn: () => lovesApi.get(id) });
  const saved = data ?? { loved: false, loveCount };
  const { loved } = useWaiting('love').find(({ episodeId }) => episodeId === id) ?? saved;
  return {
    loved,
    loveCount: saved.loveCount + Number(loved) - Number(saved.loved),
    toggle: () => withAccount(() => void queueAction('love', id, { episodeId: id, loved: !loved })),
  };
}
