import { RELEASED, releasedUser } from '../support/released.ts';
import { countRows, ok, world } from '../support/world.ts';
import { openApp, openMenu, phone, screen, see, seeLabel, tap, waitFor } from './app.tsx';

// What version 0.1.0 stored on five phones, opened by the current app against the upgraded server.

beforeEach(async () => {
  await world().stop();
  globalThis.world = await globalThis.outside.startReleasedWorld();
  // The phone's clock goes back to the fixture's day too, or its work would seem to have waited too long.
  const realNow = Date.now;
  const setBack = realNow() - world().now().getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() - setBack);
});

afterEach(() => Date.now.mockRestore());

async function openPhoneOf(name, { hasSignal = true } = {}) {
  const { storage, files } = require(`../fixtures/0.1.0/phones/${name}.json`);
  for (const [key, value] of Object.entries(storage))
    await phone.device.storage.set(key, JSON.stringify(value));
  for (const [file, base64] of Object.entries(files))
    phone.kept.set(file, `data:application/octet-stream;base64,${base64}`);
  phone.hasSignal = hasSignal;
  openApp();
  await see('in your ward');
}

const COUNTED = ['results', 'incidents', 'media', 'decisions', 'tasks', 'events', 'groups', 'news'];

/** Opens that phone until only its refused items are left. Gives how many rows each table gained. */
async function sendQueuedWorkOf(name, { refused = 0 } = {}) {
  const before = await Promise.all(COUNTED.map((table) => countRows(table)));
  await openPhoneOf(name);
  const queued = async () =>
    (await phone.device.storage.keys()).filter((key) => key.startsWith('outbox:'));
  await waitFor(async () => expect(await queued()).toHaveLength(refused), { timeout: 60_000 });
  const after = await Promise.all(COUNTED.map((table) => countRows(table)));
  const gains = COUNTED.map((table, i) => [table, after[i] - before[i]]);
  return Object.fromEntries(gains.filter(([, gain]) => gain !== 0));
}

const read = async (name, path) => ok((await releasedUser(name)).get(path));

test("an observer's queued result and irregular sheet each arrive once, with their photos", async () => {
  expect(await sendQueuedWorkOf('observer', { refused: 1 })).toEqual({
    results: 1,
    incidents: 1,
    media: 2,
  });
});

test("a volunteer's queued report, application and files each arrive once", async () => {
  expect(await sendQueuedWorkOf('volunteer')).toEqual({
    incidents: 1,
    groups: 1,
    media: 4,
  });
});

test("a volunteer's queued check-in and finished module earn their points once", async () => {
  await sendQueuedWorkOf('volunteer');

  expect((await read('volunteer', '/me')).points).toBe(57 + 10 + 25);
});

test("a coordinator's queued task, event and decision each arrive once", async () => {
  expect(await sendQueuedWorkOf('coordinator')).toEqual({ tasks: 1, events: 1, decisions: 1 });
});

test("a coordinator's queued approval and check-in award their points once", async () => {
  await sendQueuedWorkOf('coordinator');

  expect((await read('neighbour', '/me')).points).toBe(2 + 50 + 10);
});

test("an officer's queued reviews and article each arrive once", async () => {
  expect(await sendQueuedWorkOf('officer')).toEqual({ decisions: 2, news: 1, media: 1 });
});

test("an officer's queued review verifies its result", async () => {
  await sendQueuedWorkOf('officer');

  expect((await read('officer', `/results/${RELEASED.resultWithQueuedReview}`)).status).toBe(
    'verified',
  );
});

test("the reporters' names that an officer's phone had saved are dropped", async () => {
  await openPhoneOf('officer', { hasSignal: false });

  const { storage } = phone.device;
  for (const key of await storage.keys())
    expect(await storage.get(key)).not.toContain('"reporter"');
});

test("an admin's queued decision approves its group", async () => {
  await sendQueuedWorkOf('admin');

  expect((await read('admin', '/groups')).items.map(({ name }) => name)).toContain('Ferry Riders');
});

test('a result draft opens with its figures and photo', async () => {
  await openPhoneOf('observer', { hasSignal: false });

  await tap('Result');
  await tap(/^24\/11\/01\/003/);

  await seeLabel('Open the sheet');
  await seeLabel('OAK: 170');
});

test('a refused result says why, and opens to be resubmitted', async () => {
  await openPhoneOf('observer', { hasSignal: false });
  await openMenu('Outbox');

  await tap('Edit and send again');

  await see('Not accepted: That polling unit does not vote in Harbour Council.');
});

test('an incident draft opens with its words and photo', async () => {
  await openPhoneOf('volunteer', { hasSignal: false });

  await tap('Report');

  expect(await seeLabel('Description')).toHaveDisplayValue('A man at the gate is asking');
  await seeLabel('photo 1');
});

test("a task's edit draft can be saved, once it has been shown beside the task as it now is", async () => {
  await openPhoneOf('coordinator');
  await tap('Tasks');
  await see('Available');

  for (const name of ['Clear the drains', 'Edit task', 'Save changes']) await tap(name);
  await see('Changed while you were editing');
  await tap('Save changes');

  await see('75 points');
});

test("a contest's edit draft opens", async () => {
  await openPhoneOf('admin');
  await openMenu('Contests');

  await tap('Harbour Council');

  await screen.findByDisplayValue('Market Side Council');
});

test('cached replies show with no signal', async () => {
  await openPhoneOf('observer', { hasSignal: false });

  await openMenu('My reports');

  await see('Reviewer: The photo is of another sheet.');
});
