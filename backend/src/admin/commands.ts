import type { Command } from './command';
import { jobs } from './jobs';
import { loadSounds } from './load-sounds';
import { endPro, grantPro } from './plan';
import { reindexSearch } from './reindex-search';
import { signOut } from './sign-out';

export const COMMANDS = new Map<string, Command>([
  ['end-pro', endPro],
  ['grant-pro', grantPro],
  ['jobs', jobs],
  ['load-sounds', loadSounds],
  ['reindex-search', reindexSearch],
  ['sign-out', signOut],
]);
