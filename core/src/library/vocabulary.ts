/** The categories and moods that the app has names and artwork for. An operator's pack may bring others. */
export const GENRES = [
  'acoustic',
  'lo-fi',
  'piano',
  'ambient',
  'news',
  'upbeat',
  'jazz',
  'cinematic',
  'playful',
  'indian-classical',
  'devotional',
  'indian-folk',
] as const;
export type Genre = (typeof GENRES)[number];

export const EFFECT_FAMILIES = [
  'transitions',
  'audience',
  'comedy',
  'quiz',
  'alerts',
  'impacts',
  'everyday',
  'nature',
  'sci-fi',
  'indian',
] as const;
export type EffectFamily = (typeof EFFECT_FAMILIES)[number];

export const AMBIENCE_FAMILIES = ['weather', 'water', 'outdoors', 'travel', 'indoors'] as const;
export type AmbienceFamily = (typeof AMBIENCE_FAMILIES)[number];

export const MOODS = [
  'calm',
  'bright',
  'tense',
  'playful',
  'hopeful',
  'sad',
  'warm',
  'energetic',
  'serious',
  'mysterious',
] as const;
export type Mood = (typeof MOODS)[number];

export const MUSIC_CUTS = ['bed', 'intro', 'outro', 'sting'] as const;
export type MusicCut = (typeof MUSIC_CUTS)[number];
