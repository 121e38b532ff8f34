/** Keeps the player's episode on a deck: from its download or else from the server, and once more after a failure. */
import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { coverAt } from '@mynah/core/covers';
import { findDownload, hasSameAudio, KEPT_COVER_SIZE, useDownloads, useKeptCovers } from '@/stores/downloads';
import { useListening } from '@/stores/listening';
import { usePlayer, type PlayerState } from '@/stores/player';
import { hasStatus, isGone } from '../api/api-error';
import { catalogApi } from '../api/catalog';
import { files } from '../files';
import { openDeck } from './deck';
import type { Deck, Report } from './deck-types';

/** Two failures this close together are the same one. */
const SAME_PLACE_MS = 5000;

interface Listeners {
  onReport: (report: Report) => void;
  onFault: (fault: PlayerState['fault']) => void;
}

/** One attempt to play an episode. What it awaited is dropped if another has taken its place. */
interface Turn {
  episode: PlayableEpisode;
  /** Set once it is on the deck. */
  uri?: string;
  failedAtMs?: number;
}

async function downloadedAudio(episodeId: string) {
  const download = findDownload(useDownloads.getState(), episodeId);
  return download?.status === 'done' ? files.uriOf(download.localPath).catch(() => undefined) : undefined;
}

function faultOf(error: unknown) {
  if (isGone(error)) return 'gone';
  return hasStatus(error, 0) ? 'offline' : 'failed';
}

export class Source {
  private opened?: Deck;
  private turn?: Turn;

  constructor(private readonly listeners: Listeners) {}

  /** The deck, while it holds the player's episode. */
  get deck() {
    return this.turn?.uri ? this.opened : undefined;
  }

  /** Plays on from the player's position, loading the episode first if need be. */
  play(episode: PlayableEpisode) {
    if (this.turn) return this.deck?.play();
    const turn = (this.turn = { episode });
    this.watch(turn, this.begin(turn));
  }

  /** Lets go of the episode. The deck stays, so that a locked phone can go on to the next. */
  eject() {
    this.turn = undefined;
    this.opened?.pause();
  }

  close() {
    this.turn = undefined;
    this.opened?.close();
    this.opened = undefined;
  }

  private watch(turn: Turn, work: Promise<void>) {
    work.catch((error: unknown) => turn === this.turn && this.listeners.onFault(faultOf(error)));
  }

  private async begin(turn: Turn) {
    this.opened ??= openDeck((report) => this.deck && this.listeners.onReport(report), this.onFailure);
    const { id, audioUrl } = turn.episode;
    const download = findDownload(useDownloads.getState(), id);
    // A download of audio that has since been replaced is kept for when the server cannot be reached.
    const isCurrent = download && hasSameAudio(download.episode, turn.episode);
    this.load(turn, (isCurrent && (await downloadedAudio(id))) || audioUrl);
  }

  private load(turn: Turn, uri: string) {
    if (turn !== this.turn || !this.opened) return;
    const { title, showTitle: artist, coverUrl } = turn.episode;
    const artworkUrl = useKeptCovers.getState()[coverUrl] ?? coverAt(coverUrl, KEPT_COVER_SIZE);
    const { positionMs, status } = usePlayer.getState();
    turn.uri = uri;
    this.opened.load({ uri, title, artist, artworkUrl }, positionMs);
    this.opened.setSpeed(useListening.getState().speed);
    if (status !== 'paused') this.opened.play();
  }

  private onFailure = () => {
    const { turn } = this;
    if (turn?.uri) this.watch(turn, this.recover(turn));
  };

  /** A private show's address expires, and a download can arrive or be deleted while its episode plays. */
  private async recover(turn: Turn) {
    const { positionMs } = usePlayer.getState();
    const { uri, failedAtMs = -Infinity } = turn;
    Object.assign(turn, { uri: undefined, failedAtMs: positionMs });
    if (Math.abs(positionMs - failedAtMs) < SAME_PLACE_MS) throw new Error('The audio failed twice in one place.');

    const downloaded = await downloadedAudio(turn.episode.id);
    if (downloaded && downloaded !== uri) return this.load(turn, downloaded);
    turn.episode = await catalogApi.episode(turn.episode.id);
    if (turn === this.turn) usePlayer.setState({ episode: turn.episode });
    this.load(turn, turn.episode.audioUrl);
  }
}
