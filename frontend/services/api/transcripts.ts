import type { Transcript, TranscriptEdit } from '@mynah/core/api/transcripts';
import { http } from './client';

const pathOf = (episodeId: string, id: string) => `/episodes/${episodeId}/transcripts/${id}`;

export const transcriptsApi = {
  heard: (episodeId: string) => http.get<Transcript>(`/episodes/${episodeId}/transcript`),
  get: (episodeId: string, id: string) => http.get<Transcript>(pathOf(episodeId, id)),
  save: (episodeId: string, id: string, edits: TranscriptEdit[]) => http.patch(pathOf(episodeId, id), { edits }),
  delete: (episodeId: string, id: string) => http.delete(pathOf(episodeId, id)),
};
