import { createAudioPlayer } from './audio-players';
import { recording } from './audio-recorders';

export const expoAudio = { ...recording, createAudioPlayer };
