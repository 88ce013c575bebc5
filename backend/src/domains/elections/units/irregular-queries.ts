import type { Figures } from '@townbell/contract/figures';
import type { ReportSummary } from '@townbell/contract/reports';
import type { UnitRef } from '@townbell/contract/units';
import type { Sql } from '../../../core/database.ts';
import { after } from '../../../core/paging.ts';
import { REPORT_COLUMNS } from '../../reports/service.ts';

/** A result sheet that does not add up. It is stored as an incident that names its contest. */
export interface IrregularSheet extends Pick<
  ReportSummary,
  'id' | 'status' | 'reason' | 'madeAt' | 'createdAt' | 'timeDoubtful'
> {
  unit: UnitRef;
  figures: Figures;
  sheetPhotoUrl: string | null;
}

export const listIrregularSheets = (
  sql: Sql,
  contestId: string,
  unitCode: string,
  cursor: string | undefined,
  limit: number,
): Promise<IrregularSheet[]> =>
  sql.rows(
    `select ${REPORT_COLUMNS}, unit_ref(u) as unit, r.figures,
       (media_urls('incident', r.id))[1] as "sheetPhotoUrl"
     from incidents r join units u on u.id = r.unit_id
     where r.contest_id = $1 and starts_with(r.unit_code, $2) and r.id > $3 order by r.id limit $4`,
    [contestId, unitCode, after(cursor), limit],
  );
