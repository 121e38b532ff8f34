import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { folded } from '@/utils/folded';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MOST_WITHOUT_SEARCH = 9;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIcon;
}

/** What every control that picks one of several options takes. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

type Props<Value> = ChoiceProps<Value> & { open: boolean; onClose: () => void };

/** A sheet for choosing one option. A long list can be searched. */
export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  open,
  onClose,
}: Props<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  const row = (option: Option<Value>) => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      icon={option.icon}
      title={option.label}
      subtitle={option.detail}
      trailing={option.value === value && <Icon icon={Check} color="accent" />}
      onPress={() => {
        onChange(option.value);
        onClose();
      }}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={label} open={open} onClose={onClose}>
        <View role="radiogroup" aria-label={label}>
          {options.map(row)}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={label} open={open} onClose={onClose} onClosed={() => setSearch('')} tall>
      <View style={styles.inset}>
        <SearchInput label={t('common.search')} value={search} onChangeText={setSearch} />
      </View>
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={options.filter((option) => folded(`${option.label} ${option.detail ?? ''}`).includes(folded(search)))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => row(item)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={
          <Text color="secondary" align="center" style={styles.none}>
            {t('common.noMatches', { text: search.trim() })}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  none: { paddingVertical: space.xxl },
});
