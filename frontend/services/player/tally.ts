/** Counts what is heard of an episode in one sitting, for its creator's analytics. */
import { LONGEST_PLAY_SEC, type Play } from '@mynah/core/api/plays';
import { randomUUID } from 'expo-crypto';
import { Dimensions, Platform } from 'react-native';
import { queueAction } from '@/stores/outbox';

const SMALLEST_TABLET = 600;
const SEND_EVERY_MS = 60_000;

let sitting: { play: Omit<Play, 'secondsPlayed'> & { episodeId: string }; heardMs: number; sentMs: number } | undefined;

function hardware(): Pick<Play, 'device' | 'os'> {
  if (Platform.OS !== 'ios' && Platform.OS !== 'android') return {};
  const { width, height } = Dimensions.get('screen');
  return { os: Platform.OS, device: Math.min(width, height) >= SMALLEST_TABLET ? 'tablet' : 'phone' };
}

export function sendTally() {
  if (!sitting || sitting.sentMs === sitting.heardMs) return;
  sitting.sentMs = sitting.heardMs;
  const secondsPlayed = Math.min(Math.floor(sitting.heardMs / 1000), LONGEST_PLAY_SEC);
  void queueAction('play', sitting.play.id, { ...sitting.play, secondsPlayed });
}

export function addToTally(episodeId: string, heardMs: number) {
  sitting ??= {
    play: { id: randomUUID(), episodeId, startedAt: new Date().toISOString(), ...hardware() },
    heardMs: 0,
    sentMs: -1,
  };
  sitting.heardMs += heardMs;
  if (Math.floor(sitting.heardMs / SEND_EVERY_MS) > Math.floor(sitting.sentMs / SEND_EVERY_MS)) sendTally();
}

export function endTally() {
  sitting = undefined;
}
