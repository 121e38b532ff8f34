import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isGone } from '@/services/api/api-error';
import { space, type ColorName } from '@/theme';
import { errorMessage } from '@/utils/errors';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, color, title, message, action }: Props) {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} color={color} size={64} />
      <View style={styles.words}>
        <Text variant="title" size={18} role="heading" aria-level={2} align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (isGone(error)) {
    const leave = { label: t('shell.toStart'), onPress: () => router.dismissTo('/') };
    return <EmptyState icon={EyeOff} title={t('catalog.unavailable')} message={errorMessage(error)} action={leave} />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      color="danger"
      title={t('common.failed')}
      message={errorMessage(error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  words: { gap: 6, width: '100%', maxWidth: 320 },
});
