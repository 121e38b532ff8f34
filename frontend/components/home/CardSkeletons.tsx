import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_WIDTH } from '@/components/catalog/CoverCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, space } from '@/theme';

const WORDS_HEIGHT = 78;

export function CardSkeletons({ count, width = CARD_WIDTH }: { count: number; width?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} width={width} height={width + WORDS_HEIGHT} borderRadius={radius.xl} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
