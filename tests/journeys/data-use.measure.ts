import { HOUR } from '@townbell/contract/time';
import { givenArticle } from '../support/content';
import { givenEvent } from '../support/events';
import { aPhoto } from '../support/files';
import { atClock, givenObserver, givenPollingDay } from '../support/postings';
import { givenContest } from '../support/reports';
import { givenTask } from '../support/tasks';
import { givenCoordinator, givenOfficer, givenVolunteer } from '../support/users';
import { countRows, world } from '../support/world';
import { link, openAppAs, phone, restartApp, see, tap, waitFor } from './app';
import { answer, sendSheet } from './observing';

// What a day costs in mobile data: every byte of HTTP/1.1 and of the socket, both ways. TLS would
// add to that, and HTTP/2 would take away most of the headers.

const KILOBYTE = 1000;
const QUIET_MS = 700;

afterEach(() => jest.restoreAllMocks());

/** Opens the app on a server that only this phone uses, as it was left the day before. */
async function startMeteredDay(user) {
  const { app, url } = await world().addServer();
  const sockets = [];
  let lastRequestAt = performance.now();
  let connections = 0;
  app.server.on('connection', (socket) => sockets.push(socket));
  app.server.on('request', () => (lastRequestAt = performance.now()));
  app.server.on('upgrade', () => {
    connections += 1;
    lastRequestAt = performance.now();
  });
  world().url = url;
  link.repeatsWrites = false;

  const total = () => sockets.reduce((sum, each) => sum + each.bytesRead + each.bytesWritten, 0);
  const untilQuiet = () =>
    waitFor(() => expect(performance.now() - lastRequestAt).toBeGreaterThan(QUIET_MS));
  const realNow = Date.now;
  async function anHourLater(open) {
    const before = connections;
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + before * HOUR);
    await open();
    await waitFor(() => expect(connections).toBeGreaterThan(before));
    await untilQuiet();
  }

  await anHourLater(() => openAppAs(user));
  const yesterday = total();
  await anHourLater(restartApp);
  return {
    async comeBack() {
      await untilQuiet();
      phone.foreground.emit(false);
      await anHourLater(() => phone.foreground.emit(true));
    },
    async bytes() {
      await untilQuiet();
      return total() - yesterday;
    },
  };
}

test('an ordinary day of three visits, a task and an article costs under 50 KB', async () => {
  const [coordinator, officer] = [await givenCoordinator(), await givenOfficer()];
  for (const name of ['Allen', 'Opebi', 'Toyin', 'Awolowo', 'Adeniyi']) {
    await givenTask({ by: coordinator, title: `Clear ${name} Road` });
    await givenEvent({ by: coordinator, title: `${name} town hall` });
    await givenArticle({ by: officer, title: `News from ${name}` });
  }
  const day = await startMeteredDay(await givenVolunteer());

  await tap(/News from Adeniyi/);
  await day.comeBack();
  for (const name of ['Back', 'Tasks', 'Clear Allen Road', 'Accept']) await tap(name);
  await see('Accepted');
  await day.comeBack();

  const bytes = await day.bytes();
  console.log(`An ordinary day: ${bytes} bytes`);
  expect(bytes).toBeLessThan(50 * KILOBYTE);
});

test("an observer's day of three visits, three answers and three sheets costs under 100 KB, photos aside", async () => {
  world().setTime(atClock('10:15'));
  const { pollDate } = await givenPollingDay();
  for (const name of ['Senate', 'Governor']) await givenContest({ name, office: name, pollDate });
  const day = await startMeteredDay(await givenObserver());

  await answer('I have arrived');
  await day.comeBack();
  await answer('Voting opened', '10:00', 'Complete', 'Working');
  await day.comeBack();
  await answer('Votes counted', 'Counted, and the result posted');
  for (const contest of ['President', 'Senate', 'Governor']) await sendSheet(contest);
  await waitFor(async () => expect(await countRows('media')).toBe(3));

  const bytes = (await day.bytes()) - 3 * (await aPhoto()).length;
  console.log(`An observer's day: ${bytes} bytes`);
  expect(bytes).toBeLessThan(100 * KILOBYTE);
});
