import { clockOn, type Answers } from '@townbell/contract/postings';
import { lagosDay } from '@townbell/contract/time';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { DEMO_WARD } from './sample-register.ts';

/** Posts the group leader and some neighbours for today's practice election, each at another stage. */
export async function seedPostings({ groupLeader, neighbours }: Cast): Promise<void> {
  const pollDate = lagosDay(Date.now());
  const arrived = { at: clockOn(pollDate, '07:40').toISOString() };
  const openedAt = (clock: string, materialsComplete = true): Answers => ({
    arrived,
    opened: { at: clockOn(pollDate, clock).toISOString(), materialsComplete, bvasWorking: true },
  });

  async function post(observer: SignedInCaller, code: string, answers?: Answers): Promise<void> {
    const posting = { pollDate, unitId: (await observer.unit(code)).id };
    await ok(observer.put('/me/posting', posting));
    if (answers) await ok(observer.post('/me/posting/answers', { ...posting, answers }));
  }

  await Promise.all([
    post(groupLeader, `${DEMO_WARD}/003`, { arrived }),
    post(nth(neighbours, 0), `${DEMO_WARD}/001`, {
      ...openedAt('08:25'),
      counted: { resultPosted: true },
    }),
    post(nth(neighbours, 1), `${DEMO_WARD}/009`),
    post(nth(neighbours, 2), `${DEMO_WARD}/010`, { arrived, notHeld: { reason: 'noOfficials' } }),
    post(nth(neighbours, 3), '19/01/01/001', openedAt('09:10')),
    post(nth(neighbours, 4), '32/01/01/001', openedAt('11:05', false)),
    post(nth(neighbours, 5), '37/01/01/001', openedAt('08:30')),
  ]);
}
