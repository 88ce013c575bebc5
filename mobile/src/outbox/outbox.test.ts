import { HOUR, MINUTE, SECOND } from '@townbell/contract/time';
import { OutboxRig } from '@townbell/tests/outbox-rig';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let rig, server;

beforeEach(async () => {
  vi.useFakeTimers();
  rig = new OutboxRig();
  server = rig.server;
  await rig.start();
});

afterEach(() => vi.useRealTimers());

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const wordsArrived = () => server.records.map(({ words }) => words);
const filesArrived = () => server.files.map(({ name }) => name);

async function reportWhen(fate, ...details) {
  server.fate = typeof fate === 'function' ? fate : () => fate;
  await rig.report(...details);
  await pass();
}

function restoreNetwork() {
  server.fate = () => undefined;
}

async function loseRepliesAndRestart() {
  const isFirstTry = ({ clientId }) =>
    server.requests.filter((other) => other.clientId === clientId).length === 1;
  await reportWhen((request) => isFirstTry(request) && 'replyLost', 'fire', 2);

  for (let restarts = 0; restarts < 4; restarts += 1) await rig.start().then(pass);
}

test('after lost replies and several restarts, the report has arrived once', async () => {
  await loseRepliesAndRestart();

  expect(wordsArrived()).toEqual(['fire']);
});

test('after lost replies and several restarts, each photo has arrived once', async () => {
  await loseRepliesAndRestart();

  expect(filesArrived()).toEqual(['fire.1', 'fire.2']);
});

test('after lost replies and several restarts, nothing is left on the phone', async () => {
  await loseRepliesAndRestart();

  expect(await rig.storage.keys()).toEqual([]);
  expect(rig.kept.size).toBe(0);
});

test('tries come after 5 s, 30 s, 2 min and then every 10 min', async () => {
  const times = [];
  await reportWhen(() => times.push(Date.now()) && 'lost', 'fire');

  await pass(25 * MINUTE);

  expect(times.slice(1).map((time, i) => (time - times[i]) / SECOND)).toEqual([
    5, 30, 120, 600, 600,
  ]);
});

test('after the server is down for 30 minutes, a report goes within 10 of its return, with no tap', async () => {
  await reportWhen(503, 'fire');
  await pass(30 * MINUTE);

  restoreNetwork();
  await pass(10 * MINUTE);

  expect(wordsArrived()).toEqual(['fire']);
});

test('a request says how long it waited', async () => {
  await reportWhen('lost', 'fire');
  await pass(5 * SECOND);

  restoreNetwork();
  await pass(30 * SECOND);

  expect(server.records[0].headers['queued-for']).toBe('35');
});

test.each([401, 408, 429, 500, 'carrierPage'])(
  'an answer of %s keeps the item waiting',
  async (fate) => {
    await reportWhen(fate, 'fire');

    expect(rig.items).toMatchObject([{ words: 'waiting', attempts: 1 }]);
  },
);

test('a refused report keeps its text, and says why', async () => {
  await reportWhen(400, 'fire', 1);

  await pass(HOUR);

  expect(rig.items).toMatchObject([{ payload: { words: 'fire' }, lastError: 'Refused with 400.' }]);
});

test('a refused report keeps its photo', async () => {
  await reportWhen(400, 'fire', 1);

  await pass(HOUR);

  expect(rig.kept.size).toBe(1);
});

test('a refused report is not tried again', async () => {
  await reportWhen(400, 'fire', 1);

  await pass(HOUR);

  expect(server.requests).toHaveLength(1);
});

test('a refused report can be resubmitted and sent', async () => {
  await reportWhen(400, 'fier');
  restoreNetwork();

  await rig.outbox.resubmit(rig.items[0].clientId, rig.write('fire'));
  await pass();

  expect(wordsArrived()).toEqual(['fire']);
  expect(rig.items).toEqual([]);
});

