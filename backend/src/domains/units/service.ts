import { NATION, type Level, type Unit, type UnitsQuery } from '@townbell/contract/units';
import type { Sql } from '../../core/database.ts';
import { found, invalid, type Refusal } from '../../core/errors.ts';
import {
  findUnit,
  findUnitByCode,
  findUnitsByCode,
  listChildren,
  type UnitRow,
} from './queries.ts';

export { findUnits, listChildren, type UnitRow } from './queries.ts';

export const unknownUnit = (field: string): Refusal =>
  invalid({ [field]: 'That place is not in the register.' });

/** The unit that a request names in `field`. */
export async function chosenUnit(sql: Sql, id: string, field = 'unitId'): Promise<UnitRow> {
  const unit = await findUnit(sql, id);
  if (!unit) throw unknownUnit(field);
  return unit;
}

export function mustBePollingUnit(level: Level | null, field: string): void {
  if (!level) throw unknownUnit(field);
  if (level !== 'pu') throw invalid({ [field]: 'Choose a polling unit.' });
}

export async function chosenPollingUnit(sql: Sql, id: string): Promise<UnitRow> {
  const unit = await chosenUnit(sql, id);
  mustBePollingUnit(unit.level, 'unitId');
  return unit;
}

/** The code of the area that a filter names: every code in it starts with this. No area is the nation. */
export const unitCodeOf = async (sql: Sql, id: string | undefined): Promise<string> =>
  id ? (await chosenUnit(sql, id)).code : NATION.code;

export async function listUnits(sql: Sql, { code, parentId }: UnitsQuery): Promise<Unit[]> {
  if (code === undefined) return listChildren(sql, parentId ?? NATION.id);
  const unit = await findUnitByCode(sql, code);
  return unit ? [unit] : [];
}

export const unitWithCode = async (sql: Sql, code: string): Promise<UnitRow> =>
  found(await findUnitByCode(sql, code), 'place');

/** Those of these codes that are in the register, each with its unit. */
export const unitsWithCodes = async (sql: Sql, codes: string[]): Promise<Map<string, UnitRow>> =>
  new Map((await findUnitsByCode(sql, codes)).map((unit) => [unit.code, unit]));
