import type { CheckInCode } from '@townbell/contract/events';
import type { Sql } from '../../core/database.ts';

export const readCode = (sql: Sql, eventId: string): Promise<CheckInCode> =>
  sql.one('select checkin_code as code from events where id = $1', [eventId]);

export async function replaceCode(
  sql: Sql,
  eventId: string,
  code: string,
  now: Date,
): Promise<void> {
  await sql.run(
    `insert into replaced_checkin_codes (event_id, code, replaced_at)
     select id, checkin_code, $2 from events where id = $1`,
    [eventId, now],
  );
  await sql.run('update events set checkin_code = $2 where id = $1', [eventId, code]);
}

/** The event's earlier codes that were still in use at `time` or later. */
export async function listCodesReplacedSince(
  sql: Sql,
  eventId: string,
  time: Date,
): Promise<string[]> {
  const rows = await sql.rows<CheckInCode>(
    'select code from replaced_checkin_codes where event_id = $1 and replaced_at > $2',
    [eventId, time],
  );
  return rows.map(({ code }) => code);
}

export const isCodeOfAnyEvent = async (sql: Sql, code: string): Promise<boolean> =>
  (await sql.first('select from events where checkin_code = $1 limit 1', [code])) !== undefined;
