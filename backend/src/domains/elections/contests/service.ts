import type { Page } from '@townbell/contract/common';
import {
  covers,
  type Contest,
  type ContestDetails,
  type ContestEdit,
  type ContestsQuery,
  type ContestStatusChange,
  type NewContest,
  type PollingDay,
} from '@townbell/contract/contests';
import { lagosDay } from '@townbell/contract/time';
import { NATION, outermost, type UnitRef } from '@townbell/contract/units';
import type { Actor } from '../../../core/access.ts';
import type { Sql, Transaction } from '../../../core/database.ts';
import { conflict, found, notFound } from '../../../core/errors.ts';
import { idempotentTransaction } from '../../../core/idempotency.ts';
import { toPage, wholeList } from '../../../core/paging.ts';
import type { Services } from '../../../core/services.ts';
import { mustBeCurrent } from '../../../core/versions.ts';
import { audit, type AuditedAction } from '../../audit/service.ts';
import { chosenUnit, unitCodeOf } from '../../units/service.ts';
import { lockNotHeldReviews, recountNotHeld } from './not-held.ts';
import * as queries from './queries.ts';

export const readContest = async (sql: Sql, id: string): Promise<Contest> =>
  found(await queries.findContest(sql, id), 'contest');

export async function readContests(sql: Sql, query: ContestsQuery): Promise<Page<Contest>> {
  const code = query.unitCode ?? (await unitCodeOf(sql, query.unitId));
  if (!query.limit) return wholeList(await queries.listContests(sql, query, code));
  return toPage(await queries.listContests(sql, query, code, query.limit + 1), query.limit);
}

async function chosenAreas(sql: Sql, unitIds: string[]): Promise<UnitRef[]> {
  const areas: UnitRef[] = [];
  for (const id of new Set(unitIds)) areas.push(await chosenUnit(sql, id, 'unitIds'));
  return outermost(areas);
}

/** Audits an admin's change, and has phones fetch their contests again. */
async function announce(
  services: Services,
  tx: Transaction,
  actor: Actor,
  change: AuditedAction,
): Promise<void> {
  await audit(services, tx, actor, change);
  services.live.refreshResidents(tx, NATION, ['contests']);
}

/** Gives the new contest's id. */
export async function addContest(tx: Transaction, details: ContestDetails): Promise<string> {
  const { id } = await queries.insertContest(tx, details);
  await recountNotHeld(tx, id);
  return id;
}

export async function createContest(
  services: Services,
  actor: Actor,
  contest: NewContest,
): Promise<Contest> {
  const key = { userId: actor.id, clientId: contest.clientId, action: 'contest.create' };
  const contestId = await idempotentTransaction(services, key, async (tx) => {
    await lockNotHeldReviews(tx);
    const unitIds = (await chosenAreas(tx, contest.unitIds)).map((area) => area.id);
    const id = await addContest(tx, { ...contest, unitIds });
    await announce(services, tx, actor, { action: 'contest.create', subjectId: id });
    return id;
  });
  return readContest(services.db, contestId);
}

function mustOnlyGrow(contest: Contest, parties: string[], units: UnitRef[]): void {
  const lostParty = contest.parties.find((party) => !parties.includes(party));
  if (lostParty) {
    const message = `Results are already in, so ${lostParty} cannot be removed.`;
    throw conflict('hasResults', message, 'parties');
  }
  if (!contest.units.every((area) => covers({ units }, area)))
    throw conflict('hasResults', 'Results are already in, so no area can be removed.', 'unitIds');
}

/** Changes a contest that the caller has locked. */
export async function reviseContest(
  tx: Transaction,
  contest: Contest,
  { office = contest.office, ...details }: Omit<ContestDetails, 'unitIds'>,
  areas: UnitRef[],
): Promise<void> {
  if (await queries.hasResults(tx, contest.id)) mustOnlyGrow(contest, details.parties, areas);
  const unitIds = areas.map((area) => area.id);
  await queries.updateContest(tx, contest.id, { ...details, office, unitIds });
  await recountNotHeld(tx, contest.id);
}

export async function editContest(
  services: Services,
  actor: Actor,
  id: string,
  edit: ContestEdit,
): Promise<Contest> {
  const key = { userId: actor.id, clientId: edit.clientId, action: `contest.edit:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    await lockNotHeldReviews(tx);
    const contest = found(await queries.lockContest(tx, id), 'contest');
    mustBeCurrent(contest, edit);
    await reviseContest(tx, contest, edit, await chosenAreas(tx, edit.unitIds));
    await announce(services, tx, actor, { action: 'contest.edit', subjectId: id });
  });
  return readContest(services.db, id);
}

/** Closing only takes a contest off the form. Results that were queued still arrive. */
export async function setContestStatus(
  services: Services,
  actor: Actor,
  id: string,
  { clientId, status }: ContestStatusChange,
): Promise<Contest> {
  const action = status === 'open' ? 'contest.reopen' : 'contest.close';
  const key = { userId: actor.id, clientId, action: `${action}:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    await readContest(tx, id);
    await queries.updateContestStatus(tx, id, status);
    await announce(services, tx, actor, { action, subjectId: id });
  });
  return readContest(services.db, id);
}

export async function setPollingDayStatus(
  services: Services,
  actor: Actor,
  pollDate: string,
  { clientId, status }: ContestStatusChange,
): Promise<PollingDay> {
  const action = status === 'open' ? 'pollingDay.open' : 'pollingDay.close';
  const key = { userId: actor.id, clientId, action: `${action}:${pollDate}` };
  await idempotentTransaction(services, key, async (tx) => {
    if ((await queries.updateDayStatus(tx, pollDate, status)) === 0) throw notFound('polling day');
    await announce(services, tx, actor, { action, detail: { pollDate } });
  });
  const days = await queries.listPollingDays(services.db);
  return found(
    days.find((day) => day.pollDate === pollDate),
    'polling day',
  );
}

/** From its polling day on, results for a contest may be waiting on phones, so it has to stay. */
export async function deleteContest(
  services: Services,
  actor: Actor,
  id: string,
  clientId: string | undefined,
): Promise<void> {
  const key = { userId: actor.id, clientId, action: `contest.delete:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    const contest = found(await queries.lockContest(tx, id), 'contest');
    if (await queries.hasResults(tx, id))
      throw conflict('hasResults', 'This contest has results. Close it instead.');
    if (contest.pollDate <= lagosDay(services.now())) {
      const message = 'Its polling day has come, so results may be on their way. Close it instead.';
      throw conflict('pollingDayHasCome', message);
    }
    await queries.deleteContestRows(tx, id);
    await announce(services, tx, actor, { action: 'contest.delete', subjectId: id });
  });
}
