import type { Home } from '@townbell/contract/home';
import type { Actor } from '../../core/access.ts';
import type { Parts } from '../../core/parts.ts';
import { listGoing } from '../events/queries.ts';
import { readStanding } from '../leaderboard/queries.ts';
import { boardOf } from '../leaderboard/service.ts';
import { listLatestHeadlines } from '../news/queries.ts';
import { chosenUnit } from '../places/service.ts';
import { readTotals } from '../points/queries.ts';
import { listSuggestedTasks } from '../tasks/queries.ts';

/** All that Home shows, in one reply: on 2G each round trip costs more than its bytes. */
export async function readHome(parts: Parts, actor: Actor): Promise<Home> {
  const { db, now } = parts;
  const wardBoard = boardOf(actor, 'ward');
  const [totals, standing, ward, tasks, [nextEvent = null], news] = await Promise.all([
    readTotals(db, actor.id, now()),
    readStanding(db, 'ward', actor.id),
    chosenUnit(db, wardBoard.unitId),
    listSuggestedTasks(db, actor, now()),
    listGoing(db, actor.id, now(), 1),
    listLatestHeadlines(db),
  ]);
  return { ...totals, wardRank: standing.rank, ward, nextEvent, tasks, news };
}
