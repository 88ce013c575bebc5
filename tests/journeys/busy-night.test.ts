import { givenContest, givenIncident, givenResult, reject } from '../support/reports';
import { givenOfficer, HOME } from '../support/users';
import { ok, world } from '../support/world';
import { openAppAs, openMenu, phone, screen, see, tap } from './app';

/** From now on each decision comes between two others, so it is neither a second's first nor its last. */
function makeTheNightBusy() {
  const { live } = world().services;
  const publish = live.publishNow.bind(live);
  live.publishNow = (to, event) => {
    if (event.status) publish(['officers'], { ...event, id: '1' });
    publish(to, event);
    if (event.status) publish(['officers'], { ...event, id: '2' });
  };
}

async function openFeedOnBusyNight() {
  makeTheNightBusy();
  await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Feed');
  await see(/Live/);
}

test("a row in the feed shows a colleague's decision among many", async () => {
  const result = await givenResult(await givenContest());
  await openFeedOnBusyNight();
  await see(`Governor result, ${HOME}`);

  await ok(reject(await givenOfficer(), result));

  await screen.findByRole('button', { name: 'Rejected' });
});

test('a row in the feed is still watched after the signal has come back', async () => {
  const result = await givenResult(await givenContest());
  await openFeedOnBusyNight();
  await see(`Governor result, ${HOME}`);
  phone.setSignal(false);
  const colleague = await givenOfficer();
  phone.setSignal(true);

  await ok(reject(colleague, result));

  await screen.findByRole('button', { name: 'Rejected' });
});

test("an open result shows a colleague's decision among many", async () => {
  const result = await givenResult(await givenContest());
  await openFeedOnBusyNight();
  await tap(`Governor result, ${HOME}`);
  await see('Verify');

  await ok(reject(await givenOfficer(), result));

  await see('Rejected by Ngozi Umeh');
});

test("an open incident shows a colleague's decision among many", async () => {
  const { id, description } = await givenIncident();
  await openFeedOnBusyNight();
  await tap(/Vote buying/);
  await see(description);
  await see('Verify');

  await ok((await givenOfficer()).post(`/incidents/${id}/review`, { status: 'verified' }));

  await see('Verified by Ngozi Umeh');
});
