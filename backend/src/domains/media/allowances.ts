import { HOUR, lagosDay, SECOND } from '@townbell/contract/time';
import type { Sql } from '../../core/database.ts';
import { tooMany } from '../../core/errors.ts';
import { wasRefused } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';

/** Result sheets have an allowance of their own, so that no other file can keep one out. */
export type Allowance = 'sheets' | 'otherFiles';

/** For each allowance. That is over 600 photos as the app sends them. */
const MEGABYTES_A_DAY = 200;
export const BYTES_A_DAY = MEGABYTES_A_DAY * 1024 * 1024;

const USED_UP: Record<Allowance, string> = {
  sheets: `You can send ${MEGABYTES_A_DAY} MB of result sheets a day. This one can go tomorrow.`,
  otherFiles: `You can send ${MEGABYTES_A_DAY} MB of files a day. This one can go tomorrow.`,
};

interface UploadTotal {
  allowance: Allowance;
  day: string;
  bytes: number;
}

/** False, with nothing added, when the day's total would pass the limit. */
async function addToTotal(sql: Sql, userId: string, sent: UploadTotal): Promise<boolean> {
  const changed = await sql.run(
    `insert into upload_totals as total (user_id, allowance, day, bytes) values ($1, $2, $3, $4)
     on conflict (user_id, allowance) do update set
       day = excluded.day,
       bytes = excluded.bytes + case when total.day = excluded.day then total.bytes else 0 end
     where total.day <> excluded.day or total.bytes + excluded.bytes <= $5`,
    [userId, sent.allowance, sent.day, sent.bytes, BYTES_A_DAY],
  );
  return changed > 0;
}

async function takeFromTotal(sql: Sql, userId: string, sent: UploadTotal): Promise<void> {
  await sql.run(
    'update upload_totals set bytes = bytes - $4 where (user_id, allowance, day) = ($1, $2, $3)',
    [userId, sent.allowance, sent.day, sent.bytes],
  );
}

/**
 * Runs `store` if the user's allowance has room for a file. A file counts whether it is then kept,
 * dropped or refused, but not if the fault was ours: a full disk must not use up anyone's day.
 */
export async function withinAllowance<Result>(
  { db, now }: Services,
  userId: string,
  file: Omit<UploadTotal, 'day'>,
  store: () => Promise<Result>,
): Promise<Result> {
  const sent = { ...file, day: lagosDay(now()) };
  if (!(await addToTotal(db, userId, sent))) throw tooMany(USED_UP[sent.allowance], HOUR / SECOND);
  try {
    return await store();
  } catch (error) {
    if (!wasRefused(error)) await takeFromTotal(db, userId, sent);
    throw error;
  }
}

export const listUploadTotals = (sql: Sql, userId: string): Promise<UploadTotal[]> =>
  sql.rows('select allowance, day, bytes from upload_totals where user_id = $1 order by 1', [
    userId,
  ]);

export async function deleteUploadTotals(sql: Sql, userId: string): Promise<void> {
  await sql.run('delete from upload_totals where user_id = $1', [userId]);
}
