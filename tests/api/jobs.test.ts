import { startJobs } from '@townbell/backend/core/jobs';
import { DOMAINS } from '@townbell/backend/domains/index';
import { afterEach, expect, test, vi } from 'vitest';
import { world } from '../support/world.ts';

const PATIENTLY = { timeout: 30_000 };

let stopJobs;
afterEach(() => stopJobs());

async function givenJob(name, run) {
  stopJobs = await startJobs(world().services, [{ name, schedule: '0 0 1 1 *', run }]);
}

/** The scheduler keeps real time, so a turn is queued here as its own clock would queue it. */
const queueTurn = (name) =>
  world().services.db.one('select id from graphile_worker.add_job($1, $2)', [
    name,
    { _cron: { ts: 'now' } },
  ]);

test('the scheduler runs a job whose turn has come', async () => {
  const run = vi.fn(async () => undefined);
  await givenJob('ringTheBell', run);

  await queueTurn('ringTheBell');

  await expect.poll(() => run, PATIENTLY).toHaveBeenCalledOnce();
});

test.each(DOMAINS.flatMap((domain) => domain.jobs ?? []))(
  'the job $name has a schedule that the scheduler takes, and runs',
  async (job) => {
    stopJobs = await startJobs(world().services, [job]);

    await expect(job.run(world().services)).resolves.toBeUndefined();
  },
);

test('a job that ends while requests hold every connection is still recorded as done', async () => {
  const { pool } = world().services.db;
  const onlooker = await pool.connect();
  const taken = [onlooker];
  await givenJob('tollOnce', async () => {
    while (taken.length < pool.options.max) taken.push(pool.connect());
  });

  const { id } = await queueTurn('tollOnce');

  const unfinished = () => onlooker.query('select from graphile_worker.jobs where id = $1', [id]);
  try {
    await expect.poll(unfinished, PATIENTLY).toMatchObject({ rowCount: 0 });
  } finally {
    for (const connection of taken) (await connection).release();
  }
});

test('jobs go on after the end of one could not be recorded', async () => {
  const { services, logLines } = world();
  const run = vi
    .fn(async () => undefined)
    .mockImplementationOnce(() => services.db.run('alter schema graphile_worker rename to away'));
  await givenJob('tollTwice', run);
  await queueTurn('tollTwice');
  await expect.poll(() => logLines.join(), PATIENTLY).toContain('Failed to complete jobs');
  await services.db.run('alter schema away rename to graphile_worker');

  await queueTurn('tollTwice');

  await expect.poll(() => run, PATIENTLY).toHaveBeenCalledTimes(2);
});
