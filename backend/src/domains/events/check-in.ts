import { tidyCode } from '@townbell/contract/common';
import {
  checkInOpensAt,
  pointsForCheckIn,
  presenceFault,
  type CheckIn,
  type CheckInFix,
  type CivicEvent,
  type Rsvp,
} from '@townbell/contract/events';
import { DAY, formatInLagos } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, forbidden, found } from '../../core/errors.ts';
import { limitGuesses } from '../../core/guesses.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import { creditedAt, type Timing } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { audit } from '../audit/service.ts';
import { award } from '../points/service.ts';
import { isCodeOfAnyEvent, listCodesReplacedSince, readCode } from './code-queries.ts';
import { refreshAttendance } from './refreshing.ts';
import { findRsvp, readRsvpOf, saveCheckIn } from './rsvp-queries.ts';
import { mustNotBeCancelled, readEvent, readEventInScope } from './service.ts';

/**
 * The phone's clock may be wrong, so a check-in counts if the event's window overlaps the time
 * from the phone's last contact to its arrival. It has a day after the end to arrive.
 */
function requireWindow(event: CivicEvent, { earliestAt, receivedAt }: Timing): void {
  mustNotBeCancelled(event);
  const opensAt = checkInOpensAt(event);
  if (receivedAt < opensAt)
    throw conflict(
      'tooEarly',
      `Check-in opens at ${formatInLagos(opensAt, "HH:mm 'on' EEE d MMM")}.`,
    );
  if (earliestAt > new Date(event.endsAt))
    throw conflict('tooLate', 'Check-in closed when the event ended.');
  if (receivedAt.getTime() > Date.parse(event.endsAt) + DAY)
    throw conflict('tooLate', 'A check-in has to reach us within a day of the event.');
}

function requirePresence(event: CivicEvent, fix: CheckInFix, { receivedAt }: Timing): void {
  if (receivedAt > new Date(event.endsAt))
    throw conflict('tooLate', 'A check-in by location has to reach us before the event ends.');
  const fault = presenceFault(event, fix);
  if (fault) throw conflict(fault.code, fault.message);
}

async function requireCode(
  sql: Sql,
  event: CivicEvent,
  typed: string,
  timing: Timing,
): Promise<void> {
  const code = tidyCode(typed);
  if (code === (await readCode(sql, event.id)).code) return;
  if ((await listCodesReplacedSince(sql, event.id, creditedAt(timing))).includes(code)) return;
  throw (await isCodeOfAnyEvent(sql, code))
    ? conflict('otherEvent', 'That code is for another event.')
    : conflict('wrongCode', "That is not this event's check-in code.");
}

async function recordCheckIn(
  services: Services,
  tx: Transaction,
  event: CivicEvent,
  userId: string,
  timing: Timing,
): Promise<Rsvp> {
  await award(services, tx, {
    userId,
    amount: pointsForCheckIn(event, userId),
    reason: 'event',
    refId: event.id,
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
  if (event.myStatus === 'checkedIn') return readRsvpOf(services.db, id, actor.id);

  requireWindow(event, timing);
  if ('code' in proof)
    await limitGuesses(services, `check-in:${actor.id}`, () =>
      requireCode(services.db, event, proof.code, timing),
    );
  else requirePresence(event, proof, timing);
  return services.db.transaction((tx) => recordCheckIn(services, tx, event, actor.id, timing));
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

    requireWindow(event, timing);
    await audit(services, tx, actor, { action: 'rsvp.checkIn', subjectId: rsvpId });
    services.live.refresh(tx, rsvp.userId, ['events']);
    await recordCheckIn(services, tx, event, rsvp.userId, timing);
  });
  return found(await findRsvp(services.db, rsvpId), 'RSVP');
}
