import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { jobs } from '../src/admin/jobs';
import { transaction } from '../src/context';
import { freeAbandonedJobs, reportAlive } from '../src/jobs/heartbeat';
import { enqueue } from '../src/jobs/queue';
import { JOBS } from '../src/jobs/registry';
import { DAY, later } from '../src/time';
import { lineTo } from './support/line';
import { startServer, useServer } from './support/server';

const server = useServer();

const queue = () => jobs.run(server.ctx);

test('a job runs when it is due, and not at all if its transaction fails', async () => {
  const sessions = () => server.ctx.db.selectFrom('sessions').selectAll().execute();
  await server.signIn();
  server.clock.advance(100 * DAY);

  const failing = transaction(server.ctx, async (tx) => {
    await enqueue(tx, 'forgetExpired', {});
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  await enqueue(server.ctx, 'forgetExpired', {}, { runAt: later(server.clock.now(), DAY) });
  await server.runJobs();
  expect(await sessions()).toHaveLength(1);

  server.clock.advance(DAY);
  await server.runJobs();
  expect(await sessions()).toHaveLength(0);
});

test('an empty series is forgotten, but not one that a job is just joining', async () => {
  const { ctx } = server;
  for (const series of ['empty', 'joined']) await enqueue(ctx, 'purgeDeletedEpisodes', {}, { series });
  await server.runJobs();

  const { forgetting } = await transaction(ctx, async (tx) => {
    await enqueue(tx, 'purgeDeletedEpisodes', {}, { series: 'joined' });
    const forgetting = server.runJob('forgetExpired');
    const waiters = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    await expect.poll(async () => (await waiters.execute(ctx.db)).rows).toHaveLength(1);
    return { forgetting };
  });
  await forgetting;

  const { rows } = await sql`select queue_name from graphile_worker._private_job_queues`.execute(ctx.db);
  expect(rows).toEqual([{ queueName: 'joined' }]);
  await server.runJobs();
  expect(await queue()).toBe('The queue is empty.');
});

test('a worker’s jobs are freed once it has been silent for half a minute, and no sooner', async () => {
  const { ctx } = server;
  await enqueue(ctx, 'forgetExpired', {});
  await reportAlive(ctx, 'killed');
  await sql`update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now()`.execute(ctx.db);
  await freeAbandonedJobs(ctx);
  expect(await queue()).toBe('forgetExpired: 1 running');

  await sql`update workers set seen_at = now() - interval '31 seconds'`.execute(ctx.db);
  await freeAbandonedJobs(ctx);
  expect(await queue()).toBe('forgetExpired: 1 waiting');
  await server.runJobs();
});

test('the API and a worker in the middle of a job both outlive a loss of the database', async () => {
  const relay = await lineTo(server.env.DATABASE_URL, 5432);
  const distant = await startServer({ worker: true, env: { DATABASE_URL: relay.url, LOG_LEVEL: 'silent' } });
  const job = vi.spyOn(JOBS.forgetExpired, 'run').mockImplementationOnce(async () => relay.cut());
  onTestFinished(distant.close);

  await enqueue(server.ctx, 'forgetExpired', {});
  await expect.poll(() => job).toHaveBeenCalled();
  expect(await distant.guest.get('/health')).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });

  await enqueue(server.ctx, 'forgetExpired', {});
  relay.mend();
  expect((await distant.guest.get('/health')).status).toBe(200);
  await expect.poll(queue).toBe('The queue is empty.');
});
