import type { Database } from './database.ts';

const COUNTED_FROM = '2026-01-01T00:00:00Z';
/** More rows than any table gains on polling day, yet ids keep to 11 digits until 2038. */
const IDS_PER_SECOND = 250;

/**
 * Moves each id sequence up to a number taken from the clock. A restored backup has old sequences,
 * and would otherwise give new rows the ids that tokens and queued work on phones still name.
 */
export function advanceIdSequences(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    // Processes that start together take turns, so that none sets a sequence back.
    await tx.lock('id sequences');
    await tx.run(
      `with clock as (
         select (extract(epoch from clock_timestamp() - $1::timestamptz) * $2)::bigint as id
       )
       select setval(format('%I.%I', schemaname, sequencename), clock.id)
       from pg_sequences, clock
       where schemaname = current_schema() and data_type = 'bigint'::regtype
         and coalesce(last_value, 0) < clock.id`,
      [COUNTED_FROM, IDS_PER_SECOND],
    );
  });
}
