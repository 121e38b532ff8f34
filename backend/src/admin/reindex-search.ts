import { indexEverything } from '../services/listening/search-entries';
import type { Command } from './command';

export const reindexSearch: Command = {
  takes: [],
  summary: 'Writes the search entries of every show and episode again.',
  run: async (ctx) => `Shows indexed: ${await indexEverything(ctx)}.`,
};
