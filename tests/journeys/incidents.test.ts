import { aPhoto } from '../support/files.ts';
import { givenCivicReport, givenIncident } from '../support/reports.ts';
import { givenCoordinator, givenOfficer, givenVolunteer, IN_OTHER_WARD } from '../support/users.ts';
import { countRows } from '../support/world.ts';
import {
  dataUri,
  fill,
  link,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  restartApp,
  screen,
  see,
  seeLabel,
  seeNoMore,
  takePhotos,
  tap,
  waitFor,
} from './app.tsx';

const SEEN = 'Cash is being handed out beside the queue.';

async function writeIncident() {
  await tap('Report');
  await tap('Vote buying');
  await tap('High');
  await fill({ Description: SEEN });
}

test('check 6: an incident made in airplane mode waits, then reaches the Situation Room once with its 2 photos', async () => {
  await openAppAs(await givenVolunteer());
  phone.setSignal(false);
  await writeIncident();
  await takePhotos(2);
  await tap('Send report');
  await see('Waiting to send');

  phone.setSignal(true);
  await see('Pending');

  await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Feed');
  expect(await screen.findAllByText(SEEN)).toHaveLength(1);
  await tap(SEEN);
  await seeLabel('Open photo 2');
});

test("check 7: once an officer verifies an incident, its reporter's My Reports shows Verified", async () => {
  const by = await givenVolunteer();
  await givenIncident({ by });
  await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Feed');
  await tap(SEEN);

  await tap('Verify');
  await tap('Yes, verify');
  await see('Verified by Ngozi Umeh');

  await openAppAs(by);
  await openMenu('My reports');
  await see('Verified');
});

test("an open My Reports shows a rejection and the reviewer's reason as it happens", async () => {
  const by = await openAppAs(await givenVolunteer());
  const [{ id }, officer] = [await givenIncident({ by }), await givenOfficer()];
  await openMenu('My reports');
  await see('Pending');

  await officer.post(`/incidents/${id}/review`, { status: 'rejected', reason: 'Wrong unit.' });

  await see('Reviewer: Wrong unit.');
});

test('a queued report survives the app being ended, and goes on the next start', async () => {
  await openAppAs(await givenVolunteer());
  phone.setSignal(false);
  await writeIncident();
  await tap('Send report');
  await see('Waiting to send');

  phone.hasSignal = true;
  restartApp();

  await openMenu('My reports');
  await see('Pending');
});

test('a half-written report survives the app being ended', async () => {
  await openAppAs(await givenVolunteer());
  await writeIncident();
  await takePhotos(1);

  restartApp();
  await tap('Report');

  expect(await seeLabel('Description')).toHaveDisplayValue(SEEN);
  await seeLabel('Remove photo 1');
});

test('the form is empty again after a report is sent', async () => {
  await openAppAs(await givenVolunteer());
  await writeIncident();
  await tap('Send report');
  await see('Pending');

  await tap('Back');
  await tap('Report');

  expect(await seeLabel('Description')).toHaveDisplayValue('');
});

test('adding a photo clears the error that asked for words or a photo', async () => {
  await openAppAs(await givenVolunteer());
  await tap('Report');
  await tap('Send report');
  await see('Enter a description, or add a photo.');

  await takePhotos(1);

  await seeNoMore('Enter a description, or add a photo.');
});

test('a refused camera falls back to the gallery', async () => {
  phone.isCameraAllowed = false;
  await openAppAs(await givenVolunteer());
  await tap('Report');

  await takePhotos(1);

  await see('The camera is not available, so choose from your gallery.');
});

test("with no signal, another polling unit in the user's own LGA can be picked", async () => {
  await openAppAs(await givenVolunteer());
  await phoneHasCached('/me/units');
  phone.setSignal(false);
  restartApp();
  await tap('Report');

  await tap('Nearest polling unit');
  await fill({ 'Polling unit code': IN_OTHER_WARD });
  await tap('Use Yam Stalls (24/11/02/001)');

  await see('Yam Stalls');
});

