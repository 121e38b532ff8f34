import type { Episode } from '@mynah/core/api/episodes';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme';
import { formatDuration } from '@/utils/format';
import { OwnEpisodeMenu } from './OwnEpisodeMenu';
import { StudioLinkRow } from './StudioLinkRow';

const STATUS_COLORS: Record<Episode['status'], ColorName> = {
  draft: 'secondary',
  scheduled: 'effects',
  published: 'accent',
  failed: 'danger',
};

/** An episode as its creator sees it. */
export function OwnEpisodeRow({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const { id, title, status, merge, updatedAt } = episode;
  return (
    <StudioLinkRow episodeId={id} title={title} editedAt={updatedAt} menu={<OwnEpisodeMenu episode={episode} />}>
      <Badge label={t(`podcast.status.${status}`)} color={STATUS_COLORS[status]} />
      {merge.durationMs !== null && (
        <Text variant="pill" color="accent">
          {formatDuration(merge.durationMs)}
        </Text>
      )}
    </StudioLinkRow>
  );
}
