import type { Contest } from '@townbell/contract/contests';
import { MAX_PARTIES } from '@townbell/contract/figures';
import type { UnverifiedStatus, UnverifiedUnit } from '@townbell/contract/tally';
import { NATION } from '@townbell/contract/units';
import type { Sql } from '../../../core/database.ts';
import { INCIDENT_SUMMARIES, RESULT_SUMMARIES, type SummaryRow } from '../../reports/service.ts';
import type { Subtotal } from '../units/status.ts';

/** Part or all of the tally of the place `childId`. */
export interface ChildSubtotal extends Subtotal {
  childId: string;
}

/** Each state comes as one row for each of its LGAs. */
export const listStateSubtotals = (sql: Sql, contestId: string): Promise<ChildSubtotal[]> =>
  sql.rowsAsJson(
    `select state.id::text as "childId", verified, pending, irregular, not_held as "notHeld",
       registered, accredited, rejected, votes
     from units state
     join units lga on lga.parent_id = state.id
     join area_tallies on area_id = lga.id and contest_id = $1
     where state.parent_id = ${NATION.id}`,
    [contestId],
  );

/** The LGAs of a state, or the wards of an LGA. */
export const listAreaSubtotals = (
  sql: Sql,
  contestId: string,
  parentId: string,
): Promise<ChildSubtotal[]> =>
  sql.rowsAsJson(
    `select u.id::text as "childId", verified, pending, irregular, not_held as "notHeld",
       registered, accredited, rejected, votes
     from units u join area_tallies on area_id = u.id and contest_id = $1 where u.parent_id = $2`,
    [contestId, parentId],
  );

/** The polling units of a ward, or one polling unit. */
export const listUnitSubtotals = (
  sql: Sql,
  contestId: string,
  unitId: string,
): Promise<ChildSubtotal[]> =>
  sql.rowsAsJson(
    `select u.id::text as "childId", (cu.status = 'verified')::int as verified,
       (cu.status = 'pending')::int as pending, (cu.status = 'irregular')::int as irregular,
       (cu.status = 'notHeld')::int as "notHeld",
       coalesce(registered, 0) as registered, coalesce(accredited, 0) as accredited,
       coalesce(rejected, 0) as rejected, coalesce(votes, '{}') as votes
     from units u
     join contest_units cu on cu.pu_id = u.id and cu.contest_id = $1
     left join results r on r.id = cu.verified_id
     where u.parent_id = $2 or u.id = $2`,
    [contestId, unitId],
  );

const MOST_SUBMISSIONS_LISTED = 100;

/** A polling unit's results and irregular sheets in one contest, the verified result first. */
export const listSubmissions = (sql: Sql, contestId: string, puId: string): Promise<SummaryRow[]> =>
  sql.rows(
    `select * from (
       ${RESULT_SUMMARIES} where r.contest_id = $1 and r.pu_id = $2
       union all
       ${INCIDENT_SUMMARIES} where r.contest_id = $1 and r.unit_id = $2
     ) sheet
     order by kind = 'result' desc, status = 'verified' desc, id limit ${MOST_SUBMISSIONS_LISTED}`,
    [contestId, puId],
  );

export interface UnitFilter {
  contest: Contest;
  unitCode: string;
  status: UnverifiedStatus | undefined;
}

/** The contest's polling units that have no verified result, in the order of their codes. */
export const listUnverifiedUnits = (
  sql: Sql,
  { contest, unitCode, status }: UnitFilter,
  cursor: string | undefined,
  limit: number,
): Promise<UnverifiedUnit[]> =>
  sql.unpreparedRows(
    `select u.id, unit_ref(u) as unit, coalesce(cu.status, 'silent') as status
     from units u left join contest_units cu on cu.pu_id = u.id and cu.contest_id = $1
     where u.level = 'pu' and u.path && $2 and starts_with(u.code, $3)
       and case
         when $4::text is null then cu.status is distinct from 'verified'
         when $4 = 'silent' then cu.status is null or cu.status = 'silent'
         else cu.status = $4
       end
       and u.code > coalesce((select code from units where id = $5), '')
     order by u.code limit $6`,
    [contest.id, contest.unitIds, unitCode, status, cursor, limit],
  );

/** The parties that a contest's sheets name, and its ballot does not. */
export async function listPartiesOffBallot(sql: Sql, contest: Contest): Promise<string[]> {
  const rows = await sql.rows<{ party: string }>(
    `select jsonb_object_keys(votes - $2::text[]) as party from results where contest_id = $1
     union
     select jsonb_object_keys((figures -> 'votes')::jsonb - $2::text[]) from incidents where contest_id = $1
     order by party limit ${MAX_PARTIES}`,
    [contest.id, contest.parties],
  );
  return rows.map(({ party }) => party);
}