test("Home's Report leads on to a civic report", async () => {
  await openAppAs(await givenVolunteer());
  await tap('Report');

  await tap(/Make a civic report/);

  await see('Flooding');
});

test('with location refused, a civic report goes with a typed address', async () => {
  phone.position = 'refused';
  await openAppAs(await givenVolunteer());
  await openMenu('Civic incident report');
  await tap('Flooding');
  await tap('Use my location');
  await see(/Type the address instead/);

  await fill({ Description: 'The road is under water.', 'Address or landmark': '4 Ferry Road' });
  await tap('Send report');

  await tap('The road is under water.');
  await see('4 Ferry Road');
});

test("a report carries the phone's position when the user adds it", async () => {
  await openAppAs(await givenVolunteer());
  await writeIncident();

  await tap('Use my location');
  await see('Location added');
  await tap('Send report');

  await tap(SEEN);
  await see('6.60180, 3.35150');
});

test('signing out warns of an unsent report', async () => {
  await openAppAs(await givenVolunteer());
  phone.setSignal(false);
  await writeIncident();
  await tap('Send report');
  await see('Waiting to send');
  await tap('Back');

  await openMenu('Sign out');

  await see(/You have 1 unsent item/);
});

test('a new report waits behind a button, and does not move what an officer is reading', async () => {
  await givenIncident();
  await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Feed');
  await see(SEEN);
  await see('● Live');

  await givenIncident({ description: 'Shots were fired.' });

  await see('Show 1 new report');
  expect(screen.queryByText('Shots were fired.')).toBeNull();
  await tap('Show 1 new report');
  await see('Shots were fired.');
});

test('an officer filters the feed by severity', async () => {
  await givenIncident();
  await givenIncident({ severity: 'low', description: 'Opened late.' });
  await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Feed');
  await see(SEEN);

  await tap('More filters');
  await tap('Low');

  await see('Opened late.');
  expect(screen.queryByText(SEEN)).toBeNull();
});

test('a coordinator takes a civic report through to resolved', async () => {
  await givenCivicReport();
  await openAppAs(await givenCoordinator());
  await openMenu('Incidents in my area');
  await tap('Flooding');

  await tap('Start review');
  await tap('Mark resolved');

  await see('Reopen');
});

/** Gives the function that lets the photo finish shrinking. */
async function chooseSlowPhoto() {
  await openAppAs(await givenVolunteer());
  await writeIncident();
  let finish;
  const shrinking = new Promise((resolve) => (finish = resolve));
  phone.makePhoto = () => shrinking;
  await tap('Gallery');
  return async () => finish(dataUri(await aPhoto()));
}

test('a report sent while its photo is still being shrunk goes with the photo', async () => {
  const finishShrinking = await chooseSlowPhoto();
  await tap('Send report');
  await finishShrinking();

  await see('Pending');
  expect(await countRows('media')).toBe(1);
});

test('a form left while its photo is still being shrunk keeps the photo', async () => {
  const finishShrinking = await chooseSlowPhoto();
  await tap('Back');
  await seeNoMore('Send report');
  await finishShrinking();
  await waitFor(async () =>
    expect((await phone.device.storage.keys()).join()).not.toContain(':camera:'),
  );

  await tap('Report');
  await seeLabel('Remove photo 1');
});

test('a report does not vanish when the signal goes just after it is sent', async () => {
  await openAppAs(await givenVolunteer());
  await writeIncident();
  phone.onReply = (path) => path === '/incidents' && phone.setSignal(false);

  await tap('Send report');
  await see('Offline. Your work is saved on this phone.');
  await see('Sent');
  restartApp();

  await openMenu('My reports');
  await see('Sent');
});

test('a report does not vanish when the app is closed just after it is sent', async () => {
  await openAppAs(await givenVolunteer());
  await writeIncident();
  const { adapter } = link;
  const untilEnded = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  link.adapter = (config) => (config.url === '/me/reports' ? untilEnded(config) : adapter(config));
  await tap('Send report');
  await see('Sent');

  restartApp();
  await see('in your ward');
  phone.setSignal(false);
  restartApp();
  await openMenu('My reports');
  await see('Sent');
});
