import type { Session, User, UserChange } from '@mynah/core/api/accounts';
import type { GrantProof, SignInProvider, SignInStart } from '@mynah/core/api/social-sign-in';
import { i18n } from '@/locales';
import { http } from './client';
import { apiUrl } from './server-url';

export const accountsApi = {
  sendCode: (email: string) => http.post('/auth/code', { email, locale: i18n.language }),
  signIn: (proof: { email: string; code: string } | GrantProof) => http.post<Session>('/auth/signin', proof),
  providers: () => http.get<SignInProvider[]>('/auth/providers'),
  providerUrl: (id: SignInProvider['id'], start: SignInStart) =>
    apiUrl(`/auth/providers/${id}/start?${new URLSearchParams(start)}`),
  signOut: () => http.post('/auth/signout'),
  me: () => http.get<User>('/me'),
  change: (change: UserChange) => http.patch<User>('/me', change),
  delete: (email: string) => http.delete('/me', { email }),
};
