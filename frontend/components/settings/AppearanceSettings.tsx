import { THEMES, type User } from '@mynah/core/api/accounts';
import Monitor from 'lucide-react-native/icons/monitor';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { queueAction } from '@/stores/outbox';
import { usePreferences } from '@/stores/preferences';
import { useUser } from '@/stores/session';
import { space } from '@/theme';
import { LanguageRow } from './LanguageRow';

const ICONS = { light: Sun, dark: Moon, system: Monitor };

export function AppearanceSettings() {
  const { t } = useTranslation();
  const user = useUser();
  const chosen = usePreferences((preferences) => preferences.theme);

  function choose(theme: User['theme']) {
    usePreferences.setState({ theme });
    if (user) void queueAction('preference', 'theme', { theme });
  }

  return (
    <Section title={t('settings.appearance')}>
      <ListRow title={t('settings.theme')} subtitle={t('settings.themeHint')} />
      <View style={styles.choice}>
        <Segmented
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`), icon: ICONS[value] }))}
          value={chosen}
          onChange={choose}
        />
      </View>
      <LanguageRow />
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { marginBottom: space.xs } });
