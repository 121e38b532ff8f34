import type { Command } from './command';
import { jobs } from './jobs';
import { loadSounds } from './load-sounds';
import { signOut } from './sign-out';

export const COMMANDS = new Map<string, Command>([
  ['jobs', jobs],
  ['load-sounds', loadSounds],
  ['sign-out', signOut],
]);
