import { DAY, MINUTE } from '@townbell/contract/time';
import { listenAs } from '@townbell/tests/sockets';
import { givenAdmin, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { countRows, passTime, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const refresh = ({ refreshToken }) => world().visitor.post('/auth/refresh', { refreshToken });

test('an access token stops working after 15 minutes', async () => {
  const user = await givenVolunteer();

  passTime(15 * MINUTE);

  expect((await user.callOnce('GET', '/me')).status).toBe(401);
});

test('a refresh whose reply was lost can be repeated ten minutes later', async () => {
  const user = await givenVolunteer();
  const lost = await refresh(user.tokens);

  passTime(10 * MINUTE);

  expect((await refresh(user.tokens)).body.refreshToken).toBe(lost.body.refreshToken);
});

test('a refresh token ends once its successor is used', async () => {
  const user = await givenVolunteer();
  const successor = await refresh(user.tokens);

  await refresh(successor.body);

  expect((await refresh(user.tokens)).status).toBe(401);
});

test('signing out ends both tokens', async () => {
  const user = await givenVolunteer();

  await user.post('/auth/logout');

  expect((await user.get('/me')).status).toBe(401);
});

test('signing out closes the socket', async () => {
  const user = await givenVolunteer();
  const socket = await listenAs(user);

  await user.post('/auth/logout');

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
  const user = await givenVolunteer();

  await act(await world().signIn({ phone: user.user.phone, password: PASSWORD }));

  expect(await refresh(user.tokens)).toMatchObject({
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
