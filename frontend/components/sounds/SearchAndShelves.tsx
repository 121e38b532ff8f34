import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchInput } from '@/components/ui/SearchInput';
import { Segmented } from '@/components/ui/Segmented';
import type { Shelf } from '@/services/sounds/entries';
import { space } from '@/theme';
import type { Browsing } from './useBrowsing';

interface Props {
  browsing: Browsing;
  shelves?: readonly Shelf[];
  placeholder?: string;
}

/** A search covers every shelf, so their tabs make way for its results. */
export function SearchAndShelves({ browsing, shelves, placeholder }: Props) {
  const { t } = useTranslation();
  const label = t('sounds.search.label');
  return (
    <View style={[styles.top, shelves && styles.underHeader]}>
      <SearchInput
        label={label}
        placeholder={placeholder ?? label}
        value={browsing.text}
        onFocus={browsing.prepareSearch}
        onChangeText={browsing.setText}
      />
      <View style={styles.tabs}>
        {shelves && !browsing.query && (
          <Segmented
            tabs
            label={t('sounds.shelf')}
            options={shelves.map((value) => ({ value, label: t(`sounds.shelves.${value}`) }))}
            value={browsing.shelf}
            onChange={browsing.setShelf}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.md },
  underHeader: { paddingTop: space.md },
  tabs: { paddingTop: space.xs },
});
