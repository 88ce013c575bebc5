import type { NextRequest } from '@townbell/contract/lines';
import { MINUTE } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { Services } from '../../core/services.ts';
import { unitCodeOf } from '../units/service.ts';

const HOLD_LASTS = 5 * MINUTE;

export const holdEnd = (now: Date): Date => new Date(now.getTime() + HOLD_LASTS);

/** The part of a line that an officer is working on. */
export interface Line {
  /** Empty for the nation. */
  unitCode: string;
  /** Only results have one. */
  office?: string;
  officerId: string;
  skipIds: string[];
}

/** How one line, of results or of incidents, finds and holds what waits in it. */
export interface LineQueries<Item> {
  name: string;
  countWaiting: (sql: Sql, line: Line) => Promise<number>;
  lockHeld: (sql: Sql, line: Line, now: Date) => Promise<Item | undefined>;
  lockFree: (
    sql: Sql,
    line: Line,
    now: Date,
    options: { evenSuspended: boolean },
  ) => Promise<Item | undefined>;
  hold: (sql: Sql, item: Item, officerId: string, until: Date) => Promise<void>;
  renew: (sql: Sql, officerId: string, reportIds: string[], until: Date) => Promise<void>;
  release: (sql: Sql, officerId: string, reportIds: string[]) => Promise<void>;
}

/**
 * Hands an officer the next in a line, and holds it for them. Asking again frees nothing, since
 * their decision on the last may still be on its way: a hold ends with the decision, when the
 * officer releases it, or when they have not asked for five minutes.
 */
export async function handOutNext<Item>(
  services: Services,
  officer: Actor,
  { unitId, office, skipIds, releaseIds }: NextRequest & Pick<Line, 'office'>,
  queries: LineQueries<Item>,
): Promise<{ next: Item | undefined; waiting: number }> {
  const now = services.now();
  const line = {
    unitCode: await unitCodeOf(services.db, unitId),
    office,
    officerId: officer.id,
    skipIds: [...skipIds, ...releaseIds],
  };

  const next = await services.db.transaction(async (tx) => {
    await tx.lock(`${queries.name}:${officer.id}`);
    if (releaseIds.length > 0) await queries.release(tx, officer.id, releaseIds);
    if (skipIds.length > 0) await queries.renew(tx, officer.id, skipIds, holdEnd(now));

    // One that they hold and do not name is one whose reply they never got.
    const item =
      (await queries.lockHeld(tx, line, now)) ??
      (await queries.lockFree(tx, line, now, { evenSuspended: false })) ??
      (await queries.lockFree(tx, line, now, { evenSuspended: true }));
    if (item) await queries.hold(tx, item, officer.id, holdEnd(now));
    return item;
  });
  return { next, waiting: await queries.countWaiting(services.db, line) };
}
