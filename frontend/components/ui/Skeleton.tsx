import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { useGlide } from '@/hooks/useGlide';
import { motion, radius, space, useColors } from '@/theme';

interface Props {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** The shape of something that is loading. It fades in, so a quick load shows no flicker. */
export function Skeleton({ width = '100%', height, borderRadius = radius.sm }: Props) {
  const backgroundColor = useColors().raised;
  const opacity = useGlide(1, { from: 0, duration: motion.slow });
  return <Animated.View style={{ width, height, borderRadius, backgroundColor, opacity }} />;
}

/** A loading list: rows of a square picture and two lines. */
export function SkeletonRows({ count = 4, picture = 48 }: { count?: number; picture?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={picture} height={picture} borderRadius={radius.lg} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '50%' : '70%'} height={14} />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  lines: { flex: 1, gap: space.sm },
});
