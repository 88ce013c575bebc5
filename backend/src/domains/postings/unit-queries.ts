import type { DayCounts } from '@townbell/contract/overview';
import type { NotHeldReview, UnitListQuery } from '@townbell/contract/postings';
import type { UnitRef } from '@townbell/contract/units';
import type { Sql, Transaction } from '../../core/database.ts';
import { PAGE_LIMIT } from '../../core/paging.ts';

export const findReview = (
  sql: Sql,
  pollDate: string,
  puId: string,
): Promise<Pick<NotHeldReview, 'status'> | undefined> =>
  sql.first('select status from not_held_reviews where poll_date = $1 and pu_id = $2', [
    pollDate,
    puId,
  ]);

interface NewReview extends Pick<NotHeldReview, 'status'> {
  pollDate: string;
  puId: string;
  reviewerId: string;
}

export async function saveReview(sql: Sql, review: NewReview, now: Date): Promise<void> {
  await sql.run(
    `insert into not_held_reviews (poll_date, pu_id, status, reviewer_id, created_at)
     values ($1, $2, $3, $4, $5)
     on conflict (poll_date, pu_id) do update set status = $3, reviewer_id = $4, created_at = $5`,
    [review.pollDate, review.puId, review.status, review.reviewerId, now],
  );
}

export async function deleteRejection(sql: Sql, pollDate: string, puId: string): Promise<void> {
  await sql.run(
    `delete from not_held_reviews where poll_date = $1 and pu_id = $2 and status = 'rejected'`,
    [pollDate, puId],
  );
}

export interface CountChange {
  puId: string;
  name: keyof DayCounts;
  rise: number;
}

/** Adds to the counts of each polling unit, and of its ward and LGA. Rows are locked in one order. */
export async function addToCounts(
  tx: Transaction,
  pollDate: string,
  changes: CountChange[],
): Promise<void> {
  await tx.run(
    `with rises as (
       select place_id, change.name, sum(rise) as rise
       from json_to_recordset($2) as change ("puId" bigint, name text, rise integer)
       join units u on u.id = "puId", unnest(array[lga_of(u), ward_of(u), u.id]) place_id
       group by place_id, change.name
     )
     insert into day_counts as total (poll_date, unit_id, counts)
     select $1, place_id, jsonb_object_agg(name, rise) from rises group by place_id order by place_id
     on conflict (poll_date, unit_id) do update set counts = add_counts(total.counts, excluded.counts)`,
    [pollDate, JSON.stringify(changes)],
  );
}

/** Adds up every ward and LGA afresh, for when a new register has moved units. */
export async function rebuildCounts(tx: Transaction): Promise<void> {
  await tx.run('lock table day_counts in exclusive mode');
  await tx.run(`delete from day_counts using units u where u.id = unit_id and u.level <> 'pu'`);
  await tx.run(
    `with totals as (
       select poll_date, place_id, key as name, sum(value::integer) as total
       from day_counts join units u on u.id = unit_id,
         unnest(array[lga_of(u), ward_of(u)]) place_id, jsonb_each(counts)
       group by poll_date, place_id, key
     )
     insert into day_counts (poll_date, unit_id, counts)
     select poll_date, place_id, jsonb_object_agg(name, total) from totals group by poll_date, place_id`,
  );
}

/** A page of an area's polling units, in the order of their codes. A result is a sign of life too. */
export const listUnits = (
  sql: Sql,
  pollDate: string,
  areaCode: string,
  { list, cursor }: UnitListQuery,
): Promise<UnitRef[]> =>
  sql.unpreparedRows(
    `select u.id, u.level, u.name, u.code, u.trail
     from units u left join day_counts d on d.unit_id = u.id and d.poll_date = $1,
       jsonb_to_record(d.counts) as day (
         covered int, arrived int, opened int, counted int,
         "notHeldWaiting" int, "notHeld" int
       )
     where u.level = 'pu' and starts_with(u.code, $2)
       and u.code > coalesce((select code from units where id = $4), '')
       and case $3::text
         when 'nobody' then covered is distinct from 1
           and exists (select from contests c where c.poll_date = $1 and u.path && c.unit_ids)
         when 'notHeldWaiting' then "notHeldWaiting" = 1
         when 'notHeld' then "notHeld" = 1
         else covered = 1 and counted + "notHeldWaiting" + "notHeld" = 0
           and $3 = case when opened = 1 then 'noCount' when arrived > 0 then 'noOpening' else 'noArrival' end
           and not exists (
             select from results r join contests c on c.id = r.contest_id
             where r.pu_id = u.id and c.poll_date = $1 and r.status <> 'rejected'
           )
       end
     order by u.code limit ${PAGE_LIMIT}`,
    [pollDate, areaCode, list, cursor],
  );
