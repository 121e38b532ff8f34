export const socialKeys = {
  all: ['social'] as const,
  love: (episodeId: string) => ['social', 'love', episodeId] as const,
  comments: (episodeId: string) => ['social', 'comments', episodeId] as const,
  threads: ['social', 'threads'] as const,
  threadList: ['social', 'threads', 'list'] as const,
  unread: ['social', 'threads', 'unread'] as const,
  thread: (id: string) => ['social', 'threads', 'one', id] as const,
  messages: (threadId: string) => ['social', 'messages', threadId] as const,
  blocked: ['social', 'blocked'] as const,
};
