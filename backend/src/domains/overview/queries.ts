import type { DayCounts, DayOverview } from '@townbell/contract/overview';
import { pollingDaySpan } from '@townbell/contract/postings';
import type { IncidentType } from '@townbell/contract/reports';
import type { Sql } from '../../core/database.ts';

/** A place that some of a day's contests name as their area. */
export interface VotingArea {
  code: string;
  puCount: number;
  contests: number;
}

/** Those that lie inside the place with that code, or around it. */
export const listVotingAreas = (sql: Sql, pollDate: string, code: string): Promise<VotingArea[]> =>
  sql.rows(
    `select u.code, u.pu_count as "puCount", count(*)::int as contests
     from contests c join units u on u.id = any(c.unit_ids)
     where c.poll_date = $1 and (starts_with(u.code, $2) or starts_with($2, u.code))
     group by u.id`,
    [pollDate, code],
  );

export interface PlaceCounts {
  code: string;
  counts: DayCounts;
}

/** The counts of the places directly inside these. They are kept from LGAs down. */
export const listDayCounts = (
  sql: Sql,
  pollDate: string,
  parentIds: string[],
): Promise<PlaceCounts[]> =>
  sql.rows(
    `select u.code, counts from units u join day_counts on unit_id = u.id and poll_date = $1
     where u.parent_id = any($2)`,
    [pollDate, parentIds],
  );

export interface PlaceSheets extends Omit<DayOverview['sheets'], 'expected'> {
  code: string;
}

/** For the LGAs or wards directly inside these places. */
export const listAreaSheets = (
  sql: Sql,
  pollDate: string,
  parentIds: string[],
): Promise<PlaceSheets[]> =>
  sql.rows(
    `select u.code, sum(verified)::int as verified, sum(pending)::int as pending,
       sum(irregular)::int as irregular
     from units u join area_tallies on area_id = u.id join contests c on c.id = contest_id
     where c.poll_date = $1 and u.parent_id = any($2) group by u.code`,
    [pollDate, parentIds],
  );

/** For the polling units of a ward. */
export const listUnitSheets = (
  sql: Sql,
  pollDate: string,
  wardId: string,
): Promise<PlaceSheets[]> =>
  sql.rows(
    `select u.code, (cu.status = 'verified')::int as verified,
       (cu.status = 'pending')::int as pending, (cu.status = 'irregular')::int as irregular
     from units u join contests c on c.poll_date = $1 and u.path && c.unit_ids
     join contest_units cu on cu.contest_id = c.id and cu.pu_id = u.id
     where u.parent_id = $2`,
    [pollDate, wardId],
  );

/** A sheet that does not add up is stored as an incident, but is counted with the sheets. */
const INCIDENTS_OF_THE_DAY = `
  select unit_code, type, status, made_at from incidents
  where kind = 'election' and contest_id is null and status <> 'rejected'
    and made_at >= $1 and made_at < $2 and in_area(unit_code, $3)`;

export interface IncidentCount {
  type: IncidentType;
  hour: number;
  count: number;
  verified: number;
}

export function countIncidentsByTypeAndHour(
  sql: Sql,
  pollDate: string,
  code: string,
): Promise<IncidentCount[]> {
  const { from, to } = pollingDaySpan(pollDate);
  return sql.unpreparedRows(
    `select type, date_part('epoch', date_bin('1 hour', made_at, $1) - $1) / 3600 as hour,
       count(*)::int as count, count(*) filter (where status = 'verified')::int as verified
     from (${INCIDENTS_OF_THE_DAY}) incident group by type, date_bin('1 hour', made_at, $1)`,
    [from, to, code],
  );
}

/** For each place inside the one with that code whose own code has that length. */
export function countIncidentsByPlace(
  sql: Sql,
  pollDate: string,
  code: string,
  codeLength: number,
): Promise<{ code: string; count: number }[]> {
  const { from, to } = pollingDaySpan(pollDate);
  return sql.unpreparedRows(
    `select left(unit_code, $4) as code, count(*)::int as count
     from (${INCIDENTS_OF_THE_DAY}) incident group by code`,
    [from, to, code, codeLength],
  );
}
