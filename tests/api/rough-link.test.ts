import { RoughLink } from '@townbell/dev/network/rough-link';
import axios from 'axios';
import { expect, test, vi } from 'vitest';
import { aPhoto } from '../support/files.ts';
import { givenIncident } from '../support/reports.ts';
import { givenVolunteer } from '../support/users.ts';
import { world } from '../support/world.ts';

function givenLink(roughness = {}) {
  const delivered = [];
  const deliver = async ({ url }) => ({ data: delivered.push(url) });
  const link = new RoughLink(deliver, { seed: 7, delayMs: [0, 0], ...roughness });
  return { link, delivered, send: (method, url) => link.adapter({ method, url }) };
}

const PATHS = ['/a', '/b', '/c', '/d', '/e', '/f'];

async function orderOfArrival(seed) {
  vi.useFakeTimers();
  const { delivered, send } = givenLink({ seed, delayMs: [300, 2000] });
  for (const path of PATHS) void send('get', path);
  await vi.advanceTimersByTimeAsync(2000);
  vi.useRealTimers();
  return delivered;
}

test('a write is answered with the reply to its second delivery', async () => {
  expect(await givenLink().send('post', '/tasks')).toEqual({ data: 2 });
});

test('a read is delivered once', async () => {
  expect(await givenLink().send('get', '/tasks')).toEqual({ data: 1 });
});

test('requests overtake one another', async () => {
  const order = await orderOfArrival(7);

  expect(order).not.toEqual(PATHS);
  expect(order.toSorted()).toEqual(PATHS);
});

test('one seed gives one order', async () => {
  expect(await orderOfArrival(7)).toEqual(await orderOfArrival(7));
});

test('a dropped request fails without reaching the server', async () => {
  const { link, delivered, send } = givenLink();
  void link.dropRequest('POST /tasks');

  await expect(send('post', '/tasks')).rejects.toThrow('Network Error');

  expect(delivered).toEqual([]);
});

test('a lost reply fails after the server has had the request', async () => {
  const { link, delivered, send } = givenLink();
  void link.loseReply(/^POST \/tasks/);

  await expect(send('post', '/tasks')).rejects.toThrow('Network Error');

  expect(delivered).toContain('/tasks');
});

test('an upload reaches the server whole both times', async () => {
  const reporter = await givenVolunteer();
  const incident = await givenIncident({ by: reporter, photoCount: 1 });
  const deliver = vi.fn(axios.getAdapter('http'));
  const form = new FormData();
  form.append('clientId', 'photo-1');
  form.append('parentKind', 'incident');
  form.append('parentId', incident.id);
  form.append('file', new Blob([await aPhoto()]), 'photo.jpg');

  await axios.post(`${world().url}/media`, form, {
    adapter: new RoughLink(deliver, { seed: 7, delayMs: [0, 0] }).adapter,
    headers: { Authorization: `Bearer ${reporter.tokens.accessToken}` },
  });

  expect(deliver).toHaveResolvedTimes(2);
});