test('an item that the server may already have cannot be changed', async () => {
  await reportWhen('replyLost', '141 votes');

  await expect(rig.outbox.resubmit(rig.items[0].clientId, rig.write('41 votes'))).rejects.toThrow(
    'Only an item that was refused',
  );
});

test('discarding a refused report deletes its photos', async () => {
  await reportWhen(400, 'fire', 2);

  await rig.outbox.discard(rig.items[0].clientId);

  expect(rig.kept.size).toBe(0);
});

test("a second user on the phone does not see the first's report", async () => {
  await reportWhen('lost', 'fire');
  restoreNetwork();

  await rig.start('musa');
  await pass(HOUR);

  expect(rig.items).toEqual([]);
});

test("a second user on the phone does not send the first's report", async () => {
  await reportWhen('lost', 'fire');
  restoreNetwork();

  await rig.start('musa');
  await pass(HOUR);

  expect(wordsArrived()).toEqual([]);
});

test('a report goes when its own user returns to the phone', async () => {
  await reportWhen('lost', 'fire');
  restoreNetwork();
  await rig.start('musa');

  await rig.start('amina').then(pass);

  expect(server.records).toMatchObject([{ words: 'fire', user: 'amina' }]);
});

test('when the second photo fails, the item stays queued and the first is not sent again', async () => {
  await reportWhen(({ name }) => name === 'fire.2' && 'lost', 'fire', 2);

  await pass(HOUR);

  expect(rig.items).toHaveLength(1);
  expect(server.requests.filter(({ name }) => name === 'fire.1')).toHaveLength(1);
});

test("words do not wait behind an earlier report's photo", async () => {
  const forever = new Promise(() => undefined);
  await reportWhen(({ path }) => path === '/media' && forever, 'queue', 1);

  await rig.report('gunfire').then(pass);

  expect(wordsArrived()).toEqual(['queue', 'gunfire']);
});

test('a completion never overtakes its accept', async () => {
  await reportWhen(({ words }) => words === 'accept' && 500, 'accept', 0, 'task:1');

  await rig.report('complete', 0, 'task:1');
  await pass(HOUR);

  expect(wordsArrived()).toEqual([]);
});

test('an item on which the server keeps failing does not block an unrelated report', async () => {
  await reportWhen(({ words }) => words === 'accept' && 500, 'accept', 0, 'task:1');

  await rig.report('gunfire').then(pass);

  expect(wordsArrived()).toEqual(['gunfire']);
});

test('a photo that has gone from the phone is refused, not retried for ever', async () => {
  await reportWhen('lost', 'fire', 1);
  rig.kept.clear();

  restoreNetwork();
  await pass(MINUTE);

  expect(rig.items[0].files).toMatchObject([
    { state: 'refused', refusal: 'This file is no longer on your phone.' },
  ]);
});

test('a refused photo can be replaced', async () => {
  await reportWhen(({ name }) => name === 'fire.1' && 415, 'fire', 2);

  await rig.outbox
    .replaceFile(rig.items[0].clientId, rig.items[0].files[0], rig.photo('retaken'))
    .then(pass);

  expect(filesArrived()).toEqual(['fire.2', 'retaken']);
  expect(rig.items).toEqual([]);
});

test('dropping a refused photo tells the server to expect one fewer', async () => {
  await reportWhen(({ name }) => name === 'fire.1' && 415, 'fire', 2);

  await rig.outbox.replaceFile(rig.items[0].clientId, rig.items[0].files[0]).then(pass);

  expect(server.requests.at(-1)).toMatchObject({ path: '/media/expected', count: 1 });
  expect(rig.items).toEqual([]);
});

test('a report that the phone cannot store is not shown as waiting', async () => {
  rig.storage.set = () => Promise.reject(new Error('database or disk is full'));

  await expect(rig.report('fire')).rejects.toThrow('disk is full');

  expect(rig.items).toEqual([]);
});
