import type { Category } from '@mynah/core/categories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '@/components/catalog/TopBar';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Option } from '@/components/ui/OptionSheet';
import { Screen } from '@/components/ui/Screen';
import { useFreshCatalog } from '@/hooks/useCatalog';
import { usePreferences } from '@/stores/preferences';
import { layout, space } from '@/theme';
import { categoryOptions } from '@/utils/categories';
import { Discover } from './Discover';
import { LanguageFilter } from './LanguageFilter';
import { ShowGrid } from './ShowGrid';

type Choice = 'discover' | 'all' | Category;

export function HomeScreen() {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.showLanguage);
  const [choice, setChoice] = useState<Choice>('discover');
  useFreshCatalog();
  const options: Option<Choice>[] = [
    { value: 'discover', label: t('catalog.discover') },
    { value: 'all', label: t('catalog.allShows') },
    ...categoryOptions(t),
  ];
  const actions = (
    <>
      <LanguageFilter language={language} />
      <SettingsButton />
    </>
  );
  return (
    <Screen title={t('catalog.home')} actions={actions} scroll={false}>
      <TopBar maxWidth={layout.wide}>
        <ChipRow
          label={t('catalog.categories')}
          options={options}
          value={choice}
          onChange={setChoice}
          onClear={() => setChoice('discover')}
          bleed={space.lg}
        />
      </TopBar>
      {choice === 'discover' ? (
        <Discover language={language} onSeeAll={() => setChoice('all')} />
      ) : (
        <ShowGrid category={choice === 'all' ? undefined : choice} language={language} />
      )}
    </Screen>
  );
}
