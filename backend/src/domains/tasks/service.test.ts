import { DAY, HOUR } from '@townbell/contract/time';
import { aTask, givenTask } from '@townbell/tests/tasks';
import {
  givenAdmin,
  givenCoordinator,
  givenVolunteer,
  givenVolunteers,
  HOME,
  IN_OTHER_WARD,
  LGA,
  NEXT_DOOR,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { fromNow, passTime, readAllPages, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const areasIn = (reply) => reply.body.items.map((task) => task.unit.code).sort();

async function givenTasksIn(...areas) {
  for (const area of areas) await givenTask({ area });
}

test('a volunteer sees the tasks of their home unit and its ancestors', async () => {
  await givenTasksIn(STATE, LGA, WARD, HOME, NEXT_DOOR, '24/12', '19');
  const volunteer = await givenVolunteer();

  expect(areasIn(await volunteer.get('/tasks'))).toEqual([STATE, LGA, WARD, HOME]);
});

test('a coordinator manages the tasks of their scope and below', async () => {
  await givenTasksIn(LGA, WARD, NEXT_DOOR, IN_OTHER_WARD);
  const coordinator = await givenCoordinator({ scope: WARD });

  expect(areasIn(await coordinator.get('/tasks?view=managed'))).toEqual([WARD, NEXT_DOOR]);
});

test('an admin manages tasks nationwide', async () => {
  await givenTasksIn('19', WARD);

  expect(areasIn(await (await givenAdmin()).get('/tasks?view=managed'))).toEqual(['19', WARD]);
});

test('tasks can be filtered by level', async () => {
  await givenTasksIn(STATE, LGA, WARD);
  const volunteer = await givenVolunteer();

  expect(areasIn(await volunteer.get('/tasks?level=lga'))).toEqual([LGA]);
});

test('a task past its deadline is listed only among closed ones', async () => {
  await givenTask({ deadline: fromNow(HOUR) });
  const volunteer = await givenVolunteer();

  passTime(2 * HOUR);

  expect(areasIn(await volunteer.get('/tasks'))).toEqual([]);
  expect(areasIn(await volunteer.get('/tasks?status=closed'))).toEqual([WARD]);
});

test("another area's task cannot be read", async () => {
  const task = await givenTask({ area: IN_OTHER_WARD });
  const volunteer = await givenVolunteer();

  expect((await volunteer.get(`/tasks/${task.id}`)).status).toBe(404);
});

test('pages repeat and skip nothing while new tasks arrive', async () => {
  const by = await givenCoordinator();
  const tasks = await times(45, () => givenTask({ by }));

  const seen = await readAllPages(by, '/tasks', () => givenTask({ by }));

  expect(seen.map((task) => task.id).sort()).toEqual(tasks.map((task) => task.id).sort());
});

test('a coordinator cannot make a task above their scope', async () => {
  const coordinator = await givenCoordinator({ scope: WARD });

  const reply = await coordinator.post(
    '/tasks',
    aTask({ unitId: (await coordinator.unit(LGA)).id }),
  );

  expect(reply.status).toBe(403);
});

test.each([
  ['points', 0],
  ['points', 501],
  ['slots', 0],
  ['title', ' '],
  ['deadline', '2020-01-01T00:00:00Z'],
])('a task whose %s is %j is refused on that field', async (field, value) => {
  const coordinator = await givenCoordinator();
  const unitId = (await coordinator.unit(WARD)).id;

  const reply = await coordinator.post('/tasks', aTask({ unitId, [field]: value }));

  expect(Object.keys(reply.body.error.fields)).toEqual([field]);
});

test('a repeated task is returned even when its deadline has since passed', async () => {
  const details = { by: await givenCoordinator(), clientId: 'same', deadline: fromNow(HOUR) };
  const first = await givenTask(details);

  passTime(DAY);

  expect((await givenTask(details)).id).toBe(first.id);
});

test('slots cannot be cut below those that are held', async () => {
  const by = await givenCoordinator();
  const task = await givenTask({ by });
  for (const volunteer of await givenVolunteers(2))
    await volunteer.post(`/tasks/${task.id}/accept`);

  const reply = await by.put(`/tasks/${task.id}`, { ...task, slots: 1 });

  expect(reply.body.error.fields).toEqual({ slots: 'Volunteers already hold 2 slots.' });
});

test('a later deadline gives those at work more time', async () => {
  const [by, volunteer] = [await givenCoordinator(), await givenVolunteer()];
  const task = await givenTask({ by, deadline: fromNow(HOUR) });
  await volunteer.post(`/tasks/${task.id}/accept`);

  await by.put(`/tasks/${task.id}`, { ...task, deadline: fromNow(DAY) });
  passTime(2 * HOUR);

  expect((await volunteer.get(`/tasks/${task.id}`)).body.myStatus).toBe('accepted');
});

test('reopening an overdue task does not revive expired assignments', async () => {
  const [by, volunteer] = [await givenCoordinator(), await givenVolunteer()];
  const task = await givenTask({ by, slots: 1, deadline: fromNow(HOUR) });
  await volunteer.post(`/tasks/${task.id}/accept`);
  passTime(2 * HOUR);

  await by.put(`/tasks/${task.id}`, { ...task, deadline: fromNow(DAY) });

  const seen = await volunteer.get(`/tasks/${task.id}`);
  expect(seen.body).toMatchObject({ status: 'open', acceptedCount: 0, myStatus: 'expired' });
});
