import type { Generated } from 'kysely';

interface PlaylistsTable {
  id: Generated<string>;
  userId: string;
  name: string;
  createdAt: Date;
}

/** It outlasts the listener's access to the episode, which takes its old place if it comes back. */
interface PlaylistItemsTable {
  playlistId: string;
  episodeId: string;
  position: number;
}

export interface PlaylistTables {
  playlists: PlaylistsTable;
  playlistItems: PlaylistItemsTable;
}
