import { loginOf, type Movement } from './movement.ts';

/** Dates each badge by the entry that earned it. The server's own `syncBadges` would say now. */
export async function addBadges(movement: Movement): Promise<void> {
  const { db } = movement.services;
  await db.run(
    `with steps as (
       select user_id, 'points' as metric, amount as step, created_at from points_entries
       union all
       select user_id, 'donations', 1, created_at from donations where status = 'success'
       union all
       select user_id, metric, 1, created_at from points_entries join (values
         ('task', 'tasks'), ('event', 'events'), ('referral', 'referrals'),
         ('training', 'modules'), ('dailyLogin', 'logins')
       ) names (reason, metric) using (reason)
     ), progress as (
       select *, sum(step) over (partition by user_id, metric order by created_at) as count from steps
     )
     insert into user_badges (user_id, badge_id, earned_at, seen)
     select user_id, badges.id, min(created_at), true
     from progress join badges using (metric) where count >= threshold group by user_id, badges.id`,
  );

  // Two logins have yet to be congratulated on their latest.
  for (const role of ['volunteer', 'groupLeader'] as const) {
    await db.run(
      `update user_badges set seen = false where user_id = $1 and badge_id = (
         select badge_id from user_badges where user_id = $1 order by earned_at desc limit 1
       )`,
      [loginOf(movement, role).id],
    );
  }
}
