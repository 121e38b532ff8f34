import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type FlatListProps } from 'react-native';
import { errorMessage } from '@/utils/errors';
import type { ButtonProps } from './Button';
import { Divider } from './Divider';
import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { useColumnStyle } from './Screen';
import { SkeletonRows } from './Skeleton';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  /** From `usePagedQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  offlineAction?: ButtonProps;
}

const grow = { flexGrow: 1 };

export function loadMore(query: UseInfiniteQueryResult) {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) void query.fetchNextPage();
}

export function NextPage({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <SkeletonRows count={1} />;
  if (!query.isFetchNextPageError) return null;
  const retry = { label: t('common.retry'), onPress: () => void query.fetchNextPage() };
  return <Notice message={errorMessage(query.error)} action={retry} />;
}

/** A divided list that fills a `<Screen scroll={false}>`, loads more near its end, and refreshes when pulled. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
  skeleton,
  offlineAction,
  ...list
}: Props<Item>) {
  const column = useColumnStyle();
  const [pulled, setPulled] = useState(false);

  function refresh() {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={grow}>
          <QueryView query={query} skeleton={skeleton} offlineAction={offlineAction}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={() => loadMore(query)}
      refreshing={pulled && query.isFetching}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={column}
      {...list}
    />
  );
}
