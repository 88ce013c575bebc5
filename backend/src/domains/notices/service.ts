import type { Role } from '@townbell/contract/accounts';
import type { UnitRef } from '@townbell/contract/units';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import type { Services } from '../../core/services.ts';
import { findUnread, markRead } from './queries.ts';
import { refreshInboxes } from './refreshing.ts';
import {
  deleteForUnit,
  insertForEventGoers,
  insertForOfficers,
  insertForTaskHolders,
  insertForUnit,
  insertForUser,
  type NewNotice,
} from './sending-queries.ts';

// Each takes the transaction that causes the notice, so that neither is saved without the other.

export async function notify(
  { live, now }: Services,
  tx: Transaction,
  userId: string,
  notice: NewNotice,
): Promise<void> {
  await insertForUser(tx, userId, notice, now());
  if (!notice.hidden) live.refresh(tx, userId, ['notices']);
}

/** Tells all who are at work on the task that is the notice's subject, but not the actor. */
export async function notifyTaskHolders(
  services: Services,
  tx: Transaction,
  actor: Actor,
  notice: NewNotice,
): Promise<void> {
  refreshInboxes(services, tx, await insertForTaskHolders(tx, notice, actor.id, services.now()));
}

/** Tells all who are going to the event that is the notice's subject, but not the actor. */
export async function notifyEventGoers(
  services: Services,
  tx: Transaction,
  actor: Actor,
  notice: NewNotice,
): Promise<void> {
  refreshInboxes(services, tx, await insertForEventGoers(tx, notice, actor.id, services.now()));
}

/** Tells a user of their new role. Officers also hear of each new officer, who can name reporters. */
export async function notifyOfRole(
  services: Services,
  tx: Transaction,
  userId: string,
  role: Role,
  scopeUnitId: string | null,
): Promise<void> {
  await notify(services, tx, userId, { kind: `role.${role}`, subjectId: scopeUnitId });
  if (role !== 'officer') return;
  const officers = await insertForOfficers(tx, 'officer.appointed', userId, services.now());
  refreshInboxes(services, tx, officers);
}

/** Tells all who live in a unit or below it, with one row however many they are. */
export async function notifyResidents(
  { live, now }: Services,
  tx: Transaction,
  actor: Actor,
  unit: UnitRef,
  notice: NewNotice,
): Promise<void> {
  await insertForUnit(tx, unit.id, notice, actor.id, now());
  live.refreshResidents(tx, unit, ['notices']);
}

/** Takes back what `notifyResidents` sent, if it sent anything. */
export async function withdrawFromResidents(
  { live }: Services,
  tx: Transaction,
  unit: UnitRef,
  notice: NewNotice,
): Promise<void> {
  if (await deleteForUnit(tx, unit.id, notice)) live.refreshResidents(tx, unit, ['notices']);
}

/** For a reader who has reached a notice's subject by another way than their inbox. */
export async function markReadAbout(
  { live, now }: Services,
  tx: Transaction,
  reader: Actor,
  notice: NewNotice,
): Promise<void> {
  const unread = await findUnread(tx, reader, notice);
  if (!unread) return;
  await markRead(tx, reader, { ids: [unread.id] }, now());
  live.refresh(tx, reader.id, ['notices']);
}
