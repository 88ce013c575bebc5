import { MOST_QUERIES_WAITING } from '@townbell/backend/core/overload';
import { expect, test } from 'vitest';
import { givenVolunteer } from '../support/users.ts';
import { times, world } from '../support/world.ts';

/** Runs `act` while every connection is taken and that many queries wait for one. */
async function whileStarved(waiting, act) {
  const { db } = world().services;
  const taken = await times(db.pool.options.max, () => db.pool.connect());
  const queries = times(waiting, () => db.run('select'));
  try {
    return await act();
  } finally {
    for (const connection of taken) connection.release();
    await queries;
  }
}

function expectBusyReply({ status, headers, body }) {
  expect(status).toBe(503);
  expect(Object.fromEntries(headers)).toMatchObject({ 'retry-after': '5', 'townbell-api': '1' });
  expect(body.error.code).toBe('unavailable');
}

test('a request is turned away while too many wait for the database', async () => {
  const user = await givenVolunteer();

  expectBusyReply(await whileStarved(MOST_QUERIES_WAITING, () => user.get('/home')));
});

test('a request that gets no connection in time is turned away', async () => {
  const user = await givenVolunteer();

  const reply = await whileStarved(0, () => {
    world().services.db.pool.options.connectionTimeoutMillis = 1;
    return user.get('/home');
  });

  expectBusyReply(reply);
});

test('the server serves again once the line has cleared', async () => {
  const user = await givenVolunteer();
  await whileStarved(MOST_QUERIES_WAITING, () => user.get('/home'));

  expect((await user.get('/home')).status).toBe(200);
});
