import type { Transaction } from '@townbell/backend/core/database';
import { changeUnit } from '@townbell/backend/domains/elections/units/service';
import { nth } from '../cast.ts';
import type { Member } from '../history/accounts.ts';
import type { Calendar } from '../history/calendar.ts';
import type { Movement } from '../history/movement.ts';
import { attachPhoto, storePhoto, type StoredPhoto } from '../history/photos.ts';
import { insertRow, oldestFirst, type Row } from '../history/rows.ts';
import { resultSheet } from '../pictures.ts';
import { REVIEW_DELAY, type PlannedReport } from './report.ts';

type ReadyReport = PlannedReport & { photo?: StoredPhoto };

function contentOf(report: ReadyReport): Row {
  if (report.kind === 'result')
    return { ...report.sheet.figures, contest_id: report.sheet.contestId, pu_id: report.unit.id };
  return {
    ...report.words,
    kind: 'election',
    unit_id: report.unit.id,
    contest_id: report.sheet?.contestId,
    figures: report.sheet?.figures,
    photo_count: report.photo ? 1 : 0,
  };
}

async function saveReport(
  tx: Transaction,
  calendar: Calendar,
  report: ReadyReport,
  officer: Member,
): Promise<void> {
  const { kind, member, unit, status, photo, daysAgo } = report;
  const at = calendar.moment(daysAgo);
  const reason = status === 'rejected' ? 'We called the unit, and could not confirm this.' : null;

  const id = await insertRow(tx, kind === 'result' ? 'results' : 'incidents', {
    ...contentOf(report),
    reporter_id: member.id,
    unit_code: unit.code,
    status,
    reason,
    made_at: at,
    created_at: at,
  });
  if (photo) await attachPhoto(tx, photo, { kind, id, ownerId: member.id, at });
  if (status === 'pending') return;
  await insertRow(tx, 'decisions', {
    report_id: id,
    reviewer_id: officer.id,
    status,
    reason,
    created_at: calendar.moment(daysAgo - REVIEW_DELAY),
  });
}

/** Draws and stores a picture of each report's sheet, with its own figures. */
export const photographSheets = (
  { services }: Movement,
  reports: PlannedReport[],
): Promise<ReadyReport[]> =>
  Promise.all(
    reports.map(async (report) => {
      if (!report.sheet) return report;
      const picture = await resultSheet(report.unit.code, report.sheet.figures);
      return { ...report, photo: await storePhoto(services, picture) };
    }),
  );

/** Saves the reports as they came in. The server's own `changeUnit` keeps the line and the tally. */
export function fileReports(
  { services, calendar, members }: Movement,
  reports: ReadyReport[],
): Promise<void> {
  const officers = members.filter(({ role }) => role === 'officer');
  return services.db.transaction(async (tx) => {
    for (const [index, report] of oldestFirst(reports).entries()) {
      const { sheet, unit } = report;
      const save = (): Promise<void> => saveReport(tx, calendar, report, nth(officers, index));
      await (sheet ? changeUnit(tx, { contestId: sheet.contestId, puId: unit.id }, save) : save());
    }
  });
}
