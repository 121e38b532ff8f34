import { hash } from 'node:crypto';
import { DAY } from '@mynah/backend/time';
import { ENGLISH } from './english';
import { EUROPEAN } from './european';
import { INDIAN } from './indian';
import type { Script } from './script';

const SPAN_MS = 90 * DAY;

/** A cover is drawn from its show's id. With this seed, no two have the same picture in the same colours. */
const SEED = 92289;

export const idOf = (name: string) =>
  hash('md5', `${SEED} ${name}`).replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');

function toShow({ host: [name, mailbox], weeklyListens, episodes, ...details }: Script, place: number) {
  const newestAgeMs = (0.1 + ((place * 7) % 24) / 3) * DAY;
  return {
    id: idOf(details.title),
    details,
    host: { name, email: `${mailbox}@example.com` },
    weeklyListens,
    episodes: episodes.map(([title, description, chapters], index) => ({
      id: idOf(`${details.title} ${title}`),
      title,
      description,
      chapters,
      ageMs: Math.round(newestAgeMs + (index * SPAN_MS) / episodes.length),
    })),
  };
}

/** Every sample show, with ids that are the same in every database. */
export const SAMPLE_SHOWS = [...ENGLISH, ...INDIAN, ...EUROPEAN].map(toShow);

export type SampleShow = (typeof SAMPLE_SHOWS)[number];
