import { aRegistration, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { countRows, ok, statusesOf, times, world } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

const clientId = 'sent-twice';
const NEW_PASSWORD = 'a brand new password';

const post = (path, body) => world().visitor.post(path, body);
const makeCode = (member, id) =>
  member.post('/me/recovery-code', { clientId: id, password: PASSWORD });
const aReset = ({ user }, code) => ({ contact: user.phone, code, password: NEW_PASSWORD });
const changePassword = (member, details) =>
  member.put('/me/password', {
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
      const member = await givenVolunteer();
      return aReset(member, (await ok(makeCode(member))).code);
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
  const member = await givenVolunteer();
  await ok(changePassword(member));

  expect((await changePassword(member)).status).toBe(200);
});

test('a repeated change of password does not sign out a phone that has signed in since', async () => {
  const member = await givenVolunteer();
  await ok(changePassword(member));
  const other = await world().signIn({ phone: member.user.phone, password: NEW_PASSWORD });

  await ok(changePassword(member));

  expect((await other.get('/me')).status).toBe(200);
});

test('guesses under the clientId of a change of password are limited', async () => {
  const member = await givenVolunteer();
  await ok(changePassword(member));

  const replies = await times(11, () => changePassword(member, { newPassword: 'only a guess' }));

  expect(statusesOf(replies)).toEqual([...Array(10).fill(400), 429]);
});

test('a repeated request for a recovery code shows the same code', async () => {
  const member = await givenVolunteer();
  const first = await ok(makeCode(member, clientId));

  expect(await ok(makeCode(member, clientId))).toEqual(first);
});

test('a late repeat does not end a newer recovery code', async () => {
  const member = await givenVolunteer();
  await ok(makeCode(member, clientId));
  const { code } = await ok(makeCode(member, 'newer'));

  await ok(makeCode(member, clientId));

  expect((await post('/auth/reset', aReset(member, code))).status).toBe(200);
});

describe.each([
  ['POST', '/auth/logout'],
  ['POST', '/auth/logout-everywhere'],
  ['DELETE', '/me'],
])('a repeat of %s %s', (method, path) => {
  const send = (member) => member.call(method, path, { password: PASSWORD });

  test('succeeds, though its sign-in has ended', async () => {
    const member = await givenVolunteer();
    await ok(send(member));

    expect((await send(member)).body).toEqual({ done: true });
  });

  test('succeeds when both copies arrive together', async () => {
    const member = await givenVolunteer();

    expect(statusesOf(await times(2, () => send(member)))).toEqual([200, 200]);
  });
});

test('a repeat of signing out everywhere leaves a later sign-in alone', async () => {
  const member = await givenVolunteer();
  await ok(member.post('/auth/logout-everywhere'));
  await world().signIn({ phone: member.user.phone, password: PASSWORD });

  await ok(member.post('/auth/logout-everywhere'));

  expect(await countRows('sessions')).toBe(1);
});

test('a phone that was only signed out is not told that its account is deleted', async () => {
  const member = await givenVolunteer();
  await ok(member.post('/auth/logout'));

  expect((await member.delete('/me', { password: PASSWORD })).status).toBe(401);
});
