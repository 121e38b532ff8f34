import type { Category } from '@mynah/core/categories';
import type { Mood } from '@mynah/core/library/vocabulary';
import type { Entry } from './entries';

/** For each kind of podcast: the mood that suits it, then genres, families and words of a clip's id. */
const TASTES: Record<Category, [Mood, ...string[]]> = {
  Arts: ['warm', 'piano', 'jazz', 'indian-classical', 'transitions', 'audience', 'indoors'],
  Business: ['hopeful', 'upbeat', 'news', 'lo-fi', 'whoosh', 'cash', 'notification', 'indoors'],
  Comedy: ['playful', 'playful', 'jazz', 'upbeat', 'rimshot', 'trombone', 'scratch', 'applause'],
  Education: ['bright', 'lo-fi', 'acoustic', 'piano', 'correct', 'wrong', 'whoosh'],
  Fiction: ['mysterious', 'cinematic', 'piano', 'ambient', 'door', 'thunder', 'impacts', 'weather', 'outdoors'],
  Government: ['serious', 'news', 'piano', 'cinematic', 'transitions', 'audience'],
  'Health & Fitness': ['calm', 'ambient', 'acoustic', 'upbeat', 'nature', 'transitions', 'water', 'outdoors'],
  History: ['serious', 'cinematic', 'indian-classical', 'piano', 'impacts', 'clock', 'rewind', 'weather', 'travel'],
  'Kids & Family': ['playful', 'playful', 'acoustic', 'indian-folk', 'comedy', 'quiz', 'nature', 'outdoors'],
  Leisure: ['warm', 'acoustic', 'lo-fi', 'jazz', 'quiz', 'everyday', 'outdoors', 'travel'],
  Music: ['energetic', 'jazz', 'indian-folk', 'lo-fi', 'transitions', 'audience'],
  News: ['serious', 'news', 'upbeat', 'ambient', 'whoosh', 'riser', 'camera', 'traffic'],
  'Religion & Spirituality': ['calm', 'devotional', 'indian-classical', 'ambient', 'indian', 'nature', 'water'],
  Science: ['hopeful', 'ambient', 'lo-fi', 'cinematic', 'sci-fi', 'quiz', 'outdoors'],
  'Society & Culture': ['warm', 'acoustic', 'lo-fi', 'indian-folk', 'everyday', 'transitions', 'travel', 'indoors'],
  Sports: ['energetic', 'upbeat', 'news', 'indian-folk', 'audience', 'impacts', 'transitions'],
  Technology: ['bright', 'upbeat', 'lo-fi', 'ambient', 'sci-fi', 'notification', 'typing'],
  'True Crime': ['tense', 'cinematic', 'ambient', 'piano', 'impacts', 'footsteps', 'siren', 'weather', 'indoors'],
  'TV & Film': ['energetic', 'cinematic', 'indian-folk', 'jazz', 'impacts', 'transitions', 'audience'],
};

/** One entry for each word that suits a podcast, in its mood where there is one. */
export function suggestionsFor(category: Category, entries: readonly Entry[]): Entry[] {
  const [mood, ...words] = TASTES[category];
  const picks = words.flatMap((word) => {
    const fitting = entries.filter(({ main }) => main.category === word || main.id.split('-').includes(word));
    return fitting.find(({ main }) => main.moods?.includes(mood)) ?? fitting[0] ?? [];
  });
  return [...new Set(picks)];
}
