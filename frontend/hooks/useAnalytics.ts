import type { AnalyticsQuery } from '@mynah/core/api/analytics';
import type { Podcast } from '@mynah/core/api/podcasts';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { analyticsApi } from '@/services/api/analytics';
import { files } from '@/services/files';
import { useOnline } from './useOnline';

export type Period = Partial<Pick<AnalyticsQuery, 'range' | 'from' | 'to'>>;

/** A podcast's or an episode's figures in the device's time zone, and the export of the same. */
export function useAnalytics({ id, plan }: Podcast, episode: string | undefined, period: Period) {
  const { language } = useTranslation().i18n;
  const online = useOnline();
  const asked = { ...period, podcast: id, episode, language, timeZone: getCalendars()[0]?.timeZone ?? undefined };
  const query = useQuery({
    queryKey: ['analytics', plan, asked],
    queryFn: () => analyticsApi.get(asked),
    placeholderData: online ? keepPreviousData : undefined,
  });
  const csv = useMutation({
    async mutationFn() {
      const { url, fileName } = await analyticsApi.csvLink(asked);
      await files.saveAs(url, fileName);
    },
  });
  return { query, csv };
}

export const useAiredEpisodes = (podcastId: string) =>
  useQuery({ queryKey: ['analytics', 'episodes', podcastId], queryFn: () => analyticsApi.episodes(podcastId) });
