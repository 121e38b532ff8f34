import type { Command } from './command';
import { jobs } from './jobs';
import { signOut } from './sign-out';

export const COMMANDS = new Map<string, Command>([
  ['jobs', jobs],
  ['sign-out', signOut],
]);
