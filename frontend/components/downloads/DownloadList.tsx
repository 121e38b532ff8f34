import { sum } from '@mynah/core/numbers';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { NothingYet } from '@/components/library/NothingYet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconDisc } from '@/components/ui/IconDisc';
import { useColumnStyle } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { deleteDownloads } from '@/services/downloads/actions';
import { confirm } from '@/stores/confirm';
import { useDownloads, type Download } from '@/stores/downloads';
import { space } from '@/theme';
import { formatBytes } from '@/utils/format';
import { DownloadRow } from './DownloadRow';

function StorageUsed({ downloads }: { downloads: Download[] }) {
  const { t } = useTranslation();
  const size = formatBytes(sum(downloads.map(({ bytes }) => bytes)));
  const count = downloads.filter(({ status }) => status === 'done').length;

  async function deleteAll() {
    const question = { title: t('downloads.deleteAllTitle'), message: t('downloads.deleteAllMessage', { size }) };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))
      deleteDownloads(...downloads);
  }

  return (
    <Card style={styles.storage}>
      <IconDisc icon={HardDrive} />
      <View style={styles.words}>
        <Text variant="title">{t('downloads.storageUsed', { size })}</Text>
        <Text variant="caption">{t('catalog.episodeCount', { count })}</Text>
      </View>
      <Button variant="plain" label={t('downloads.deleteAll')} style={styles.delete} onPress={() => void deleteAll()} />
    </Card>
  );
}

export function DownloadList() {
  const { t } = useTranslation();
  const column = useColumnStyle();
  const downloads = useDownloads((state) => state.downloads);
  const loaded = useDownloads.useLoaded();
  const none = <NothingYet icon={CircleArrowDown} title={t('downloads.none')} message={t('downloads.noneMessage')} />;
  return (
    <FlatList
      data={[...downloads].reverse()}
      keyExtractor={({ localPath }) => localPath}
      renderItem={({ item }) => <DownloadRow download={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={downloads.length > 0 ? <StorageUsed downloads={downloads} /> : null}
      ListEmptyComponent={loaded ? none : <SkeletonRows />}
      contentContainerStyle={column}
    />
  );
}

const styles = StyleSheet.create({
  storage: { flexDirection: 'row', alignItems: 'center', marginBottom: space.sm, paddingRight: space.xs },
  words: { flex: 1, marginLeft: space.md },
  delete: { maxWidth: '40%' },
});
