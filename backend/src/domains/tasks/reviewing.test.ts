import { givenCompletion, givenTask } from '@townbell/tests/tasks';
import {
  givenCoordinator,
  givenCoordinatorElsewhere,
  givenVolunteer,
  pointsOf,
} from '@townbell/tests/users';
import { statusesOf, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const APPROVE = { status: 'approved' };
const REJECT = { status: 'rejected', reason: 'The photo shows another street.' };

const review = (user, completion, decision) =>
  user.post(`/assignments/${completion.id}/review`, decision);

async function givenWaitingCompletion() {
  const [coordinator, volunteer] = [await givenCoordinator(), await givenVolunteer()];
  const task = await givenTask({ by: coordinator, points: 50, slots: 1 });
  return { coordinator, volunteer, task, completion: await givenCompletion(volunteer, task) };
}

test("approving pays the task's points once, however often it is repeated", async () => {
  const { coordinator, volunteer, completion } = await givenWaitingCompletion();

  const replies = await times(3, () => review(coordinator, completion, APPROVE));

  expect(statusesOf(replies)).toEqual([200, 200, 200]);
  expect(await pointsOf(volunteer)).toBe(52);
});

test('of two coordinators deciding at once, one wins and the other is told', async () => {
  const { coordinator, completion } = await givenWaitingCompletion();
  const other = await givenCoordinator();

  const replies = await Promise.all([
    review(coordinator, completion, APPROVE),
    review(other, completion, REJECT),
  ]);

  expect(statusesOf(replies)).toEqual([200, 409]);
});

test('a rejection needs a reason', async () => {
  const { coordinator, completion } = await givenWaitingCompletion();

  const reply = await review(coordinator, completion, { status: 'rejected' });

  expect(reply.body.error.fields).toHaveProperty('reason');
});

test('a rejection frees the slot and shows the volunteer why', async () => {
  const { coordinator, volunteer, task, completion } = await givenWaitingCompletion();

  await review(coordinator, completion, REJECT);

  const seen = await volunteer.get(`/tasks/${task.id}`);
  expect(seen.body).toMatchObject({
    status: 'open',
    myStatus: 'rejected',
    myReason: REJECT.reason,
  });
});

test('a rejected volunteer may accept the task again', async () => {
  const { coordinator, volunteer, task, completion } = await givenWaitingCompletion();
  await review(coordinator, completion, REJECT);

  expect((await volunteer.post(`/tasks/${task.id}/accept`)).body.status).toBe('accepted');
});

test('nobody approves their own completion', async () => {
  const coordinator = await givenCoordinator();
  const completion = await givenCompletion(coordinator, await givenTask());

  expect((await review(coordinator, completion, APPROVE)).status).toBe(403);
});

test("the review queue holds only the completions of the coordinator's area", async () => {
  const { coordinator } = await givenWaitingCompletion();
  const outsider = await givenCoordinatorElsewhere();

  expect((await coordinator.get('/assignments')).body.items).toMatchObject([
    { volunteerName: 'Amina B.', points: 50 },
  ]);
  expect((await outsider.get('/assignments')).body.items).toEqual([]);
});
