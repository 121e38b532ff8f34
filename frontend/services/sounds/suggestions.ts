import type { Category } from '@mynah/core/categories';
import type { AmbienceFamily, EffectFamily, Genre, Mood } from '@mynah/core/library/vocabulary';
import type { Entry } from './entries';

/** For each kind of podcast: the mood that suits it, then the genres and families to draw from. */
const TASTES: Record<Category, [Mood, ...(Genre | EffectFamily | AmbienceFamily)[]]> = {
  Arts: ['warm', 'piano', 'jazz', 'indian-classical', 'transitions', 'audience', 'indoors'],
  Business: ['hopeful', 'upbeat', 'news', 'lo-fi', 'transitions', 'alerts', 'indoors'],
  Comedy: ['playful', 'playful', 'jazz', 'upbeat', 'comedy', 'audience', 'transitions'],
  Education: ['bright', 'lo-fi', 'acoustic', 'piano', 'quiz', 'transitions'],
  Fiction: ['mysterious', 'cinematic', 'piano', 'ambient', 'everyday', 'nature', 'impacts', 'weather', 'outdoors'],
  Government: ['serious', 'news', 'piano', 'cinematic', 'transitions', 'audience'],
  'Health & Fitness': ['calm', 'ambient', 'acoustic', 'upbeat', 'nature', 'transitions', 'water', 'outdoors'],
  History: ['serious', 'cinematic', 'indian-classical', 'piano', 'impacts', 'everyday', 'weather', 'travel'],
  'Kids & Family': ['playful', 'playful', 'acoustic', 'indian-folk', 'comedy', 'quiz', 'nature', 'outdoors'],
  Leisure: ['warm', 'acoustic', 'lo-fi', 'jazz', 'quiz', 'everyday', 'outdoors', 'travel'],
  Music: ['energetic', 'jazz', 'indian-folk', 'lo-fi', 'transitions', 'audience'],
  News: ['serious', 'news', 'upbeat', 'ambient', 'transitions', 'alerts', 'travel'],
  'Religion & Spirituality': ['calm', 'devotional', 'indian-classical', 'ambient', 'indian', 'nature', 'water'],
  Science: ['hopeful', 'ambient', 'lo-fi', 'cinematic', 'sci-fi', 'quiz', 'outdoors'],
  'Society & Culture': ['warm', 'acoustic', 'lo-fi', 'indian-folk', 'everyday', 'transitions', 'travel', 'indoors'],
  Sports: ['energetic', 'upbeat', 'news', 'indian-folk', 'audience', 'impacts', 'transitions'],
  Technology: ['bright', 'upbeat', 'lo-fi', 'ambient', 'sci-fi', 'alerts', 'transitions'],
  'True Crime': ['tense', 'cinematic', 'ambient', 'piano', 'impacts', 'everyday', 'alerts', 'weather', 'indoors'],
  'TV & Film': ['energetic', 'cinematic', 'indian-folk', 'jazz', 'impacts', 'transitions', 'audience'],
};

/** One entry from each genre or family that suits a podcast, in its mood where there is one. */
export function suggestionsFor(category: Category, entries: readonly Entry[]): Entry[] {
  const [mood, ...families] = TASTES[category];
  return families.flatMap((family) => {
    const members = entries.filter(({ main }) => main.category === family);
    return members.find(({ main }) => main.moods?.includes(mood)) ?? members[0] ?? [];
  });
}
