import { isDeepStrictEqual } from 'node:util';
import { covers, type Contest } from '@townbell/contract/contests';
import {
  declaredCodeOf,
  holdsWholeSeat,
  type Declared,
  type DeclaredComparison,
  type DeclaredEdit,
  type Votes,
} from '@townbell/contract/declared';
import { isWithin, NATION, type UnitRef } from '@townbell/contract/units';
import type { Actor } from '../../../core/access.ts';
import type { Sql, Transaction } from '../../../core/database.ts';
import { invalid } from '../../../core/errors.ts';
import { idempotentTransaction } from '../../../core/idempotency.ts';
import type { Services } from '../../../core/services.ts';
import { mustBeCurrent } from '../../../core/versions.ts';
import { chosenUnit, unitWithCode } from '../../units/service.ts';
import { readContest } from '../contests/service.ts';
import * as queries from './queries.ts';

/** More sheets can only add votes, so a shortfall holds however few of them are in. */
export function compareWithDeclared(ours: Votes, declared: Votes): DeclaredComparison {
  const gaps = Object.entries(declared)
    .map(([party, votes]): [string, number] => [party, (ours[party] ?? 0) - votes])
    .filter(([, gap]) => gap > 0);
  return { votes: declared, shortfalls: Object.fromEntries(gaps) };
}

/** Why nothing can be declared for a place, to read on from its name. Undefined if something can. */
export function whyNotDeclarable(contest: Contest, place: UnitRef): string | undefined {
  if (!covers(contest, place) && !contest.units.some((area) => isWithin(area, place)))
    return `does not vote in ${contest.name}`;
  if (place.level === 'pu' && !holdsWholeSeat(contest, place))
    return 'is a polling unit, and results are declared for a ward, LGA, state or seat';
  return undefined;
}

async function chosenPlace(sql: Sql, contest: Contest, unitId: string): Promise<UnitRef> {
  const unit = await chosenUnit(sql, unitId);
  const problem = whyNotDeclarable(contest, unit);
  if (problem) throw invalid({ unitId: `That place ${problem}.` });
  return unitWithCode(sql, declaredCodeOf(contest, unit));
}

/** The ballot, and then any other party that the contest's verified sheets name. */
export const partiesOf = async (sql: Sql, { id, parties }: Contest): Promise<string[]> => [
  ...parties,
  ...(await queries.listTalliedOffBallot(sql, id, parties)),
];

export async function readDeclared(
  { db, vault }: Services,
  contestId: string,
  unitId = NATION.id,
): Promise<Declared> {
  const contest = await readContest(db, contestId);
  const unit = await chosenPlace(db, contest, unitId);
  const entries = await queries.listEntries(db, contest.id, unit.id);
  const { version = 0, votes = {}, source = '' } = entries[0] ?? {};
  return {
    id: unit.id,
    contestId: contest.id,
    contestName: contest.name,
    parties: [...new Set([...(await partiesOf(db, contest)), ...Object.keys(votes)])],
    unitId: unit.id,
    unit,
    isWholeSeat: holdsWholeSeat(contest, unit),
    version,
    votes,
    source,
    entries: entries.map((entry) => ({
      ...entry,
      officerName: entry.sealedName && vault.open(entry.sealedName),
    })),
  };
}

/** What stands for these places. Nobody else can change a contest's figures until `tx` ends. */
export async function lockCurrent(
  tx: Transaction,
  contestId: string,
  codes: string[],
): Promise<Map<string, queries.NewEntry>> {
  await tx.lock(`declared:${contestId}`);
  return queries.findCurrent(tx, contestId, codes);
}

export async function saveEntries(
  { live, now }: Services,
  tx: Transaction,
  officer: Actor,
  contestId: string,
  entries: queries.NewEntry[],
): Promise<void> {
  await queries.insertEntries(tx, contestId, entries, officer.id, now());
  live.refreshRole(tx, 'officer', ['results']);
}

export async function recordDeclared(
  services: Services,
  officer: Actor,
  contestId: string,
  edit: DeclaredEdit,
): Promise<Declared> {
  const { clientId, unitId, votes, source } = edit;
  const key = { userId: officer.id, clientId, action: `declared.edit:${contestId}:${unitId}` };
  await idempotentTransaction(services, key, async (tx) => {
    const place = await chosenPlace(tx, await readContest(tx, contestId), unitId);
    const current = (await lockCurrent(tx, contestId, [place.code])).get(place.code);
    const version = current?.version ?? 0;
    mustBeCurrent({ version }, edit);
    if (current?.source === source && isDeepStrictEqual(current.votes, votes)) return;
    await saveEntries(services, tx, officer, contestId, [
      { unitId: place.id, version: version + 1, votes, source },
    ]);
  });
  return readDeclared(services, contestId, unitId);
}
