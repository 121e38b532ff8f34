import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Shelf } from '@/components/catalog/Shelf';
import { useListening } from '@/stores/listening';
import { space } from '@/theme';
import { BegunCard } from './BegunCard';

const WIDEST_CARD = 400;

export function ContinueShelf() {
  const { t } = useTranslation();
  const episodes = useListening(({ unfinished }) => unfinished);
  const room = useWindowDimensions().width - 2 * space.lg;
  if (episodes.length === 0) return null;

  // The edge of the next card shows that the shelf scrolls.
  const width = Math.min(episodes.length > 1 ? room - space.xl : room, WIDEST_CARD);
  return (
    <Shelf title={t('player.continueListening')}>
      {episodes.map((episode) => (
        <BegunCard key={episode.id} episode={episode} width={width} />
      ))}
    </Shelf>
  );
}
