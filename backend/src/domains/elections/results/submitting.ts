import { MAX_RESULTS_PER_SHEET, type NewResult, type Result } from '@townbell/contract/results';
import type { Actor } from '../../../core/access.ts';
import type { Sql, Transaction } from '../../../core/database.ts';
import { conflict, found, invalid } from '../../../core/errors.ts';
import { idempotent } from '../../../core/idempotency.ts';
import type { Timing } from '../../../core/queued.ts';
import type { Services } from '../../../core/services.ts';
import { announceStatus, isOwn } from '../../reports/service.ts';
import { mustBelongToContest } from '../contests/ballot.ts';
import { changeUnit, changeUnitOf } from '../units/service.ts';
import * as queries from './queries.ts';
import { asSeenBy } from './reading.ts';

async function mustHaveThatPhoto(
  sql: Sql,
  actor: Actor,
  result: NewResult,
  earlierId: string,
): Promise<void> {
  const earlier = await queries.findResult(sql, earlierId);
  const isSameSheet = earlier?.contestId === result.contestId && earlier.puId === result.puId;
  if (!isSameSheet || !isOwn(actor, earlier) || !earlier.sheetPhotoUrl)
    throw invalid({ sheetFromId: 'That photo cannot be used again. Add a photo of the sheet.' });
}

/** A correction replaces nothing until its photo is in: until then it could not be verified. */
async function supersedeEarlier(services: Services, tx: Transaction, id: string): Promise<void> {
  for (const earlier of await queries.supersedeEarlierResults(tx, id))
    announceStatus(services, tx, 'result', earlier, 'rejected');
}

export async function submitResult(
  services: Services,
  actor: Actor,
  result: NewResult,
  timing: Timing,
): Promise<Result> {
  async function insert(tx: Transaction): Promise<queries.ResultRow> {
    await mustBelongToContest(tx, result, 'puId');
    if (result.sheetFromId) await mustHaveThatPhoto(tx, actor, result, result.sheetFromId);

    return changeUnit(tx, result, async () => {
      const added = await queries.insertResult(tx, actor.id, result, timing);
      if (!added) {
        const message = `You can send ${MAX_RESULTS_PER_SHEET} results for one sheet, and you have.`;
        throw conflict('tooManyResults', message);
      }
      if (added.sheetPhotoUrl) await supersedeEarlier(services, tx, added.id);
      return added;
    });
  }

  async function create(): Promise<queries.ResultRow> {
    const added =
      (await queries.insertUnitsFirstResult(services.db, actor.id, result, timing)) ??
      (await services.db.transaction(insert));
    services.live.publishNow(['officers'], { type: 'result.created', id: added.id });
    return added;
  }

  const saved = await idempotent(create, () =>
    queries.findResultByClientId(services.db, actor.id, result.clientId),
  );
  if (actor.role !== 'officer') return asSeenBy(actor, saved);
  // Officers are told whether it is a duplicate, which is settled only after it is saved.
  return asSeenBy(actor, found(await queries.findResult(services.db, saved.id), 'result'));
}

/** With its photo in, a result joins the review line. */
export async function receiveSheet(services: Services, tx: Transaction, id: string): Promise<void> {
  await changeUnitOf(tx, id, () => supersedeEarlier(services, tx, id));
  services.live.publish(tx, ['officers'], { type: 'report.photo', id });
}
