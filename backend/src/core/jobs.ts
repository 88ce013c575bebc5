import { SECOND } from '@townbell/contract/time';
import { parseCronItems, run, Logger as WorkerLogger, type Runner } from 'graphile-worker';
import type pg from 'pg';
import { z } from 'zod';
import { connect } from './database.ts';
import type { Logger } from './log.ts';
import type { Services } from './services.ts';
import { startTimer } from './timers.ts';

/** Scheduled work. However many server processes there are, one of them runs each turn. */
export interface Job {
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  run: (services: Services) => Promise<void>;
}

/** Passes on the job runner's errors and drops its progress notes. */
export const workerLogger = (log: Logger): WorkerLogger =>
  new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') log.error(message);
  });

/** What the runner passes to a scheduled job. `ts` is when this turn was due. */
const CronPayload = z.object({ _cron: z.object({ ts: z.string() }) });

function runTurn(services: Services, job: Job, payload: unknown): Promise<void> {
  services.log.info({ job: job.name, turn: CronPayload.parse(payload)._cron.ts }, 'job started');
  return job.run(services);
}

const startRunner = (services: Services, jobs: Job[], pool: pg.Pool): Promise<Runner> =>
  run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    // Unless it is batched, a failure to record a job's end ends the whole process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: workerLogger(services.log),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload) => runTurn(services, job, payload)]),
    ),
    // A failed turn is not retried, because the next turn does the same work.
    parsedCronItems: parseCronItems(
      jobs.map((job) => ({
        task: job.name,
        match: job.schedule,
        options: { maxAttempts: 1, backfillPeriod: 0 },
      })),
    ),
  });

/** Gives the function that stops them. */
export async function startJobs(services: Services, jobs: Job[]): Promise<() => Promise<void>> {
  // With connections of its own, the runner never queues behind requests.
  const { pool } = await connect(services.settings.DATABASE_URL, services.log);
  let runner: Runner | undefined;

  /** A runner stops for good if the database is away when a job ends. */
  async function keepRunning(): Promise<void> {
    if (runner) return;
    runner = await startRunner(services, jobs, pool);
    runner.events.once('stop', () => (runner = undefined));
  }
  await keepRunning();
  const stopTimer = startTimer(services, { name: 'jobs', everyMs: 5 * SECOND, run: keepRunning });

  return async () => {
    await stopTimer();
    await runner?.stop();
    await pool.end();
  };
}
