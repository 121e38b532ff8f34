import type { Episode } from '@mynah/core/api/episodes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '@/components/publish/status-looks';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { formatAgo, formatDateTime, formatDuration } from '@/utils/format';
import { EpisodeLinkRow } from './EpisodeLinkRow';
import { OwnEpisodeMenu } from './OwnEpisodeMenu';

/** An episode as its creator sees it. A draft opens in the Studio, and any other where it is published. */
export function OwnEpisodeRow({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const { id, title, status, merge, durationSec, scheduledAt, publishedAt, updatedAt } = episode;
  const notes = {
    draft: undefined,
    scheduled: formatDateTime(scheduledAt ?? updatedAt),
    published: formatAgo(publishedAt ?? updatedAt),
    failed: t('publish.missedAudio'),
  };
  const menu = (
    <>
      {status === 'draft' && merge.status === 'done' && (
        <Chip
          selected
          label={t('publish.action')}
          aria-label={t('publish.actionFor', { title })}
          onPress={() => router.push(`/publish/${id}`)}
        />
      )}
      <OwnEpisodeMenu episode={episode} />
    </>
  );
  const href = status === 'draft' ? `/studio/${id}` : `/publish/${id}`;
  return (
    <EpisodeLinkRow href={href} title={title} editedAt={updatedAt} note={notes[status]} menu={menu}>
      <Badge label={t(`podcast.status.${status}`)} {...STATUS_LOOKS[status]} />
      {status === 'scheduled' && !merge.url && <Badge label={t('publish.needsAudio')} color="danger" />}
      {durationSec > 0 && (
        <Text variant="pill" color="accent">
          {formatDuration(durationSec * 1000)}
        </Text>
      )}
    </EpisodeLinkRow>
  );
}
