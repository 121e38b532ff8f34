import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeptEpisodeRow } from '@/components/library/KeptEpisodeRow';
import { PictureRow, PICTURE_SIZE } from '@/components/catalog/PictureRow';
import { Cover } from '@/components/ui/Cover';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useArrivedShare } from '@/hooks/useDownload';
import { useOnline } from '@/hooks/useOnline';
import { deleteDownloads, startDownloads } from '@/services/downloads/actions';
import type { Download } from '@/stores/downloads';
import { choosePlaylistFor } from '@/stores/playlist-choice';
import { formatBytes } from '@/utils/format';

function Standing({ download: { episode, status } }: { download: Download }) {
  const { t } = useTranslation();
  const online = useOnline();
  const share = useArrivedShare(episode.id);
  if (status !== 'waiting') {
    return (
      <Text variant="caption" color="danger">
        {t(status === 'gone' ? 'player.faults.gone' : 'downloads.failed')}
      </Text>
    );
  }
  if (share === undefined || !online) {
    return <Text variant="caption">{t(online ? 'downloads.waiting' : 'player.waitingForConnection')}</Text>;
  }
  const sizes = { arrived: formatBytes(share * episode.audioBytes), size: formatBytes(episode.audioBytes) };
  return (
    <>
      <Text variant="caption" tabular>
        {t('downloads.arrived', sizes)}
      </Text>
      <ProgressBar label={t('downloads.progress', { title: episode.title })} value={share} />
    </>
  );
}

function Unfinished({ download }: { download: Download }) {
  const { t } = useTranslation();
  const { episode, status } = download;
  const { title } = episode;
  return (
    <PictureRow
      href={`/episode/${episode.id}`}
      picture={<Cover url={episode.coverUrl} size={PICTURE_SIZE} />}
      overline={episode.showTitle}
      title={title}
      actions={
        <>
          {status === 'failed' && (
            <IconButton
              icon={RotateCw}
              label={t('downloads.retry', { title })}
              onPress={() => void startDownloads(episode)}
            />
          )}
          <IconButton icon={X} label={t('downloads.cancel', { title })} onPress={() => deleteDownloads(download)} />
        </>
      }
    >
      <Standing download={download} />
    </PictureRow>
  );
}

export const DownloadRow = memo(function DownloadRow({ download }: { download: Download }) {
  const { t } = useTranslation();
  const { episode } = download;
  const remove = () => deleteDownloads(download);
  return (
    <SwipeToDelete label={t('common.delete')} onDelete={remove}>
      {download.status === 'done' ? (
        <KeptEpisodeRow
          episode={episode}
          note={formatBytes(download.bytes)}
          menu={[
            { label: t('playlists.add'), icon: ListPlus, onPress: () => choosePlaylistFor(episode) },
            { label: t('downloads.delete'), icon: Trash, destructive: true, onPress: remove },
          ]}
        />
      ) : (
        <Unfinished download={download} />
      )}
    </SwipeToDelete>
  );
});
