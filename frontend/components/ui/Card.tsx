import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space, useColors, type ColorName } from '@/theme';

/** `outline` marks the card that is chosen or open. */
export function Card({ outline = 'border', style, ...props }: ViewProps & { outline?: ColorName }) {
  const styles = useStyles();
  const borderColor = useColors()[outline];
  return <View style={[styles.card, { borderColor }, style]} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  card: { padding: space.md, borderRadius: radius.lg, borderWidth: 1, backgroundColor: colors.card },
}));
