import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/Button';
import { useUser } from '@/stores/session';

/** What Home offers when it has nothing to show offline. A guest has no downloads. */
export function useWayToDownloads(): ButtonProps | undefined {
  const { t } = useTranslation();
  const user = useUser();
  return user ? { label: t('downloads.goTo'), onPress: () => router.navigate('/library?tab=downloads') } : undefined;
}
