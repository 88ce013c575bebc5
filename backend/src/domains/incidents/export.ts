import type { Readable } from 'node:stream';
import { csvStream, type CsvColumns } from '../../core/csv-writing.ts';
import type { Sql } from '../../core/database.ts';
import { everyRow } from '../../core/paging.ts';
import { OUTCOME_COLUMNS, UNIT_COLUMNS } from '../reports/service.ts';
import { listIncidents, type IncidentRow } from './queries.ts';

/** The file leaves our hands, so it has no reporter, address or coordinates. */
const COLUMNS: CsvColumns<IncidentRow> = {
  Report: ({ id }) => Number(id),
  ...UNIT_COLUMNS,
  Type: ({ type }) => type,
  Severity: ({ severity }) => severity,
  Description: ({ description }) => description,
  Photos: ({ photoUrls }) => photoUrls.length,
  ...OUTCOME_COLUMNS,
};

/** An area's election incidents, newest first. */
export const incidentsCsv = (sql: Sql, unitCode: string): Readable =>
  csvStream(
    COLUMNS,
    everyRow((cursor, limit) => listIncidents(sql, { kind: 'election', cursor }, unitCode, limit)),
  );
