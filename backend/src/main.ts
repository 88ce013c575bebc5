import { once } from 'node:events';
import { SECOND } from '@townbell/contract/time';
import { runCommand } from './commands/run-command.ts';
import { readSettings, Settings } from './core/settings.ts';
import { GRACE_MS, startServer } from './server.ts';

const EXIT_WITHIN_MS = GRACE_MS + 5 * SECOND;

await runCommand(async () => {
  const server = await startServer({ settings: readSettings(Settings, process.env) });
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const { log } = server.services;
  log.info('finishing the requests in flight');
  setTimeout(() => {
    log.error('exiting with a job or a query still running');
    process.exit(1);
  }, EXIT_WITHIN_MS).unref();
  await server.stop();
});
