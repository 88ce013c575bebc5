import type { DayCounts } from '@townbell/contract/overview';
import type { NotHeldReview } from '@townbell/contract/postings';
import type { Sql, Transaction } from '../../core/database.ts';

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

/** Adds up afresh the LGAs in which a new register has moved units, and their wards, or else all. */
export async function rebuildCounts(tx: Transaction, lgaIds?: string[]): Promise<void> {
  const areas = `select id from units where level = 'lga' and ($1::bigint[] is null or id = any($1))
    union all
    select id from units where level = 'ward' and ($1::bigint[] is null or parent_id = any($1))`;

  await tx.run('lock table day_counts in exclusive mode');
  await tx.unpreparedRows(`delete from day_counts where unit_id in (${areas})`, [lgaIds]);
  await tx.unpreparedRows(
    `with totals as (
       select poll_date, place_id, key as name, sum(value::integer) as total
       from day_counts join units u on u.id = unit_id,
         unnest(array[lga_of(u), ward_of(u)]) place_id, jsonb_each(counts)
       where u.level = 'pu' and u.parent_id in (${areas})
       group by poll_date, place_id, key
     )
     insert into day_counts (poll_date, unit_id, counts)
     select poll_date, place_id, jsonb_object_agg(name, total) from totals group by poll_date, place_id`,
    [lgaIds],
  );
}
