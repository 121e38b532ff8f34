import { formatClock } from '@mynah/core/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space, tint } from '@/theme';

interface Props {
  startMs: number;
  text: string;
  /** It is being spoken, or has been corrected. */
  mark?: 'current' | 'edited';
  onPress: (startMs: number) => void;
}

export const LineRow = memo(function LineRow({ startMs, text, mark, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-current={mark === 'current'}
      accessibilityState={{ selected: mark === 'current' }}
      style={[styles.target, mark && styles.marked]}
      onPress={() => onPress(startMs)}
    >
      <View style={styles.row}>
        <Text variant="pill" color={mark ? 'accent' : 'faint'} tabular style={styles.time}>
          {formatClock(startMs)}
        </Text>
        <Text size={15} color={text ? 'text' : 'secondary'} style={styles.words}>
          {text || `(${t('transcript.leftOut')})`}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', padding: space.sm, marginHorizontal: -space.sm, borderRadius: radius.md },
  marked: { backgroundColor: tint(colors.accent, 0.09) },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  time: { minWidth: 36 },
  words: { flex: 1, minWidth: 0 },
}));
