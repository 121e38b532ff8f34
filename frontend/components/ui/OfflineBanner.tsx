import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { makeStyles, space, tint } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon icon={WifiOff} size={14} color="effects" />
      <Text variant="caption" weight={600} color="effects" style={styles.words}>
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: tint(colors.effects, 0.12),
  },
  words: { flexShrink: 1 },
}));
