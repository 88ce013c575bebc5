import type { Badge, BadgeDetails, BadgeProgress } from '@townbell/contract/badges';
import type { Sql } from '../../core/database.ts';

const BADGE = `b.id, b.name, b.description, b.metric, b.threshold, b.version,
  b.metric || '>=' || b.threshold as rule`;

/** Each badge with user $1's count toward it. A reversed entry cancels out the one it reverses. */
const STANDING = `
  earned as (
    select reason, sum(sign(amount))::int as count, sum(amount)::int as points
    from points_entries where user_id = $1 group by reason
  ),
  counts as (
    select 'points' as metric, sum(points)::int as count from earned
    union all
    -- Not from the ledger, since a gift of under ₦1,000 earns no points.
    select 'donations', count(*)::int from donations where user_id = $1 and status = 'success'
    union all
    select metric, count from earned join (values
      ('task', 'tasks'), ('event', 'events'), ('referral', 'referrals'),
      ('training', 'modules'), ('dailyLogin', 'logins')
    ) names (reason, metric) using (reason)
  ),
  standing as (select badges.*, coalesce(count, 0) as count from badges left join counts using (metric))`;

export const listBadgeProgress = (sql: Sql, userId: string): Promise<BadgeProgress[]> =>
  sql.rows(
    `with ${STANDING}
     select ${BADGE}, b.count, held.earned_at as "earnedAt", held.seen is false as "isNew"
     from standing b left join user_badges held on held.badge_id = b.id and held.user_id = $1
     order by b.id`,
    [userId],
  );

/** Awards each badge that a user qualifies for, and takes back the rest. Gives the new ones. */
export function syncBadges(sql: Sql, userId: string, now: Date): Promise<{ id: string }[]> {
  return sql.rows(
    `with ${STANDING},
     lost as (
       delete from user_badges
       where user_id = $1 and badge_id in (select id from standing where count < threshold)
     )
     insert into user_badges (user_id, badge_id, earned_at)
     select $1, id, $2 from standing where count >= threshold on conflict do nothing
     returning badge_id as id`,
    [userId, now],
  );
}

export async function markSeen(sql: Sql, userId: string, badgeId: string): Promise<void> {
  await sql.run('update user_badges set seen = true where user_id = $1 and badge_id = $2', [
    userId,
    badgeId,
  ]);
}

export const insertBadge = (sql: Sql, { name, description, rule }: BadgeDetails): Promise<Badge> =>
  sql.one(
    `insert into badges as b (name, description, metric, threshold) values ($1, $2, $3, $4) returning ${BADGE}`,
    [name, description, rule.metric, rule.threshold],
  );

export const findBadge = (sql: Sql, id: string): Promise<Badge | undefined> =>
  sql.first(`select ${BADGE} from badges b where id = $1`, [id]);

export const lockBadge = (sql: Sql, id: string): Promise<Badge | undefined> =>
  sql.first(`select ${BADGE} from badges b where id = $1 for no key update`, [id]);

export const updateBadge = (
  sql: Sql,
  id: string,
  { name, description, rule }: BadgeDetails,
): Promise<Badge> =>
  sql.one(
    `update badges b set name = $2, description = $3, metric = $4, threshold = $5, version = version + 1
     where id = $1 returning ${BADGE}`,
    [id, name, description, rule.metric, rule.threshold],
  );

export const deleteBadge = (sql: Sql, id: string): Promise<Badge | undefined> =>
  sql.first(`delete from badges b where id = $1 returning ${BADGE}`, [id]);
