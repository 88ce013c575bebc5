import { aRegistration, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { updatePassword } from './password-queries.ts';
import { hashPassword } from './passwords.ts';

const ADVICE = 'That password is too easy to guess. Try three words together.';

test.each(['password', 'Password123', 'password ', '12345678', '00000000', '87654321'])(
  'nobody can join with the password "%s"',
  async (password) => {
    const reply = await world().visitor.post('/auth/register', aRegistration({ password }));

    expect(reply.body.error.fields).toEqual({ password: ADVICE });
  },
);

test('a password cannot be changed to a common one', async () => {
  const user = await givenVolunteer();

  const reply = await user.put('/me/password', { password: PASSWORD, newPassword: 'password' });

  expect(reply.body.error.fields).toEqual({ newPassword: ADVICE });
});

test('a password cannot be reset to a common one', async () => {
  const user = await givenVolunteer();
  const { code } = await ok(user.post('/me/recovery-code', { password: PASSWORD }));

  const reply = await world().visitor.post('/auth/reset', {
    contact: user.user.phone,
    code,
    password: 'password',
  });

  expect(reply.body.error.fields).toEqual({ password: ADVICE });
});

test('a common password that is already in use still signs in', async () => {
  const { id, user } = await givenVolunteer();
  const { db, hashCost } = world().services;
  await updatePassword(db, id, { passwordHash: await hashPassword('password', hashCost) });

  expect((await world().signIn({ phone: user.phone, password: 'password' })).id).toBe(id);
});
