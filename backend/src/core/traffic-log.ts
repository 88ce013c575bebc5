import { createHistogram } from 'node:perf_hooks';
import { MINUTE } from '@townbell/contract/time';
import type { Database } from './database.ts';
import type { App } from './domain.ts';

/**
 * Logs one line a minute, and a last one on stopping. It names no route, user or address, so it
 * cannot show who reported or when. It is a warning if any request failed or was turned away.
 */
export function logTraffic(app: App, { pool }: Database): void {
  const latency = createHistogram();
  let statuses: Record<number, number> = {};
  let mostQueriesWaiting = 0;

  app.addHook('onResponse', (_request, { statusCode, elapsedTime }, done) => {
    statuses[statusCode] = (statuses[statusCode] ?? 0) + 1;
    latency.record(Math.max(1, Math.round(elapsedTime)));
    mostQueriesWaiting = Math.max(mostQueriesWaiting, pool.waitingCount);
    done();
  });

  function logLine(): void {
    const hadTrouble = Object.keys(statuses).some((status) => Number(status) >= 500);
    app.log[hadTrouble ? 'warn' : 'info'](
      {
        statuses,
        latencyMs: { p50: latency.percentile(50), p99: latency.percentile(99), max: latency.max },
        mostQueriesWaiting: Math.max(mostQueriesWaiting, pool.waitingCount),
        memoryMegabytes: Math.round(process.memoryUsage.rss() / 1024 / 1024),
      },
      'traffic',
    );
    latency.reset();
    statuses = {};
    mostQueriesWaiting = 0;
  }

  const interval = setInterval(logLine, MINUTE).unref();
  app.addHook('onClose', () => {
    clearInterval(interval);
    logLine();
  });
}
