import { DAY, HOUR } from '@townbell/contract/time';
import { givenAdmin, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { ok, passTime, statusesOf, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const NEW_PASSWORD = 'a brand new password';

const reset = (member, code) =>
  world().visitor.post('/auth/reset', { contact: member.user.phone, code, password: NEW_PASSWORD });
const onAnotherPhone = (member, password = PASSWORD) =>
  world().signIn({ phone: member.user.phone, password });

async function givenRecoveryCode() {
  const member = await givenVolunteer();
  return { member, ...(await ok(member.post('/me/recovery-code', { password: PASSWORD }))) };
}

test('a recovery code sets a new password, however it is typed', async () => {
  const { member, code } = await givenRecoveryCode();

  await reset(member, code.toLowerCase().replaceAll('-', ' '));

  expect((await onAnotherPhone(member, NEW_PASSWORD)).id).toBe(member.id);
});

test('a reset ends every earlier sign-in', async () => {
  const { member, code } = await givenRecoveryCode();

  await reset(member, code);

  expect((await member.get('/me')).status).toBe(401);
});

test('a code works once, even when it is tried twice at the same moment', async () => {
  const { member, code } = await givenRecoveryCode();

  expect(statusesOf(await times(2, () => reset(member, code)))).toEqual([200, 400]);
});

test("one user's code does not open another's account", async () => {
  const { code } = await givenRecoveryCode();

  expect((await reset(await givenVolunteer(), code)).status).toBe(400);
});

test('guesses at a reset code are throttled', async () => {
  const { member, code } = await givenRecoveryCode();
  await times(10, () => reset(member, 'AAAA-AAAA-AAAA'));

  expect((await reset(member, code)).status).toBe(429);
});

test.each([
  [23, 200],
  [24, 400],
])("an admin's code used after %i hours is answered with %i", async (hours, status) => {
  const member = await givenVolunteer();
  const { code } = await ok((await givenAdmin()).post(`/users/${member.id}/reset-code`));

  passTime(hours * HOUR);

  expect((await reset(member, code)).status).toBe(status);
});

test('changing the password signs out other phones', async () => {
  const member = await givenVolunteer();
  const other = await onAnotherPhone(member);

  await member.put('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD });

  expect((await other.get('/me')).status).toBe(401);
});

test('signing out everywhere ends the sign-in on another phone', async () => {
  const member = await givenVolunteer();
  const other = await onAnotherPhone(member);

  await member.post('/auth/logout-everywhere');

  expect((await other.get('/me')).status).toBe(401);
});

test.each(['phone', 'email'])('a reset ends the lock-out on signing in by %s', async (field) => {
  const { member, code } = await givenRecoveryCode();
  const signIn = (password) =>
    world().visitor.post('/auth/login', { [field]: member.user[field], password });
  await times(11, () => signIn('wrong'));

  await reset(member, code);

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
