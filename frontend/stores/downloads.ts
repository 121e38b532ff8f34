import type { PlayableEpisode } from '@mynah/core/api/catalog';
import { create } from 'zustand';
import { createAccountStore } from './account-store';

export const KEPT_COVER_SIZE = 640;

export interface Download {
  episode: PlayableEpisode;
  /** It is `waiting` until all of it has arrived. `gone` is an episode that was withdrawn before it did. */
  status: 'waiting' | 'done' | 'failed' | 'gone';
  localPath: string;
  coverPath: string;
  /** On the device, with its cover. */
  bytes: number;
  downloadedAt?: string;
}

interface Downloads {
  /** In the order in which they were asked for. */
  downloads: Download[];
}

export const useDownloads = createAccountStore<Downloads>({ downloads: [] }, { name: 'downloads', version: 1 });

export const findDownload = ({ downloads }: Downloads, episodeId: string) =>
  downloads.find(({ episode }) => episode.id === episodeId);

const audioNameOf = ({ audioUrl }: PlayableEpisode) => audioUrl.split('/').at(-1);

/** Each merge has a file name of its own. Two merges can be of one size, and a private show's addresses change. */
export const hasSameAudio = (one: PlayableEpisode, other: PlayableEpisode) => audioNameOf(one) === audioNameOf(other);

/** The download that is arriving, and how much of it has, from 0 to 1. */
export const useArriving = create<{ episodeId?: string; share?: number }>(() => ({}));

/** Addresses of the covers that came with downloads, by their address on the server. */
export const useKeptCovers = create<Record<string, string | undefined>>(() => ({}));
