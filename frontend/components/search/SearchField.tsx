import { LONGEST_SEARCH } from '@mynah/core/api/search';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '@/components/ui/SearchInput';
import { useSearchText } from '@/stores/search';

/** `onSearch` is called on typing and on Enter. */
export function SearchField({ onSearch, placeholder }: { onSearch?: () => void; placeholder: string }) {
  const { t } = useTranslation();
  const text = useSearchText();

  function change(typed: string) {
    useSearchText.setState(typed);
    if (typed) onSearch?.();
  }

  return (
    <SearchInput
      label={t('search.field')}
      placeholder={placeholder}
      value={text}
      maxLength={LONGEST_SEARCH}
      onChangeText={change}
      onSubmitEditing={() => onSearch?.()}
    />
  );
}
