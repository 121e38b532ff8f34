import { expect, test } from 'vitest';
import { transaction } from '../src/context';
import { enqueue } from '../src/jobs/queue';
import { DAY, later } from '../src/time';
import { useServer } from './support/server';

const server = useServer();

const sessions = () => server.ctx.db.selectFrom('sessions').selectAll().execute();

test('a job runs when it is due, and not at all if its transaction fails', async () => {
  await server.signIn();
  server.clock.advance(100 * DAY);

  const failing = transaction(server.ctx, async (tx) => {
    await enqueue(tx, 'forgetExpired', {});
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  await enqueue(server.ctx, 'forgetExpired', {}, { runAt: later(server.clock.now(), DAY), key: 'once' });
  await server.runJobs();
  expect(await sessions()).toHaveLength(1);

  server.clock.advance(DAY);
  await server.runJobs();
  expect(await sessions()).toHaveLength(0);
  expect((await server.guest.get('/health')).status).toBe(200);
});
