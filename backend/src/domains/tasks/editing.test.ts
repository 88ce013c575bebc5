import { listenAs } from '@townbell/tests/sockets';
import { givenCompletion, givenTask } from '@townbell/tests/tasks';
import { givenCoordinator, givenVolunteer, IN_OTHER_WARD } from '@townbell/tests/users';
import { ok, statusesOf } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

let coordinator, task;

beforeEach(async () => {
  coordinator = await givenCoordinator();
  task = await givenTask({ by: coordinator, points: 30 });
});

const edit = (change) => coordinator.put(`/tasks/${task.id}`, { ...task, ...change });
const isAboutTasks = ({ topics }) => topics.includes('tasks');

test('an edit from an older copy is refused', async () => {
  await edit({ title: 'First' });

  expect((await edit({ title: 'Second' })).body.error.code).toBe('staleVersion');
});

test('of two edits at once from the same copy, one is saved', async () => {
  const replies = await Promise.all([edit({ title: 'First' }), edit({ title: 'Second' })]);

  expect(statusesOf(replies)).toEqual([200, 409]);
});

test('an edit that names no version is saved', async () => {
  await edit({ title: 'First' });

  expect((await edit({ title: 'Second', version: undefined })).body.title).toBe('Second');
});

test('a late copy of an edit does not undo the next one', async () => {
  await edit({ title: 'First', clientId: 'first' });
  await edit({ title: 'Second', version: 2 });

  const reply = await edit({ title: 'First', clientId: 'first' });

  expect(reply.body).toMatchObject({ title: 'Second', version: 3 });
});

test('approval pays the points that the task had when it was accepted', async () => {
  const volunteer = await givenVolunteer();
  const completion = await givenCompletion(volunteer, task);
  await ok(edit({ points: 1 }));

  await coordinator.post(`/assignments/${completion.id}/review`, { status: 'approved' });

  const [entry] = (await ok(volunteer.get('/me/points'))).items;
  expect(entry).toMatchObject({ reason: 'task', amount: 30 });
});

test('the review queue shows the points that approval will pay', async () => {
  await givenCompletion(await givenVolunteer(), task);

  await ok(edit({ points: 1 }));

  expect((await ok(coordinator.get('/assignments'))).items).toMatchObject([{ points: 30 }]);
});

test("the ward's phones hear of an edit, and are told to spread their refetches", async () => {
  const socket = await listenAs(await givenVolunteer());

  await edit({ points: 1 });

  expect((await socket.hears('changed', isAboutTasks)).spreadMs).toBeGreaterThan(0);
});

test("another ward's phones do not hear of an edit", async () => {
  const local = await listenAs(await givenVolunteer());
  const elsewhere = await listenAs(await givenVolunteer({ home: IN_OTHER_WARD }));

  await edit({ points: 1 });

  await local.hears('changed', isAboutTasks);
  elsewhere.send({ type: 'ping' });
  await elsewhere.hears('pong');
  expect(elsewhere.all('changed').filter(isAboutTasks)).toEqual([]);
});

test('a volunteer who has moved away hears that their task was closed', async () => {
  const volunteer = await givenVolunteer();
  await ok(volunteer.post(`/tasks/${task.id}/accept`));
  const beforeMoving = await listenAs(volunteer);
  await ok(volunteer.put('/me/home-unit', { unitId: (await volunteer.unit(IN_OTHER_WARD)).id }));
  await beforeMoving.closed;
  const socket = await listenAs(volunteer);

  await coordinator.post(`/tasks/${task.id}/close`);

  expect(await socket.hears('changed', isAboutTasks)).toMatchObject({ topics: ['tasks'] });
});
