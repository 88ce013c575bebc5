import { givenArticle } from '@townbell/tests/content';
import { givenApplication } from '@townbell/tests/groups';
import { givenAdminReset, resetByAdmin } from '@townbell/tests/officers';
import {
  givenCivicReport,
  givenContest,
  givenIncident,
  givenResult,
} from '@townbell/tests/reports';
import { givenCompletion, givenTask } from '@townbell/tests/tasks';
import {
  givenAdmin,
  givenCoordinator,
  givenCoordinatorElsewhere,
  givenOfficer,
  givenVolunteer,
} from '@townbell/tests/users';
import { ok } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

test('a pinned article stays on Home when newer ones have come', async () => {
  const by = await givenOfficer();
  await givenArticle({ by, title: 'Pinned', pinned: true });
  for (const title of ['A', 'B', 'C', 'D']) await givenArticle({ by, title });

  const home = await ok((await givenVolunteer()).get('/home'));

  expect(home.pinned).toMatchObject([{ title: 'Pinned' }]);
});

describe('the reviews that wait', () => {
  async function waitingFor(user) {
    const { items } = await ok(user.get('/home/reviews'));
    return Object.fromEntries(items.map(({ kind, count }) => [kind, count]));
  }

  async function givenOneOfEach(by) {
    await givenCompletion(by, await givenTask());
    await givenCivicReport({ by });
    await givenApplication({ by });
    await givenIncident({ by });
    await givenResult(await givenContest(), { by });
  }

  test.each([
    ['a volunteer', givenVolunteer, {}],
    ['a coordinator elsewhere', givenCoordinatorElsewhere, {}],
    ['a coordinator', givenCoordinator, { completions: 1, civicReports: 1 }],
    ['an admin', givenAdmin, { completions: 1, civicReports: 1, groups: 1 }],
    ['an officer', givenOfficer, { incidents: 1, results: 1, adminResets: 1 }],
  ])('for %s are those of their role', async (_who, givenReviewer, waiting) => {
    await givenOneOfEach(await givenVolunteer());
    await givenAdminReset();

    expect(await waitingFor(await givenReviewer())).toEqual(waiting);
  });

  test.each([
    ['an admin', givenAdmin],
    ['an officer', givenOfficer],
  ])('for %s leave out their own work', async (_who, givenReviewer) => {
    const reviewer = await givenReviewer();

    await givenOneOfEach(reviewer);

    expect(await waitingFor(reviewer)).toEqual({});
  });

  test('count a hidden report like anyone else’s', async () => {
    const by = await givenCoordinator();
    await givenCivicReport({ by });

    expect(await waitingFor(await resetByAdmin(by))).toEqual({ civicReports: 1 });
  });
});
