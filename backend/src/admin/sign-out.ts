import { endAllSessions } from '../services/accounts/sessions';
import { requireAccount, type Command } from './command';

export const signOut: Command = {
  takes: ['<email>'],
  summary: 'Signs an account out on every device.',
  async run(ctx, email) {
    const user = await requireAccount(ctx, email);
    await endAllSessions(ctx, user.id);
    return `${user.email} is signed out everywhere.`;
  },
};
