import { DAY, HOUR } from '@townbell/contract/time';
import { givenAdmin, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { ok, passTime, statusesOf, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const NEW_PASSWORD = 'a brand new password';

const reset = (user, code) =>
  world().visitor.post('/auth/reset', { contact: user.user.phone, code, password: NEW_PASSWORD });
const onAnotherPhone = (user, password = PASSWORD) =>
  world().signIn({ phone: user.user.phone, password });

async function givenRecoveryCode() {
  const user = await givenVolunteer();
  return { user, ...(await ok(user.post('/me/recovery-code', { password: PASSWORD }))) };
}

test('a recovery code sets a new password, however it is typed', async () => {
  const { user, code } = await givenRecoveryCode();

  await reset(user, code.toLowerCase().replaceAll('-', ' '));

  expect((await onAnotherPhone(user, NEW_PASSWORD)).id).toBe(user.id);
});

test('a reset ends every earlier sign-in', async () => {
  const { user, code } = await givenRecoveryCode();

  await reset(user, code);

  expect((await user.get('/me')).status).toBe(401);
});

test('a code works once, even when it is tried twice at the same moment', async () => {
  const { user, code } = await givenRecoveryCode();

  expect(statusesOf(await times(2, () => reset(user, code)))).toEqual([200, 400]);
});

test("one user's code does not open another's account", async () => {
  const { code } = await givenRecoveryCode();

  expect((await reset(await givenVolunteer(), code)).status).toBe(400);
});

test('guesses at a reset code are throttled', async () => {
  const { user, code } = await givenRecoveryCode();
  await times(10, () => reset(user, 'AAAA-AAAA-AAAA'));

  expect((await reset(user, code)).status).toBe(429);
});

test.each([
  [23, 200],
  [24, 400],
])("an admin's code used after %i hours is answered with %i", async (hours, status) => {
  const user = await givenVolunteer();
  const { code } = await ok((await givenAdmin()).post(`/users/${user.id}/reset-code`));

  passTime(hours * HOUR);

  expect((await reset(user, code)).status).toBe(status);
});

test('changing the password signs out other phones', async () => {
  const user = await givenVolunteer();
  const other = await onAnotherPhone(user);

  await user.put('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD });

  expect((await other.get('/me')).status).toBe(401);
});

test('signing out everywhere ends the sign-in on another phone', async () => {
  const user = await givenVolunteer();
  const other = await onAnotherPhone(user);

  await user.post('/auth/logout-everywhere');

  expect((await other.get('/me')).status).toBe(401);
});

test.each(['phone', 'email'])('a reset ends the lock-out on signing in by %s', async (field) => {
  const { user, code } = await givenRecoveryCode();
  const signIn = (password) =>
    world().visitor.post('/auth/login', { [field]: user.user[field], password });
  await times(11, () => signIn('wrong'));

  await reset(user, code);

  expect((await signIn(NEW_PASSWORD)).status).toBe(200);
});

test('changing the password leaves this phone signed in', async () => {
  const user = await givenVolunteer();

  await ok(user.put('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD }));

  expect((await user.get('/me')).status).toBe(200);
});

test('a refresh token that has gone unused for 180 days is refused', async () => {
  const { tokens } = await givenVolunteer();

  passTime(180 * DAY);

  expect((await world().visitor.post('/auth/refresh', tokens)).status).toBe(401);
});
