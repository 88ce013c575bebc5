import { Id } from '@townbell/contract/common';
import { NATION, UnitCode } from '@townbell/contract/places';
import { z } from 'zod';
import { found } from '../core/errors.ts';
import { readContest } from '../domains/contests/service.ts';
import { findUnitByCode } from '../domains/places/queries.ts';
import { writeEvidence } from '../domains/results/evidence.ts';
import { readOptions, runCommand, withParts } from './run-command.ts';

await runCommand(async () => {
  const options = readOptions(
    'npm run export-evidence -- --contest ID --unit CODE --out DIR',
    z.object({ contest: Id, unit: UnitCode.optional(), out: z.string('Name a folder.') }),
  );

  await withParts(async (parts) => {
    const contest = await readContest(parts.db, options.contest);
    const { code } = found(await findUnitByCode(parts.db, options.unit ?? NATION.code), 'unit');
    const { submissions, sheets } = await writeEvidence(parts, contest, code, options.out);
    console.log(
      `Submissions: ${submissions}. Sheets: ${sheets}. To check them, run in ${options.out}: sha256sum -c SHA256SUMS`,
    );
  });
});
