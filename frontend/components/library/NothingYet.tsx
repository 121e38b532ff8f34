import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

/** An empty state that leads to Home. */
export function NothingYet(props: Omit<ComponentProps<typeof EmptyState>, 'action'>) {
  const { t } = useTranslation();
  const browse = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));
  return <EmptyState {...props} action={{ label: t('catalog.browse'), onPress: browse }} />;
}
