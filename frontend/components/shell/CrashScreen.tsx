import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useColors } from '@/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const backgroundColor = useColors().page;
  const client = useQueryClient();

  function startAgain() {
    // A kept reply may be the cause, and would be drawn again before a new one was asked for.
    if (onlineManager.isOnline()) client.removeQueries();
    void retry();
  }

  return (
    <View role="alert" style={{ flex: 1, backgroundColor }}>
      <EmptyState
        icon={TriangleAlert}
        color="danger"
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
        action={{ label: t('common.retry'), onPress: startAgain }}
      />
    </View>
  );
}
