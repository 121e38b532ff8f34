import type { Page } from '@mynah/core/api/common';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

type Options<Item> = { fetchPage: (page: number) => Promise<Page<Item>> } & Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, number>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
>;

/** A new item shifts the rest along, so the next page can repeat the end of the last. */
function distinctItems<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>) {
  return [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()];
}

/** A query over a paged call, whose `data` is the items loaded so far. */
export function usePagedQuery<Item extends { id: string }>({ fetchPage, ...options }: Options<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    select: distinctItems<Item>,
  });
}
