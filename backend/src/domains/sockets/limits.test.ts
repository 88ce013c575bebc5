import { givenIncident } from '@townbell/tests/reports';
import { listenAs } from '@townbell/tests/sockets';
import { givenOfficer, givenVolunteer } from '@townbell/tests/users';
import { world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { MOST_SOCKETS_PER_USER } from '../../core/live.ts';
import { MOST_MESSAGES_A_MINUTE } from './message-limit.ts';

const CUT_OFF = 1006;

test("a socket past a user's limit takes the place of their oldest", async () => {
  const officer = await givenOfficer();
  const sockets = [];

  while (sockets.length <= MOST_SOCKETS_PER_USER) sockets.push(await listenAs(officer));

  const [oldest, ...others] = sockets;
  expect(await oldest.closed).toBe(CUT_OFF);
  const { id } = await givenIncident();
  for (const socket of others) expect((await socket.hears('incident.created')).id).toBe(id);
});

test('a socket that sends more than any phone would is dropped', async () => {
  const socket = await listenAs(await givenVolunteer());

  for (let sent = 0; sent <= MOST_MESSAGES_A_MINUTE; sent += 1) socket.send({ type: 'ping' });

  expect(await socket.closed).toBe(CUT_OFF);
});

test('of a burst from another process, an officer hears the first, the watched and the last', async () => {
  const socket = await listenAs(await givenOfficer(), (await world().addServer()).url);
  socket.send({ type: 'reports.watch', ids: ['3'] });
  socket.send({ type: 'ping' });
  await socket.hears('pong');

  for (const id of ['1', '2', '3', '4', '5'])
    world().services.live.publishNow(['officers'], { type: 'report.photo', id });

  await socket.hears('report.photo', ({ id }) => id === '5');
  expect(socket.all('report.photo').map(({ id }) => id)).toEqual(['1', '3', '5']);
});
