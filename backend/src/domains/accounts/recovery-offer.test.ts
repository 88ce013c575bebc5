import { givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const isDue = async (user) => (await ok(user.get('/me'))).recoveryCodeDue;
const makeCode = (user) => ok(user.post('/me/recovery-code', { password: PASSWORD }));

test('a recovery code is due after joining', async () => {
  expect(await isDue(await givenVolunteer())).toBe(true);
});

test.each([
  ['made', makeCode],
  ['declined', (user) => ok(user.post('/me/recovery-code/decline'))],
])('a recovery code is no longer due once it is %s', async (_, answer) => {
  const user = await givenVolunteer();

  await answer(user);

  expect(await isDue(user)).toBe(false);
});

test('a recovery code is due again after a reset', async () => {
  const user = await givenVolunteer();
  const reset = {
    contact: user.user.phone,
    ...(await makeCode(user)),
    password: 'quite another one',
  };

  const signedIn = await ok(world().visitor.post('/auth/reset', reset));

  expect(signedIn.user.recoveryCodeDue).toBe(true);
});
