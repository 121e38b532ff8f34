import type { Category } from '@mynah/core/categories';
import type { Genre, Mood } from '@mynah/core/library/vocabulary';
import type { Entry } from './entries';

/** The mood and the genres that suit each kind of podcast. */
const MUSIC: Record<Category, [Mood, ...Genre[]]> = {
  Arts: ['warm', 'piano', 'jazz', 'indian-classical'],
  Business: ['hopeful', 'upbeat', 'news', 'lo-fi'],
  Comedy: ['playful', 'playful', 'jazz', 'upbeat'],
  Education: ['bright', 'lo-fi', 'acoustic', 'piano'],
  Fiction: ['mysterious', 'cinematic', 'piano', 'ambient'],
  Government: ['serious', 'news', 'piano', 'cinematic'],
  'Health & Fitness': ['calm', 'ambient', 'acoustic', 'upbeat'],
  History: ['serious', 'cinematic', 'indian-classical', 'piano'],
  'Kids & Family': ['playful', 'playful', 'acoustic', 'indian-folk'],
  Leisure: ['warm', 'acoustic', 'lo-fi', 'jazz'],
  Music: ['energetic', 'jazz', 'indian-folk', 'lo-fi'],
  News: ['serious', 'news', 'upbeat', 'ambient'],
  'Religion & Spirituality': ['calm', 'devotional', 'indian-classical', 'ambient'],
  Science: ['hopeful', 'ambient', 'lo-fi', 'cinematic'],
  'Society & Culture': ['warm', 'acoustic', 'lo-fi', 'indian-folk'],
  Sports: ['energetic', 'upbeat', 'news', 'indian-folk'],
  Technology: ['bright', 'upbeat', 'lo-fi', 'ambient'],
  'True Crime': ['tense', 'cinematic', 'ambient', 'piano'],
  'TV & Film': ['energetic', 'cinematic', 'indian-folk', 'jazz'],
};

/** Effects and ambiences go by their ids, since one family holds both a temple bell and a rickshaw. */
export const SUITED_CLIPS: Record<Category, string[]> = {
  Arts: ['page-turn', 'pencil-scribble', 'dream-harp', 'polite-applause', 'quiet-study', 'vinyl-crackle'],
  Business: ['whoosh', 'cash-register', 'notification', 'bright-idea', 'office', 'city-traffic'],
  Comedy: ['rimshot', 'sad-trombone', 'record-scratch', 'awkward-crickets'],
  Education: ['correct-answer', 'wrong-answer', 'page-turn', 'thinking-time', 'quiet-study', 'soft-rain'],
  Fiction: ['creaking-door', 'thunder', 'footsteps-on-wood', 'dramatic-reveal', 'thunderstorm', 'haunted-house'],
  Government: ['gavel', 'desk-thumping', 'press-cameras', 'breaking-news'],
  'Health & Fitness': ['singing-bowl', 'heartbeat', 'countdown', 'birdsong', 'sea-waves', 'forest-morning'],
  History: ['tolling-bell', 'war-drums', 'galloping-horse', 'typewriter', 'campfire', 'train-ride'],
  'Kids & Family': ['magic-sparkle', 'boing', 'slide-whistle', 'ta-da', 'summer-meadow', 'night-insects'],
  Leisure: ['level-up', 'pouring-a-drink', 'camera-shutter', 'whoosh', 'campfire', 'lakeside-jetty'],
  Music: ['needle-drop', 'record-scratch', 'drum-fill', 'applause', 'vinyl-crackle'],
  News: ['breaking-news', 'whoosh', 'riser', 'press-cameras', 'city-traffic', 'office'],
  'Religion & Spirituality': ['temple-bell', 'conch', 'singing-bowl', 'tolling-bell', 'temple-courtyard', 'soft-rain'],
  Science: ['bright-idea', 'rocket-launch', 'bubbles', 'sonar-ping', 'spaceship-bridge', 'underwater'],
  'Society & Culture': ['stirring-tea', 'doorbell', 'cassette-play', 'whoosh', 'indian-street', 'train-ride'],
  Sports: ['referee-whistle', 'cricket-shot', 'stadium-stomp', 'applause'],
  Technology: ['notification', 'keyboard-typing', 'digital-glitch', 'power-up', 'office', 'spaceship-bridge'],
  'True Crime': ['police-siren', 'heartbeat', 'cell-door', 'dark-piano-hit', 'rainy-drive', 'night-insects'],
  'TV & Film': ['film-projector', 'cinematic-boom', 'trailer-horn', 'drum-roll'],
};

/** Those of the entries that suit a podcast. Of each genre it is one piece, in the podcast's mood where there is one. */
export function suggestionsFor(category: Category, entries: readonly Entry[]): Entry[] {
  const [mood, ...genres] = MUSIC[category];
  const pieces = genres.flatMap((genre) => {
    const fitting = entries.filter(({ main }) => main.category === genre);
    return fitting.find(({ main }) => main.moods?.includes(mood)) ?? fitting[0] ?? [];
  });
  return [...pieces, ...SUITED_CLIPS[category].flatMap((id) => entries.find(({ main }) => main.id === id) ?? [])];
}
