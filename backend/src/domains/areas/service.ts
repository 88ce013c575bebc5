import { mayAppointTo } from '@townbell/contract/administration';
import { lagosMonth, type Area, type AreaQuery } from '@townbell/contract/areas';
import type { ContactCard, Coordinator } from '@townbell/contract/people';
import { isWithin } from '@townbell/contract/units';
import { livesIn, mustBeInScope, type Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { found, invalid } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { contactCard } from '../accounts/service.ts';
import { chosenUnit } from '../units/service.ts';
import {
  countGroups,
  listCoordinators,
  listFigures,
  listGrowth,
  recountUsersIfFew,
  type CoordinatorRow,
} from './queries.ts';

export const USERS_PER_RECOUNT = 1000;

/**
 * Counts the few changes that the timer has yet to, so that a read is exact. A change to the modules
 * or the register can leave many thousands. Those are left to the timer, and the read does not wait.
 */
export const updateAreaFigures = (sql: Sql): Promise<void> =>
  recountUsersIfFew(sql, USERS_PER_RECOUNT);

/** A coordinator answers twice: for those above them, and for those who live in their area. */
function coordinatorCard(vault: Vault, reader: Actor, row: CoordinatorRow): ContactCard {
  const isShared =
    (row.sharesWithCoordinators && mayAppointTo(reader, row.scopeUnit)) ||
    (row.sharesWithMembers && livesIn(reader, row.scopeUnit.id));
  return contactCard(vault, { ...row, isShared });
}

export async function readOwnCoordinators(
  { db, vault }: Services,
  actor: Actor,
): Promise<Coordinator[]> {
  const rows = await listCoordinators(db, actor.homePath);
  return rows.map((row) => ({ ...coordinatorCard(vault, actor, row), scopeUnit: row.scopeUnit }));
}

export async function readArea(
  { db, vault, now }: Services,
  actor: Actor,
  unitId: string,
  { month = lagosMonth(now()) }: AreaQuery,
): Promise<Area> {
  const area = await chosenUnit(db, unitId);
  mustBeInScope(actor, area);
  if (area.level === 'pu') throw invalid({ unitId: 'Choose a ward, or a wider area.' });

  await updateAreaFigures(db);
  const rows = await listFigures(db, area.id, month);
  const unitIds = rows.map(({ unit }) => unit.id);
  const longestCode = Math.max(...rows.map(({ unit }) => unit.code.length));
  const [growth, groups, coordinators] = await Promise.all([
    listGrowth(db, area.code, month),
    countGroups(db, area.code, longestCode),
    listCoordinators(db, unitIds),
  ]);

  const [whole, ...children] = rows.map((row) => ({
    ...row,
    groups: groups
      .filter((part) => isWithin(part, row.unit))
      .reduce((sum, { count }) => sum + count, 0),
    coordinators: coordinators
      .filter(({ scopeUnit }) => scopeUnit.id === row.unit.id)
      .map((coordinator) => coordinatorCard(vault, actor, coordinator)),
  }));
  return { ...found(whole, 'area'), month, growth, children };
}
