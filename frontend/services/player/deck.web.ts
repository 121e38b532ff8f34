// expo-audio's browser player never reports buffering, and takes a new element for each episode, which Safari will not
// start without a tap.
import { SKIP_MS, type OpenDeck, type Report } from './deck-types';

const EVENTS = ['play', 'playing', 'pause', 'waiting', 'timeupdate', 'ended', 'error'];

function stateOf(audio: HTMLAudioElement): Report['state'] {
  if (audio.ended) return 'ended';
  if (audio.paused) return 'paused';
  return audio.readyState < audio.HAVE_FUTURE_DATA ? 'buffering' : 'playing';
}

/** Lets media keys, headsets and the lock screen work the element, until the signal aborts. */
function joinMediaSession(audio: HTMLAudioElement, play: () => void, signal: AbortSignal) {
  const handlers = new Map<MediaSessionAction, MediaSessionActionHandler>([
    ['play', play],
    ['pause', () => audio.pause()],
    ['seekbackward', () => (audio.currentTime -= SKIP_MS / 1000)],
    ['seekforward', () => (audio.currentTime += SKIP_MS / 1000)],
    ['seekto', ({ seekTime = 0 }) => (audio.currentTime = seekTime)],
  ]);
  for (const [action, handler] of handlers) navigator.mediaSession.setActionHandler(action, handler);
  signal.addEventListener('abort', () => {
    for (const action of handlers.keys()) navigator.mediaSession.setActionHandler(action, null);
    navigator.mediaSession.metadata = null;
  });
}

export const openDeck: OpenDeck = (onReport, onFailure) => {
  const audio = new Audio();
  const closing = new AbortController();
  const play = () => void audio.play().catch(report);

  function report() {
    if (closing.signal.aborted) return;
    if (audio.error) onFailure();
    else onReport({ state: stateOf(audio), positionMs: audio.currentTime * 1000 });
  }

  // Done during the tap, this lets Safari play later, once a download has been read from storage.
  audio.load();
  for (const event of EVENTS) audio.addEventListener(event, report);
  joinMediaSession(audio, play, closing.signal);

  return {
    load({ uri, title, artist, artworkUrl }, atMs) {
      audio.src = uri;
      audio.currentTime = atMs / 1000;
      navigator.mediaSession.metadata = new MediaMetadata({ title, artist, artwork: [{ src: artworkUrl }] });
    },
    play,
    pause: () => audio.pause(),
    seek: (toMs) => void (audio.currentTime = toMs / 1000),
    setSpeed: (speed) => void (audio.playbackRate = audio.defaultPlaybackRate = speed),
    setVolume: (volume) => void (audio.volume = volume),
    close() {
      closing.abort();
      audio.removeAttribute('src');
      audio.load();
    },
  };
};
