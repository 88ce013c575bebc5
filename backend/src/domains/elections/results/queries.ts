import type { Figures } from '@townbell/contract/figures';
import type { Duplicate, ReportReview } from '@townbell/contract/reports';
import {
  MAX_RESULTS_PER_SHEET,
  type NewResult,
  type Result,
  type SentSheet,
} from '@townbell/contract/results';
import type { Sql } from '../../../core/database.ts';
import { after } from '../../../core/paging.ts';
import type { Timing } from '../../../core/queued.ts';
import { REPORT_COLUMNS, type Authorship } from '../../reports/service.ts';
import type { ContestUnit } from '../units/queries.ts';

export interface ResultRow extends Omit<Result, 'isMine'>, Authorship {
  duplicate: Duplicate;
  /** The officer who typed this correction. */
  correctedBy: string | null;
  supersededBy: string | null;
}

const COLUMNS = `${REPORT_COLUMNS}, r.contest_id as "contestId", c.name as "contestName", c.parties,
  r.pu_id as "puId", unit_ref(u) as unit, r.votes, r.registered, r.accredited, r.rejected,
  sheet_url(r) as "sheetPhotoUrl", r.duplicate, r.corrects_id as "correctsId",
  r.corrected_by as "correctedBy", r.superseded_by as "supersededBy",
  r.superseded_by is not null as corrected`;

const RESULTS = `select ${COLUMNS}
  from results r join units u on u.id = r.pu_id join contests c on c.id = r.contest_id`;

export const findResult = (sql: Sql, id: string): Promise<ResultRow | undefined> =>
  sql.first(`${RESULTS} where r.id = $1`, [id]);

export const findResultByClientId = (
  sql: Sql,
  userId: string,
  clientId: string,
): Promise<ResultRow | undefined> =>
  sql.first(`${RESULTS} where r.reporter_id = $1 and r.client_id = $2`, [userId, clientId]);

export interface ResultRef extends ContestUnit, Authorship {
  /** How many photos it takes: none when it shares an earlier result's. */
  photoCount: number;
}

export const findResultRef = (sql: Sql, id: string): Promise<ResultRef | undefined> =>
  sql.first(
    `select contest_id as "contestId", pu_id as "puId", reporter_id as "reporterId",
       client_id as "reporterClientId", hidden, (sheet_from_id is null)::int as "photoCount"
     from results where id = $1`,
    [id],
  );

export const listResultsBy = (sql: Sql, userId: string): Promise<ResultRow[]> =>
  sql.rows(`${RESULTS} where r.reporter_id = $1 and not r.hidden order by r.id`, [userId]);

export const listUnitResults = (sql: Sql, { contestId, puId }: ContestUnit): Promise<ResultRow[]> =>
  sql.rows(`${RESULTS} where r.contest_id = $1 and r.pu_id = $2 order by r.id`, [contestId, puId]);

export const listResultsIn = (
  sql: Sql,
  contestId: string,
  unitCode: string,
  cursor: string | undefined,
  limit: number,
): Promise<ResultRow[]> =>
  sql.unpreparedRows(
    `${RESULTS} where r.contest_id = $1 and in_area(r.unit_code, $2) and r.id > $3
     order by r.id limit $4`,
    [contestId, unitCode, after(cursor), limit],
  );

/** What the rest of its polling day says about a result. */
export interface ResultContext {
  /** Registered voters on the unit's sheets for other contests, where that figure is different. */
  otherRegistered: number[];
  reporterLgas: number;
  /** The unit's irregular sheets in this contest that have not been rejected. */
  irregularIds: string[];
}

/** Every result for the same unit and contest as that one, oldest first. */
export const listResultsBeside = (sql: Sql, id: string): Promise<(ResultRow & ResultContext)[]> =>
  sql.rows(
    `select ${COLUMNS},
       array(
         select distinct other.registered
         from results other join contests on contests.id = other.contest_id
         where other.pu_id = r.pu_id and contests.poll_date = c.poll_date and contests.id <> c.id
           and other.status <> 'rejected' and other.registered <> r.registered
       ) as "otherRegistered",
       (select count(distinct lga_of(units))::int
        from results other join contests on contests.id = other.contest_id join units on units.id = other.pu_id
        where (other.reporter_id, other.hidden) = (r.reporter_id, r.hidden) and contests.poll_date = c.poll_date
       ) as "reporterLgas",
       array(
         select id from incidents where contest_id = c.id and unit_id = u.id and status <> 'rejected'
       ) as "irregularIds"
     from results r
     join units u on u.id = r.pu_id
     join contests c on c.id = r.contest_id
     where (r.contest_id, r.pu_id) = (select contest_id, pu_id from results where id = $1)
     order by r.id`,
    [id],
  );

const MOST_SENT_SHEETS_LISTED = 300;

/** The user's latest sheets in contests that are open, newest first. */
export const listSentSheets = (sql: Sql, userId: string): Promise<SentSheet[]> =>
  sql.rows(
    `select sheet.id, kind, contest_id as "contestId", pu_id as "puId", sheet.status
     from (
       select id, 'result' as kind, contest_id, pu_id, status from results
       where reporter_id = $1 and not hidden
       union all
       select id, 'irregular', contest_id, unit_id, status from incidents
       where reporter_id = $1 and not hidden
     ) sheet join contests c on c.id = contest_id
     where c.status = 'open' order by sheet.id desc limit ${MOST_SENT_SHEETS_LISTED}`,
    [userId],
  );

