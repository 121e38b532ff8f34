import { StyleSheet } from 'react-native';
import { CARD_WIDTH } from '@/components/catalog/CoverCard';
import { Skeleton, Skeletons } from '@/components/ui/Skeleton';
import { radius, space } from '@/theme';

const WORDS_HEIGHT = 78;

export function CardSkeletons({ count, width = CARD_WIDTH }: { count: number; width?: number }) {
  return (
    <Skeletons style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} width={width} height={width + WORDS_HEIGHT} borderRadius={radius.xl} />
      ))}
    </Skeletons>
  );
}

const styles = StyleSheet.create({ cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
