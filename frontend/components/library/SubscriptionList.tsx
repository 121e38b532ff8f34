import type { SubscribedShow } from '@mynah/core/api/catalog';
import Podcast from 'lucide-react-native/icons/podcast';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PictureRow, PICTURE_SIZE } from '@/components/catalog/PictureRow';
import { Cover } from '@/components/ui/Cover';
import { PagedList } from '@/components/ui/PagedList';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useSubscription, useSubscriptions } from '@/hooks/useSubscriptions';
import { space } from '@/theme';
import { formatAgo } from '@/utils/format';
import { NothingYet } from './NothingYet';

function SubscriptionRow({ show }: { show: SubscribedShow }) {
  const { t } = useTranslation();
  const { subscription, setNotify } = useSubscription(show.id, { notify: show.notify });
  const episodes = t('catalog.episodeCount', { count: show.episodeCount });
  return (
    <PictureRow
      href={`/show/${show.id}`}
      picture={<Cover url={show.coverUrl} size={PICTURE_SIZE} />}
      title={show.title}
      actions={
        <View style={styles.switch}>
          <Switch
            label={t('library.notifyOf', { show: show.title })}
            value={!!subscription?.notify}
            onChange={setNotify}
          />
        </View>
      }
    >
      <Text variant="caption" numberOfLines={2}>
        {show.lastPublishedAt ? `${episodes} · ${formatAgo(show.lastPublishedAt)}` : episodes}
      </Text>
    </PictureRow>
  );
}

export function SubscriptionList() {
  const { t } = useTranslation();
  const shows = useSubscriptions();
  const labels = (
    <View style={styles.labels}>
      <Text variant="section">{t('library.yourShows')}</Text>
      <Text variant="section">{t('library.notifyMe')}</Text>
    </View>
  );
  return (
    <PagedList
      query={shows}
      header={shows.data?.length ? labels : undefined}
      renderItem={(show) => <SubscriptionRow show={show} />}
      empty={
        <NothingYet icon={Podcast} title={t('library.noSubscriptions')} message={t('library.noSubscriptionsMessage')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  switch: { paddingHorizontal: space.sm },
});
