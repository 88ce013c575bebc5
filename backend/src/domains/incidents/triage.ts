import type { Incident, NewNote, NextIncident } from '@townbell/contract/incidents';
import type { NextRequest } from '@townbell/contract/lines';
import type { Actor } from '../../core/access.ts';
import { found } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { handOutNext, holdEnd, type LineQueries } from '../reports/service.ts';
import { insertNote } from './notes.ts';
import { findIncident } from './queries.ts';
import { readIncident } from './service.ts';
import * as queries from './triage-queries.ts';

const INCIDENT_LINE: LineQueries = {
  name: 'triage line',
  countWaiting: queries.countWaiting,
  holdNext: queries.holdNextIncident,
  renew: queries.renewHolds,
  release: queries.releaseIncidents,
};

/** Hands an officer the worst incident that waits. */
export async function nextToTriage(
  services: Services,
  officer: Actor,
  request: NextRequest,
): Promise<NextIncident> {
  const { next, waiting } = await handOutNext(services, officer, request, INCIDENT_LINE);
  return { incident: next ? await readIncident(services, officer, next.id) : null, waiting };
}

/** A note shows that its officer is still at work on the incident, so it renews their hold. */
export async function addNote(
  services: Services,
  officer: Actor,
  id: string,
  note: NewNote,
): Promise<Incident> {
  const key = { userId: officer.id, clientId: note.clientId, action: `incident.note:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    found(await findIncident(tx, id), 'report');
    await insertNote(services, tx, { incidentId: id, officerId: officer.id, ...note });
    await queries.renewHolds(tx, officer.id, [id], holdEnd(services.now()));
    services.live.publish(tx, ['officers'], { type: 'report.note', id });
  });
  return readIncident(services, officer, id);
}
