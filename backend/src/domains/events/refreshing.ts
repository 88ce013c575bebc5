import type { CivicEvent } from '@townbell/contract/events';
import { SECOND } from '@townbell/contract/time';
import { CODE_LENGTH } from '@townbell/contract/units';
import { coordinatorsOf, type Audience } from '../../core/audiences.ts';
import type { Transaction } from '../../core/database.ts';
import type { Services } from '../../core/services.ts';
import { listGoersLivingElsewhere } from './rsvp-queries.ts';

/** A crowd checks in together, so one refetch of the list answers all that came in this time. */
const ATTENDANCE_SPREAD_MS = 15 * SECOND;

/** Has the phones that show an event refetch it, and so put their reminders right. */
export async function refreshEvent(
  { live }: Services,
  tx: Transaction,
  event: CivicEvent,
): Promise<void> {
  live.refreshResidents(tx, event.unit, ['events', 'home']);
  live.refreshCoordinators(tx, event.unit, ['events']);
  for (const { userId } of await listGoersLivingElsewhere(tx, event))
    live.refresh(tx, userId, ['events', 'home']);
}

/** At once, since scans of a code that another coordinator is still showing would be refused. */
export function refreshCode({ live }: Services, tx: Transaction, event: CivicEvent): void {
  live.publish(tx, coordinatorsOf(event.unit), { type: 'changed', topics: ['events'] });
}

/** Reaches those who run the event: whoever made it, and the coordinators of its own unit. */
export function refreshAttendance({ live }: Services, tx: Transaction, event: CivicEvent): void {
  // A polling unit has no coordinators of its own, so its events are run by its ward's.
  const hosts: Audience[] = [`scope:${event.unit.code.slice(0, CODE_LENGTH.ward)}`];
  if (event.createdBy) hosts.push(`user:${event.createdBy}`);
  live.publish(tx, hosts, {
    type: 'changed',
    topics: ['attendance'],
    spreadMs: ATTENDANCE_SPREAD_MS,
  });
}
