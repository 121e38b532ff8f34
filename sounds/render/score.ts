/** Everything that a piece is written with. docs/sounds.md explains the notation. */
export { accompany, sustain } from './score/accompany';
export { piece } from './score/cuts';
export { melody, sargam } from './score/melody';
export { bols, drone, drums, together } from './score/rhythm';
