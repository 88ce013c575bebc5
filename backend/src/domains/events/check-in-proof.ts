import { tidyCode } from '@townbell/contract/common';
import {
  checkInOpensAt,
  presenceFault,
  type CheckIn,
  type CheckInFix,
  type CivicEvent,
} from '@townbell/contract/events';
import { DAY, formatInLagos } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { conflict } from '../../core/errors.ts';
import { limitGuesses } from '../../core/guesses.ts';
import { creditedAt, type Timing } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { isCodeOfAnyEvent, listCodesReplacedSince, readCode } from './code-queries.ts';
import { mustNotBeCancelled } from './service.ts';

/**
 * The phone's clock may be wrong, so a check-in counts if the event's window overlaps the time
 * from the phone's last contact to its arrival. It has a day after the end to arrive.
 */
export function mustBeInWindow(event: CivicEvent, { earliestAt, receivedAt }: Timing): void {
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

function mustBePresent(event: CivicEvent, fix: CheckInFix, { receivedAt }: Timing): void {
  if (receivedAt > new Date(event.endsAt))
    throw conflict('tooLate', 'A check-in by location has to reach us before the event ends.');
  const fault = presenceFault(event, fix);
  if (fault) throw conflict(fault.code, fault.message);
}

async function mustHaveCode(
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

export async function mustHaveProof(
  services: Services,
  actor: Actor,
  event: CivicEvent,
  proof: CheckIn,
  timing: Timing,
): Promise<void> {
  mustBeInWindow(event, timing);
  if ('code' in proof)
    await limitGuesses(services, `check-in:${actor.id}`, () =>
      mustHaveCode(services.db, event, proof.code, timing),
    );
  else mustBePresent(event, proof, timing);
}
