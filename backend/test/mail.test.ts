import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../src/config/log';
import { refusal } from './support/client';
import { signInPro } from './support/publishing';
import { startServer } from './support/server';
import { addPodcast } from './support/shows';

test('a refused mail is logged with its reason and without its recipient, from a request and from a job', async () => {
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) => done(new Error(`5.2.2 <${address}>: the mailbox of Kavya is full`)),
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const lines: string[] = [];
  const server = await startServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` },
    log: createLog('debug', { write: (line) => lines.push(line) }),
  });
  onTestFinished(() => server.close().finally(() => listener.close()));

  const email = 'kavya@example.com';
  expect(await server.guest.post('/auth/code', { email })).toMatchObject(refusal(503, 'mail_failed'));
  const creator = await signInPro(server);
  await creator.post(`/podcasts/${(await addPodcast(creator, { visibility: 'private' })).id}/listeners`, { email });
  await server.runJobs();

  expect(lines.filter((line) => /550 5\.2\.2 .* is full/.test(line))).toHaveLength(2);
  expect(lines.filter((line) => /kavya/i.test(line))).toEqual([]);
});
