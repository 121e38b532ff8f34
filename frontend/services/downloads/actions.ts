import { playableEpisodeSchema, type PlayableEpisode } from '@mynah/core/api/catalog';
import { randomUUID } from 'expo-crypto';
import { findDownload, useDownloads, type Download } from '@/stores/downloads';
import { toastError } from '@/stores/toast';
import { files } from '../files';

export const changeDownload = ({ localPath }: Download, changes: Partial<Download>) =>
  useDownloads.setState(({ downloads }) => ({
    downloads: downloads.map((each) => (each.localPath === localPath ? { ...each, ...changes } : each)),
  }));

function newDownload(episode: PlayableEpisode): Download {
  const name = `downloads/${randomUUID()}`;
  const paths = { localPath: `${name}.mp3`, coverPath: `${name}.jpg` };
  return { episode: playableEpisodeSchema.parse(episode), status: 'waiting', bytes: 0, ...paths };
}

/** Puts episodes in line to be downloaded, or to be tried again. */
export async function startDownloads(...episodes: PlayableEpisode[]) {
  await useDownloads.loaded();
  const wanted = new Set(episodes.map(({ id }) => id));
  const downloads = useDownloads
    .getState()
    .downloads.map((each): Download =>
      wanted.has(each.episode.id) && each.status !== 'done' ? { ...each, status: 'waiting' } : each,
    );
  const added = episodes.filter(({ id }) => !findDownload({ downloads }, id)).map(newDownload);
  useDownloads.setState({ downloads: [...downloads, ...added] });
}

export const removeFiles = ({ localPath, coverPath }: Download) =>
  Promise.all([localPath, coverPath].map(files.remove));

/** Also cancels those that are still arriving. */
export function deleteDownloads(...unwanted: Download[]) {
  const paths = new Set(unwanted.map(({ localPath }) => localPath));
  useDownloads.setState(({ downloads }) => ({ downloads: downloads.filter(({ localPath }) => !paths.has(localPath)) }));
  Promise.all(unwanted.map(removeFiles)).catch(toastError);
}
