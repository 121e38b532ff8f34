import type { Category } from '@mynah/core/categories';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Podcast from 'lucide-react-native/icons/podcast';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePreferences } from '@/stores/preferences';
import { languageName } from '@/utils/languages';

export function NoShows({ category, language }: { category?: Category; language?: string }) {
  const { t } = useTranslation();
  if (language) {
    const showAll = () => void usePreferences.setState({ showLanguage: undefined });
    return (
      <EmptyState
        icon={Languages}
        title={t('catalog.noShows')}
        message={t('catalog.noShowsInLanguage', { language: languageName(language) })}
        action={{ label: t('catalog.showAllLanguages'), onPress: showAll }}
      />
    );
  }
  return (
    <EmptyState
      icon={Podcast}
      title={t(category ? 'catalog.noShows' : 'catalog.nothingYet')}
      message={t(category ? 'catalog.noShowsMessage' : 'catalog.nothingYetMessage')}
      action={{ label: t('catalog.startPodcast'), onPress: () => router.navigate('/create') }}
    />
  );
}
