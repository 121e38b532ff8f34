import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFreshInView } from '@/hooks/useFreshInView';
import { podcastKeys, useMyPodcasts } from '@/hooks/usePodcasts';
import { withAccount } from '@/services/sign-in';
import { useUser } from '@/stores/session';
import { Dashboard } from './Dashboard';
import { Invitation } from './Invitation';

const startPodcast = () => withAccount(() => router.push('/podcasts/new'));

export function CreateScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useMyPodcasts();
  useFreshInView(podcastKeys.all);

  const invitation = <Invitation onStart={startPodcast} />;
  const actions = (
    <>
      <SettingsButton />
      {!!query.data?.length && <HeaderButton label={t('podcast.new')} onPress={startPodcast} />}
    </>
  );
  const skeleton = (
    <Column>
      <SkeletonRows count={3} picture={82} />
    </Column>
  );
  return (
    <Screen title={t('shell.create')} actions={actions} scroll={false}>
      {user ? (
        <QueryView query={query} skeleton={skeleton}>
          {(podcasts) => (podcasts.length > 0 ? <Dashboard podcasts={podcasts} /> : invitation)}
        </QueryView>
      ) : (
        invitation
      )}
    </Screen>
  );
}
