import {
  covers,
  type Contest,
  type ContestDetails,
  type ContestStatus,
} from '@townbell/contract/contests';
import { isWithin, type UnitRef } from '@townbell/contract/places';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { conflict, found } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { audit } from '../audit/service.ts';
import { chosenUnit } from '../places/service.ts';
import {
  findContest,
  hasResults,
  insertContest,
  updateContest,
  updateContestStatus,
} from './queries.ts';

export const readContest = async (sql: Sql, id: string): Promise<Contest> =>
  found(await findContest(sql, id), 'contest');

/** Drops any area that lies inside another, whose units would otherwise count twice. */
async function outermostAreas(sql: Sql, unitIds: string[]): Promise<UnitRef[]> {
  const areas: UnitRef[] = [];
  for (const id of new Set(unitIds)) areas.push(await chosenUnit(sql, id, 'unitIds'));
  return areas.filter((area) => !areas.some((other) => other !== area && isWithin(area, other)));
}

export function createContest(
  parts: Parts,
  actor: Actor,
  details: ContestDetails,
): Promise<Contest> {
  return parts.db.transaction(async (tx) => {
    const units = await outermostAreas(tx, details.unitIds);
    const { id } = await insertContest(tx, { ...details, unitIds: units.map((unit) => unit.id) });
    await audit(parts, tx, actor, { action: 'contest.create', subjectId: id });
    return readContest(tx, id);
  });
}

function mustOnlyGrow(contest: Contest, parties: string[], units: UnitRef[]): void {
  const lostParty = contest.parties.find((party) => !parties.includes(party));
  if (lostParty)
    throw conflict(
      'hasResults',
      `Results are already in, so ${lostParty} cannot be removed.`,
      'parties',
    );
  if (!contest.units.every((area) => covers({ units }, area))) {
    throw conflict('hasResults', 'Results are already in, so no area can be removed.', 'unitIds');
  }
}

export function editContest(
  parts: Parts,
  actor: Actor,
  id: string,
  details: ContestDetails,
): Promise<Contest> {
  return parts.db.transaction(async (tx) => {
    const contest = await readContest(tx, id);
    const units = await outermostAreas(tx, details.unitIds);
    if (await hasResults(tx, id)) mustOnlyGrow(contest, details.parties, units);
    await updateContest(tx, id, { ...details, unitIds: units.map((unit) => unit.id) });
    await audit(parts, tx, actor, { action: 'contest.edit', subjectId: id });
    return readContest(tx, id);
  });
}

/** Closing only takes a contest off the form. Results that were queued still arrive. */
export function setContestStatus(
  parts: Parts,
  actor: Actor,
  id: string,
  status: ContestStatus,
): Promise<Contest> {
  return parts.db.transaction(async (tx) => {
    await updateContestStatus(tx, id, status);
    await audit(parts, tx, actor, {
      action: status === 'open' ? 'contest.reopen' : 'contest.close',
      subjectId: id,
    });
    return readContest(tx, id);
  });
}
