import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.notFound')} back="/">
      <EmptyState
        icon={Compass}
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
        action={{ label: t('shell.toStart'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
