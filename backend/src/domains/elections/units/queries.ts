import type { Duplicate } from '@townbell/contract/reports';
import type { Sql, Transaction } from '../../../core/database.ts';
import type { Subtotal, UnitFacts, UnitState } from './status.ts';

/** One polling unit in one contest. */
export interface ContestUnit {
  contestId: string;
  puId: string;
}

const STATE_COLUMNS = 'status, verified_id as "verifiedId", review_ids as "reviewIds"';

/** Gives the unit's state, and makes others who would change its results wait for `tx`. */
export const lockUnit = (tx: Transaction, { contestId, puId }: ContestUnit): Promise<UnitState> =>
  tx.one(
    `insert into contest_units (contest_id, pu_id, unit_code)
     select $1, id, code from units where id = $2
     on conflict (contest_id, pu_id) do update set unit_code = excluded.unit_code
     returning ${STATE_COLUMNS}`,
    [contestId, puId],
  );

/** The same for the unit that a result is from. */
export const lockUnitOf = (
  tx: Transaction,
  resultId: string,
): Promise<(ContestUnit & UnitState) | undefined> =>
  tx.first(
    `select contest_id as "contestId", pu_id as "puId", ${STATE_COLUMNS} from contest_units
     where (contest_id, pu_id) = (select contest_id, pu_id from results where id = $1)
     for no key update`,
    [resultId],
  );

/** The same for all units at once. Reading goes on. */
export async function lockEveryUnit(tx: Transaction): Promise<void> {
  await tx.run('lock table contest_units in exclusive mode');
}

export const findUnitFacts = (
  tx: Transaction,
  { contestId, puId }: ContestUnit,
): Promise<UnitFacts> =>
  tx.one(
    `select
       (select coalesce(json_agg(result), '[]') from (
          select r.id::text, status, registered, accredited, rejected, votes, duplicate,
            superseded_by is not null as corrected, sheet_url(r) as "sheetPhotoUrl"
          from results r where contest_id = $1 and pu_id = $2 order by r.id
        ) result) as results,
       exists (
         select from incidents where contest_id = $1 and unit_id = $2 and status <> 'rejected'
       ) as "hasIrregularSheet",
       (select not_held from contest_units where contest_id = $1 and pu_id = $2) as "isNotHeld"`,
    [contestId, puId],
  );

export async function updateUnitState(
  tx: Transaction,
  { contestId, puId }: ContestUnit,
  { status, verifiedId, reviewIds }: UnitState,
): Promise<void> {
  await tx.run(
    `update contest_units set status = $3, verified_id = $4, review_ids = $5,
       held_by = case when $5::bigint[] <> '{}' then held_by end
     where contest_id = $1 and pu_id = $2`,
    [contestId, puId, status, verifiedId, reviewIds],
  );
}

/** The contests that a polling unit votes in on that day. */
export const listContestsAt = (sql: Sql, puId: string, pollDate: string): Promise<ContestUnit[]> =>
  sql.rows(
    `select c.id as "contestId", u.id as "puId"
     from units u join contests c on u.path && c.unit_ids
     where u.id = $1 and c.poll_date = $2 order by c.id`,
    [puId, pollDate],
  );

export async function updateNotHeld(
  tx: Transaction,
  { contestId, puId }: ContestUnit,
  isNotHeld: boolean,
): Promise<void> {
  await tx.run('update contest_units set not_held = $3 where contest_id = $1 and pu_id = $2', [
    contestId,
    puId,
    isNotHeld,
  ]);
}

export async function updateDuplicate(
  tx: Transaction,
  id: string,
  duplicate: Duplicate,
): Promise<void> {
  await tx.run('update results set duplicate = $2 where id = $1', [id, duplicate]);
}

/** Adds to the totals of the unit's LGA and ward. */
export async function addToTotals(
  tx: Transaction,
  { contestId, puId }: ContestUnit,
  change: Subtotal,
): Promise<void> {
  await tx.run(
    `insert into area_tallies as total
       (contest_id, area_id, verified, pending, irregular, not_held, registered, accredited, rejected, votes)
     select $1, unnest(array[lga_of(u), ward_of(u)]),
       verified, pending, irregular, not_held, registered, accredited, rejected, votes
     from units u, jsonb_populate_record(null::area_tallies, $3) where u.id = $2
     on conflict (contest_id, area_id) do update set
       verified = total.verified + excluded.verified,
       pending = total.pending + excluded.pending,
       irregular = total.irregular + excluded.irregular,
       not_held = total.not_held + excluded.not_held,
       registered = total.registered + excluded.registered,
       accredited = total.accredited + excluded.accredited,
       rejected = total.rejected + excluded.rejected,
       votes = add_votes(total.votes, excluded.votes, 1)`,
    [contestId, puId, { ...change, not_held: change.notHeld }],
  );
}

/** Counts afresh the LGAs in which a new register has moved units, or else all. Results wait for it. */
export async function rebuildTotals(tx: Transaction, lgaIds?: string[]): Promise<void> {
  await tx.run(
    `update contest_units set unit_code = u.code from units u
     where u.id = pu_id and u.previous_code is not null and unit_code <> u.code`,
  );
  await tx.run('lock table area_tallies in exclusive mode');
  await tx.unpreparedRows(
    `delete from area_tallies using units area
     where area.id = area_id and ($1::bigint[] is null or area.id = any($1) or area.parent_id = any($1))`,
    [lgaIds],
  );
  await tx.unpreparedRows(
    `with reported as (
       select cu.contest_id, unnest(array[lga_of(u), ward_of(u)]) as area_id, cu.status,
         r.registered, r.accredited, r.rejected, r.votes
       from contest_units cu join units u on u.id = cu.pu_id left join results r on r.id = cu.verified_id
       where $1::bigint[] is null or u.parent_id = any(array(select id from units where parent_id = any($1)))
     ),
     counts as (
       select contest_id, area_id,
         count(*) filter (where status = 'verified') as verified,
         count(*) filter (where status = 'pending') as pending,
         count(*) filter (where status = 'irregular') as irregular,
         count(*) filter (where status = 'notHeld') as not_held,
         coalesce(sum(registered), 0) as registered,
         coalesce(sum(accredited), 0) as accredited,
         coalesce(sum(rejected), 0) as rejected
       from reported group by contest_id, area_id
     ),
     by_party as (
       select contest_id, area_id, key as party, sum(value::integer) as total
       from reported, jsonb_each(votes) group by contest_id, area_id, key
     ),
     by_area as (
       select contest_id, area_id, jsonb_object_agg(party, total) as votes
       from by_party group by contest_id, area_id
     )
     insert into area_tallies
       (contest_id, area_id, verified, pending, irregular, not_held, registered, accredited, rejected, votes)
     select counts.*, coalesce(votes, '{}') from counts left join by_area using (contest_id, area_id)`,
    [lgaIds],
  );
}
