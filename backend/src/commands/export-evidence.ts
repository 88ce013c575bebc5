import { Id } from '@townbell/contract/common';
import type { Contest } from '@townbell/contract/contests';
import { NATION, UnitCode } from '@townbell/contract/units';
import { z } from 'zod';
import type { Sql } from '../core/database.ts';
import { found, SetupError } from '../core/errors.ts';
import { readPollDate } from '../domains/elections/contests/poll-dates.ts';
import { readContest, readContests } from '../domains/elections/contests/service.ts';
import { writeContestEvidence } from '../domains/elections/tally/evidence.ts';
import { writeIncidentEvidence, type EvidenceScope } from '../domains/incidents/evidence.ts';
import { EvidenceFolder } from '../domains/reports/service.ts';
import { findUnitByCode } from '../domains/units/queries.ts';
import { readOptions, runCommand, withServices } from './run-command.ts';

const USAGE = 'npm run export-evidence -- (--contest ID | --day DATE) [--unit CODE] --out DIR';
const DAY_ADVICE = 'A polling day looks like 2027-01-16.';

const Options = z
  .object({
    contest: Id.optional(),
    day: z.string(DAY_ADVICE).transform(readPollDate).pipe(z.string(DAY_ADVICE)).optional(),
    unit: UnitCode.optional(),
    out: z.string('Name a folder.'),
  })
  .refine(({ contest, day }) => Boolean(contest) !== Boolean(day), {
    path: ['contest'],
    error: 'Give either this or --day.',
  });

/** What to export: which incidents, and each contest with the folder that it goes under. */
interface Selection extends EvidenceScope {
  contests: { contest: Contest; under: string }[];
}

const folderNameOf = ({ id, name }: Contest): string =>
  [...(name.toLowerCase().match(/[a-z0-9]+/g) ?? []), id].join('-');

async function select(sql: Sql, options: z.infer<typeof Options>): Promise<Selection> {
  const { code: unitCode } = found(await findUnitByCode(sql, options.unit ?? NATION.code), 'unit');
  if (options.contest) {
    const contest = await readContest(sql, options.contest);
    const { pollDate, unitIds: areaIds } = contest;
    return { pollDate, unitCode, areaIds, contests: [{ contest, under: '.' }] };
  }

  const { items } = await readContests(sql, { pollDate: options.day, unitCode });
  if (!items[0]) throw new SetupError('That day has no contest in this area.');
  const contests = items.map((contest) => ({
    contest,
    under: `contests/${folderNameOf(contest)}`,
  }));
  return { pollDate: items[0].pollDate, unitCode, areaIds: [NATION.id], contests };
}

/** Gives a line that says how much was written. */
async function write(sql: Sql, folder: EvidenceFolder, selection: Selection): Promise<string> {
  const { contests, unitCode } = selection;
  let submissions = 0;
  for (const { contest, under } of contests)
    submissions += await writeContestEvidence(sql, folder, { contest, unitCode, under });
  const sheets = folder.photosWritten;
  const incidents = await writeIncidentEvidence(sql, folder, selection);
  await folder.finish();
  return `Submissions: ${submissions}. Sheets: ${sheets}. Incidents: ${incidents}.`;
}

await runCommand(async () => {
  const options = readOptions(USAGE, Options);

  await withServices(async (services) => {
    const selection = await select(services.db, options);
    const folder = await EvidenceFolder.create(services, options.out);
    const summary = await services.db.transaction(async (tx) => {
      // Everything is written as it stood at one moment.
      await tx.run('set transaction isolation level repeatable read, read only');
      return write(tx, folder, selection);
    });
    console.log(`${summary} To check them, run in ${options.out}: sha256sum -c SHA256SUMS`);
    if (folder.damaged.length > 0) {
      const advice = 'The export is incomplete. Restore these photos from a backup of MEDIA_DIR:';
      throw new SetupError([advice, ...folder.damaged].join('\n'));
    }
  });
});
