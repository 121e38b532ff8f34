import { randomUUID } from 'node:crypto';
import { BUNDLED_CLIPS } from '@/services/sounds/clips';

export const bundled = (id) => BUNDLED_CLIPS.find((clip) => clip.id === id);

const served = (clip) => ({ ...clip, url: `https://mynah.test/audio/${clip.id}.mp3` });

/** A clip that only the server has. */
export const aClip = (name, changes = {}) =>
  served({
    ...bundled('boing'),
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    tags: [],
    sourceId: randomUUID(),
    ...changes,
  });

const ambience = { loop: true, durationMs: 42_000, durationSec: 42 };
export const RAIN = aClip('Soft Rain', { ...ambience, category: 'weather' });
export const CAFE = aClip('Café Corner', { ...ambience, category: 'city-life' });

export const LIBRARY = [...BUNDLED_CLIPS.map(served), RAIN, CAFE];
