import { DAY } from '@townbell/contract/time';
import { aCompletion, givenCompletion, givenTask } from '../support/tasks.ts';
import { givenCoordinator, givenVolunteer } from '../support/users.ts';
import { fromNow, ok, queuedFor, times } from '../support/world.ts';
import {
  fill,
  openAppAs,
  openMenu,
  phone,
  pickTime,
  restartApp,
  screen,
  see,
  tap,
} from './app.tsx';
import { withPhoneClockAhead } from './phone-clock.ts';
import { loseSignalAfter, phoneHasSaved } from './saved-replies.ts';

async function openTask(task) {
  await tap('Tasks');
  await see('Available');
  await phoneHasSaved('"nearby"', task.title);
  await tap(task.title);
  await see('Deadline');
}

async function givenRefusedEdit() {
  const [task, other] = [await givenTask(), await givenCoordinator()];
  await openAppAs(await givenCoordinator());
  await openTask(task);
  await tap('Edit task');
  await fill({ Points: '75' });
  await ok(other.put(`/tasks/${task.id}`, { ...task, title: 'Clear the drains' }));
  await tap('Save changes');
  await see('Changed while you were editing');
  return { task, other };
}

test('a task edit from an older copy shows what was changed meanwhile', async () => {
  await givenRefusedEdit();

  await see('Title is now: Clear the drains');
});

test("saving a refused task edit again keeps both coordinators' changes", async () => {
  const { task, other } = await givenRefusedEdit();

  await tap('Save changes');

  await see('75 points');
  expect((await ok(other.get(`/tasks/${task.id}`))).title).toBe('Clear the drains');
});

test('a past deadline is caught while the form is still open, with no signal', async () => {
  await openAppAs(await givenCoordinator());
  await openMenu('New task');
  phone.setSignal(false);
  await fill({ Title: 'Clear the drains', Description: 'Bring gloves.', Points: '40', Slots: '5' });
  await pickTime('Deadline', fromNow(-DAY));

  await tap('Post task');

  await see('Choose a deadline that is still to come.');
});

test('a task that is edited while open changes, but keeps the points at which it was accepted', async () => {
  const [by, volunteer] = [await givenCoordinator(), await givenVolunteer()];
  const task = await givenTask({ by, points: 30 });
  await volunteer.post(`/tasks/${task.id}/accept`);
  await openAppAs(volunteer);
  await openTask(task);

  await by.put(`/tasks/${task.id}`, { ...task, description: 'Bring gloves.', points: 1 });

  await see('Bring gloves.');
  await see('30 points');
});

test('a task that is closed while open says so, and is not called Expired', async () => {
  const [by, volunteer] = [await givenCoordinator(), await givenVolunteer()];
  const task = await givenTask({ by });
  await volunteer.post(`/tasks/${task.id}/accept`);
  await openAppAs(volunteer);
  await openTask(task);

  await by.post(`/tasks/${task.id}/close`);

  await see('This task has closed');
  expect(screen.queryByText('Expired')).toBeNull();
});

test('a completion appears in a review queue that is open', async () => {
  const [task, volunteer] = [await givenTask(), await givenVolunteer()];
  await openAppAs(await givenCoordinator());
  await openMenu('Review completions');
  await see('Nothing to review');

  await givenCompletion(volunteer, task);

  await see('Reached 30 homes.');
});

test('a coordinator is told when the time of a completion is doubtful', async () => {
  const [task, volunteer] = [await givenTask(), await givenVolunteer()];
  await volunteer.post(`/tasks/${task.id}/accept`);
  await volunteer.post(`/tasks/${task.id}/completion`, aCompletion(), queuedFor(365 * DAY));
  await openAppAs(await givenCoordinator());

  await openMenu('Review completions');

  await see(/we cannot be sure when this was done/);
});

test('a task is in hand though the signal went as its accept was confirmed', async () => {
  const task = await givenTask();
  await openAppAs(await givenVolunteer());
  await openTask(task);
  loseSignalAfter('/accept');
  await tap('Accept');
  await see('Sent');

  await tap('Back');
  await tap('Mine (1)');

  await screen.findByRole('tab', { name: 'Mine (1)', selected: true });
  await see(task.title);
});

test('the count on Mine includes the work in review that it lists', async () => {
  const volunteer = await givenVolunteer();
  await givenCompletion(volunteer, await givenTask());
  await ok(volunteer.post(`/tasks/${(await givenTask()).id}/accept`));
  await openAppAs(volunteer);

  await tap('Tasks');

  await see('Mine (2)');
});

test('an accept with no signal says that the slot is not yet held', async () => {
  const task = await givenTask();
  await openAppAs(await givenVolunteer());
  await openTask(task);
  phone.setSignal(false);

  await tap('Accept');

  await see(/^The slot is not yours until your accept is sent/);
});

test('a task whose deadline passes with no signal warns that work will not count', async () => {
  const [task, volunteer] = [await givenTask({ deadline: fromNow(DAY) }), await givenVolunteer()];
  await ok(volunteer.post(`/tasks/${task.id}/accept`));
  await openAppAs(volunteer);
  await phoneHasSaved('"nearby"', task.title);
  phone.setSignal(false);

  await withPhoneClockAhead(2 * DAY, async () => {
    restartApp();
    await openTask(task);

    await see(/^The deadline has passed/);
  });
});

test('an outbox that holds only a refusal does not offer to send it', async () => {
  const [task, rival] = [await givenTask({ slots: 1 }), await givenVolunteer()];
  await openAppAs(await givenVolunteer());
  await openTask(task);
  phone.setSignal(false);
  await tap('Accept');
  await ok(rival.post(`/tasks/${task.id}/accept`));
  await tap('Back');
  await openMenu('Outbox');
  await see('Send now');

  phone.setSignal(true);

  await see('This task is full.');
  expect(screen.queryByText('Send now')).toBeNull();
});

test('with four tasks in hand and a fifth waiting to send, a sixth cannot be accepted', async () => {
  const [by, volunteer] = [await givenCoordinator(), await givenVolunteer()];
  const [fifth, sixth, ...held] = await times(6, (i) => givenTask({ by, title: `Street ${i}` }));
  for (const { id } of held) await ok(volunteer.post(`/tasks/${id}/accept`));
  await openAppAs(volunteer);
  await phoneHasSaved('"mine"', held[0].title);
  await openTask(fifth);
  phone.setSignal(false);
  await tap('Accept');
  await see('Waiting to send');

  await tap('Back');
  await tap(sixth.title);

  await screen.findByRole('button', { name: 'Finish one of your 5 tasks first', disabled: true });
});
