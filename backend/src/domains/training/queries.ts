import type { ModuleDetails, TrainingModule, TrainingProgress } from '@townbell/contract/training';
import type { Sql } from '../../core/database.ts';

/** Modules as user $1 sees them. */
const MODULES = `
  select m.id, m.title, m.position as "order", m.body, m.video_url as "videoUrl", m.points, m.retired,
    m.version, p.completed_at as "completedAt"
  from modules m left join training_progress p on p.module_id = m.id and p.user_id = $1`;

export const listModules = (
  sql: Sql,
  userId: string,
  retired: boolean,
): Promise<TrainingModule[]> =>
  sql.rows(`${MODULES} where m.retired = $2 order by m.position, m.id`, [userId, retired]);

export const findModule = (
  sql: Sql,
  userId: string,
  id: string,
): Promise<TrainingModule | undefined> => sql.first(`${MODULES} where m.id = $2`, [userId, id]);

export const insertModule = (
  sql: Sql,
  { title, body, videoUrl, points }: ModuleDetails,
): Promise<{ id: string }> =>
  sql.one(
    `insert into modules (position, title, body, video_url, points)
     select coalesce(max(position), 0) + 1, $1, $2, $3, $4 from modules returning id`,
    [title, body, videoUrl, points],
  );

export async function updateModule(
  sql: Sql,
  id: string,
  { title, body, videoUrl, points }: ModuleDetails,
): Promise<void> {
  await sql.run(
    `update modules set title = $2, body = $3, video_url = $4, points = $5, version = version + 1
     where id = $1`,
    [id, title, body, videoUrl, points],
  );
}

export async function updateRetired(sql: Sql, id: string, retired: boolean): Promise<void> {
  await sql.run('update modules set retired = $2 where id = $1', [id, retired]);
}

/** Modules that `ids` leaves out follow those that it names. */
export async function updateOrder(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(
    `update modules m set position = ordered.position from (
       select id, row_number() over (order by array_position($1::bigint[], id), position) as position from modules
     ) ordered where ordered.id = m.id`,
    [ids],
  );
}

const PROGRESS = 'user_id as "userId", module_id as "moduleId", completed_at as "completedAt"';

/** A repeat keeps the first time. */
export const saveProgress = (
  sql: Sql,
  userId: string,
  moduleId: string,
  now: Date,
): Promise<TrainingProgress> =>
  sql.one(
    `insert into training_progress as p (user_id, module_id, completed_at) values ($1, $2, $3)
     on conflict (user_id, module_id) do update set completed_at = p.completed_at returning ${PROGRESS}`,
    [userId, moduleId, now],
  );

export const listProgress = (sql: Sql, userId: string): Promise<TrainingProgress[]> =>
  sql.rows(`select ${PROGRESS} from training_progress where user_id = $1`, [userId]);
