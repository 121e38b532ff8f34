import { createAudioPlayer, useAudioPlayer, useAudioPlayerStatus } from './audio-players';
import { recording } from './audio-recorders';

export const expoAudio = { ...recording, createAudioPlayer, useAudioPlayer, useAudioPlayerStatus };
