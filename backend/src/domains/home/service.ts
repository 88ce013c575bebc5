import { scopeOf } from '@townbell/contract/accounts';
import type { Home, WaitingReviews } from '@townbell/contract/home';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { Services } from '../../core/services.ts';
import { listGoing } from '../events/service.ts';
import { mustHaveHome } from '../leaderboard/service.ts';
import { listLatestAndPinned } from '../news/service.ts';
import { listSuggestedTasks } from '../tasks/service.ts';
import { readScore } from './queries.ts';
import {
  countWaitingForAdmin,
  countWaitingForOfficer,
  countWaitingInArea,
} from './review-queries.ts';

const LATEST_HEADLINES = 3;

/** All that Home shows, in one reply: on 2G each round trip costs more than its bytes. */
export async function readHome({ db, now }: Services, actor: Actor): Promise<Home> {
  mustHaveHome(actor);
  const [score, tasks, [nextEvent = null], headlines] = await Promise.all([
    readScore(db, actor.id, now()),
    listSuggestedTasks(db, actor, now()),
    listGoing(db, actor.id, now(), 1),
    listLatestAndPinned(db, actor, LATEST_HEADLINES),
  ]);
  return {
    ...score,
    nextEvent,
    tasks,
    news: headlines.slice(0, LATEST_HEADLINES),
    pinned: headlines.slice(LATEST_HEADLINES),
  };
}

/** The kinds of review that wait for the actor's role, leaving out those with none. */
export async function readWaitingReviews(sql: Sql, actor: Actor): Promise<WaitingReviews[]> {
  const area = scopeOf(actor);
  const counts = [
    ...(area ? await countWaitingInArea(sql, actor.id, area.code) : []),
    ...(actor.role === 'admin' ? await countWaitingForAdmin(sql, actor.id) : []),
    ...(actor.role === 'officer' ? await countWaitingForOfficer(sql, actor.id) : []),
  ];
  return counts.filter(({ count }) => count > 0);
}
