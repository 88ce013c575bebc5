import { recountUsers } from '@townbell/backend/domains/areas/queries';
import { saveStanding } from '@townbell/backend/domains/leaderboard/queries';
import { foldCountChanges } from '@townbell/backend/domains/leaderboard/ranks';
import type { Movement } from './movement.ts';

/** Brings points, ranks and the areas' figures into line with the saved rows. */
export async function settleTotals({ services: { db }, members }: Movement): Promise<void> {
  await db.run(
    `update users set points = earned.points, last_login_award_date = last_visit::date
     from (
       select user_id, sum(amount) as points,
         max(ref_id) filter (where reason = 'dailyLogin') as last_visit
       from points_entries group by user_id
     ) earned
     where user_id = id`,
  );
  await db.transaction(async (tx) => {
    for (const { id } of members) await saveStanding(tx, id);
  });
  await foldCountChanges(db);
  await recountUsers(db, null);
}
