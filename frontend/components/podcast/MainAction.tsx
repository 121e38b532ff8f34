import { can } from '@mynah/core/roles';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { NewEpisodeButton } from './NewEpisodeButton';

/** New episode or, for someone who may not edit, Analytics. */
export function MainAction({ podcast, ...look }: ComponentProps<typeof NewEpisodeButton>) {
  const { t } = useTranslation();
  if (can(podcast.role, 'edit')) return <NewEpisodeButton podcast={podcast} {...look} />;
  const open = () => router.push(`/podcasts/${podcast.id}/analytics`);
  return <Button label={t('analytics.title')} icon={ChartColumn} onPress={open} {...look} />;
}
