import { parseCronItems, run, Logger as WorkerLogger, type Runner } from 'graphile-worker';
import type { Logger } from './log.ts';
import type { Parts } from './parts.ts';

/** Scheduled work. However many server processes there are, one of them runs each turn. */
export interface Job {
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  run: (parts: Parts) => Promise<void>;
}

/** Passes on the job runner's errors and drops its progress notes. */
export const workerLogger = (log: Logger): WorkerLogger =>
  new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') log.error(message);
  });

export function startJobs(parts: Parts, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: parts.db.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: workerLogger(parts.log),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => job.run(parts)])),
    // A failed turn is not retried, because the next turn does the same work.
    parsedCronItems: parseCronItems(
      jobs.map((job) => ({
        task: job.name,
        match: job.schedule,
        options: { maxAttempts: 1, backfillPeriod: 0 },
      })),
    ),
  });
}
