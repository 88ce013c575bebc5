import { randomUUID } from 'node:crypto';
import type { Assignment, NewTask, Task } from '@townbell/contract/tasks';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { daysAhead, nth, type Cast } from './cast.ts';
import { attachScenes } from './pictures.ts';
import { DEMO_LGA, DEMO_STATE, DEMO_WARD } from './sample-register.ts';
import { TASK_ADVICE, USUAL_TASKS } from './usual-tasks.ts';

type Sample = Pick<NewTask, 'title' | 'points' | 'slots'> & { area: string; days: number };

const TRANSLATING = {
  title: 'Translate the voter guide into Pidgin',
  area: DEMO_STATE,
  points: 150,
  slots: 1,
  days: 9,
};
const CLEANING = {
  title: 'Market clean-up, Saturday morning',
  area: DEMO_LGA,
  points: 80,
  slots: 45,
  days: 6,
};
const NOTICES = {
  title: 'Put up notices for the town hall',
  area: `${DEMO_WARD}/002`,
  points: 20,
  slots: 2,
  days: 2,
};
const GUIDING = {
  title: 'Help neighbours find their polling unit',
  area: DEMO_WARD,
  points: 50,
  slots: 6,
  days: 4,
};
const MINUTES = {
  title: 'Take the minutes at the ward meeting',
  area: DEMO_WARD,
  points: 30,
  slots: 1,
  days: 5,
};

async function postTask({ coordinator }: Cast, { area, days, ...details }: Sample): Promise<Task> {
  const task: NewTask = {
    ...details,
    clientId: randomUUID(),
    unitId: (await coordinator.unit(area)).id,
    deadline: daysAhead(days, 18),
    description: TASK_ADVICE,
  };
  return ok(coordinator.post('/tasks', task));
}

async function finish(
  user: SignedInCaller,
  task: Task,
  note: string,
  photoCount = 0,
): Promise<Assignment> {
  await ok(user.post(`/tasks/${task.id}/accept`));
  const completion = { clientId: randomUUID(), note, photoCount };
  const assignment = await ok(user.post<Assignment>(`/tasks/${task.id}/completion`, completion));
  await attachScenes(user, 'assignment', assignment.id, photoCount);
  return assignment;
}

/** A task that this user finishes, and is paid for. */
export async function playTask(cast: Cast, user: SignedInCaller, round: number): Promise<void> {
  const { note, ...details } = nth(USUAL_TASKS, round);
  const task = await postTask(cast, { ...details, area: DEMO_WARD, slots: 20, days: 1 });
  const { id } = await finish(user, task, note);
  await ok(cast.coordinator.post(`/assignments/${id}/review`, { status: 'approved' }));
  await ok(cast.coordinator.post(`/tasks/${task.id}/close`));
}

/** The open tasks. The volunteer's 50 points are first in the coordinator's queue. */
export async function seedTasks(cast: Cast): Promise<void> {
  const { volunteer, neighbours } = cast;
  const guiding = await postTask(cast, GUIDING);
  await finish(volunteer, guiding, 'We reached 34 homes on two streets.', 2);
  await finish(nth(neighbours, 3), guiding, 'Eleven people had been moved to a new unit.', 1);

  const translating = await postTask(cast, TRANSLATING);
  await finish(nth(neighbours, 1), translating, 'All eight pages. Two traders read it over.');

  const cleaning = await postTask(cast, CLEANING);
  for (const user of [volunteer, ...neighbours])
    await ok(user.post(`/tasks/${cleaning.id}/accept`));

  await postTask(cast, NOTICES);
  await postTask(cast, MINUTES);
}
