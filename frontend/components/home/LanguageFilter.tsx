import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { usePreferences } from '@/stores/preferences';
import { space } from '@/theme';
import { LANGUAGE_OPTIONS, languageName } from '@/utils/languages';

export function LanguageFilter({ language }: { language?: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const all = { value: '', label: t('catalog.allLanguages') };
  const name = language ? languageName(language) : all.label;
  return (
    <>
      <Chip
        icon={Languages}
        label={name}
        aria-label={t('catalog.languageIs', { language: name })}
        selected={!!language}
        style={styles.chip}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        label={t('catalog.language')}
        options={[all, ...LANGUAGE_OPTIONS]}
        value={language ?? all.value}
        onChange={(value) => usePreferences.setState({ showLanguage: value || undefined })}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '55%', marginRight: space.xs } });
