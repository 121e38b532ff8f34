import type { Show } from '@mynah/core/api/catalog';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Cover } from '@/components/ui/Cover';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PictureRow } from './PictureRow';

export function ShowRow({ show }: { show: Show }) {
  const { t } = useTranslation();
  return (
    <PictureRow
      href={`/show/${show.id}`}
      aria-label={show.title}
      picture={<Cover url={show.coverUrl} size={72} />}
      overline={show.author}
      title={show.title}
      trailing={<Icon icon={ChevronRight} size={18} color="faint" />}
    >
      <Text variant="caption" align="left">
        {t(`categories.${show.category}`)} · {t('catalog.episodeCount', { count: show.episodeCount })}
      </Text>
    </PictureRow>
  );
}
