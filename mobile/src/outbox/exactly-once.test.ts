import { MINUTE, SECOND } from '@townbell/contract/time';
import { OutboxRig } from '@townbell/tests/outbox-rig';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const USERS = ['amina', 'musa'];

const anEvent = fc.oneof(
  fc.record({ photoCount: fc.nat(3) }),
  fc.record({ wait: fc.constantFrom(1, 300, 6 * SECOND, 11 * MINUTE) }),
  fc.record({ restartAs: fc.constantFrom(...USERS) }),
  fc.constant({ tokensExpire: true }),
);

/** What becomes of one request, and how long it is in flight first. */
const aFate = fc.tuple(
  fc.constantFrom(undefined, undefined, 'lost', 'replyLost', 'carrierPage', 503),
  fc.nat(2 * SECOND),
);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function live(events, fates) {
  const rig = new OutboxRig();
  const remaining = [...fates];
  rig.server.fate = () => {
    const [fate, delay] = remaining.pop() ?? [];
    return new Promise((resolve) => setTimeout(resolve, delay, fate));
  };

  const made = [];
  let user = 'amina';
  await rig.start(user);
  for (const { photoCount, wait, restartAs, tokensExpire } of events) {
    if (wait) await vi.advanceTimersByTimeAsync(wait);
    else if (restartAs) await rig.start((user = restartAs));
    else if (tokensExpire) rig.server.generation += 1;
    else {
      const write = rig.write(`report ${made.length}`, photoCount);
      await rig.outbox.add(write);
      made.push([user, write.payload.words, ...write.attach.files.map(({ name }) => name)].join());
    }
  }

  for (const returning of USERS) {
    await rig.start(returning);
    await vi.runAllTimersAsync();
  }
  return { rig, made };
}

test('through lost requests, lost replies, restarts and account switches, each item arrives once with all its files', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anEvent, { minLength: 10, maxLength: 40 }),
      fc.array(aFate, { minLength: 20, maxLength: 60 }),
      async (events, fates) => {
        const { rig, made } = await live(events, fates);

        const { records, files } = rig.server;
        const filesOf = (record) =>
          files
            .filter((file) => file.parentId === record.id && file.user === record.user)
            .map(({ name }) => name);
        const arrived = records.map((record) =>
          [record.user, record.words, ...filesOf(record)].join(),
        );
        expect(arrived.sort()).toEqual(made.sort());
        expect(await rig.storage.keys()).toEqual([]);
      },
    ),
    { seed: 2027, numRuns: 150 },
  );
});
