import type { Command } from './command';
import { jobs } from './jobs';
import { loadSounds } from './load-sounds';
import { endPro, grantPro } from './plan';
import { reindexSearch } from './reindex-search';
import { dismissReports, reports, takeDownContent } from './reports';
import { signOut } from './sign-out';

export const COMMANDS = new Map<string, Command>([
  ['dismiss', dismissReports],
  ['end-pro', endPro],
  ['grant-pro', grantPro],
  ['jobs', jobs],
  ['load-sounds', loadSounds],
  ['reindex-search', reindexSearch],
  ['reports', reports],
  ['sign-out', signOut],
  ['take-down', takeDownContent],
]);
