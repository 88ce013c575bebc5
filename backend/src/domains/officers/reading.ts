import type { Page } from '@townbell/contract/common';
import type { AdminReset, Officer, OfficerLogEntry } from '@townbell/contract/officers';
import { toPage, wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { listAdminResets, listLogEntries, listOfficers } from './queries.ts';

export async function readOfficers({ db, vault }: Services): Promise<Page<Officer>> {
  const rows = await listOfficers(db);
  return wholeList(rows.map((row) => ({ ...row, fullName: vault.open(row.sealedName) })));
}

export async function readLog(
  { db, vault }: Services,
  cursor?: string,
): Promise<Page<OfficerLogEntry>> {
  const rows = await listLogEntries(db, cursor);
  return toPage(
    rows.map((row) => ({
      ...row,
      officerName: row.sealedOfficerName && vault.open(row.sealedOfficerName),
      memberName: row.sealedMemberName && vault.open(row.sealedMemberName),
    })),
  );
}

export async function readAdminResets(
  { db, vault }: Services,
  cursor?: string,
): Promise<Page<AdminReset>> {
  const rows = await listAdminResets(db, cursor);
  return toPage(
    rows.map((row) => ({
      ...row,
      fullName: vault.open(row.sealedName),
      phone: row.sealedPhone && vault.open(row.sealedPhone),
    })),
  );
}
