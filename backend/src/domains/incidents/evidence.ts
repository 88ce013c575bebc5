import type { Incident } from '@townbell/contract/incidents';
import { LAGOS_ZONE, lagosDay } from '@townbell/contract/time';
import { csvStream, type CsvColumns } from '../../core/csv-writing.ts';
import type { Sql } from '../../core/database.ts';
import { everyRow } from '../../core/paging.ts';
import { UNIT_COLUMNS, type EvidenceFolder } from '../reports/service.ts';

/** A polling day's incidents run from its eve through the days of counting and collation. */
const DAYS_BEFORE = 1;
const DAYS_AFTER = 3;

export interface EvidenceScope {
  pollDate: string;
  unitCode: string;
  /** Only incidents in these areas, such as a contest's. */
  areaIds: string[];
}

/** All that is read of an incident, so that no position, address or note can reach the folder. */
type VerifiedIncident = Pick<
  Incident,
  'id' | 'unit' | 'type' | 'severity' | 'description' | 'madeAt' | 'photoUrls'
>;

type NumberedIncident = VerifiedIncident & { number: number; photoFiles: string[] };

const COLUMNS: CsvColumns<NumberedIncident> = {
  Incident: ({ number }) => number,
  ...UNIT_COLUMNS,
  Day: ({ madeAt }) => lagosDay(madeAt),
  Type: ({ type }) => type,
  Severity: ({ severity }) => severity,
  Description: ({ description }) => description,
  Photos: ({ photoFiles }) => photoFiles.join(' '),
};

/** In the order of their units. Irregular sheets are left out, as each is with its contest. */
const listVerified = (
  sql: Sql,
  { pollDate, unitCode, areaIds }: EvidenceScope,
  cursor: string | undefined,
  limit: number,
): Promise<VerifiedIncident[]> =>
  sql.unpreparedRows(
    `select r.id, unit_ref(u) as unit, r.type, r.severity, r.description, r.made_at as "madeAt",
       media_urls('incident', r.id) as "photoUrls"
     from incidents r join units u on u.id = r.unit_id
     where r.status = 'verified' and r.contest_id is null and in_area(r.unit_code, $2) and u.path && $3
       and (r.made_at at time zone '${LAGOS_ZONE}')::date
         between $1::date - ${DAYS_BEFORE} and $1::date + ${DAYS_AFTER}
       and ($4::bigint is null or (r.unit_code, r.id) > (select unit_code, id from incidents where id = $4))
     order by r.unit_code, r.id limit $5`,
    [pollDate, unitCode, areaIds, cursor, limit],
  );

/**
 * Writes a polling day's verified incidents with their photos, and gives their number. They are
 * numbered afresh: an id falls between those of two results, whose times would give away its own.
 */
export async function writeIncidentEvidence(
  sql: Sql,
  folder: EvidenceFolder,
  scope: EvidenceScope,
): Promise<number> {
  let number = 0;

  async function* withPhotos(): AsyncGenerator<NumberedIncident> {
    for await (const incident of everyRow((cursor, limit) =>
      listVerified(sql, scope, cursor, limit),
    )) {
      number += 1;
      const stem = `incidents/${incident.unit.code.replaceAll('/', '-')}_${number}`;
      const photoFiles: string[] = [];
      for (const [index, url] of incident.photoUrls.entries())
        photoFiles.push(await folder.writePhoto(sql, `${stem}_${index + 1}`, url));
      yield { ...incident, number, photoFiles };
    }
  }

  await folder.addFolder('incidents');
  await folder.writeCsv('incidents.csv', csvStream(COLUMNS, withPhotos()));
  return number;
}
