import type { TranscriptLine } from '@mynah/core/api/transcripts';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useColumnStyle } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { folded } from '@/utils/folded';

interface Props {
  lines: TranscriptLine[];
  /** The first line that is shown, and what stands above it. A search looks through all of them. */
  from?: number;
  header?: ReactElement;
  renderLine: (line: TranscriptLine) => ReactElement;
  onSearch?: () => void;
}

/** A whole transcript, under a search field. Only the lines near the view are drawn. */
export function LineList({ lines, from = 0, header, renderLine, onSearch }: Props) {
  const { t } = useTranslation();
  const { padding: paddingHorizontal, ...column } = useColumnStyle();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(folded(typed));
  const shown = useMemo(
    () => (sought ? lines.filter(({ text }) => folded(text).includes(sought)) : lines.slice(from)),
    [lines, from, sought],
  );

  function search(text: string) {
    onSearch?.();
    setTyped(text);
  }

  return (
    <>
      <View style={{ ...column, paddingHorizontal, flexGrow: 0, paddingTop: space.md, paddingBottom: space.xs }}>
        <SearchInput label={t('transcript.search')} value={typed} onChangeText={search} />
      </View>
      <FlatList
        key={sought}
        data={shown}
        keyExtractor={({ startMs }) => String(startMs)}
        renderItem={({ item }) => renderLine(item)}
        ListHeaderComponent={sought ? undefined : header}
        ListEmptyComponent={
          sought ? <Text color="secondary">{t('common.noMatches', { text: typed })}</Text> : undefined
        }
        initialNumToRender={24}
        windowSize={9}
        // On Android, clipping takes the focus from a field as the keyboard rises.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...column, paddingHorizontal, paddingTop: space.sm }}
      />
    </>
  );
}
