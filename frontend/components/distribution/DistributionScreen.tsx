import type { Podcast } from '@mynah/core/api/podcasts';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useReach } from '@/hooks/useDistribution';
import { usePodcast } from '@/hooks/usePodcasts';
import { space } from '@/theme';
import { LinksTab } from './LinksTab';
import { PlatformsTab } from './PlatformsTab';
import { WebsiteTab } from './WebsiteTab';

const TABS = ['platforms', 'links', 'website'] as const;

function Tabs({ podcast }: { podcast: Podcast }) {
  const { t } = useTranslation();
  const query = useReach(podcast.id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('platforms');
  const options = TABS.map((value) => ({ value, label: t(`distribution.tabs.${value}`) }));
  return (
    <>
      <View style={styles.tabs}>
        <Segmented tabs label={t('distribution.title')} options={options} value={tab} onChange={setTab} />
      </View>
      <QueryView query={query}>
        {(reach) => (
          <>
            {tab === 'platforms' && <PlatformsTab podcast={podcast} reach={reach} />}
            {/* Only hidden, so that a half-typed link stays. */}
            <View style={tab === 'links' ? styles.links : styles.hidden}>
              <LinksTab podcast={podcast} reach={reach} />
            </View>
            {tab === 'website' && <WebsiteTab podcast={podcast} reach={reach} />}
          </>
        )}
      </QueryView>
    </>
  );
}

export function DistributionScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = usePodcast(id);
  return (
    <Screen title={t('distribution.title')} subtitle={query.data?.title} back={`/podcasts/${id}`}>
      <QueryView query={query}>
        {(podcast) =>
          podcast.visibility === 'public' ? (
            <Tabs podcast={podcast} />
          ) : (
            <EmptyState
              icon={Lock}
              title={t('distribution.private')}
              message={t('distribution.privateMessage')}
              action={{
                label: t('distribution.makePublic'),
                variant: 'secondary',
                onPress: () => router.push(`/podcasts/${id}/edit`),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginVertical: -space.sm },
  links: { flexGrow: 1, gap: space.xl },
  hidden: { display: 'none' },
});
