import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer, type LayerProps } from '@/components/ui/Layer';
import { Overlays } from '@/components/ui/Overlays';
import { useGlide } from '@/hooks/useGlide';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { makeStyles, radius, space } from '@/theme';

/**
 * The whole screen on a phone, and on a desktop a dialog that a stray click beside it does not close. It is one window
 * either way, so turning a tablet in the middle of a take does not dismiss it.
 */
export function RecorderWindow({ children, ...layer }: Omit<LayerProps, 'open'>) {
  const styles = useStyles();
  const desktop = useIsDesktop();
  const { top, bottom } = useSafeAreaInsets();
  const opacity = useGlide(1, { from: 0 });
  return (
    <Layer open inHistory {...layer}>
      <Animated.View
        style={[styles.stage, desktop && styles.dimmed, { opacity, paddingTop: top, paddingBottom: bottom }]}
      >
        <View style={[styles.page, desktop && styles.dialog]}>{children}</View>
      </Animated.View>
      <Overlays />
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
  dimmed: { backgroundColor: colors.scrim },
  page: { flex: 1, width: '100%', backgroundColor: colors.page },
  dialog: {
    maxWidth: 480,
    maxHeight: 830,
    marginVertical: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
}));
