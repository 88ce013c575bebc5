import { migrate } from '../migrations.ts';
import { databaseUrl, runCommand, withDatabase } from './run-command.ts';

await runCommand(async () => {
  const applied = await withDatabase(databaseUrl(), migrate);
  for (const name of applied) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
