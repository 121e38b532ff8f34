import type { Thread } from '@mynah/core/api/messages';
import { nameOf } from '@/utils/people';

export const isWithCreator = ({ other, creatorId }: Thread) => other.id === creatorId;

/** A listener knows a thread by its show, and a creator by its listener. */
export const namesOf = (thread: Thread) =>
  isWithCreator(thread)
    ? { title: thread.showTitle, subtitle: thread.other.displayName }
    : { title: nameOf(thread.other), subtitle: thread.showTitle };
