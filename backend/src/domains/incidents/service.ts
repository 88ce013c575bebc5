import { scopeOf } from '@townbell/contract/accounts';
import type { Page } from '@townbell/contract/common';
import { describeFaults, type Figures } from '@townbell/contract/figures';
import type {
  Incident,
  IncidentsQuery,
  NewElectionIncident,
  NewIncident,
} from '@townbell/contract/incidents';
import { CivicStatus, type ReportReview } from '@townbell/contract/reports';
import { CODE_LENGTH } from '@townbell/contract/units';
import { mustBeInScope, type Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { found, invalid, notFound } from '../../core/errors.ts';
import { idempotent } from '../../core/idempotency.ts';
import { toPage } from '../../core/paging.ts';
import type { Timing } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { changeUnit, mustBelongToContest } from '../elections/service.ts';
import {
  isRepeat,
  mustBeReviewable,
  mustNotBeOwn,
  mustStillBe,
  officerView,
  recordDecision,
} from '../reports/service.ts';
import { chosenUnit, unitCodeOf, unknownUnit } from '../units/service.ts';
import { readNotes } from './notes.ts';
import {
  findIncident,
  findIncidentByClientId,
  insertIncident,
  listIncidents,
  lockIncident,
  updateIncidentStatus,
  type IncidentRow,
} from './queries.ts';
import { asSeenBy, sightOf } from './visibility.ts';

export { countSeriousWaiting } from './triage-queries.ts';

/** The contest and figures of a result sheet that is sent on because it does not add up. */
function irregularSheetIn(
  incident: NewElectionIncident,
): (Figures & { contestId: string; puId: string }) | undefined {
  if (!incident.contestId) return undefined;
  if (!incident.figures || !describeFaults(incident.figures))
    throw invalid({ figures: 'A sheet that adds up is sent as a result.' });
  return { ...incident.figures, contestId: incident.contestId, puId: incident.unitId };
}

export async function reportIncident(
  { db, vault, live }: Services,
  actor: Actor,
  incident: NewIncident,
  timing: Timing,
): Promise<Incident> {
  const sealedAddress = incident.addressText ? vault.seal(incident.addressText) : null;

  async function insert(sql: Sql): Promise<IncidentRow> {
    const added = await insertIncident(sql, actor.id, incident, sealedAddress, timing);
    if (!added) throw unknownUnit('unitId');
    return added;
  }

  async function insertCivic(tx: Transaction): Promise<IncidentRow> {
    const added = await insert(tx);
    live.refreshCoordinators(tx, added.ward, ['incidents']);
    return added;
  }

  function save(): Promise<IncidentRow> {
    if (incident.kind === 'civic') return db.transaction(insertCivic);
    const sheet = irregularSheetIn(incident);
    if (!sheet) return insert(db);
    return db.transaction(async (tx) => {
      await mustBelongToContest(tx, sheet, 'unitId');
      return changeUnit(tx, sheet, () => insert(tx));
    });
  }

  async function create(): Promise<IncidentRow> {
    const added = await save();
    live.publishNow(['officers'], { type: 'incident.created', id: added.id });
    return added;
  }

  const saved = await idempotent(create, () =>
    findIncidentByClientId(db, actor.id, incident.clientId),
  );
  // Only the phone that made a report knows its clientId, and it needs the id to send the photos.
  return asSeenBy(vault, actor, { ...saved, hidden: false });
}

export async function readIncident(
  services: Services,
  actor: Actor,
  id: string,
): Promise<Incident> {
  const incident = found(await findIncident(services.db, id), 'report');
  return {
    ...asSeenBy(services.vault, actor, incident),
    ...(await officerView(services, services.db, actor, incident)),
    notes: actor.role === 'officer' ? await readNotes(services, id) : undefined,
  };
}

/** The code of the area whose incidents the actor may list, given the one that they asked for. */
async function listedUnitCode(sql: Sql, actor: Actor, unitId: string | undefined): Promise<string> {
  const managed = scopeOf(actor)?.code;
  if (managed === undefined) return unitCodeOf(sql, unitId);
  if (!unitId) return managed;
  const unit = await chosenUnit(sql, unitId);
  mustBeInScope(actor, unit);
  // Filtering by one polling unit after another would give away what the outline hides.
  return unit.code.slice(0, CODE_LENGTH.ward);
}

export async function readIncidents(
  { db, vault }: Services,
  actor: Actor,
  query: IncidentsQuery,
): Promise<Page<Incident>> {
  const incidents = await listIncidents(db, query, await listedUnitCode(db, actor, query.unitId));
  return toPage(incidents.map((incident) => asSeenBy(vault, actor, incident)));
}

export async function reviewIncident(
  services: Services,
  actor: Actor,
  id: string,
  review: ReportReview,
): Promise<Incident> {
  await services.db.transaction(async (tx) => {
    const incident = found(await lockIncident(tx, id), 'report');
    if (sightOf(actor, incident) === 'none') throw notFound('report');

    if (incident.kind === 'election') {
      if (await isRepeat(tx, actor, incident, review)) return;
      mustBeReviewable(actor, incident, review);
    } else {
      mustBeInScope(actor, incident.unit);
      mustNotBeOwn(actor, incident);
      if (!CivicStatus.safeParse(review.status).success)
        throw invalid({ status: 'Choose open, in review, resolved or dismissed.' });
      if (incident.status === review.status) return;
      if (review.clientId && (await isRepeat(tx, actor, incident, review))) return;
      mustStillBe(incident, review.from ?? incident.status);
    }

    const save = (): Promise<void> => updateIncidentStatus(tx, id, review);
    const { contestId, unitId: puId } = incident;
    await (contestId ? changeUnit(tx, { contestId, puId }, save) : save());
    await recordDecision(services, tx, actor, 'incident', incident, review);
    if (incident.kind === 'civic')
      services.live.refreshCoordinators(tx, incident.ward, ['incidents']);
  });
  return readIncident(services, actor, id);
}
