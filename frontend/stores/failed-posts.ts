import { createAccountStore } from './account-store';

/** A comment or a message that the server does not have yet. */
export interface Post {
  kind: 'comment' | 'message';
  id: string;
  /** Its episode or its thread. */
  parentId: string;
  authorId: string;
  text: string;
}

export interface FailedPost extends Post {
  errorCode: string;
}

/** They stay until their author sends them again or deletes them. */
export const useFailedPosts = createAccountStore<{ posts: FailedPost[] }>(
  { posts: [] },
  { name: 'failed-posts', version: 1 },
);

export const forgetFailedPost = (id: string) =>
  void useFailedPosts.setState(({ posts }) => ({ posts: posts.filter((post) => post.id !== id) }));
