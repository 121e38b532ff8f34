import { ActivityIndicator, View } from 'react-native';
import { makeStyles, radius, useColors } from '@/theme';
import type { ButtonProps } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A header's main action. It is drawn 36 high, inside a full-size target. */
export function HeaderButton({ label, loading, disabled, ...props }: Omit<ButtonProps, 'variant' | 'icon' | 'style'>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      feedback="fade"
      style={styles.target}
      {...props}
    >
      <View style={styles.face}>
        {loading && <ActivityIndicator color={colors.onAccent} aria-hidden />}
        <Text variant="strong" color="onAccent">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', marginLeft: 4, marginRight: 8, borderRadius: radius.md },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 15,
    borderRadius: radius.md,
    backgroundColor: colors.accent,
  },
}));
