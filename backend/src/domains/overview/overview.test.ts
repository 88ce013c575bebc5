import { HOUR } from '@townbell/contract/time';
import {
  answer,
  ARRIVED,
  askBriefing,
  atClock,
  givenObserver,
  givenPollingDay,
  NOT_HELD,
  openedAt,
  overviewOf,
  post,
  withdraw,
} from '@townbell/tests/postings';
import {
  givenCivicReport,
  givenIncident,
  givenIrregularSheet,
  givenResult,
  givenVerifiedResult,
} from '@townbell/tests/reports';
import { importUnits, REGISTER_HEADER } from '@townbell/tests/units';
import {
  givenOfficer,
  givenVolunteers,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  LGA,
  NEXT_DOOR,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { ok, passTime, world } from '@townbell/tests/world';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

let contest;
beforeEach(async () => {
  world().setTime(atClock('12:15'));
  contest = await givenPollingDay();
});

async function givenReviewedIncident(status, details = {}) {
  const { id } = await givenIncident(details);
  await ok((await givenOfficer()).post(`/incidents/${id}/review`, { status, reason: 'Checked.' }));
}

test('several observers at one unit count it once, by its earliest opening', async () => {
  await givenObserver({ answers: openedAt('08:30') });
  await givenObserver({ answers: openedAt('09:45', { bvasWorking: false }) });
  await givenObserver();

  expect((await overviewOf()).counts).toMatchObject({
    observers: 3,
    arrived: 2,
    covered: 1,
    reporting: 1,
    openBy0830: 1,
    openBy1130: 1,
    bvasDown: 1,
  });
});

test('a unit where no election was held is in the base of the shares, and a silent one is not', async () => {
  await givenObserver({ at: HOME, answers: openedAt('08:31') });
  await givenObserver({ at: NEXT_DOOR, answers: NOT_HELD });
  await givenObserver({ at: IN_OTHER_WARD, answers: ARRIVED });

  expect((await overviewOf()).counts).toMatchObject({ reporting: 2, openBy0830: 0, openBy0930: 1 });
});

test.each([
  ['the nation', undefined, [1, 3]],
  ['a state', STATE, [2, 1]],
  ['an LGA', LGA, [1, 1]],
  ['a ward', WARD, [1, 0, 0]],
])('%s gives a figure for each place inside it', async (_, code, covered) => {
  for (const at of [HOME, IN_OTHER_WARD, IN_OTHER_LGA, IN_OTHER_STATE]) await givenObserver({ at });

  expect((await overviewOf(code)).children.map((child) => child.covered)).toEqual(covered);
});

test('after any mix of moves, withdrawals and answers at once, the counts equal a plain recount', async () => {
  const users = await givenVolunteers(8);
  const step = fc.record({
    user: fc.constantFrom(...users),
    at: fc.constantFrom(HOME, NEXT_DOOR, IN_OTHER_LGA, IN_OTHER_STATE),
    act: fc.constantFrom(
      (user, at) => ok(post(user, { at })),
      (user) => withdraw(user),
      (user, at) => ok(answer(user, openedAt('08:00'), { at })),
      (user, at) => ok(answer(user, { opened: null }, { at })),
    ),
  });

  await Promise.all(
    fc.sample(step, { seed: 7, numRuns: 60 }).map(({ user, at, act }) => act(user, at)),
  );

  const recount = await world().services.db.one(
    `select count(*) filter (where status = 'posted')::int as observers,
       count(distinct pu_id) filter (where status = 'posted')::int as covered,
       count(distinct pu_id) filter (where answers ->> 'opened' is not null)::int as "openBy0830"
     from postings`,
  );
  expect((await overviewOf()).counts).toMatchObject(recount);
});

test("a unit's counts follow it to another LGA in a new register", async () => {
  await givenObserver();

  await importUnits(
    `${REGISTER_HEADER},previous_code\n24/12/01/002,LAGOS,LAGOON,CREEK END,TOWN HALL I,${HOME}`,
  );

  expect((await overviewOf(STATE)).children.map(({ covered }) => covered)).toEqual([0, 1]);
});

test.each([
  [undefined, 10],
  [WARD, 6],
])("the sheets of %s are those of all that day's contests", async (code, expected) => {
  const senate = await givenPollingDay({ name: 'Senate', areas: [LGA] });
  await givenVerifiedResult(contest);
  await givenResult(senate);
  await givenIrregularSheet(contest, { at: NEXT_DOOR });
  await givenResult(await givenPollingDay({ pollDate: '2090-02-06' }));

  expect((await overviewOf(code)).sheets).toEqual({
    expected,
    verified: 1,
    pending: 1,
    irregular: 1,
  });
});

test('incidents are counted by the Lagos hour, into the night after the poll', async () => {
  for (const hours of [0, 13, 5]) {
    passTime(hours * HOUR);
    await givenIncident();
  }

  expect((await overviewOf()).incidents.byHour).toEqual([
    { hour: 12, count: 1 },
    { hour: 25, count: 1 },
  ]);
});

test('incidents leave out the rejected, civic reports, irregular sheets and other areas', async () => {
  await givenIncident();
  await givenReviewedIncident('verified');
  await givenReviewedIncident('rejected');
  await givenCivicReport();
  await givenIrregularSheet(contest);
  await givenIncident({ at: IN_OTHER_STATE });

  const { byType } = (await overviewOf(STATE)).incidents;

  expect(byType.filter(({ count }) => count > 0)).toEqual([
    { type: 'voteBuying', count: 2, verified: 1 },
  ]);
});

test('serious reports have no officer until one holds or decides them', async () => {
  await givenReviewedIncident('verified');
  await givenIncident();
  await ok((await givenOfficer()).post('/incidents/next', {}));
  await givenIncident({ severity: 'low' });

  const { createdAt } = await givenIncident();

  expect((await overviewOf()).serious).toEqual({ count: 1, oldestAt: createdAt });
});

test('a briefing has its time, coverage, openings and verified incidents, and nothing else', async () => {
  await givenObserver({ at: HOME, answers: openedAt('09:10') });
  await givenObserver({ at: NEXT_DOOR, answers: openedAt('11:00') });
  await givenObserver({ at: IN_OTHER_LGA });
  await givenVerifiedResult(contest);
  await givenReviewedIncident('verified');
  await givenIncident({ type: 'violence' });

  const [heading, ...rest] = (await ok(askBriefing(STATE))).text.split('\n\n');

  expect(heading).toMatch(/^TOWNBELL BRIEFING: LAGOS\nPolling day of .+\nAs at 12:15 on .+$/);
  expect(rest).toEqual([
    'COVERAGE\nPolling units with an observer posted: 3 of 5 (60%)\nObservers who have arrived: 2 of 3',
    'OPENING, AMONG UNITS THAT HAVE REPORTED\nOpen by 08:30: 0 of 2 (0%)\nOpen by 09:30: 1 of 2 (50%)\nOpen by 11:30: 2 of 2 (100%)',
    'VERIFIED INCIDENTS\nVote buying: 1',
    'These are units where we have observers, not a random sample.',
  ]);
});

test('there is no briefing for less than a state', async () => {
  expect((await askBriefing(LGA)).body.error.fields).toHaveProperty('unitId');
});
