import type { SearchQuery } from '@mynah/core/api/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EpisodeRow } from '@/components/catalog/EpisodeRow';
import { ShowRow } from '@/components/catalog/ShowRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useColumnStyle } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useSearch } from '@/hooks/useSearch';

const skeleton = <SkeletonRows picture={72} />;

export function Results({ q, type }: Omit<SearchQuery, 'page'>) {
  const { t } = useTranslation();
  const hits = useSearch({ q, type });
  const nothing = (
    <EmptyState icon={SearchX} title={t('search.nothing')} message={t('search.nothingMessage', { text: q })} />
  );
  return (
    <PagedList
      // Another best hit starts the list from its top again.
      key={hits.data?.[0]?.id}
      query={hits}
      aria-busy={hits.isPlaceholderData}
      keyboardDismissMode="on-drag"
      renderItem={(hit) => (hit.type === 'show' ? <ShowRow show={hit} /> : <EpisodeRow episode={hit} />)}
      contentContainerStyle={[useColumnStyle(), { paddingTop: 0 }]}
      skeleton={skeleton}
      empty={hits.isPlaceholderData ? skeleton : nothing}
    />
  );
}
