import type { Page } from '@mynah/core/api/common';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { catalogKeys } from '@/hooks/useCatalog';
import { useFailedPosts, type Post } from '@/stores/failed-posts';
import { useSession } from '@/stores/session';
import { ApiError, hasStatus } from '../api/api-error';
import { commentsApi, lovesApi, threadsApi } from '../api/social';
import { queryClient } from '../query-client';
import { socialKeys } from './keys';

type Listed = { id: string };

const accountNow = () => useSession.getState().user?.id;

const refresh = (queryKey: QueryKey) => void queryClient.invalidateQueries({ queryKey });

/** Writes a call's outcome into a query before its action leaves the outbox, so that nothing flickers in between. */
async function callInto<Reply, Data>(
  queryKey: QueryKey,
  call: Promise<Reply>,
  merge: (reply: Reply, shown: Data | undefined) => Data | undefined,
) {
  const account = accountNow();
  const reply = await call;
  if (account !== accountNow()) return;
  // A reply that is on its way may be from before this call.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, (shown) => merge(reply, shown));
  refresh(queryKey);
}

const without = ({ id }: Listed, list?: InfiniteData<Page<Listed>>) =>
  list && {
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
  };

function withNewest(item: Listed, shown?: InfiniteData<Page<Listed>>) {
  const list = without(item, shown);
  const [first, ...rest] = list?.pages ?? [];
  return list && first && { ...list, pages: [{ ...first, items: [item, ...first.items] }, ...rest] };
}

function keepFailed(post: Post, error: unknown) {
  if (post.authorId !== accountNow()) return;
  const failed = { ...post, errorCode: error instanceof ApiError ? error.code : 'unknown' };
  useFailedPosts.setState(({ posts }) => ({ posts: [...posts.filter(({ id }) => id !== post.id), failed] }));
}

const sendLove = ({ episodeId, loved }: { episodeId: string; loved: boolean }) =>
  callInto(socialKeys.love(episodeId), lovesApi.set(episodeId, loved), (love) => love);

async function sendComment({ id, parentId, text }: Post) {
  await callInto(socialKeys.comments(parentId), commentsApi.add(parentId, { id, text }), withNewest);
  refresh(catalogKeys.episode(parentId));
}

async function sendDeletion({ id, episodeId }: { id: string; episodeId: string }) {
  const deletion = commentsApi.delete(id).catch((error: unknown) => {
    if (!hasStatus(error, 404)) throw error;
  });
  await callInto(
    socialKeys.comments(episodeId),
    deletion.then(() => ({ id })),
    without,
  );
  refresh(catalogKeys.episode(episodeId));
}

/** In a conversation the server's refusal is shown at once, and not tried again unseen for minutes. */
async function sendMessage(post: Post) {
  const { id, parentId, text } = post;
  try {
    await callInto(socialKeys.messages(parentId), threadsApi.send(parentId, { id, text }), withNewest);
    refresh(socialKeys.threads);
  } catch (error) {
    if (hasStatus(error, 0, 401)) throw error;
    keepFailed(post, error);
  }
}

export const SOCIAL_DELIVERIES = {
  love: { send: sendLove },
  comment: { send: sendComment, onRefused: keepFailed },
  commentDeletion: { send: sendDeletion },
  message: { send: sendMessage },
};
