import type { Context } from '@mynah/backend/context';
import { requireEpisode, requirePodcast } from '@mynah/backend/services/access';
import { addComment } from '@mynah/backend/services/social/comments';
import { addLove } from '@mynah/backend/services/social/loves';
import { markRead, sendMessage } from '@mynah/backend/services/social/messages';
import { openThread } from '@mynah/backend/services/social/threads';
import { changeUser, userWithEmail } from '@mynah/backend/services/accounts/users';
import { HOUR, MINUTE } from '@mynah/backend/time';
import { idOf, SAMPLE_SHOWS, type SampleShow } from '../shows/catalog';
import { backThen } from '../shows/load';
import { COMMENTS, type Line } from './comments';
import { LISTENERS } from './people';
import { THREADS } from './threads';

const accountOf = (ctx: Context, mailbox: string) => userWithEmail(ctx, `${mailbox}@example.com`);

function postOf(line: Line) {
  const text = typeof line === 'string' ? line : line.host;
  return { id: idOf(text), text };
}

async function react(ctx: Context, show: SampleShow, audience: { id: string; language: string }[]) {
  const host = await userWithEmail(ctx, show.host.email);
  const writers = audience.filter(({ language }) => language === show.details.language);
  let turn = 0;
  for (const [place, { id, ageMs }] of show.episodes.entries()) {
    const fans = audience.slice(0, Math.ceil(show.weeklyListens / (10 + 4 * place)));
    for (const fan of fans) await addLove(ctx, fan.id, id);

    const access = await requireEpisode(ctx, host, id, 'listen');
    const lines = COMMENTS[show.details.title]?.[place] ?? [];
    for (const [index, line] of lines.entries()) {
      const author = typeof line === 'string' ? writers[turn++ % writers.length]! : host;
      await addComment(backThen(ctx, ageMs / (index + 1.5)), author.id, access, postOf(line));
    }
  }
}

async function talk(ctx: Context, { show, mailbox, hoursAgo, lines, fresh }: (typeof THREADS)[number]) {
  const listener = await accountOf(ctx, mailbox);
  const { id } = SAMPLE_SHOWS.find(({ details }) => details.title === show)!;
  const thread = await openThread(ctx, listener.id, await requirePodcast(ctx, listener, id, 'listen'));
  for (const [index, line] of lines.entries()) {
    const senderId = typeof line === 'string' ? listener.id : thread.creatorId;
    const then = backThen(ctx, hoursAgo * HOUR + (lines.length - index) * 4 * MINUTE);
    const message = await sendMessage(then, senderId, thread, postOf(line));
    await markRead(ctx, senderId, thread.id, message.id);
  }
  if (!fresh) for (const readerId of [listener.id, thread.creatorId]) await markRead(ctx, readerId, thread.id);
}

export async function loadConversations(ctx: Context): Promise<void> {
  const audience = [];
  for (const [language, people] of Object.entries(LISTENERS)) {
    for (const [displayName, mailbox] of people) {
      const { id } = await changeUser(ctx, await accountOf(ctx, mailbox), { displayName });
      audience.push({ id, language });
    }
  }
  for (const show of SAMPLE_SHOWS) await react(ctx, show, audience);
  for (const thread of THREADS) await talk(ctx, thread);
}
