import { expect, test } from 'vitest';
import { signInPro } from './support/publishing';
import { useServer } from './support/server';
import { addPodcast } from './support/shows';

const server = useServer();

async function codeMail(email: string, locale?: string) {
  await server.guest.post('/auth/code', { email, locale });
  return server.inbox.latestTo(email)!;
}

test('a code comes in the language asked for, or else the account’s, or else English', async () => {
  const first = await codeMail('new@example.com', 'ta-IN');
  expect(first.subject).toBe(`${first.code} உங்கள் Mynah குறியீடு`);
  expect(first.html).toContain('<html lang="ta">');
  expect((await codeMail('new@example.com', 'fr')).subject).toContain('is your Mynah code');

  const me = await server.signIn();
  await me.patch('/me', { locale: 'hi' });
  expect((await codeMail(me.user.email)).subject).toMatch(/^\d{6} आपका Mynah कोड है$/);
  expect((await codeMail(me.user.email, 'bn')).subject).toMatch(/^\d{6} আপনার Mynah কোড$/);
});

test('an invitation is in the language of its reader, not of its sender', async () => {
  const host = await signInPro(server);
  await host.patch('/me', { locale: 'ta', displayName: 'Kavya' });
  const reader = await server.signIn();
  await reader.patch('/me', { locale: 'hi' });
  const { id } = await addPodcast(host, { title: 'Night Tales', visibility: 'private' });

  async function invite(list: string, body: { email: string; role?: string }) {
    await host.post(`/podcasts/${id}/${list}`, body);
    await server.runJobs();
    return server.inbox.latestTo(body.email)!;
  }

  const { email } = reader.user;
  expect((await invite('listeners', { email })).subject).toBe('आपको “Night Tales” सुनने का न्योता मिला है');
  expect((await invite('team', { email, role: 'viewer' })).text).toMatch(/Kavya ने आपको.*व्यूअर के रूप में/);
  expect((await invite('listeners', { email: 'stranger@example.com' })).text).toContain('Kavya has invited you');
});
