import { randomUUID } from 'node:crypto';
import type { Assignment, NewTask, Task } from '@townbell/contract/tasks';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { daysAhead, nth, type Cast } from './cast.ts';
import { attachScenes } from './pictures.ts';
import { DEMO_WARD } from './sample-register.ts';

type Sample = Pick<NewTask, 'title' | 'points' | 'slots'> & { area: string; days: number };

const OPEN_TASKS: Sample[] = [
  { title: 'Translate the voter guide into Pidgin', area: '24', points: 150, slots: 1, days: 9 },
  { title: 'Market clean-up, Saturday morning', area: '24/11', points: 80, slots: 45, days: 6 },
  {
    title: 'Put up notices for the town hall',
    area: `${DEMO_WARD}/002`,
    points: 20,
    slots: 2,
    days: 2,
  },
  {
    title: 'Help neighbours find their polling unit',
    area: DEMO_WARD,
    points: 50,
    slots: 6,
    days: 4,
  },
];

const PAST_WORK = [
  'Voter card collection drive',
  'Street light survey',
  'Civics talk at a school',
  'Count the working boreholes',
  'Clear the drains before the rains',
];

async function postTask({ coordinator }: Cast, { area, days, ...details }: Sample): Promise<Task> {
  const task: NewTask = {
    ...details,
    clientId: randomUUID(),
    unitId: (await coordinator.unit(area)).id,
    deadline: daysAhead(days, 18),
    description:
      'Go in pairs and in daylight, and favour no party. When you have finished, write how many people you reached and add a photo.',
  };
  return ok(coordinator.post('/tasks', task));
}

async function finish(user: SignedInCaller, task: Task, photoCount = 0): Promise<Assignment> {
  await ok(user.post(`/tasks/${task.id}/accept`));
  const completion = {
    clientId: randomUUID(),
    note: 'We reached 34 homes on two streets.',
    photoCount,
  };
  const assignment = await ok(user.post<Assignment>(`/tasks/${task.id}/completion`, completion));
  await attachScenes(user, 'assignment', assignment.id, photoCount);
  return assignment;
}

/** A task that these users all finish, and are paid for. */
export async function playTask(cast: Cast, users: SignedInCaller[], round: number): Promise<void> {
  const task = await postTask(cast, {
    title: nth(PAST_WORK, round),
    area: DEMO_WARD,
    points: 40 + ((round * 53) % 160),
    slots: 20,
    days: 1,
  });
  for (const user of users) {
    const { id } = await finish(user, task);
    await ok(cast.coordinator.post(`/assignments/${id}/review`, { status: 'approved' }));
  }
  await ok(cast.coordinator.post(`/tasks/${task.id}/close`));
}

export async function seedTasks(cast: Cast): Promise<void> {
  const workers = [...cast.neighbours, cast.volunteer, cast.groupLeader];
  for (const round of PAST_WORK.keys()) {
    await playTask(
      cast,
      workers.filter((_, index) => (index + round) % (round + 2) !== 0),
      round,
    );
  }

  const open: Task[] = [];
  for (const sample of OPEN_TASKS) open.push(await postTask(cast, sample));
  await finish(nth(cast.neighbours, 0), nth(open, 3), 2);
  await finish(nth(cast.neighbours, 1), nth(open, 0));
  await ok(cast.volunteer.post(`/tasks/${nth(open, 1).id}/accept`));
}
