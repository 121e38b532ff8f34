import { recording } from './audio-recorders';

export const expoAudio = { ...recording };
