import type { AuditEntry, AuditQuery } from '@townbell/contract/audit';
import type { Page } from '@townbell/contract/common';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { listAuditEntries } from './queries.ts';

export async function readAuditLog(
  { db, vault }: Services,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const rows = await listAuditEntries(db, query);
  return toPage(
    rows.map(({ sealedActorName, sealedUserName, ...entry }) => ({
      ...entry,
      actorName: sealedActorName && vault.open(sealedActorName),
      userName: sealedUserName && vault.open(sealedUserName),
      // The place whose incidents an officer exported could point an admin to their reporter.
      subjectId: entry.action === 'incidents.export' ? null : entry.subjectId,
    })),
  );
}
