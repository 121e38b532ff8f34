import {
  accountDeletionSchema,
  codeRequestSchema,
  sessionSchema,
  signInSchema,
  userChangeSchema,
  userSchema,
} from '@mynah/core/api/accounts';
import { grantProofSchema } from '@mynah/core/api/social-sign-in';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { bearerToken } from '../http/authentication';
import { NO_CONTENT } from '../http/schemas';
import { deleteAccount } from '../services/accounts/account-deletion';
import type { RateLimit } from '../services/rate-limits';
import { endSession } from '../services/accounts/sessions';
import { sendCode, signInWithCode } from '../services/accounts/sign-in-codes';
import { signInWithGrant } from '../services/accounts/social-sign-in';
import { changeUser, presentUser } from '../services/accounts/users';
import { HOUR } from '../time';

// A campus or a mobile network puts thousands of people behind one address. The tight limits are for each email.
const CODES: RateLimit = { name: 'codes from this network', max: 1000, windowMs: HOUR };
const SIGN_INS: RateLimit = { name: 'sign-ins from this network', max: 2000, windowMs: HOUR };

const proofSchema = z.union(
  [signInSchema, grantProofSchema],
  'Give an email and its code, or a grant and its verifier.',
);

export function accountRoutes(app: App, ctx: Context): void {
  app.post(
    '/auth/code',
    {
      config: { auth: 'public', limit: CODES },
      schema: { summary: 'Mail a six-digit sign-in code', body: codeRequestSchema, response: NO_CONTENT },
    },
    async ({ body }, reply) => {
      await sendCode(ctx, body.email, body.locale);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/signin',
    {
      config: { auth: 'public', limit: SIGN_INS },
      schema: { summary: 'Sign in with a code or a grant', body: proofSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => ('grant' in body ? signInWithGrant(ctx, body) : signInWithCode(ctx, body.email, body.code)),
  );

  app.post(
    '/auth/signout',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async (request, reply) => {
      await endSession(ctx, bearerToken(request)!);
      return reply.status(204).send();
    },
  );

  app.get('/me', { schema: { summary: 'The signed-in user', response: { 200: userSchema } } }, ({ user }) =>
    presentUser(ctx, user),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change name, theme or language', body: userChangeSchema, response: { 200: userSchema } } },
    async ({ user, body }) => presentUser(ctx, await changeUser(ctx, user, body)),
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete my account for good', body: accountDeletionSchema, response: NO_CONTENT } },
    async ({ user, body }, reply) => {
      await deleteAccount(ctx, user, body.email);
      return reply.status(204).send();
    },
  );
}
