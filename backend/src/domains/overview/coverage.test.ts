import { askCoverage, givenObserver, givenPollingDay } from '@townbell/tests/postings';
import {
  givenAdmin,
  givenCoordinator,
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_WARD,
  LGA,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { ok } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const COORDINATING = [
  ['a coordinator', givenCoordinator],
  ['an admin', givenAdmin],
];

async function givenCoveredUnit(areas = ['']) {
  await givenPollingDay({ areas });
  await givenObserver();
}

test('an officer sees which units have nobody', async () => {
  await givenCoveredUnit();

  const { children } = await ok(askCoverage(await givenOfficer(), WARD));

  expect(children.map(({ units }) => units.covered)).toEqual([1, 0, 0]);
});

test('an officer may ask about one unit', async () => {
  await givenCoveredUnit();

  expect((await ok(askCoverage(await givenOfficer(), HOME))).units).toEqual({
    total: 1,
    covered: 1,
  });
});

test('the total is of the units that vote that day, each once', async () => {
  await givenCoveredUnit([STATE]);
  await givenPollingDay({ name: 'Senate', areas: [LGA] });

  expect(await ok(askCoverage(await givenOfficer()))).toMatchObject({
    units: { total: 5, covered: 1 },
    children: [{ unit: { code: STATE } }],
  });
});

test('a coordinator sees a count for each ward', async () => {
  await givenCoveredUnit();
  await givenObserver({ at: HOME });
  await givenObserver({ at: IN_OTHER_WARD });

  const { children } = await ok(askCoverage(await givenCoordinator({ scope: LGA }), LGA));

  expect(children.map(({ units }) => units)).toEqual([
    { total: 3, covered: 1 },
    { total: 1, covered: 1 },
  ]);
});

test.each(COORDINATING)("%s gets a ward's count without its units", async (_, givenCaller) => {
  await givenCoveredUnit();

  const coverage = await ok(askCoverage(await givenCaller(), WARD));

  expect(coverage).toMatchObject({ units: { total: 3, covered: 1 }, children: [] });
});

test.each(COORDINATING)('%s cannot ask about one unit', async (_, givenCaller) => {
  await givenCoveredUnit();

  expect((await askCoverage(await givenCaller(), HOME)).status).toBe(403);
});

test('a day on which a single unit votes is no way to ask about that unit', async () => {
  await givenCoveredUnit([HOME]);

  expect((await askCoverage(await givenAdmin())).status).toBe(403);
});

test('a coordinator sees nothing above their own area', async () => {
  expect((await askCoverage(await givenCoordinator(), LGA)).status).toBe(403);
});

test('a volunteer sees no coverage', async () => {
  expect((await askCoverage(await givenVolunteer(), WARD)).status).toBe(403);
});
