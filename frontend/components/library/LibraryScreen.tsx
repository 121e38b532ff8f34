import { router } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '@/components/catalog/TopBar';
import { DownloadList } from '@/components/downloads/DownloadList';
import { PlaylistList } from '@/components/playlists/PlaylistList';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useFreshCatalog } from '@/hooks/useCatalog';
import { useOnline } from '@/hooks/useOnline';
import { openSignIn } from '@/services/sign-in';
import { useUser } from '@/stores/session';
import { SubscriptionList } from './SubscriptionList';

const TABS = [
  { value: 'subscriptions', label: 'library.subscriptions', List: SubscriptionList },
  { value: 'playlists', label: 'playlists.title', List: PlaylistList },
  { value: 'downloads', label: 'downloads.title', List: DownloadList },
] as const;

function Lists({ linked }: { linked?: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  // The bar leads here with no tab in the address, and the last one should still be open.
  const [last, setLast] = useState(online ? 'subscriptions' : 'downloads');
  if (linked && linked !== last) setLast(linked);
  const { value, List } = TABS.find((tab) => tab.value === last) ?? TABS[0];
  return (
    <>
      <TopBar>
        <Segmented
          tabs
          label={t('library.title')}
          options={TABS.map((tab) => ({ value: tab.value, label: t(tab.label) }))}
          value={value}
          onChange={(tab) => router.setParams({ tab })}
        />
      </TopBar>
      <List />
    </>
  );
}

export function LibraryScreen({ tab }: { tab?: string }) {
  const { t } = useTranslation();
  const user = useUser();
  useFreshCatalog();
  return (
    <Screen title={t('library.title')} actions={<SettingsButton />} scroll={!user}>
      {user ? (
        <Lists key={user.id} linked={tab} />
      ) : (
        <EmptyState
          icon={LibraryBig}
          title={t('library.guestTitle')}
          message={t('library.guestMessage')}
          action={{ label: t('account.signIn'), onPress: openSignIn }}
        />
      )}
    </Screen>
  );
}
