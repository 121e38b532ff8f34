import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { isGone } from '@/services/api/api-error';
import { threadsApi } from '@/services/api/social';
import { socialKeys } from '@/services/social/keys';
import { useSession } from '@/stores/session';
import { usePagedQuery } from './usePagedQuery';

/** How often each is asked for again, while it is in view and the app is in front. */
const POLL_MS = { badge: 20_000, list: 5000, thread: 3000 };

/** One that never loaded is not polled, since each try would swap its error for a skeleton. */
const onceLoaded =
  (everyMs: number) =>
  ({ state }: { state: { data: unknown; error: Error | null } }) =>
    state.data !== undefined && !isGone(state.error) && everyMs;

export function useUnreadCount() {
  const enabled = useSession(({ token }) => token !== null);
  const { data } = useQuery({
    queryKey: socialKeys.unread,
    queryFn: threadsApi.unread,
    refetchInterval: POLL_MS.badge,
    enabled,
  });
  return data?.unreadCount ?? 0;
}

export function useThreads() {
  const client = useQueryClient();
  const threads = usePagedQuery({
    queryKey: socialKeys.threadList,
    fetchPage: threadsApi.list,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: onceLoaded(POLL_MS.list),
  });
  // Keeps the badge in step with the list.
  useEffect(() => void client.invalidateQueries({ queryKey: socialKeys.unread }), [client, threads.data]);
  return threads;
}

export function useMessageCreator() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: threadsApi.open,
    onSuccess(thread) {
      client.setQueryData(socialKeys.thread(thread.id), thread);
      router.navigate(`/thread/${thread.id}`);
    },
  });
}

/** A thread and its messages. Only the small thread is polled: the messages follow it, and are read once shown. */
export function useConversation(id: string) {
  const client = useQueryClient();
  const focused = useIsFocused();
  const thread = useQuery({
    queryKey: socialKeys.thread(id),
    queryFn: () => threadsApi.get(id),
    enabled: focused,
    staleTime: 0,
    refetchInterval: onceLoaded(POLL_MS.thread),
  });
  const messages = usePagedQuery({
    queryKey: socialKeys.messages(id),
    fetchPage: (page) => threadsApi.messages(id, page),
  });
  const { mutate: markRead } = useMutation({
    mutationFn: (upToId: string) => threadsApi.markRead(id, upToId),
    meta: { quiet: true },
    onSuccess: () => client.invalidateQueries({ queryKey: socialKeys.threads }),
  });

  const { data: latest, dataUpdatedAt: polledAt } = thread;
  const { refetch } = messages;
  const shownId = messages.data?.[0]?.id;
  useEffect(() => {
    if (!latest || !focused) return;
    if (latest.lastMessage?.id !== shownId) void refetch({ cancelRefetch: false });
    else if (shownId && latest.unreadCount > 0) markRead(shownId);
  }, [focused, latest, markRead, polledAt, refetch, shownId]);

  return { thread, messages };
}