/** A `NewResult` with its `Timing`, given as JSON in $2. */
const SENT = `
  select * from jsonb_to_record($2) as sent (
    "clientId" text, "contestId" bigint, "puId" bigint, "sheetFromId" bigint,
    registered int, accredited int, rejected int, votes jsonb,
    "madeAt" timestamptz, "receivedAt" timestamptz, "isDoubtful" boolean
  )`;

/** Saves `sent` as a result of user $1. */
const INSERT_SENT = `
  insert into results (reporter_id, client_id, contest_id, pu_id, unit_code, sheet_from_id,
    registered, accredited, rejected, votes, made_at, created_at, time_doubtful)
  select $1, "clientId", "contestId", "puId", (select code from units where id = "puId"),
    (select coalesce(sheet_from_id, id) from results where id = "sheetFromId"),
    registered, accredited, rejected, votes, "madeAt", "receivedAt", "isDoubtful"
  from sent`;

/** Undefined when the user has already sent as many results as they may for that unit and contest. */
export const insertResult = (
  sql: Sql,
  reporterId: string,
  result: NewResult,
  timing: Timing,
): Promise<ResultRow | undefined> =>
  sql.first(
    `with sent as (${SENT}),
     r as (
       ${INSERT_SENT}
       where ${MAX_RESULTS_PER_SHEET} > (
         select count(*) from results
         where contest_id = "contestId" and pu_id = "puId" and reporter_id = $1
           and not hidden and corrects_id is null
       )
       returning *
     )
     select ${COLUMNS} from r join units u on u.id = r.pu_id join contests c on c.id = r.contest_id`,
    [reporterId, { ...result, ...timing }],
  );

/**
 * The common case in one statement: the first sheet from its unit, with only parties that are on
 * the ballot, makes a silent unit pending. In any other case it saves nothing and gives undefined.
 */
export const insertUnitsFirstResult = (
  sql: Sql,
  reporterId: string,
  result: NewResult,
  timing: Timing,
): Promise<ResultRow | undefined> =>
  sql.first(
    `with sent as (${SENT}),
     c as (select * from contests where id = $3 for key share),
     u as (select * from units where id = $4 and level = 'pu'),
     unit as (
       insert into contest_units (contest_id, pu_id, unit_code, status)
       select c.id, u.id, u.code, 'pending' from sent, c, u
       where u.path && c.unit_ids and votes - c.parties = '{}' and "sheetFromId" is null
       on conflict do nothing returning pu_id
     ),
     r as (${INSERT_SENT} where exists (select from unit) returning *),
     totals as (
       insert into area_tallies as total (contest_id, area_id, pending)
       select contest_id, unnest(array[lga_of(u), ward_of(u)]), 1 from r, u
       on conflict (contest_id, area_id) do update set pending = total.pending + 1
     )
     select ${COLUMNS} from r, u, c`,
    [reporterId, { ...result, ...timing }, result.contestId, result.puId],
  );

/** It stays the observer's result, with the original's photo and time. */
export const insertCorrection = (
  sql: Sql,
  originalId: string,
  officerId: string,
  { registered, accredited, rejected, votes }: Figures,
  now: Date,
): Promise<{ id: string }> =>
  sql.one(
    `insert into results (corrects_id, corrected_by, registered, accredited, rejected, votes, created_at,
       sheet_from_id, reporter_id, hidden, contest_id, pu_id, unit_code, made_at, time_doubtful)
     select id, $2, $3, $4, $5, $6, $7,
       coalesce(sheet_from_id, id), reporter_id, hidden, contest_id, pu_id, unit_code, made_at, time_doubtful
     from results where id = $1 returning id`,
    [originalId, officerId, registered, accredited, rejected, votes, now],
  );

export async function updateResultStatus(
  sql: Sql,
  id: string,
  { status, reason }: ReportReview,
  supersededBy?: string,
): Promise<void> {
  await sql.run(
    `update results set status = $2, reason = nullif($3, ''), superseded_by = $4 where id = $1`,
    [id, status, reason, supersededBy],
  );
}

/**
 * Rejects what the same user sent earlier for the same unit and contest, if it is still pending.
 * A result sent since an admin's reset may be the admin's, and so replaces no hidden one.
 */
export const supersedeEarlierResults = (
  sql: Sql,
  id: string,
): Promise<Pick<ResultRow, 'id' | 'reporterId' | 'hidden'>[]> =>
  sql.rows(
    `update results earlier set status = 'rejected', superseded_by = later.id
     from results later
     where later.id = $1 and earlier.id < later.id and earlier.status = 'pending'
       and (earlier.reporter_id, earlier.hidden, earlier.contest_id, earlier.pu_id)
         = (later.reporter_id, later.hidden, later.contest_id, later.pu_id)
     returning earlier.id, earlier.reporter_id as "reporterId", earlier.hidden`,
    [id],
  );

/** Puts right each result's copy of its unit's code, after a new register has changed some. */
export async function recodeResults(sql: Sql): Promise<void> {
  await sql.run(
    `update results r set unit_code = u.code from units u
     where u.id = r.pu_id and u.previous_code is not null and r.unit_code <> u.code`,
  );
}

export async function setResultsHidden(sql: Sql, userId: string, hidden: boolean): Promise<void> {
  await sql.run('update results set hidden = $2 where reporter_id = $1', [userId, hidden]);
}

export async function anonymiseResults(sql: Sql, userId: string): Promise<void> {
  await sql.run(
    'update results set reporter_id = null, client_id = null, hidden = false where reporter_id = $1',
    [userId],
  );
}
