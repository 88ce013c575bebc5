import type { Incident, IncidentsQuery, NewIncident } from '@townbell/contract/incidents';
import type { UnitRef } from '@townbell/contract/places';
import type { Sql, Transaction } from '../../core/database.ts';
import { equalsIfGiven, inArea } from '../../core/filters.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';
import type { Timing } from '../../core/queued.ts';
import { mediaUrls } from '../media/queries.ts';
import { REPORT_COLUMNS, type Authorship } from '../reports/queries.ts';

export interface IncidentRow extends Omit<Incident, 'addressText'>, Authorship {
  sealedAddress: Buffer | null;
  /** The unit's ward, or the unit itself when it is a ward or wider. */
  ward: UnitRef;
}

const selectFrom = (source: string): string => `
  select ${REPORT_COLUMNS}, r.kind, r.unit_id as "unitId", unit_ref(u) as unit,
    (select unit_ref(w) from units w where w.id = coalesce(u.path[4], u.id)) as ward,
    r.type, r.severity, r.category, r.description, r.figures, r.lat, r.lng,
    r.sealed_address as "sealedAddress", r.photo_count as "photoCount",
    ${mediaUrls('incident', 'r.id')} as "photoUrls"
  from ${source} r join units u on u.id = r.unit_id`;

const INCIDENTS = selectFrom('incidents');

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

export const listIncidentsBy = (sql: Sql, userId: string): Promise<IncidentRow[]> =>
  sql.rows(`${INCIDENTS} where r.reporter_id = $1 order by r.id`, [userId]);

export const listIncidents = (
  sql: Sql,
  query: IncidentsQuery,
  areaCode: string,
  limit = PAGE_LIMIT,
): Promise<IncidentRow[]> =>
  sql.rows(
    `${selectFrom(`(
       select * from incidents
       where id < $1 and ${inArea('unit_code', '$2', areaCode)}
         and ${equalsIfGiven('kind', '$3', query.kind)} and ${equalsIfGiven('status', '$4', query.status)}
         and ${equalsIfGiven('type', '$5', query.type)} and ${equalsIfGiven('severity', '$6', query.severity)}
       order by id desc limit ${limit}
     )`)} order by r.id desc`,
    [before(query.cursor), areaCode, query.kind, query.status, query.type, query.severity],
  );

/** Undefined when the unit is not in the register. */
export function insertIncident(
  sql: Sql,
  reporterId: string,
  incident: NewIncident,
  sealedAddress: Buffer | null,
  timing: Timing,
): Promise<IncidentRow | undefined> {
  const particulars =
    incident.kind === 'election'
      ? ['pending', incident.type, incident.severity, incident.figures, null]
      : ['open', null, null, null, incident.category];
  const { unitId, clientId, kind, description, photoCount, lat, lng } = incident;
  return sql.first(
    `with added as (
       insert into incidents (unit_id, reporter_id, client_id, kind, description, photo_count, lat, lng,
         sealed_address, made_at, created_at, status, type, severity, figures, category, unit_code)
       select id, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, code
       from units where id = $1 returning *
     ) ${selectFrom('added')}`,
    [
      unitId,
      reporterId,
      clientId,
      kind,
      description,
      photoCount,
      lat,
      lng,
      sealedAddress,
      timing.madeAt,
      timing.receivedAt,
      ...particulars,
    ],
  );
}

export async function expectPhotos(sql: Sql, id: string, count: number): Promise<void> {
  await sql.run('update incidents set photo_count = $2 where id = $1', [id, count]);
}

/** Where a reporter stood, or an address that they typed, may be their own door. */
export async function forgetWhereabouts(sql: Sql, userId: string): Promise<void> {
  await sql.run(
    'update incidents set lat = null, lng = null, sealed_address = null where reporter_id = $1',
    [userId],
  );
}
