import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ShowRow } from '@/components/catalog/ShowRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useShows } from '@/hooks/useCatalog';
import { usePreferences } from '@/stores/preferences';

/** What Search offers until something is typed. */
export function Suggestions() {
  const { t } = useTranslation();
  const shows = useShows({ language: usePreferences((preferences) => preferences.showLanguage) });
  return (
    <PagedList
      query={shows}
      keyboardDismissMode="on-drag"
      header={shows.data?.length ? <SectionLabel title={t('search.popular')} /> : undefined}
      renderItem={(show) => <ShowRow show={show} />}
      empty={<EmptyState icon={Search} title={t('search.start')} message={t('search.startMessage')} />}
    />
  );
}
