import type { Home } from '@townbell/contract/home';
import type { Actor } from '../../core/access.ts';
import type { Services } from '../../core/services.ts';
import { listGoing } from '../events/service.ts';
import { mustHaveHome } from '../leaderboard/service.ts';
import { listLatestHeadlines } from '../news/service.ts';
import { listSuggestedTasks } from '../tasks/service.ts';
import { readScore } from './queries.ts';

/** All that Home shows, in one reply: on 2G each round trip costs more than its bytes. */
export async function readHome({ db, now }: Services, actor: Actor): Promise<Home> {
  mustHaveHome(actor);
  const [score, tasks, [nextEvent = null], news] = await Promise.all([
    readScore(db, actor.id, now()),
    listSuggestedTasks(db, actor, now()),
    listGoing(db, actor.id, now(), 1),
    listLatestHeadlines(db),
  ]);
  return { ...score, nextEvent, tasks, news };
}
