import { DAY } from '@townbell/contract/time';
import { NATION } from '@townbell/contract/units';
import { givenModule } from '@townbell/tests/content';
import { givenEvent } from '@townbell/tests/events';
import { givenApprovedGroup } from '@townbell/tests/groups';
import { AGREES, finishModules, suspend } from '@townbell/tests/people';
import { givenIncident } from '@townbell/tests/reports';
import { earnPoints } from '@townbell/tests/tasks';
import {
  givenAdmin,
  givenCoordinator,
  givenVolunteer,
  HOME,
  IN_OTHER_STATE,
  LGA,
  PASSWORD,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { ok, passTime, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { DOMAINS } from '../index.ts';
import { importRegister } from '../units/import.ts';

async function areaAs(caller, code, query = '') {
  const { id } = code ? await caller.unit(code) : NATION;
  return ok(caller.get(`/areas/${id}${query}`));
}

/** An area's figures, counted from the records themselves. */
const plainCount = (code, month) =>
  world().services.db.one(
    `with living as (
       select m.id, to_char(m.created_at at time zone 'Africa/Lagos', 'YYYY-MM') as joined_in
       from users m join units home on home.id = home_unit_id
       where starts_with(home.code, $1) and suspended_at is null
     ), counted as (
       select joined_in,
         (select count(*) from assignments where user_id = living.id and status = 'approved'
            and to_char(updated_at at time zone 'Africa/Lagos', 'YYYY-MM') = $2) as tasks,
         (select count(*) from rsvps where user_id = living.id and status = 'checkedIn'
            and to_char(checked_in_at at time zone 'Africa/Lagos', 'YYYY-MM') = $2) as check_ins,
         (select count(*) from training_progress where user_id = living.id
            and to_char(completed_at at time zone 'Africa/Lagos', 'YYYY-MM') = $2) as modules,
         (select count(*) from modules where not retired and id not in (
            select module_id from training_progress where user_id = living.id
              and to_char(completed_at at time zone 'Africa/Lagos', 'YYYY-MM') <= $2)) as modules_left
       from living where joined_in <= $2
     )
     select count(*)::int as members, count(*) filter (where joined_in = $2)::int as joined,
       count(*) filter (where joined_in = $2 or tasks + check_ins + modules > 0)::int as active,
       count(*) filter (where modules_left = 0)::int as trained,
       coalesce(sum(tasks), 0)::int as "tasksDone", coalesce(sum(check_ins), 0)::int as "checkIns",
       (select count(*)::int from groups join units on units.id = unit_id
        where status = 'approved' and starts_with(code, $1)) as groups
     from counted`,
    [code, month],
  );

/** A user who joined in January and did one of everything in February, with others around. */
async function givenBusyMovement() {
  world().setTime('2030-01-15T12:00:00+01:00');
  const [admin, user] = [await givenAdmin(), await givenVolunteer()];
  await earnPoints(await givenVolunteer({ home: IN_OTHER_STATE }), 10);
  world().setTime('2030-02-01T00:30:00+01:00');
  await earnPoints(user, 10);
  await finishModules(user);
  const { event, code } = await givenEvent();
  await ok(user.post(`/events/${event.id}/checkin`, { code }));
  await givenApprovedGroup();
  return { admin, user };
}

test("a ward's figures say what its members did in the month", async () => {
  const { admin } = await givenBusyMovement();

  expect(await areaAs(admin, WARD)).toMatchObject({
    month: '2030-02',
    trained: 1,
    tasksDone: 1,
    checkIns: 1,
    groups: 1,
  });
});

test.each([
  ['another task', ({ user }) => earnPoints(user, 5)],
  [
    'a move',
    async ({ user }) =>
      ok(user.put('/me/home-unit', { unitId: (await user.unit(IN_OTHER_STATE)).id })),
  ],
  ['a suspension', ({ admin, user }) => suspend(admin, user)],
  ['a deletion', ({ user }) => ok(user.delete('/me', { password: PASSWORD }))],
  ['a new module', () => givenModule()],
  [
    'a polling unit changing wards',
    () => {
      const register = `full_code,previous_code,state_name,lga_name,ward_name,pu_name
24/11/02/009,${HOME},LAGOS,HARBOUR,MARKET SIDE,TOWN HALL I`;
      return importRegister(world().services.db, Buffer.from(register), DOMAINS);
    },
  ],
])('after %s, each figure at each level equals a plain count', async (_, change) => {
  const given = await givenBusyMovement();
  await areaAs(given.admin, WARD);

  await change(given);

  for (const month of ['2030-01', '2030-02']) {
    for (const code of [NATION.code, STATE, LGA]) {
      const area = await areaAs(given.admin, code, `?month=${month}`);
      for (const shown of [area, ...area.children])
        expect(shown).toMatchObject(await plainCount(shown.unit.code, month));
    }
  }
});

test('users who join while the figures are being read are each counted once', async () => {
  const admin = await givenAdmin({ home: null });

  await times(12, () => givenVolunteer().then(() => areaAs(admin, WARD)));

  expect((await areaAs(admin, WARD)).members).toBe(12);
});

test('opening the app and reporting move no figure', async () => {
  const [user, coordinator] = [await givenVolunteer(), await givenCoordinator()];
  passTime(62 * DAY);
  const earlier = await areaAs(coordinator, WARD);

  await ok(user.post('/me/visit'));
  await givenIncident({ by: user });

  expect(await areaAs(coordinator, WARD)).toEqual(earlier);
});

test('growth is by Lagos month, with the empty months too', async () => {
  world().setTime('2029-12-31T23:30:00Z');
  const coordinator = await givenCoordinator();
  world().setTime('2030-02-10T12:00:00Z');

  expect((await areaAs(coordinator, WARD)).growth.slice(-3)).toEqual([
    { month: '2029-12', joined: 0 },
    { month: '2030-01', joined: 1 },
    { month: '2030-02', joined: 0 },
  ]);
});

test('a ward is not broken down by polling unit', async () => {
  expect((await areaAs(await givenCoordinator(), WARD)).children).toEqual([]);
});

test.each([
  ['a polling unit', HOME, '', 'Choose a ward, or a wider area.'],
  ['the area above', LGA, '', 'That is outside the area you coordinate.'],
  ['a thirteenth month', WARD, '?month=2030-13', 'A month looks like 2027-01.'],
])('a coordinator who asks for %s is told why not', async (_, code, query, message) => {
  await expect(areaAs(await givenCoordinator(), code, query)).rejects.toThrow(message);
});

test('the report has the area and its children, and names nobody', async () => {
  world().setTime('2030-01-15T12:00:00Z');
  const coordinator = await givenCoordinator({ scope: LGA, ...AGREES });

  const report = await areaAs(coordinator, LGA, '/report.csv');

  expect(report.toString().trim().replaceAll('"', '').split('\r\n')).toEqual([
    'Month,State,LGA,Ward,Members,Joined,Active,Trained,Tasks done,Check-ins,Groups now,Coordinators now',
    '2030-01,LAGOS,HARBOUR,All,1,1,1,0,0,0,0,1',
    '2030-01,LAGOS,HARBOUR,BELL SQUARE,1,1,1,0,0,0,0,0',
    '2030-01,LAGOS,HARBOUR,MARKET SIDE,0,0,0,0,0,0,0,0',
  ]);
});
