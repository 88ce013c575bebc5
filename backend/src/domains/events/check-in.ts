import {
  checkInOpensAt,
  pointsForCheckIn,
  type CheckIn,
  type CivicEvent,
  type Rsvp,
} from '@townbell/contract/events';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { forbidden, found, Refusal } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import { type Timing } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { lockUser } from '../accounts/service.ts';
import { audit } from '../audit/service.ts';
import { award } from '../points/service.ts';
import { mustBeInWindow, mustHaveProof } from './check-in-proof.ts';
import { listCodesReplacedSince } from './code-queries.ts';
import { refreshAttendance } from './refreshing.ts';
import { findRsvp, findRsvpOf, readRsvpOf, saveCheckIn } from './rsvp-queries.ts';
import { readEvent, readEventInScope } from './service.ts';

/** A user's own check-in takes the place of one by hand, which can then no longer be undone. */
async function recordCheckIn(
  services: Services,
  tx: Transaction,
  event: CivicEvent,
  { userId, byHand }: Pick<Rsvp, 'userId' | 'byHand'>,
  timing: Timing,
): Promise<Rsvp> {
  await lockUser(tx, userId);
  const earlier = await findRsvpOf(tx, event.id, userId);
  if (earlier?.status === 'checkedIn' && (byHand || !earlier.byHand)) return earlier;

  const paid = await award(services, tx, {
    userId,
    amount: pointsForCheckIn(event, userId),
    reason: 'event',
    // A reference is paid once, so an award that follows an undone one needs a new reference.
    refId: earlier?.undoneAwards ? `${event.id}:${earlier.undoneAwards}` : event.id,
    title: event.title,
  });
  // The phone is taken at its word on when it was, so the coordinator sees when that mattered.
  const { madeAt, receivedAt, isDoubtful } = timing;
  const endsAt = new Date(event.endsAt);
  const replacedCodes = await listCodesReplacedSince(tx, event.id, madeAt);
  await saveCheckIn(tx, event.id, userId, {
    at: madeAt,
    arrivedLate: receivedAt > endsAt || replacedCodes.length > 0,
    timeIsDoubtful: isDoubtful || madeAt < checkInOpensAt(event) || madeAt > endsAt,
    byHand,
    byHandAwardId: byHand && paid ? paid.id : null,
  });
  refreshAttendance(services, tx, event);
  return readRsvpOf(tx, event.id, userId);
}

export async function checkIn(
  services: Services,
  actor: Actor,
  id: string,
  proof: CheckIn,
  timing: Timing,
): Promise<Rsvp> {
  const event = await readEvent(services.db, actor, id);
  const earlier = event.myStatus === 'checkedIn' && (await readRsvpOf(services.db, id, actor.id));
  if (earlier && !earlier.byHand) return earlier;

  try {
    await mustHaveProof(services, actor, event, proof, timing);
  } catch (error) {
    // Someone who was checked in by hand stays so, whatever is wrong with their own proof.
    if (earlier && error instanceof Refusal) return earlier;
    throw error;
  }
  return services.db.transaction((tx) =>
    recordCheckIn(services, tx, event, { userId: actor.id, byHand: false }, timing),
  );
}

export async function checkInByHand(
  services: Services,
  actor: Actor,
  rsvpId: string,
  clientId: string | undefined,
  timing: Timing,
): Promise<Rsvp> {
  const key = { userId: actor.id, clientId, action: `rsvp.checkIn:${rsvpId}` };
  await idempotentTransaction(services, key, async (tx) => {
    const rsvp = found(await findRsvp(tx, rsvpId), 'RSVP');
    const event = await readEventInScope(tx, actor, rsvp.eventId);
    if (rsvp.userId === actor.id) throw forbidden('You cannot check yourself in by hand.');
    if (rsvp.status === 'checkedIn') return;

    mustBeInWindow(event, timing);
    await audit(services, tx, actor, { action: 'rsvp.checkIn', subjectId: rsvpId });
    services.live.refresh(tx, rsvp.userId, ['events']);
    await recordCheckIn(services, tx, event, { userId: rsvp.userId, byHand: true }, timing);
  });
  return found(await findRsvp(services.db, rsvpId), 'RSVP');
}
