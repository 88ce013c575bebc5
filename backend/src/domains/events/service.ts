import { isInScope } from '@townbell/contract/accounts';
import {
  CHECK_IN_CODE_LENGTH,
  END_HAS_PASSED,
  type CheckInCode,
  type CivicEvent,
  type EventDetails,
  type EventEdit,
  type NewEvent,
} from '@townbell/contract/events';
import { lagosDay } from '@townbell/contract/time';
import { livesIn, mustBeInScope, type Actor } from '../../core/access.ts';
import { makeCode } from '../../core/codes.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, found, invalid, notFound } from '../../core/errors.ts';
import { idempotent, idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { audit } from '../audit/service.ts';
import { notifyEventGoers } from '../notices/service.ts';
import { chosenUnit } from '../units/service.ts';
import { readCode, replaceCode } from './code-queries.ts';
import {
  findEvent,
  findEventByClientId,
  insertEvent,
  lockEvent,
  markCancelled,
  updateEvent,
} from './queries.ts';
import { refreshAttendance, refreshCode, refreshEvent } from './refreshing.ts';
import { resetCheckIns } from './rsvp-queries.ts';

export { listGoing } from './queries.ts';

/** An event is seen by those who live in its area, coordinate it, or once answered it. */
export async function readEvent(sql: Sql, actor: Actor, id: string): Promise<CivicEvent> {
  const event = found(await findEvent(sql, actor.id, id), 'event');
  const maySee =
    livesIn(actor, event.unitId) || isInScope(actor, event.unit) || event.myStatus !== null;
  if (!maySee) throw notFound('event');
  return event;
}

export async function readEventInScope(sql: Sql, actor: Actor, id: string): Promise<CivicEvent> {
  const event = await readEvent(sql, actor, id);
  mustBeInScope(actor, event.unit);
  return event;
}

async function lockAndReadEventInScope(
  tx: Transaction,
  actor: Actor,
  id: string,
): Promise<CivicEvent> {
  await lockEvent(tx, id);
  return readEventInScope(tx, actor, id);
}

export function mustNotHaveEnded(event: CivicEvent, time: Date): void {
  if (time > new Date(event.endsAt)) throw conflict('eventEnded', 'This event has ended.');
}

export function mustNotBeCancelled(event: CivicEvent): void {
  if (event.cancelledAt) throw conflict('eventCancelled', 'This event was cancelled.');
}

function mustEndInFuture({ endsAt }: EventDetails, now: Date): void {
  if (new Date(endsAt) <= now) throw invalid({ endsAt: END_HAS_PASSED });
}

export function createEvent(
  services: Services,
  actor: Actor,
  event: NewEvent,
): Promise<CivicEvent> {
  const create = async (tx: Transaction): Promise<CivicEvent> => {
    const unit = await chosenUnit(tx, event.unitId);
    mustBeInScope(actor, unit);
    mustEndInFuture(event, services.now());
    const { id } = await insertEvent(tx, actor.id, event, makeCode(CHECK_IN_CODE_LENGTH));
    await audit(services, tx, actor, { action: 'event.create', subjectId: id });
    services.live.refreshCoordinators(tx, unit, ['events']);
    return readEvent(tx, actor, id);
  };
  return idempotent(
    () => services.db.transaction(create),
    () => findEventByClientId(services.db, actor.id, event.clientId),
  );
}

/** A start that only slips on the day is no postponement: those who checked in are still there. */
const isPostponed = (event: CivicEvent, { startsAt }: EventDetails): boolean =>
  new Date(startsAt) >= new Date(event.endsAt) || lagosDay(startsAt) > lagosDay(event.startsAt);

const isMoved = (event: CivicEvent, edit: EventDetails): boolean =>
  (['startsAt', 'venue', 'lat', 'lng'] as const).some((field) => edit[field] !== event[field]);

export async function editEvent(
  services: Services,
  actor: Actor,
  id: string,
  edit: EventEdit,
): Promise<CivicEvent> {
  const key = { userId: actor.id, clientId: edit.clientId, action: `event.edit:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    const event = await lockAndReadEventInScope(tx, actor, id);
    mustNotBeCancelled(event);
    mustBeCurrent(event, edit);
    mustEndInFuture(edit, services.now());
    await updateEvent(tx, id, edit);
    if (isPostponed(event, edit)) {
      await resetCheckIns(tx, id);
      refreshAttendance(services, tx, event);
    }
    await refreshEvent(services, tx, event);
    if (isMoved(event, edit))
      await notifyEventGoers(services, tx, actor, { kind: 'event.moved', subjectId: id });
    await audit(services, tx, actor, { action: 'event.edit', subjectId: id });
  });
  return readEvent(services.db, actor, id);
}

export function cancelEvent(services: Services, actor: Actor, id: string): Promise<CivicEvent> {
  return services.db.transaction(async (tx) => {
    const event = await lockAndReadEventInScope(tx, actor, id);
    if (event.cancelledAt) return event;
    mustNotHaveEnded(event, services.now());
    await markCancelled(tx, id, services.now());
    await refreshEvent(services, tx, event);
    await notifyEventGoers(services, tx, actor, { kind: 'event.cancelled', subjectId: id });
    await audit(services, tx, actor, { action: 'event.cancel', subjectId: id });
    return readEvent(tx, actor, id);
  });
}

export async function readCheckInCode(sql: Sql, actor: Actor, id: string): Promise<CheckInCode> {
  await readEventInScope(sql, actor, id);
  return readCode(sql, id);
}

export async function renewCheckInCode(
  services: Services,
  actor: Actor,
  id: string,
  clientId: string | undefined,
): Promise<CheckInCode> {
  const key = { userId: actor.id, clientId, action: `event.renewCode:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    const event = await lockAndReadEventInScope(tx, actor, id);
    await replaceCode(tx, id, makeCode(CHECK_IN_CODE_LENGTH), services.now());
    refreshCode(services, tx, event);
    await audit(services, tx, actor, { action: 'event.renewCode', subjectId: id });
  });
  return readCheckInCode(services.db, actor, id);
}
