import { DAY } from '@townbell/contract/time';
import { givenCrowd, givenEvent } from '@townbell/tests/events';
import { AGREES, finishModules, peopleOf, suspend } from '@townbell/tests/people';
import { givenIncident } from '@townbell/tests/reports';
import {
  givenAdmin,
  givenCoordinator,
  givenOfficer,
  givenVolunteer,
  givenVolunteers,
  HOME,
  IN_OTHER_WARD,
  LGA,
} from '@townbell/tests/users';
import { ok, passTime, readAllPages, world } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';
import { recountUsers } from '../areas/queries.ts';

test('a user who has not agreed is a first name and an initial, with no phone or unit', async () => {
  await givenVolunteer();

  expect(await peopleOf(await givenCoordinator())).toMatchObject([
    { name: 'Amina B.', phone: null, homeUnit: null },
  ]);
});

test('a user who agreed at joining has a full name, a phone and a unit', async () => {
  const { user } = await givenVolunteer(AGREES);

  expect(await peopleOf(await givenCoordinator())).toMatchObject([
    { name: 'Amina Bello', phone: user.phone, homeUnit: { code: HOME } },
  ]);
});

test('a user who changes their mind loses their phone from the list', async () => {
  const user = await givenVolunteer(AGREES);

  await ok(user.put('/me/contact', { shared: false }));

  expect(await peopleOf(await givenCoordinator())).toMatchObject([{ phone: null }]);
});

test('a late repeat of a yes does not undo the no that followed', async () => {
  const user = await givenVolunteer();
  const sayYes = () => ok(user.put('/me/contact', { shared: true, clientId: 'yes' }));
  await sayYes();
  await ok(user.put('/me/contact', { shared: false }));

  expect((await sayYes()).sharesWithCoordinators).toBe(false);
});

test('a suspended user is not listed', async () => {
  await suspend(await givenAdmin({ home: null }), await givenVolunteer(AGREES));

  expect(await peopleOf(await givenCoordinator())).toEqual([]);
});

test('someone in another ward is not listed', async () => {
  await givenVolunteer({ ...AGREES, home: IN_OTHER_WARD });

  expect(await peopleOf(await givenCoordinator())).toEqual([]);
});

test("a ward's coordinator cannot list its LGA", async () => {
  const coordinator = await givenCoordinator();

  const reply = await coordinator.get(`/people?unitId=${(await coordinator.unit(LGA)).id}`);

  expect(reply.status).toBe(403);
});

test('a polling unit lists only those who have agreed', async () => {
  const [agreed] = [await givenVolunteer(AGREES), await givenVolunteer()];
  const { id: unitId } = await agreed.unit(HOME);

  expect(await peopleOf(await givenCoordinator(), { unitId })).toMatchObject([{ id: agreed.id }]);
});

test('a coordinator is not told who is an officer', async () => {
  await givenOfficer();

  expect((await peopleOf(await givenCoordinator()))[0]).not.toHaveProperty('role');
});

describe('a search', () => {
  async function givenNamesakes() {
    await givenVolunteer({ fullName: 'Ẹ̀bùn Adéọlá', phone: '+2348091110001' });
    await givenVolunteer({ fullName: 'Ẹ̀bùn Adéọlá', phone: '+2348091110002', ...AGREES });
    const coordinator = await givenCoordinator();
    return async (search) => (await peopleOf(coordinator, { search })).map(({ phone }) => phone);
  }

  test('by first name finds everyone, without tone marks', async () => {
    const phonesFoundBy = await givenNamesakes();

    expect(await phonesFoundBy('ebun')).toEqual(['+2348091110002', null]);
  });

  test.each(['adeola', 'ebun ad', '0809 111'])(
    'for "%s" finds only who has agreed',
    async (search) => {
      const phonesFoundBy = await givenNamesakes();

      expect(await phonesFoundBy(search)).toEqual(['+2348091110002']);
    },
  );

  test('reaches someone behind hundreds of others', async () => {
    const user = await givenVolunteer();
    await givenGuestsBeside(user, 600);

    expect(await peopleOf(await givenCoordinator(), { search: 'amina' })).toMatchObject([
      { id: user.id },
    ]);
  });

  test('pages through each match once', async () => {
    const coordinator = await givenCoordinator();
    await givenGuestsBeside(coordinator, 45);

    expect(await readAllPages(coordinator, '/people?search=guest')).toHaveLength(45);
  });

  async function givenGuestsBeside(user, count) {
    await givenCrowd((await givenEvent()).event, count);
    const { db } = world().services;
    await db.run('update users set home_unit_id = $1', [(await user.unit(HOME)).id]);
    // A read leaves so many changes to the timer.
    await recountUsers(db, null);
  }
});

test('"not trained" leaves out whoever has finished every module', async () => {
  const [trained, halfway] = await givenVolunteers(2);
  await finishModules(trained);
  await finishModules(halfway, 3);

  expect(await peopleOf(await givenCoordinator(), { filter: 'untrained' })).toMatchObject([
    { id: halfway.id, modulesDone: 3, modulesInAll: 6 },
  ]);
});

test('"new" is those who joined in the last 30 days', async () => {
  const coordinator = await givenCoordinator();
  await givenVolunteer();
  passTime(31 * DAY);
  const newcomer = await givenVolunteer();

  expect(await peopleOf(coordinator, { filter: 'new' })).toMatchObject([{ id: newcomer.id }]);
});

describe('a user who has done nothing for two months', () => {
  const WEDNESDAY = '2030-03-06T12:00:00+01:00';

  async function givenIdleUser() {
    world().setTime('2030-01-01T12:00:00+01:00');
    const [user, coordinator] = [await givenVolunteer(), await givenCoordinator()];
    world().setTime(WEDNESDAY);
    async function isInactiveAt(time) {
      world().setTime(`${time}:00+01:00`);
      return (await peopleOf(coordinator, { filter: 'inactive' })).length === 1;
    }
    return { user, isInactiveAt };
  }

  test('stays inactive though they open the app and report', async () => {
    const { user, isInactiveAt } = await givenIdleUser();

    await ok(user.post('/me/visit'));
    await givenIncident({ by: user });

    expect(await isInactiveAt('2030-03-12T12:00')).toBe(true);
  });

  test.each([
    ['is inactive until that week ends', '2030-03-10T23:59', true],
    ['is active from the Monday', '2030-03-11T00:00', false],
    ['does not turn inactive on the thirty-first day', '2030-04-07T23:59', false],
    ['turns inactive on the Monday after that', '2030-04-08T00:00', true],
  ])('and then finishes a module %s', async (_, time, isInactive) => {
    const { user, isInactiveAt } = await givenIdleUser();

    await finishModules(user, 1);

    expect(await isInactiveAt(time)).toBe(isInactive);
  });
});
