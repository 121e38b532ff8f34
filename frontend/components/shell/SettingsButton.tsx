import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { SETTINGS, TABS } from './places';

/** For the header of each place. It shows where neither the sidebar nor the bottom bar has Settings. */
export function SettingsButton() {
  const { t } = useTranslation();
  if (useIsDesktop() || TABS.includes(SETTINGS)) return null;
  return <IconButton icon={SETTINGS.icon} label={t(SETTINGS.label)} onPress={() => router.navigate(SETTINGS.href)} />;
}
