import { parseCronItems, run, Logger as WorkerLogger, type Runner } from 'graphile-worker';
import { z } from 'zod';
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

/** What the runner passes to a scheduled job. `ts` is when this turn was due. */
const CronPayload = z.object({ _cron: z.object({ ts: z.string() }) });

function runTurn(parts: Parts, job: Job, payload: unknown): Promise<void> {
  parts.log.info({ job: job.name, turn: CronPayload.parse(payload)._cron.ts }, 'job started');
  return job.run(parts);
}

export function startJobs(parts: Parts, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: parts.db.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: workerLogger(parts.log),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload) => runTurn(parts, job, payload)]),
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
}
