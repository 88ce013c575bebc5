import { givenIncident } from '../support/reports';
import { givenOfficer, givenVolunteer, IN_OTHER_WARD } from '../support/users';
import { ok } from '../support/world';
import { fill, handedOff, openAppAs, openMenu, phone, see, takePhotos, tap } from './app';

const GUNSHOTS = { type: 'violence', severity: 'high', description: 'Gunshots. One is hurt.' };
const LATE = { type: 'materialsLate', severity: 'low', description: 'No ballots yet.' };

async function openTriage() {
  await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Review');
  await tap('Triage incidents');
}

test('an officer is shown the worst report, and the next once it is verified', async () => {
  await givenIncident({ ...LATE, at: IN_OTHER_WARD });
  await givenIncident(GUNSHOTS);
  await openTriage();
  await see(GUNSHOTS.description);

  await tap('Verify and next');

  await see(LATE.description);
});

test("the unit's other reports are under the one in hand", async () => {
  await givenIncident(LATE);
  await givenIncident(GUNSHOTS);

  await openTriage();

  await see(GUNSHOTS.description);
  await see(LATE.description);
});

test('an officer calls the reporter with one tap', async () => {
  const by = await givenVolunteer();
  await givenIncident({ by });
  await openTriage();

  await tap('Call');

  expect(await handedOff('dial')).toBe(by.user.phone);
});

test('who a report was passed to is recorded with no signal, and arrives later', async () => {
  await givenIncident(GUNSHOTS);
  await openTriage();
  await see(GUNSHOTS.description);
  phone.setSignal(false);

  for (const name of ['Passed to', 'Police']) await tap(name);
  await fill({ 'Note (optional)': 'A patrol is coming.' });
  await tap('Record it');
  await see('Waiting to send');
  phone.setSignal(true);

  await see('Passed to the police');
  await see('A patrol is coming.');
});

test('an officer with a slight report in hand is told of a serious one, and goes to it', async () => {
  await givenIncident({ ...LATE, at: IN_OTHER_WARD });
  await openTriage();
  await see(LATE.description);

  await givenIncident(GUNSHOTS);
  await tap('1 serious report has no officer');

  await see(GUNSHOTS.description);
});

test('a report whose decision is refused comes back, with why', async () => {
  const { id } = await givenIncident(GUNSHOTS);
  await openTriage();
  await see(GUNSHOTS.description);
  phone.setSignal(false);
  await tap('Verify and next');
  await ok(
    (await givenOfficer()).post(`/incidents/${id}/review`, {
      status: 'rejected',
      reason: 'Staged.',
    }),
  );

  phone.setSignal(true);

  await see(/^Your decision on this report was not accepted. Someone has already decided/);
});

test('an observer reports with a photo and no words', async () => {
  await openAppAs(await givenVolunteer());
  for (const name of ['Report', 'Violence', 'High']) await tap(name);
  await tap('Send report');
  await see('Enter a description, or add a photo.');

  await takePhotos(1);
  await tap('Send report');

  await see('Pending');
});
