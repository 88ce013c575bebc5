import type { Rsvp } from '@townbell/contract/events';
import type { Actor } from '../../core/access.ts';
import { conflict, found } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { lockUser } from '../accounts/service.ts';
import { audit } from '../audit/service.ts';
import { notify } from '../notices/service.ts';
import { reverseIfStanding } from '../points/service.ts';
import { refreshAttendance } from './refreshing.ts';
import { findRsvp, readRsvpOf, saveUndoneCheckIn } from './rsvp-queries.ts';
import { readEventInScope } from './service.ts';

/** Undoes a check-in by hand and takes back what it paid. The user can check in, and earn, later. */
export async function undoCheckIn(
  services: Services,
  actor: Actor,
  rsvpId: string,
  clientId: string | undefined,
): Promise<Rsvp> {
  const key = { userId: actor.id, clientId, action: `rsvp.undoCheckIn:${rsvpId}` };
  await idempotentTransaction(services, key, async (tx) => {
    const { eventId, userId } = found(await findRsvp(tx, rsvpId), 'RSVP');
    const event = await readEventInScope(tx, actor, eventId);

    // Read again under the lock: the user may have just scanned the code.
    await lockUser(tx, userId);
    const { status, byHand, byHandAwardId } = await readRsvpOf(tx, eventId, userId);
    if (status !== 'checkedIn') return;
    if (!byHand)
      throw conflict('notByHand', 'This member checked in themselves, so it cannot be undone.');

    const reversal = byHandAwardId && (await reverseIfStanding(services, tx, byHandAwardId));
    await saveUndoneCheckIn(tx, rsvpId, { tookBackAward: Boolean(reversal) });
    await audit(services, tx, actor, { action: 'rsvp.undoCheckIn', subjectId: rsvpId });
    await notify(services, tx, userId, { kind: 'event.checkInUndone', subjectId: eventId });
    services.live.refresh(tx, userId, ['events', 'home']);
    refreshAttendance(services, tx, event);
  });
  return found(await findRsvp(services.db, rsvpId), 'RSVP');
}
