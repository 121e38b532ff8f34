import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { SETTINGS } from './places';

/** For the header of each place. On a desktop the sidebar has Settings instead. */
export function SettingsButton() {
  const { t } = useTranslation();
  if (useIsDesktop()) return null;
  return <IconButton icon={SETTINGS.icon} label={t(SETTINGS.label)} onPress={() => router.navigate(SETTINGS.href)} />;
}
