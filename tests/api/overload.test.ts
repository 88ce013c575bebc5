import { MOST_QUERIES_WAITING } from '@townbell/backend/core/overload';
import { expect, test } from 'vitest';
import { givenVolunteer } from '../support/members.ts';
import { times, world } from '../support/world.ts';

/** Runs `act` while every connection is taken and that many queries wait for one. */
async function whileStarved(waiting, act) {
  const { db } = world().parts;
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
  const member = await givenVolunteer();

  expectBusyReply(await whileStarved(MOST_QUERIES_WAITING, () => member.get('/home')));
});

test('a request that gets no connection in time is turned away', async () => {
  const member = await givenVolunteer();

  const reply = await whileStarved(0, () => {
    world().parts.db.pool.options.connectionTimeoutMillis = 1;
    return member.get('/home');
  });

  expectBusyReply(reply);
});

test('the server serves again once the line has cleared', async () => {
  const member = await givenVolunteer();
  await whileStarved(MOST_QUERIES_WAITING, () => member.get('/home'));

  expect((await member.get('/home')).status).toBe(200);
});
