import { readFile } from 'node:fs/promises';
import { formatNumber } from '@townbell/contract/common';
import { SetupError } from '../core/errors.ts';
import { DOMAINS } from '../domains/index.ts';
import { importRegister } from '../domains/units/import.ts';
import { prepareDatabase } from '../server.ts';
import { databaseUrl, runCommand, withDatabase } from './run-command.ts';

await runCommand(async () => {
  const file = process.argv[2];
  if (!file) throw new SetupError('Usage: npm run import-places -- FILE');
  const bytes = await readFile(file);

  const { totals, added, recoded, updated, absent } = await withDatabase(
    databaseUrl(),
    async (db) => {
      await prepareDatabase(db);
      return importRegister(db, bytes, DOMAINS, console.log);
    },
  );

  console.log(
    `Places added: ${formatNumber(added)}. Recoded: ${formatNumber(recoded)}. ` +
      `Updated: ${formatNumber(updated)}. Not in this file, and kept: ${formatNumber(absent)}.`,
  );
  console.log(
    `The register has ${totals.state} states, ${formatNumber(totals.lga)} LGAs, ` +
      `${formatNumber(totals.ward)} wards and ${formatNumber(totals.pu)} polling units.`,
  );
});
