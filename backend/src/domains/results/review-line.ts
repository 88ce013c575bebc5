import {
  MOST_WAITING_COUNTED,
  type NextResult,
  type NextResultRequest,
} from '@townbell/contract/results';
import { MINUTE } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import { inArea } from '../../core/filters.ts';
import type { Parts } from '../../core/parts.ts';
import { mediaUrls } from '../media/queries.ts';
import { areaCode } from '../places/service.ts';
import { readResult } from './service.ts';

const CLAIM_LASTS = 5 * MINUTE;

const waitingIn = (code: string): string =>
  `from results r where r.status = 'pending' and ${inArea('r.unit_code', '$1', code)}`;

/** An officer holds one result at a time, so asking for the next lets go of the last. */
async function claim(
  { db, now }: Parts,
  actor: Actor,
  code: string,
  skipIds: string[],
): Promise<{ id: string } | undefined> {
  await db.run('update results set claimed_by = null where claimed_by = $1', [actor.id]);
  return db.first(
    `update results set claimed_by = $2, claimed_until = $4 where id = (
       select r.id ${waitingIn(code)}
         and r.reporter_id is distinct from $2 and r.id <> all($5)
         and (r.claimed_by is null or r.claimed_until <= $3)
         and cardinality(${mediaUrls('result', 'r.id')}) > 0
       order by r.id limit 1 for no key update of r skip locked
     ) returning id`,
    [code, actor.id, now(), new Date(now().getTime() + CLAIM_LASTS), skipIds],
  );
}

/** Hands an officer the oldest waiting result that has its sheet and is in nobody else's hands. */
export async function nextToReview(
  parts: Parts,
  actor: Actor,
  { unitId, skipIds }: NextResultRequest,
): Promise<NextResult> {
  const code = await areaCode(parts.db, unitId);
  const claimed = await claim(parts, actor, code, skipIds);
  const { waiting } = await parts.db.one<{ waiting: number }>(
    `select count(*)::int as waiting from (select ${waitingIn(code)} limit ${MOST_WAITING_COUNTED}) some_waiting`,
    [code],
  );
  return {
    result: claimed ? await readResult(parts, actor, claimed.id) : null,
    waiting,
  };
}
