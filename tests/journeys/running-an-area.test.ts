import { DAY, HOUR } from '@townbell/contract/time';
import { givenEvent, rsvp } from '../support/events.ts';
import { givenCivicReport } from '../support/reports.ts';
import { givenCompletion, givenTask } from '../support/tasks.ts';
import { givenAdmin, givenCoordinator, givenVolunteer, pointsOf } from '../support/users.ts';
import { fromNow, ok, passTime } from '../support/world.ts';
import { openAppAs, openMenu, phone, pickTime, see, seeNoMore, tap } from './app.tsx';

const TITLE = 'Market clean-up';

test('a coordinator goes from a review card to its task, and sees who holds the slots', async () => {
  const coordinator = await givenCoordinator();
  const task = await givenTask({ by: coordinator });
  await givenCompletion(await givenVolunteer(), task);
  await ok((await givenVolunteer({ fullName: 'Musa Yaro' })).post(`/tasks/${task.id}/accept`));
  await openAppAs(coordinator);
  await openMenu('Review completions');

  for (const name of ['Open the task', 'Who holds the slots']) await tap(name);

  await see('Musa Y.');
});

test("a rejection's reason is on the form for the second try", async () => {
  const [coordinator, volunteer] = [await givenCoordinator(), await givenVolunteer()];
  const task = await givenTask({ title: TITLE });
  const { id } = await givenCompletion(volunteer, task);
  await ok(
    coordinator.post(`/assignments/${id}/review`, { status: 'rejected', reason: 'No photo.' }),
  );
  await ok(volunteer.post(`/tasks/${task.id}/accept`));
  await openAppAs(volunteer);

  for (const name of ['Tasks', TITLE, 'Submit completion']) await tap(name);

  await see('What did you do?');
  await see('Your earlier try was rejected: No photo.');
});

test('a past task is copied with a new deadline, and shows among the current ones', async () => {
  const coordinator = await givenCoordinator();
  const task = await givenTask({ by: coordinator, title: TITLE, slots: 7 });
  await ok(coordinator.post(`/tasks/${task.id}/close`));
  await openAppAs(coordinator);
  await openMenu('Manage tasks');
  for (const name of ['Past', TITLE, 'Copy to a new task']) await tap(name);

  await pickTime('Deadline', fromNow(9 * DAY));
  await tap('Post task');

  await see(/^Ward · 7 slots left/);
});

test('an event of last month is copied with its description', async () => {
  passTime(-30 * DAY);
  const { coordinator } = await givenEvent({ description: 'Bring a chair.' });
  passTime(30 * DAY);
  await openAppAs(coordinator);
  await openMenu('Manage events');
  for (const name of ['Past and cancelled', 'Ward town hall', 'Copy to a new event'])
    await tap(name);

  await pickTime('Starts', fromNow(2 * DAY));
  await pickTime('Ends', fromNow(2 * DAY + HOUR));
  await tap('Post event');

  await see('0 RSVPs · 0 checked in');
  expect((await ok(coordinator.get('/events'))).items).toMatchObject([
    { description: 'Bring a chair.' },
  ]);
});

test('a check-in that is made and undone with no signal leaves the user going, with no points', async () => {
  const [{ event, coordinator }, user] = [await givenEvent(), await givenVolunteer()];
  await ok(rsvp(user, event));
  const pointsBefore = await pointsOf(user);
  await openAppAs(coordinator);
  for (const name of ['Events', 'Ward town hall', 'Attendance']) await tap(name);
  await see('Amina Bello');
  phone.setSignal(false);

  for (const name of ['Check in', 'Undo', 'Yes, undo it']) await tap(name);
  await see('Check in');
  phone.setSignal(true);

  await seeNoMore('Waiting to send');
  await see('Going');
  expect(await pointsOf(user)).toBe(pointsBefore);
});

test('an event is postponed by picking its start alone', async () => {
  const { event, coordinator } = await givenEvent({ startsIn: DAY });
  await openAppAs(coordinator);
  for (const name of ['Events', 'Ward town hall', 'Edit event']) await tap(name);

  await pickTime('Starts', '2040-01-14T15:00:00+01:00');
  await tap('Save changes');

  await see('Sat 14 Jan 2040, 15:00 to 17:00');
  expect((await ok(coordinator.get(`/events/${event.id}`))).endsAt).toBe(
    '2040-01-14T16:00:00.000Z',
  );
});

test('a check-in by hand is counted while it waits for a signal', async () => {
  const { event, coordinator } = await givenEvent();
  await ok(rsvp(await givenVolunteer(), event));
  await openAppAs(coordinator);
  for (const name of ['Events', 'Ward town hall', 'Attendance']) await tap(name);
  await see('Amina Bello');
  phone.setSignal(false);

  await tap('Check in');

  await see('1 RSVP · 1 checked in');
});

test('a review that waits for a signal says what was decided', async () => {
  await givenCompletion(await givenVolunteer(), await givenTask());
  await openAppAs(await givenCoordinator());
  await openMenu('Review completions');
  await see('Amina B.');
  phone.setSignal(false);

  for (const name of ['Approve', 'Yes, approve']) await tap(name);

  await see('Approve: Amina B.');
});

test('a civic report that was only listed opens with no signal', async () => {
  await givenCivicReport();
  await openAppAs(await givenCoordinator());
  await openMenu('Incidents in my area');
  await see('Flooding');
  phone.setSignal(false);

  await tap('Flooding');

  await see('Start review');
});

test('a coordinator who is stood down is taken out of the tool that they had open', async () => {
  const coordinator = await openAppAs(await givenCoordinator());
  await openMenu('Manage tasks');
  await see('Post the first one for your volunteers.');

  await ok((await givenAdmin()).put(`/users/${coordinator.id}/role`, { role: 'volunteer' }));

  await seeNoMore('Manage tasks');
  await see('Account and privacy');
});
