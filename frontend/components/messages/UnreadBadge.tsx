import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useUnreadCount } from '@/hooks/useThreads';
import { makeStyles, radius } from '@/theme';

const MOST = 99;

interface Props {
  /** For a background that is itself in the accent colour. */
  inverted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function UnreadBadge({ count, inverted, style }: Props & { count: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('messages.unread', { count })}
      style={[styles.badge, inverted && styles.inverted, style]}
    >
      <Text size={11} weight={800} color={inverted ? 'accent' : 'onAccent'} maxFontSizeMultiplier={1.2} tabular>
        {t('social.number', { count: Math.min(count, MOST) }) + (count > MOST ? '+' : '')}
      </Text>
    </View>
  );
}

/** Counts the unread messages of all threads. */
export const InboxBadge = (props: Props) => <UnreadBadge count={useUnreadCount()} {...props} />;

const useStyles = makeStyles((colors) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  inverted: { backgroundColor: colors.onAccent },
}));
