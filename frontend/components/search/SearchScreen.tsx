import { LONGEST_SEARCH } from '@mynah/core/api/search';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '@/components/catalog/TopBar';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useFreshCatalog } from '@/hooks/useCatalog';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { useSoughtText } from '@/hooks/useSearch';
import { useSearchText } from '@/stores/search';
import { Results } from './Results';
import { SearchField } from './SearchField';
import { Suggestions } from './Suggestions';

const KINDS = ['all', 'show', 'episode'] as const;

/** Keeps the words in the screen's address, so that a search can be linked to and outlasts a reload. */
function useAddress(linked: string, sought: string) {
  const focused = useIsFocused();
  const follow = useEffectEvent((words: string) => {
    if (words && words !== sought) useSearchText.setState(words.slice(0, LONGEST_SEARCH));
  });
  useEffect(() => follow(linked), [linked]);
  useEffect(() => {
    const isSettled = sought === useSearchText.getState().trim();
    if (focused && isSettled && sought !== linked) router.setParams({ q: sought || undefined });
  }, [focused, linked, sought]);
}

export function SearchScreen({ linked }: { linked: string }) {
  const { t } = useTranslation();
  const desktop = useIsDesktop();
  const sought = useSoughtText();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('all');
  const kinds = KINDS.map((value) => ({ value, label: t(`search.kinds.${value}`) }));
  useAddress(linked, sought);
  useFreshCatalog();
  return (
    <Screen title={t('common.search')} actions={<SettingsButton />} scroll={false}>
      <TopBar>
        {!desktop && <SearchField placeholder={t('search.example')} />}
        {!!sought && <Segmented tabs label={t('search.kind')} options={kinds} value={kind} onChange={setKind} />}
      </TopBar>
      {sought ? <Results q={sought} type={kind === 'all' ? undefined : kind} /> : <Suggestions />}
    </Screen>
  );
}
