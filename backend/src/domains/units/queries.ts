import type { Unit } from '@townbell/contract/units';
import type { Sql } from '../../core/database.ts';

export interface UnitRow extends Unit {
  /** Ids from the nation down to this unit. */
  path: string[];
  puCount: number;
}

const COLUMNS = 'id::text, level, name, code, trail, parent_id::text as "parentId", lat, lng';
const UNITS = `select ${COLUMNS}, path::text[], pu_count as "puCount" from units`;

export const findUnit = (sql: Sql, id: string): Promise<UnitRow | undefined> =>
  sql.first(`${UNITS} where id = $1`, [id]);

export const findUnits = (sql: Sql, ids: string[]): Promise<UnitRow[]> =>
  sql.rowsAsJson(`${UNITS} where id = any($1)`, [ids]);

export const findUnitByCode = (sql: Sql, code: string): Promise<UnitRow | undefined> =>
  sql.first(`${UNITS} where code = $1`, [code]);

export const listChildren = (sql: Sql, parentId: string): Promise<UnitRow[]> =>
  sql.rowsAsJson(`${UNITS} where parent_id = $1 order by code`, [parentId]);

/** The states, the LGAs of the path's state, and every ward and polling unit of its LGA. */
export const listAround = (sql: Sql, path: string[]): Promise<Unit[]> =>
  sql.rowsAsJson(
    `select ${COLUMNS} from units
     where parent_id = any(array(
       select id from units where id = any($1) and level <> 'pu'
       union
       select id from units where parent_id = any($1) and level = 'ward'
     ))
     order by code`,
    [path],
  );

export const findUnitsByCode = (sql: Sql, codes: string[]): Promise<UnitRow[]> =>
  sql.rowsAsJson(`${UNITS} where code = any($1)`, [codes]);
