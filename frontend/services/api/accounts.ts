import type { Session, User, UserChange } from '@mynah/core/api/accounts';
import { http } from './client';

export const accountsApi = {
  sendCode: (email: string) => http.post('/auth/code', { email }),
  signIn: (proof: { email: string; code: string }) => http.post<Session>('/auth/signin', proof),
  signOut: () => http.post('/auth/signout'),
  me: () => http.get<User>('/me'),
  change: (change: UserChange) => http.patch<User>('/me', change),
  delete: (email: string) => http.delete('/me', { email }),
};
