import type { Transaction } from '../../../core/database.ts';
import { updateNotHeld, type ContestUnit } from '../units/queries.ts';
import { changeUnit } from '../units/service.ts';

/**
 * Waits for reviews of "not held" that are under way, and holds back new ones until `tx` ends.
 * Take it before locking a contest, since such a review may need that contest.
 */
export async function lockNotHeldReviews(tx: Transaction): Promise<void> {
  await tx.run('lock table not_held_reviews in share mode');
}

/** The units that a contest counts otherwise than officers have confirmed for its day and areas. */
const listMiscounted = (
  tx: Transaction,
  contestId: string,
): Promise<(ContestUnit & { isNotHeld: boolean })[]> =>
  tx.rows(
    `with confirmed as (
       select pu_id
       from contests c join not_held_reviews review using (poll_date) join units u on u.id = pu_id
       where c.id = $1 and review.status = 'verified' and u.path && c.unit_ids
     ),
     counted as (select pu_id from contest_units where contest_id = $1 and not_held)
     select $1 as "contestId", pu_id as "puId", counted.pu_id is null as "isNotHeld"
     from confirmed full join counted using (pu_id)
     where confirmed.pu_id is null or counted.pu_id is null`,
    [contestId],
  );

/** Gives a new or edited contest the units that were not held. It needs `lockNotHeldReviews`. */
export async function recountNotHeld(tx: Transaction, contestId: string): Promise<void> {
  for (const unit of await listMiscounted(tx, contestId))
    await changeUnit(tx, unit, () => updateNotHeld(tx, unit, unit.isNotHeld));
}
