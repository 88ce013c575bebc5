import { readFile } from 'node:fs/promises';
import { formatNumber } from '@townbell/contract/common';
import { SetupError } from '../core/errors.ts';
import { Live } from '../core/live.ts';
import { importContests } from '../domains/elections/contests/import.ts';
import { prepareDatabase } from '../server.ts';
import { databaseUrl, runCommand, withDatabase } from './run-command.ts';

await runCommand(async () => {
  const file = process.argv[2];
  if (!file) throw new SetupError('Usage: npm run import-contests -- FILE');
  const bytes = await readFile(file);

  const { added, updated, unchanged } = await withDatabase(databaseUrl(), async (db, log) => {
    await prepareDatabase(db);
    // Through the relay, running servers hear of the import and tell their phones.
    const live = new Live(db, log);
    await live.relay.start();
    return importContests({ db, live }, bytes).finally(() => live.relay.stop());
  });

  console.log(
    `Contests added: ${formatNumber(added)}. Updated: ${formatNumber(updated)}. ` +
      `Unchanged: ${formatNumber(unchanged)}.`,
  );
});
