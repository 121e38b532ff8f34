/** Everything that an effect or an ambience is written with. docs/sounds.md explains it. */
export { ambience, effect } from './design/finish';
export type { Kit } from './design/kit';
export { curve, layer, several, type Sound } from './design/sound';
export { sine } from './dsp/curve';
