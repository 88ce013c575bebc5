import { aRegistration, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { countRows, ok, statusesOf, times, world } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

const clientId = 'sent-twice';
const NEW_PASSWORD = 'a brand new password';

const post = (path, body) => world().visitor.post(path, body);
const makeCode = (user, id) => user.post('/me/recovery-code', { clientId: id, password: PASSWORD });
const aReset = ({ user }, code) => ({ contact: user.phone, code, password: NEW_PASSWORD });
const changePassword = (user, details) =>
  user.put('/me/password', {
    clientId,
    password: PASSWORD,
    newPassword: NEW_PASSWORD,
    ...details,
  });

describe.each([
  ['/auth/register', async () => aRegistration()],
  ['/auth/login', async () => ({ phone: (await givenVolunteer()).user.phone, password: PASSWORD })],
  [
    '/auth/reset',
    async () => {
      const user = await givenVolunteer();
      return aReset(user, (await ok(makeCode(user))).code);
    },
  ],
])('a repeat of %s', (path, givenBody) => {
  async function givenSent() {
    const body = { ...(await givenBody()), clientId };
    return { body, first: await ok(post(path, body)) };
  }

  test('gets the same sign-in', async () => {
    const { body, first } = await givenSent();

    expect(await ok(post(path, body))).toMatchObject({
      refreshToken: first.refreshToken,
      user: first.user,
    });
  });

  test('succeeds when both copies arrive together', async () => {
    const body = { ...(await givenBody()), clientId };

    expect(statusesOf(await times(2, () => post(path, body)))).toEqual([200, 200]);
  });

  test('needs the right password', async () => {
    const { body } = await givenSent();

    expect((await post(path, { ...body, password: 'only a guess' })).status).toBe(401);
  });

  test('counts a wrong password towards the lock-out', async () => {
    const { body, first } = await givenSent();

    await times(10, () => post(path, { ...body, password: 'only a guess' }));

    expect(
      (await post('/auth/login', { phone: first.user.phone, password: body.password })).status,
    ).toBe(429);
  });

  test('is refused during a lock-out', async () => {
    const { body, first } = await givenSent();

    await times(10, () => post('/auth/login', { phone: first.user.phone, password: 'wrong' }));

    expect((await post(path, body)).status).toBe(429);
  });
});

test('a repeated change of password succeeds', async () => {
  const user = await givenVolunteer();
  await ok(changePassword(user));

  expect((await changePassword(user)).status).toBe(200);
});

test('a repeated change of password does not sign out a phone that has signed in since', async () => {
  const user = await givenVolunteer();
  await ok(changePassword(user));
  const other = await world().signIn({ phone: user.user.phone, password: NEW_PASSWORD });

  await ok(changePassword(user));

  expect((await other.get('/me')).status).toBe(200);
});

test('guesses under the clientId of a change of password are limited', async () => {
  const user = await givenVolunteer();
  await ok(changePassword(user));

  const replies = await times(11, () => changePassword(user, { newPassword: 'only a guess' }));

  expect(statusesOf(replies)).toEqual([...Array(10).fill(400), 429]);
});

test('a repeated request for a recovery code shows the same code', async () => {
  const user = await givenVolunteer();
  const first = await ok(makeCode(user, clientId));

  expect(await ok(makeCode(user, clientId))).toEqual(first);
});

test('a late repeat does not end a newer recovery code', async () => {
  const user = await givenVolunteer();
  await ok(makeCode(user, clientId));
  const { code } = await ok(makeCode(user, 'newer'));

  await ok(makeCode(user, clientId));

  expect((await post('/auth/reset', aReset(user, code))).status).toBe(200);
});

describe.each([
  ['POST', '/auth/logout'],
  ['POST', '/auth/logout-everywhere'],
  ['DELETE', '/me'],
])('a repeat of %s %s', (method, path) => {
  const send = (user) => user.call(method, path, { password: PASSWORD });

  test('succeeds, though its sign-in has ended', async () => {
    const user = await givenVolunteer();
    await ok(send(user));

    expect((await send(user)).body).toEqual({ done: true });
  });

  test('succeeds when both copies arrive together', async () => {
    const user = await givenVolunteer();

    expect(statusesOf(await times(2, () => send(user)))).toEqual([200, 200]);
  });
});

test('a repeat of signing out everywhere leaves a later sign-in alone', async () => {
  const user = await givenVolunteer();
  await ok(user.post('/auth/logout-everywhere'));
  await world().signIn({ phone: user.user.phone, password: PASSWORD });

  await ok(user.post('/auth/logout-everywhere'));

  expect(await countRows('sessions')).toBe(1);
});

test('a phone that was only signed out is not told that its account is deleted', async () => {
  const user = await givenVolunteer();
  await ok(user.post('/auth/logout'));

  expect((await user.delete('/me', { password: PASSWORD })).status).toBe(401);
});
