import { CONSENT_VERSION } from '@townbell/contract/privacy';
import { givenAdmin, givenVolunteer, givenVolunteers, PASSWORD } from '@townbell/tests/users';
import { ok, passTime, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

/** An edit that begins from the profile as it was on joining. */
const edit = (user, change) => user.put('/me', { ...user.user, password: PASSWORD, ...change });

test('a user signs in with the number that they changed to', async () => {
  const user = await givenVolunteer();

  await edit(user, { phone: '0812 345 6789' });

  expect((await world().signIn({ phone: '+2348123456789', password: PASSWORD })).id).toBe(user.id);
});

test("a user cannot change to another's email", async () => {
  const [user, other] = await givenVolunteers(2);

  expect((await edit(user, { email: other.user.email })).body.error.code).toBe('contactTaken');
});

test('an edit from a stale copy is refused', async () => {
  const user = await givenVolunteer();
  await ok(edit(user, { fullName: 'Amina Yusuf' }));

  expect((await edit(user, { email: 'new@example.org' })).body.error.code).toBe('staleVersion');
});

test('a stale copy cannot take back a number that an admin freed', async () => {
  const user = await givenVolunteer();
  await ok((await givenAdmin()).delete(`/users/${user.id}/phone`));

  expect((await edit(user, { fullName: 'Amina Yusuf' })).body.error.code).toBe('staleVersion');
});

test('a repeated edit is not taken for a stale one', async () => {
  const user = await givenVolunteer();
  const change = { clientId: 'edit', fullName: 'Amina Yusuf' };
  const first = await ok(edit(user, change));

  expect(await ok(edit(user, change))).toEqual(first);
});

test('an edit that names no version is taken', async () => {
  const user = await givenVolunteer();
  await ok(edit(user, { fullName: 'Amina Yusuf' }));

  expect((await edit(user, { version: undefined })).status).toBe(200);
});

test.each([
  ['another number is refused', { phone: '0812 345 6789' }, 429],
  ['a change of name is still taken', { fullName: 'Amina Yusuf' }, 200],
])('after ten tries at a new number in a day, %s', async (_, change, status) => {
  const [user, other] = await givenVolunteers(2);
  await times(10, () => edit(user, { phone: other.user.phone }));

  expect((await edit(user, change)).status).toBe(status);
});

test('a registration that names no notice is consent to the first', async () => {
  expect((await givenVolunteer({ consentVersion: undefined })).user.consentVersion).toBe(1);
});

test('agreeing to the new notice records which, and when', async () => {
  const user = await givenVolunteer({ consentVersion: 1 });
  passTime(1000);

  expect(await ok(user.put('/me/consent', { consentVersion: CONSENT_VERSION }))).toMatchObject({
    consentVersion: CONSENT_VERSION,
    consentAt: world().now().toISOString(),
  });
});

test('consent never goes back to an older notice', async () => {
  const user = await givenVolunteer({ consentVersion: CONSENT_VERSION });

  expect((await user.put('/me/consent', { consentVersion: 1 })).body.consentVersion).toBe(
    CONSENT_VERSION,
  );
});
