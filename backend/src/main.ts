import { once } from 'node:events';
import { runCommand } from './commands/run-command.ts';
import { readSettings, Settings } from './core/settings.ts';
import { startServer } from './server.ts';

await runCommand(async () => {
  const server = await startServer({ settings: readSettings(Settings, process.env) });
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  server.services.log.info('finishing the requests in flight');
  await server.stop();
});
