import type { Incident, IncidentsQuery, NewIncident } from '@townbell/contract/incidents';
import type { ReportReview } from '@townbell/contract/reports';
import type { UnitRef } from '@townbell/contract/units';
import { sqlChoice, type Sql, type Transaction } from '../../core/database.ts';
import { after, before, everyRow, PAGE_LIMIT } from '../../core/paging.ts';
import type { Timing } from '../../core/queued.ts';
import { REPORT_COLUMNS, type Authorship } from '../reports/service.ts';

export interface IncidentRow extends Omit<Incident, 'addressText' | 'isMine'>, Authorship {
  sealedAddress: Buffer | null;
  /** The unit's ward, or the unit itself when it is a ward or wider. */
  ward: UnitRef;
  /** Those of `photoUrls` that arrived while the incident was hidden. */
  urlsSentWhileHidden: string[];
}

const COLUMNS = `${REPORT_COLUMNS}, r.kind, r.unit_id as "unitId", unit_ref(u) as unit,
  (select unit_ref(w) from units w where w.id = coalesce(ward_of(u), u.id)) as ward,
  r.type, r.severity, r.category, r.description, r.figures, r.contest_id as "contestId",
  (select name from contests where id = r.contest_id) as "contestName",
  r.lat, r.lng, r.sealed_address as "sealedAddress", r.photo_count as "photoCount",
  media_urls('incident', r.id) as "photoUrls",
  array(
    select '/media/' || id from media where parent_kind = 'incident' and parent_id = r.id and sent_while_hidden
  ) as "urlsSentWhileHidden"`;

const INCIDENTS = `select ${COLUMNS} from incidents r join units u on u.id = r.unit_id`;

export const findIncident = (sql: Sql, id: string): Promise<IncidentRow | undefined> =>
  sql.first(`${INCIDENTS} where r.id = $1`, [id]);

export const lockIncident = (tx: Transaction, id: string): Promise<IncidentRow | undefined> =>
  tx.first(`${INCIDENTS} where r.id = $1 for no key update of r`, [id]);

export const findIncidentByClientId = (
  sql: Sql,
  userId: string,
  clientId: string,
): Promise<IncidentRow | undefined> =>
  sql.first(`${INCIDENTS} where r.reporter_id = $1 and r.client_id = $2`, [userId, clientId]);

export const listIncidentsBy = (sql: Sql, userId: string): AsyncGenerator<IncidentRow> =>
  everyRow((cursor, limit) =>
    sql.unpreparedRows(
      `${INCIDENTS} where r.reporter_id = $1 and not r.hidden and r.id > $2 order by r.id limit $3`,
      [userId, after(cursor), limit],
    ),
  );

export function listIncidents(
  sql: Sql,
  query: IncidentsQuery,
  unitCode: string,
  limit = PAGE_LIMIT,
): Promise<IncidentRow[]> {
  const kind = sqlChoice(query.kind);
  const status = sqlChoice(query.status);
  return sql.rows(
    `${INCIDENTS}
     where r.id < (select $1::bigint) and in_area(r.unit_code, $2, ${unitCode.length})
       and (${kind} is null or r.kind = ${kind}) and (${status} is null or r.status = ${status})
       and ($3::text is null or r.type = $3) and ($4::text is null or r.severity = $4)
     order by r.id desc limit ${limit}`,
    [before(query.cursor), unitCode, query.type, query.severity],
  );
}

/** Undefined when the unit is not in the register. */
export const insertIncident = (
  sql: Sql,
  reporterId: string,
  incident: NewIncident,
  sealedAddress: Buffer | null,
  timing: Timing,
): Promise<IncidentRow | undefined> =>
  sql.first(
    `with r as (
       insert into incidents (reporter_id, sealed_address, client_id, kind, status, unit_id, unit_code,
         type, severity, category, description, figures, contest_id, photo_count, lat, lng,
         made_at, created_at, time_doubtful)
       select $1, $2, "clientId", kind, case kind when 'civic' then 'open' else 'pending' end, u.id, u.code,
         type, severity, category, description, figures, "contestId", "photoCount", sent.lat, sent.lng,
         "madeAt", "receivedAt", "isDoubtful"
       from json_to_record($3) as sent (
         "clientId" text, kind text, "unitId" bigint, type text, severity text, category text,
         description text, figures json, "contestId" bigint, "photoCount" int, lat float, lng float,
         "madeAt" timestamptz, "receivedAt" timestamptz, "isDoubtful" boolean
       ) join units u on u.id = "unitId"
       for key share of u -- waits for an import that is changing the unit's code
       returning *
     )
     select ${COLUMNS} from r join units u on u.id = r.unit_id`,
    // The address reaches the database only sealed.
    [reporterId, sealedAddress, { ...incident, ...timing, addressText: undefined }],
  );

export async function updateIncidentStatus(
  sql: Sql,
  id: string,
  { status, reason }: ReportReview,
): Promise<void> {
  await sql.run(`update incidents set status = $2, reason = nullif($3, '') where id = $1`, [
    id,
    status,
    reason,
  ]);
}

export async function expectPhotos(sql: Sql, id: string, count: number): Promise<void> {
  await sql.run('update incidents set photo_count = $2 where id = $1', [id, count]);
}

/** Puts right each incident's copy of its unit's code, after a new register has changed some. */
export async function recodeIncidents(sql: Sql): Promise<void> {
  await sql.run(
    `update incidents r set unit_code = u.code from units u
     where u.id = r.unit_id and u.previous_code is not null and r.unit_code <> u.code`,
  );
}

export async function setIncidentsHidden(sql: Sql, userId: string, hidden: boolean): Promise<void> {
  await sql.run('update incidents set hidden = $2 where reporter_id = $1', [userId, hidden]);
}

/**
 * Where a reporter stood, or an address that they typed, may be their own door, so those go too.
 * A hidden civic report keeps them: an admin who deleted the account would see which ones changed.
 */
export async function anonymiseIncidents(sql: Sql, userId: string): Promise<void> {
  await sql.run(
    `update incidents set lat = null, lng = null, sealed_address = null
     where reporter_id = $1 and not (hidden and kind = 'civic')`,
    [userId],
  );
  await sql.run(
    'update incidents set reporter_id = null, client_id = null, hidden = false where reporter_id = $1',
    [userId],
  );
}
