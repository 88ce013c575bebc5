import { randomUUID } from 'node:crypto';
import { STALE_VERSION } from '@townbell/contract/writes';
import { expect, test } from 'vitest';
import { ok } from '../support/world.ts';
import { everythingStored, givenWrite, WRITES } from './writes.ts';

/** Each of these sends only the value just chosen, so it cannot put an older one back unseen. */
const SET_ONE_VALUE = [
  'PUT /contests/{contest.id}/status',
  'PUT /events/{event.id}/rsvp',
  'PUT /me/consent',
  'PUT /me/contact',
  'PUT /me/home-unit',
  'PUT /me/password',
  'PUT /me/posting',
  'PUT /media/expected',
  'PUT /modules/order',
  'PUT /modules/{module.id}/retirement',
  'PUT /polling-days/{contest.pollDate}/status',
  'PUT /users/{owner.id}/home-unit',
  'PUT /users/{owner.id}/role',
  'PUT /users/{owner.id}/suspension',
];

const EDITS = WRITES.filter(
  (route) => /^(PUT|PATCH)/.test(route) && !SET_ONE_VALUE.includes(route),
);

test.each(EDITS)('%s refuses a second edit from the same copy', async (route) => {
  const { send } = await givenWrite(route);
  await ok(send({ version: 1 }));
  const afterFirst = await everythingStored();

  const second = await send({ version: 1, clientId: randomUUID() });

  expect(second.body.error?.code).toBe(STALE_VERSION);
  expect(await everythingStored()).toEqual(afterFirst);
});
