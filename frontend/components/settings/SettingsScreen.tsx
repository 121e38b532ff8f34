import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark } from '@/components/ui/Mark';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { AccountSettings } from './AccountSettings';
import { AppearanceSettings } from './AppearanceSettings';
import { PlanSettings } from './PlanSettings';
import { NotificationSettings } from './NotificationSettings';
import { PrivacySettings } from './PrivacySettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.settings')} back="/">
      <PlanSettings />
      <AppearanceSettings />
      <NotificationSettings />
      <AccountSettings />
      <PrivacySettings />
      <View style={styles.about}>
        <Mark size={28} />
        <Text variant="caption" color="faint">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { alignItems: 'center', gap: space.sm, marginTop: space.sm } });
