import type { Episode } from '@mynah/core/api/episodes';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { usePublishing } from '@/hooks/usePublishing';
import { formatDateTime } from '@/utils/format';
import { STATUS_LOOKS } from './status-looks';

/** When an episode goes or went out, with the way back to a draft. */
export function EpisodeStanding({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const { toDraft } = usePublishing(episode);
  const { status, scheduledAt, publishedAt, updatedAt } = episode;
  if (status === 'draft') return null;
  const message = t(`publish.standing.${status}`, { when: formatDateTime(publishedAt ?? scheduledAt ?? updatedAt) });
  return <Notice {...STATUS_LOOKS[status]} message={message} action={toDraft} />;
}
