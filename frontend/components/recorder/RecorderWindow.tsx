import { View } from 'react-native';
import { FullSheet } from '@/components/ui/FullSheet';
import { Layer, type LayerProps } from '@/components/ui/Layer';
import { Overlays } from '@/components/ui/Overlays';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { makeStyles, radius, space } from '@/theme';

/** The whole screen on a phone. On a desktop a dialog, which a stray click beside it does not close. */
export function RecorderWindow({ children, ...layer }: Omit<LayerProps, 'open'>) {
  const styles = useStyles();
  if (!useIsDesktop()) {
    return (
      <FullSheet open {...layer}>
        {children}
      </FullSheet>
    );
  }
  return (
    <Layer open {...layer}>
      <View style={styles.stage}>
        <View style={styles.dialog}>{children}</View>
      </View>
      <Overlays />
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg, backgroundColor: colors.scrim },
  dialog: {
    flex: 1,
    width: 480,
    maxHeight: 830,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.xl,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
}));
