import { DAY } from '@townbell/contract/time';
import { givenCompletion, givenTask } from '@townbell/tests/tasks';
import { givenCoordinator, givenVolunteer } from '@townbell/tests/users';
import { ok, passTime } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

const REASON = 'The photo shows another street.';

let coordinator, volunteer, task;

beforeEach(async () => {
  coordinator = await givenCoordinator();
  volunteer = await givenVolunteer({ fullName: 'Musa Yaro' });
  task = await givenTask({ by: coordinator });
});

const holders = async () => (await ok(coordinator.get(`/tasks/${task.id}/holders`))).items;
const accept = (user) => ok(user.post(`/tasks/${task.id}/accept`));

async function givenRejection() {
  const { id } = await givenCompletion(volunteer, task);
  await ok(coordinator.post(`/assignments/${id}/review`, { status: 'rejected', reason: REASON }));
}

test("a slot's holder is shown by first name and initial, and no more", async () => {
  await accept(volunteer);

  expect(await holders()).toEqual([{ id: volunteer.id, name: 'Musa Y.', status: 'accepted' }]);
});

test('a volunteer whose work is in review still holds a slot', async () => {
  await givenCompletion(volunteer, task);

  expect(await holders()).toMatchObject([{ status: 'submitted' }]);
});

test('a volunteer whose work was rejected holds none', async () => {
  await givenRejection();

  expect(await holders()).toEqual([]);
});

test('a volunteer who missed the deadline holds none', async () => {
  await accept(volunteer);

  passTime(3 * DAY);

  expect(await holders()).toEqual([]);
});

test("a rejection's reason stays with the volunteer on their second try", async () => {
  await givenRejection();

  await accept(volunteer);

  expect((await ok(volunteer.get(`/tasks/${task.id}`))).myEarlierRejection).toBe(REASON);
});

test("the reviewer of a second try sees the first one's reason", async () => {
  await givenRejection();

  await givenCompletion(volunteer, task);

  expect((await ok(coordinator.get('/assignments'))).items).toMatchObject([
    { earlierRejection: REASON },
  ]);
});

test("another volunteer on the task does not see a rejection's reason", async () => {
  const other = await givenVolunteer();
  await givenRejection();

  await accept(other);

  expect((await ok(other.get(`/tasks/${task.id}`))).myEarlierRejection).toBeNull();
});
