import { DAY, MINUTE } from '@townbell/contract/time';
import { givenAdmin, givenVolunteer, PASSWORD } from '@townbell/tests/members';
import { listenAs } from '@townbell/tests/sockets';
import { countRows, passTime, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const refresh = ({ refreshToken }) => world().visitor.post('/auth/refresh', { refreshToken });

test('an access token stops working after 15 minutes', async () => {
  const member = await givenVolunteer();

  passTime(15 * MINUTE);

  expect((await member.callOnce('GET', '/me')).status).toBe(401);
});

test('a refresh whose reply was lost can be repeated ten minutes later', async () => {
  const member = await givenVolunteer();
  const lost = await refresh(member.tokens);

  passTime(10 * MINUTE);

  expect((await refresh(member.tokens)).body.refreshToken).toBe(lost.body.refreshToken);
});

test('a refresh token ends once its successor is used', async () => {
  const member = await givenVolunteer();
  const successor = await refresh(member.tokens);

  await refresh(successor.body);

  expect((await refresh(member.tokens)).status).toBe(401);
});

test('signing out ends both tokens', async () => {
  const member = await givenVolunteer();

  await member.post('/auth/logout');

  expect((await member.get('/me')).status).toBe(401);
});

test('signing out closes the socket', async () => {
  const member = await givenVolunteer();
  const socket = await listenAs(member);

  await member.post('/auth/logout');

  expect(await socket.closed).toBe(1012);
});

test('the socket needs a real token', async () => {
  await expect(listenAs({ tokens: { accessToken: 'forged' } })).rejects.toThrow('401');
});

test('a sign-in unused for 180 days is removed', async () => {
  await givenVolunteer();
  passTime(180 * DAY);

  await world().runJob('endIdleSessions');

  expect(await countRows('sessions')).toBe(0);
});

test.each([
  ['signedOutByAnotherPhone', (other) => other.post('/auth/logout-everywhere')],
  [
    'passwordChanged',
    (other) => other.put('/me/password', { password: PASSWORD, newPassword: 'quite another one' }),
  ],
  [
    'suspended',
    async ({ id }) => (await givenAdmin()).put(`/users/${id}/suspension`, { suspended: true }),
  ],
  ['accountDeleted', (other) => other.delete('/me', { password: PASSWORD })],
])('a phone that is signed out learns the reason: %s', async (reason, act) => {
  const member = await givenVolunteer();

  await act(await world().signIn({ phone: member.user.phone, password: PASSWORD }));

  expect(await refresh(member.tokens)).toMatchObject({
    status: 401,
    body: { error: { code: reason } },
  });
});

test('the record of an ended sign-in is removed after 180 days', async () => {
  await (await givenVolunteer()).post('/auth/logout');
  passTime(180 * DAY);

  await world().runJob('endIdleSessions');

  expect(await countRows('ended_sessions')).toBe(0);
});
