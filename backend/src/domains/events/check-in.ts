import { tidyCode } from '@townbell/contract/common';
import {
  checkInOpensAt,
  presenceFault,
  type CheckIn,
  type CheckInFix,
  type CivicEvent,
  type Rsvp,
} from '@townbell/contract/events';
import { formatInLagos } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, forbidden, found } from '../../core/errors.ts';
import { limitGuesses } from '../../core/guesses.ts';
import type { Parts } from '../../core/parts.ts';
import { wasInTime, type Timing } from '../../core/queued.ts';
import { audit } from '../audit/service.ts';
import { award } from '../points/service.ts';
import { findEventWithCode, wasCodeRenewedSince } from './queries.ts';
import { findRsvp, readRsvpOf, saveCheckIn } from './rsvp-queries.ts';
import { mustNotBeCancelled, readEvent, readManagedEvent } from './service.ts';

function requireWindow(event: CivicEvent, timing: Timing): void {
  mustNotBeCancelled(event);
  const opensAt = checkInOpensAt(event);
  if (timing.madeAt < opensAt)
    throw conflict(
      'tooEarly',
      `Check-in opens at ${formatInLagos(opensAt, "HH:mm 'on' EEE d MMM")}.`,
    );
  if (!wasInTime(timing, new Date(event.endsAt)))
    throw conflict('tooLate', 'Check-in closed when the event ended.');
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
  code: string,
  { madeAt }: Timing,
): Promise<void> {
  const owner = await findEventWithCode(sql, tidyCode(code), event.id, madeAt);
  if (!owner) throw conflict('wrongCode', "That is not this event's check-in code.");
  if (owner.id !== event.id) throw conflict('otherEvent', 'That code is for another event.');
}

async function recordCheckIn(
  parts: Parts,
  tx: Transaction,
  event: CivicEvent,
  userId: string,
  timing: Timing,
): Promise<Rsvp> {
  await award(parts, tx, {
    userId,
    amount: event.points,
    reason: 'event',
    refId: event.id,
    title: event.title,
  });
  // The phone is taken at its word on how long it waited, so the coordinator sees when that mattered.
  const arrivedLate =
    timing.receivedAt > new Date(event.endsAt) ||
    (await wasCodeRenewedSince(tx, event.id, timing.madeAt));
  await saveCheckIn(tx, event.id, userId, timing.madeAt, arrivedLate);
  return readRsvpOf(tx, event.id, userId);
}

export async function checkIn(
  parts: Parts,
  actor: Actor,
  id: string,
  proof: CheckIn,
  timing: Timing,
): Promise<Rsvp> {
  const event = await readEvent(parts.db, actor, id);
  if (event.myStatus === 'checkedIn') return readRsvpOf(parts.db, id, actor.id);

  requireWindow(event, timing);
  if ('code' in proof)
    await limitGuesses(parts, `check-in:${actor.id}`, () =>
      requireCode(parts.db, event, proof.code, timing),
    );
  else requirePresence(event, proof, timing);
  return parts.db.transaction((tx) => recordCheckIn(parts, tx, event, actor.id, timing));
}

export function checkInByHand(
  parts: Parts,
  actor: Actor,
  rsvpId: string,
  timing: Timing,
): Promise<Rsvp> {
  return parts.db.transaction(async (tx) => {
    const rsvp = found(await findRsvp(tx, rsvpId), 'RSVP');
    const event = await readManagedEvent(tx, actor, rsvp.eventId);
    if (rsvp.userId === actor.id) throw forbidden('You cannot check yourself in by hand.');
    if (rsvp.status === 'checkedIn') return rsvp;

    requireWindow(event, timing);
    await audit(parts, tx, actor, { action: 'rsvp.checkIn', subjectId: rsvpId });
    parts.live.refresh(tx, rsvp.userId, ['events']);
    return recordCheckIn(parts, tx, event, rsvp.userId, timing);
  });
}
