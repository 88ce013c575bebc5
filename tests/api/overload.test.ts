import { once } from 'node:events';
import { MOST_QUERIES_WAITING } from '@townbell/backend/core/overload';
import { FLOOD_OF_CONNECTIONS } from '@townbell/backend/core/reconnections';
import { expect, test, vi } from 'vitest';
import { aPhoto } from '../support/files.ts';
import { anIncident, aResult, givenContest, givenIncident } from '../support/reports.ts';
import { givenVolunteer, HOME } from '../support/users.ts';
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

  expectBusyReply(await whileStarved(MOST_QUERIES_WAITING.ordinary, () => user.get('/home')));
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
  await whileStarved(MOST_QUERIES_WAITING.ordinary, () => user.get('/home'));

  expect((await user.get('/home')).status).toBe(200);
});

/** The reply to a request that arrives while that many queries wait, which are then let through. */
async function replyBehind(waiting, send) {
  const { pool } = world().services.db;
  let reply;
  await whileStarved(waiting, async () => {
    const arrival = once(world().app.server, 'request');
    reply = send();
    await arrival;
    await vi.waitUntil(() => pool.waitingCount > waiting, 20_000);
  });
  return reply;
}

test('an incident gets in while ordinary requests are turned away', async () => {
  const user = await givenVolunteer();
  const incident = anIncident({ unitId: (await user.unit(HOME)).id });

  const reply = await replyBehind(MOST_QUERIES_WAITING.ordinary, () =>
    user.post('/incidents', incident),
  );

  expect(reply.status).toBe(200);
});

test('a result gets in while ordinary requests are turned away', async () => {
  const [user, contest] = [await givenVolunteer(), await givenContest()];
  const result = aResult({ contestId: contest.id, puId: (await user.unit(HOME)).id });

  const reply = await replyBehind(MOST_QUERIES_WAITING.ordinary, () =>
    user.post('/results', result),
  );

  expect(reply.status).toBe(200);
});

test("a report's photo gets in while ordinary requests are turned away", async () => {
  const [by, photo] = [await givenVolunteer(), await aPhoto()];
  const { id } = await givenIncident({ by, photoCount: 1 });

  const reply = await replyBehind(MOST_QUERIES_WAITING.ordinary, () =>
    by.upload('incident', id, photo),
  );

  expect(reply.status).toBe(200);
});

test('a token is renewed while ordinary requests are turned away', async () => {
  const { tokens } = await givenVolunteer();

  const reply = await replyBehind(MOST_QUERIES_WAITING.ordinary, () =>
    world().visitor.post('/auth/refresh', tokens),
  );

  expect(reply.status).toBe(200);
});

test('a reconnecting phone is turned away first', async () => {
  const user = await givenVolunteer();

  expectBusyReply(
    await whileStarved(MOST_QUERIES_WAITING.reconnection, () => user.post('/me/visit')),
  );
});

test('a phone that comes in a flood of connections is let in', async () => {
  const user = await givenVolunteer();
  await times(2 * FLOOD_OF_CONNECTIONS, () => user.get('/operator', { connection: 'close' }));

  expect((await user.post('/me/visit')).status).toBe(200);
});
