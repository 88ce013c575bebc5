import { clockOn, type Answers } from '@townbell/contract/postings';
import { lagosDay } from '@townbell/contract/time';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { DEMO_WARD } from './sample-register.ts';

/** Posts the group leader and some neighbours for today's practice election, at every stage. */
export async function seedPostings({ groupLeader, neighbours }: Cast): Promise<void> {
  const pollDate = lagosDay(Date.now());
  const arrived = { at: clockOn(pollDate, '07:40').toISOString() };
  const finished: Answers = {
    arrived,
    opened: {
      at: clockOn(pollDate, '08:25').toISOString(),
      materialsComplete: true,
      bvasWorking: true,
    },
    counted: { resultPosted: true },
  };

  async function post(observer: SignedInCaller, code: string, answers?: Answers): Promise<void> {
    const posting = { pollDate, unitId: (await observer.unit(code)).id };
    await ok(observer.put('/me/posting', posting));
    if (answers) await ok(observer.post('/me/posting/answers', { ...posting, answers }));
  }

  // These seven have sent their sheets.
  for (const [index, neighbour] of neighbours.slice(0, 7).entries())
    await post(neighbour, `${DEMO_WARD}/00${index + 1}`, finished);
  await post(groupLeader, `${DEMO_WARD}/008`, { arrived });
  await post(nth(neighbours, 8), `${DEMO_WARD}/009`);
  await post(nth(neighbours, 9), `${DEMO_WARD}/010`, {
    arrived,
    notHeld: { reason: 'noOfficials' },
  });
}
