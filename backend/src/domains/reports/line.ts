import type { NextRequest } from '@townbell/contract/lines';
import { MINUTE } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { Services } from '../../core/services.ts';
import { SharedReads } from '../../core/shared-reads.ts';
import { UserQueues } from '../../core/user-queues.ts';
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

export interface Hold {
  now: Date;
  until: Date;
  /** Reports from suspended users come only when nothing else waits. */
  evenSuspended: boolean;
}

/** How one line, of results or of incidents, finds and holds what waits in it. */
export interface LineQueries {
  name: string;
  countWaiting: (sql: Sql, line: Line) => Promise<number>;
  /**
   * Holds the next report for the officer. One that they hold already, and do not name, comes
   * first: they never got the reply that brought it.
   */
  holdNext: (sql: Sql, line: Line, hold: Hold) => Promise<{ id: string } | undefined>;
  renew: (sql: Sql, officerId: string, reportIds: string[], until: Date) => Promise<void>;
  release: (sql: Sql, officerId: string, reportIds: string[]) => Promise<void>;
}

/** Two copies of one request take turns, so that the second is handed what the first was. */
const requests = new UserQueues({
  atOnce: 1,
  waiting: 50,
  message: 'You have asked for too many reports at once. Try again shortly.',
});

const waitingCounts = new SharedReads<number>();

/**
 * Hands an officer the next in a line, and holds it for them. Asking again frees nothing, since
 * their decision on the last may still be on its way: a hold ends with the decision, when the
 * officer releases it, or when they have not asked for five minutes.
 */
export async function handOutNext(
  services: Services,
  officer: Actor,
  { unitId, office, skipIds, releaseIds }: NextRequest & Pick<Line, 'office'>,
  queries: LineQueries,
): Promise<{ next: { id: string } | undefined; waiting: number }> {
  const { db } = services;
  const now = services.now();
  const until = holdEnd(now);
  const unitCode = await unitCodeOf(db, unitId);
  const line = { unitCode, office, officerId: officer.id, skipIds: [...skipIds, ...releaseIds] };

  const next = await requests.run(officer.id, async () => {
    if (releaseIds.length > 0) await queries.release(db, officer.id, releaseIds);
    if (skipIds.length > 0) await queries.renew(db, officer.id, skipIds, until);
    return (
      (await queries.holdNext(db, line, { now, until, evenSuspended: false })) ??
      (await queries.holdNext(db, line, { now, until, evenSuspended: true }))
    );
  });
  const count = (): Promise<number> => queries.countWaiting(db, line);
  return {
    next,
    waiting: await waitingCounts.share([queries.name, unitCode, office].join(), count),
  };
}
