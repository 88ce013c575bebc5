import { DAY } from '@townbell/contract/time';
import { givenCoordinator, WARD } from './users.ts';
import { fromNow, newClientId, ok } from './world.ts';

export const aTask = (details = {}) => ({
  clientId: newClientId(),
  title: 'Help neighbours find their polling unit',
  description: 'Go from door to door on your street.',
  points: 50,
  deadline: fromNow(2 * DAY),
  slots: 10,
  ...details,
});

export async function givenTask({ by, area = WARD, ...details } = {}) {
  const coordinator = by ?? (await givenCoordinator({ scope: area.slice(0, 2) }));
  const unit = await coordinator.unit(area);
  return ok(coordinator.post('/tasks', aTask({ unitId: unit.id, ...details })));
}

export const aCompletion = (details = {}) => ({
  clientId: newClientId(),
  note: 'Reached 30 homes.',
  ...details,
});

export async function givenCompletion(volunteer, task, details = {}) {
  await ok(volunteer.post(`/tasks/${task.id}/accept`));
  return ok(volunteer.post(`/tasks/${task.id}/completion`, aCompletion(details)));
}

/** Has the volunteer finish a task of that worth, which a coordinator from elsewhere approves. */
export async function earnPoints(volunteer, points) {
  const { homeUnit } = await ok(volunteer.get('/me'));
  const coordinator = await givenCoordinator({ scope: homeUnit.code.slice(0, 2), home: null });
  const task = await givenTask({ by: coordinator, area: homeUnit.code, points });
  const completion = await givenCompletion(volunteer, task);
  await ok(coordinator.post(`/assignments/${completion.id}/review`, { status: 'approved' }));
}
