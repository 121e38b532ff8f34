import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

/**
 * The Studio and its gesture libraries are a large part of the app, which a listener never needs. What leads to the
 * Studio calls this ahead of time, so that it opens at once, and also once the connection has gone.
 */
export const useStudioCode = () =>
  useQuery({
    queryKey: ['code', 'studio'],
    queryFn: () => import('./StudioScreen'),
    staleTime: 'static',
    networkMode: 'offlineFirst',
    retry: 1,
    structuralSharing: false,
    meta: { persist: false },
  });

export function StudioScreen({ episodeId }: { episodeId: string }) {
  const { t } = useTranslation();
  const code = useStudioCode();
  if (code.data) return <code.data.StudioScreen episodeId={episodeId} />;
  return (
    <Screen title={t('studio.title')} back="/create">
      <QueryView query={code}>{() => null}</QueryView>
    </Screen>
  );
}
