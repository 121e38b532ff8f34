import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Kind, PayloadOf } from '@/services/outbox/kinds';
import { forgetFailedPost, useFailedPosts, type Post } from '@/stores/failed-posts';
import { useOutbox } from '@/stores/outbox';

/** With no `errorCode`, it waits in the outbox. */
export type UnsentPost = Post & { errorCode?: string };

export const useWaiting = <K extends Kind>(wanted: K) =>
  useOutbox(
    useShallow(({ actions }) =>
      actions.flatMap(({ kind, payload }) => (kind === wanted ? [payload as PayloadOf<K>] : [])),
    ),
  );

const isAmong = (items: { id: string }[] | undefined, post: Post) => !!items?.some(({ id }) => id === post.id);

/** The user's comments on an episode, or messages in a thread, that are not among those `arrived`. Newest first. */
export function useUnsent(kind: Post['kind'], parentId: string, arrived: { id: string }[] | undefined): UnsentPost[] {
  const waiting = useWaiting(kind);
  const failed = useFailedPosts(({ posts }) => posts);

  // It can be only the reply that was lost.
  useEffect(() => {
    for (const post of failed) if (isAmong(arrived, post)) forgetFailedPost(post.id);
  }, [arrived, failed]);

  return [...failed, ...waiting.filter((post) => !isAmong(failed, post))]
    .filter((post) => post.parentId === parentId && !isAmong(arrived, post))
    .reverse();
}
