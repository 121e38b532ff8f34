import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';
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

/** Says "Loading" for its skeletons. It takes the focus, or keys could not scroll a screen that holds nothing else. */
export function Skeletons(props: ViewProps) {
  const { t } = useTranslation();
  return <View accessible tabIndex={0} role="progressbar" aria-label={t('common.loading')} {...props} />;
}

/** Loading cards or fields, one under the other. */
export function SkeletonBlocks({ heights, style }: { heights: number[] } & Pick<ViewProps, 'style'>) {
  return (
    <Skeletons style={[styles.blocks, style]}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} borderRadius={radius.lg} />
      ))}
    </Skeletons>
  );
}

/** A loading list: rows of a square picture and two lines. */
export function SkeletonRows({ count = 4, picture = 48 }: { count?: number; picture?: number }) {
  return (
    <Skeletons>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={picture} height={picture} borderRadius={radius.lg} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '50%' : '70%'} height={14} />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </Skeletons>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  lines: { flex: 1, gap: space.sm },
});
