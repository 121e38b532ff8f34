import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/services/api/api-error';
import type { ButtonProps } from './Button';
import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

interface Props<Data> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { data: Data | undefined; refetch: () => unknown };
  skeleton?: ReactNode;
  offlineAction?: ButtonProps;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, even if old, or else its loading, offline or error state. */
export function QueryView<Data>({ query, skeleton = <SkeletonRows />, offlineAction, children }: Props<Data>) {
  const { t } = useTranslation();
  const { data, error, fetchStatus } = query;
  if (data !== undefined && !isGone(error)) return children(data);
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        color="effects"
        title={t('common.offline')}
        message={t('common.offlineMessage')}
        action={offlineAction}
      />
    );
  }
  if (error && fetchStatus === 'idle') return <ErrorState error={error} onRetry={() => void query.refetch()} />;
  return skeleton;
}
