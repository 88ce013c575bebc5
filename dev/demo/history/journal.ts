import type { NewEntry } from '@townbell/backend/domains/points/queries';
import type { AuditAction } from '@townbell/contract/audit';
import type { Movement } from './movement.ts';
import { insertInOrder } from './rows.ts';

/** The entries that every part of the history adds to. They are saved together, in order of time. */
export interface Journal {
  awards: (NewEntry & { daysAgo: number })[];
  audit: {
    actorId: string;
    action: AuditAction;
    subjectId: string;
    detail?: object;
    daysAgo: number;
  }[];
}

export async function saveJournal({ services, calendar, journal }: Movement): Promise<void> {
  await insertInOrder(services.db, 'points_entries', journal.awards, (award) => ({
    user_id: award.userId,
    amount: award.amount,
    reason: award.reason,
    ref_id: award.refId,
    title: award.title,
    created_at: calendar.moment(award.daysAgo),
  }));
  await insertInOrder(services.db, 'audit_entries', journal.audit, (entry) => ({
    actor_id: entry.actorId,
    action: entry.action,
    subject_id: entry.subjectId,
    detail: entry.detail ?? {},
    created_at: calendar.moment(entry.daysAgo),
  }));
}
