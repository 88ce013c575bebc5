import { isDeepStrictEqual } from 'node:util';
import { ContestDetails, type Contest } from '@townbell/contract/contests';
import { NATION, outermost, type UnitRef } from '@townbell/contract/units';
import { badRow } from '../../../core/bad-rows.ts';
import type { Transaction } from '../../../core/database.ts';
import { found, Refusal, validated } from '../../../core/errors.ts';
import type { Services } from '../../../core/services.ts';
import { unitsWithCodes } from '../../units/service.ts';
import { identityOf, readContestFile, type ListedContest } from './contest-file.ts';
import { lockNotHeldReviews } from './not-held.ts';
import { listContests, lockContest } from './queries.ts';
import { addContest, reviseContest } from './service.ts';

type Outcome = 'added' | 'updated' | 'unchanged';

/** In the order of their codes, as a saved contest's are. */
function areasOf({ row, areaCodes }: ListedContest, units: Map<string, UnitRef>): UnitRef[] {
  const areas = [...new Set(areaCodes)].sort().map((code) => {
    const unit = units.get(code);
    if (!unit) throw badRow(row, `${code} is not in the register, which may need updating first`);
    return unit;
  });
  return outermost(areas);
}

const isUnchanged = (saved: Contest, listed: ContestDetails): boolean =>
  isDeepStrictEqual(
    [saved.name, saved.office, saved.parties, saved.units.map((area) => area.id)],
    [listed.name, listed.office, listed.parties, listed.unitIds],
  );

async function save(
  tx: Transaction,
  listed: ListedContest,
  areas: UnitRef[],
  saved: Contest | undefined,
): Promise<Outcome> {
  const details = validated(ContestDetails, { ...listed, unitIds: areas.map((area) => area.id) });
  if (!saved) {
    await addContest(tx, details);
    return 'added';
  }
  if (isUnchanged(saved, details)) return 'unchanged';
  await reviseContest(tx, found(await lockContest(tx, saved.id), 'contest'), details, areas);
  return 'updated';
}

/** Adds and updates contests, all or nothing. Those that the file leaves out are kept. */
export async function importContests(
  { db, live }: Pick<Services, 'db' | 'live'>,
  bytes: Uint8Array,
): Promise<Record<Outcome, number>> {
  const file = readContestFile(bytes);

  return db.transaction(async (tx) => {
    await tx.lock('contest import');
    await lockNotHeldReviews(tx);
    const units = await unitsWithCodes(
      tx,
      file.flatMap(({ areaCodes }) => areaCodes),
    );
    const contests = await listContests(tx, {}, NATION.code);
    const saved = new Map(contests.map((contest) => [identityOf(contest), contest]));

    const counts = { added: 0, updated: 0, unchanged: 0 };
    for (const listed of file) {
      const areas = areasOf(listed, units);
      try {
        counts[await save(tx, listed, areas, saved.get(identityOf(listed)))] += 1;
      } catch (error) {
        throw error instanceof Refusal
          ? badRow(listed.row, error.message.replace(/\.$/, ''))
          : error;
      }
    }
    if (counts.unchanged < file.length) live.refreshResidents(tx, NATION, ['contests']);
    return counts;
  });
}
