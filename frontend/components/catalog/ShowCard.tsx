import type { Show } from '@mynah/core/api/catalog';
import { useTranslation } from 'react-i18next';
import { CoverCard } from './CoverCard';

interface Props {
  show: Pick<Show, 'id' | 'title' | 'coverUrl' | 'category'>;
  /** By default, its category. */
  caption?: string;
  /** Its width in a grid, where the title can also take a second line. */
  width?: number;
}

export function ShowCard({ show, caption, width }: Props) {
  const { t } = useTranslation();
  return (
    <CoverCard
      href={`/show/${show.id}`}
      coverUrl={show.coverUrl}
      title={show.title}
      titleLines={width ? 2 : 1}
      caption={caption ?? t(`categories.${show.category}`)}
      width={width}
    />
  );
}
