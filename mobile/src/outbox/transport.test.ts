import { HOUR, MINUTE } from '@townbell/contract/time';
import { OutboxRig } from '@townbell/tests/outbox-rig';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const NINE = '2030-01-16T09:00:00.000Z';

let rig;

beforeEach(async () => {
  vi.useFakeTimers();
  rig = new OutboxRig();
  rig.server.fate = () => 'lost';
  await rig.start();
});

afterEach(() => vi.useRealTimers());

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

async function headersOnceSent() {
  await pass();
  rig.server.fate = () => undefined;
  rig.outbox.sendNow();
  await pass();
  return rig.server.records[0].headers;
}

test('a request names the last contact before it was made, and not a later one', async () => {
  rig.clock.noteContact(Date.parse(NINE));
  await pass(MINUTE);
  await rig.report('fire');

  rig.clock.noteContact(Date.parse(NINE) + MINUTE);

  expect(await headersOnceSent()).toMatchObject({ 'last-contact': NINE, 'since-contact': '60' });
});

test('the last contact outlasts a restart that resets the clock', async () => {
  rig.clock.noteContact(Date.parse(NINE));
  await pass();
  vi.setSystemTime('2010-01-01');
  await rig.start();

  await rig.report('fire');

  expect(await headersOnceSent()).toMatchObject({ 'last-contact': NINE });
});

test('an item that was queued with no last contact is sent without one', async () => {
  await rig.report('fire');

  expect(await headersOnceSent()).not.toHaveProperty('last-contact');
});

test("the phone counts on from the server's time, whatever its own date", async () => {
  rig.clock.noteContact(Date.parse(NINE));

  await pass(HOUR);

  expect(rig.clock.now()).toBe(Date.parse(NINE) + HOUR);
});
