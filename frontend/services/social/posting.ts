import { randomUUID } from 'expo-crypto';
import { forgetFailedPost, type Post } from '@/stores/failed-posts';
import { queueAction, useOutbox } from '@/stores/outbox';
import { useSession } from '@/stores/session';

async function queuePost({ kind, id, parentId, authorId, text }: Post) {
  await queueAction(kind, id, { kind, id, parentId, authorId, text });
}

export function writePost(post: Pick<Post, 'kind' | 'parentId' | 'text'>) {
  const { user } = useSession.getState();
  if (user) void queuePost({ ...post, id: randomUUID(), authorId: user.id });
}

export function retryPost(post: Post) {
  forgetFailedPost(post.id);
  void queuePost(post);
}

/** One that still waits may be on its way already, so the server is told in every case. */
export function deleteComment(id: string, episodeId: string) {
  forgetFailedPost(id);
  useOutbox.setState(({ actions }) => ({ actions: actions.filter(({ subject }) => subject !== id) }));
  void queueAction('commentDeletion', id, { id, episodeId });
}
