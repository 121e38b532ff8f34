import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { isGone } from '@/services/api/api-error';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { SkeletonBlocks } from './Skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  title: string;
  back: Href;
  /** Draws its own `Screen`. */
  children: (data: Data) => ReactNode;
}

/** Holds the place of a screen that cannot be drawn at all without its data, such as a form with a footer. */
export function LoadingScreen<Data>({ query, children, ...frame }: Props<Data>) {
  if (query.data !== undefined && !isGone(query.error)) return children(query.data);
  return (
    <Screen {...frame}>
      <QueryView query={query} skeleton={<SkeletonBlocks heights={[104, 44, 104, 44]} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
