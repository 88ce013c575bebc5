import type { Movement } from './movement.ts';

/** Tells members of their reviewed work and their badges. They have read all but the latest. */
export async function fillInboxes({ services, calendar }: Movement): Promise<void> {
  await services.db.run(
    `insert into notices (user_id, kind, subject_id, created_at, read_at)
     select *, case when created_at < $1 then created_at + interval '1 hour' end
     from (
       select user_id, 'work.' || status, id, updated_at from assignments
       where status in ('approved', 'rejected')
       union all
       select user_id, 'badge.earned', badge_id, earned_at from user_badges
     ) causes (user_id, kind, subject_id, created_at)
     order by created_at`,
    [calendar.moment(3)],
  );
}
