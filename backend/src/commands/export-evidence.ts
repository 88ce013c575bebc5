import { Id } from '@townbell/contract/common';
import { NATION, UnitCode } from '@townbell/contract/units';
import { z } from 'zod';
import { found, SetupError } from '../core/errors.ts';
import { readContest } from '../domains/elections/contests/service.ts';
import { writeEvidence } from '../domains/elections/tally/evidence.ts';
import { findUnitByCode } from '../domains/units/queries.ts';
import { readOptions, runCommand, withServices } from './run-command.ts';

await runCommand(async () => {
  const options = readOptions(
    'npm run export-evidence -- --contest ID --unit CODE --out DIR',
    z.object({ contest: Id, unit: UnitCode.optional(), out: z.string('Name a folder.') }),
  );

  await withServices(async (services) => {
    const contest = await readContest(services.db, options.contest);
    const { code } = found(await findUnitByCode(services.db, options.unit ?? NATION.code), 'unit');
    const { submissions, sheets, damaged } = await writeEvidence(
      services,
      contest,
      code,
      options.out,
    );
    console.log(
      `Submissions: ${submissions}. Sheets: ${sheets}. To check them, run in ${options.out}: sha256sum -c SHA256SUMS`,
    );
    if (damaged.length > 0) {
      const advice = 'The export is incomplete. Restore these sheets from a backup of MEDIA_DIR:';
      throw new SetupError([advice, ...damaged].join('\n'));
    }
  });
});
