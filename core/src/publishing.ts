/** How an episode moves between draft, scheduled, published and failed. Any of them can go back to draft. */
import type { Episode, Merge } from './api/episodes';

export const SCHEDULE_LEAD_MINUTES = 10;

export type PublishingProblem = 'no_audio' | 'merge_running' | 'merge_stale' | 'too_soon' | 'already_published';

export const earliestSchedule = (now: Date) => new Date(now.getTime() + SCHEDULE_LEAD_MINUTES * 60_000);

/** What keeps a merge from going to listeners now. An outdated one could still hold what the creator has cut. */
export function audioProblem({ status, url }: Pick<Merge, 'status' | 'url'>) {
  if (status === 'done') return undefined;
  if (status === 'running') return 'merge_running';
  return url ? 'merge_stale' : 'no_audio';
}

/** The audio may come later: it has to be there only when the time comes. */
export function scheduleProblem(status: Episode['status'], at: Date, now: Date) {
  if (status === 'published') return 'already_published';
  return at >= earliestSchedule(now) ? undefined : 'too_soon';
}
