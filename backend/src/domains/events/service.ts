import {
  CHECK_IN_CODE_LENGTH,
  type CheckInCode,
  type CivicEvent,
  type EventDetails,
  type NewEvent,
} from '@townbell/contract/events';
import { livesIn, mayManage, mustManage, type Actor } from '../../core/access.ts';
import { makeCode } from '../../core/codes.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, found, invalid, notFound } from '../../core/errors.ts';
import { once } from '../../core/once.ts';
import type { Parts } from '../../core/parts.ts';
import { audit } from '../audit/service.ts';
import { chosenUnit } from '../places/service.ts';
import {
  findEvent,
  findEventByClientId,
  insertEvent,
  markCancelled,
  readCode,
  replaceCode,
  updateEvent,
} from './queries.ts';
import { listGoers } from './rsvp-queries.ts';

/** An event is seen by those who live in its area, coordinate it, or once answered it. */
export async function readEvent(sql: Sql, actor: Actor, id: string): Promise<CivicEvent> {
  const event = found(await findEvent(sql, actor.id, id), 'event');
  const maySee =
    livesIn(actor, event.unitId) || mayManage(actor, event.unit) || event.myStatus !== null;
  if (!maySee) throw notFound('event');
  return event;
}

export async function readManagedEvent(sql: Sql, actor: Actor, id: string): Promise<CivicEvent> {
  const event = await readEvent(sql, actor, id);
  mustManage(actor, event.unit);
  return event;
}

export function mustNotBeCancelled(event: CivicEvent): void {
  if (event.cancelledAt) throw conflict('eventCancelled', 'This event was cancelled.');
}

function requireFutureEnd({ endsAt }: EventDetails, now: Date): void {
  if (new Date(endsAt) <= now) throw invalid({ endsAt: 'Choose an end that is still to come.' });
}

export function createEvent(parts: Parts, actor: Actor, event: NewEvent): Promise<CivicEvent> {
  const create = async (tx: Transaction): Promise<CivicEvent> => {
    mustManage(actor, await chosenUnit(tx, event.unitId));
    requireFutureEnd(event, parts.now());
    const { id } = await insertEvent(tx, actor.id, event, makeCode(CHECK_IN_CODE_LENGTH));
    await audit(parts, tx, actor, { action: 'event.create', subjectId: id });
    return readEvent(tx, actor, id);
  };
  return once(
    () => parts.db.transaction(create),
    () => findEventByClientId(parts.db, actor.id, event.clientId),
  );
}

/** Their phones then put their reminders right. */
async function tellGoers({ live }: Parts, tx: Transaction, id: string): Promise<void> {
  for (const { userId } of await listGoers(tx, id)) live.refresh(tx, userId, ['events', 'home']);
}

export function editEvent(
  parts: Parts,
  actor: Actor,
  id: string,
  details: EventDetails,
): Promise<CivicEvent> {
  return parts.db.transaction(async (tx) => {
    mustNotBeCancelled(await readManagedEvent(tx, actor, id));
    requireFutureEnd(details, parts.now());
    await updateEvent(tx, id, details);
    await tellGoers(parts, tx, id);
    await audit(parts, tx, actor, { action: 'event.edit', subjectId: id });
    return readEvent(tx, actor, id);
  });
}

export function cancelEvent(parts: Parts, actor: Actor, id: string): Promise<CivicEvent> {
  return parts.db.transaction(async (tx) => {
    await readManagedEvent(tx, actor, id);
    await markCancelled(tx, id, parts.now());
    await tellGoers(parts, tx, id);
    await audit(parts, tx, actor, { action: 'event.cancel', subjectId: id });
    return readEvent(tx, actor, id);
  });
}

export async function readCheckInCode(sql: Sql, actor: Actor, id: string): Promise<CheckInCode> {
  await readManagedEvent(sql, actor, id);
  return readCode(sql, id);
}

export function renewCheckInCode(parts: Parts, actor: Actor, id: string): Promise<CheckInCode> {
  return parts.db.transaction(async (tx) => {
    await readManagedEvent(tx, actor, id);
    await replaceCode(tx, id, makeCode(CHECK_IN_CODE_LENGTH), parts.now());
    await audit(parts, tx, actor, { action: 'event.renewCode', subjectId: id });
    return readCode(tx, id);
  });
}
