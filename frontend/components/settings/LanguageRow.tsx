import { LOCALES } from '@mynah/core/locales';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { languageFor } from '@/locales';
import { chooseLanguage } from '@/services/language';
import { queueAction } from '@/stores/outbox';
import { usePreferences } from '@/stores/preferences';
import { useUser } from '@/stores/session';
import { toastError } from '@/stores/toast';
import { useColors } from '@/theme';
import { languageName, languageOption } from '@/utils/languages';

const DEVICE = 'device';

export function LanguageRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const user = useUser();
  const chosen = usePreferences((preferences) => preferences.language);
  const [open, setOpen] = useState(false);
  const [loading, setLoading] = useState(false);

  function choose(value: string) {
    const language = value === DEVICE ? null : value;
    setLoading(true);
    void chooseLanguage(language)
      .then(() => user && queueAction('preference', 'locale', { locale: languageFor(language) }), toastError)
      .finally(() => setLoading(false));
  }

  const device = { value: DEVICE, label: t('settings.deviceLanguage'), detail: languageName(languageFor(null)) };
  return (
    <>
      <ListRow
        divided
        icon={Languages}
        title={t('settings.language')}
        subtitle={chosen ? languageName(chosen) : device.label}
        trailing={
          loading ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          ) : (
            <Icon icon={ChevronRight} size={18} color="faint" />
          )
        }
        onPress={() => setOpen(!loading)}
      />
      <OptionSheet
        label={t('settings.language')}
        options={[device, ...LOCALES.map(languageOption)]}
        value={chosen ?? DEVICE}
        onChange={choose}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
