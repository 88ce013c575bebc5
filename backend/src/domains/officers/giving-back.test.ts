import {
  adminResetsSeenBy,
  giveBack,
  logSeenBy,
  RESET_PASSWORD,
  resetByAdmin,
} from '@townbell/tests/officers';
import { givenContest, givenIncident, givenResult } from '@townbell/tests/reports';
import { givenOfficer, givenVolunteer } from '@townbell/tests/users';
import { ok, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

test('giving back returns every earlier report', async () => {
  const by = await givenVolunteer();
  const incident = await givenIncident({ by });
  const result = await givenResult(await givenContest(), { by });
  const account = await resetByAdmin(by);

  await ok(giveBack());

  expect((await ok(account.get('/me/reports'))).items).toMatchObject([
    { id: result.id },
    { id: incident.id },
  ]);
});

test('officers get the phone from before the first reset, whatever it has been changed to', async () => {
  const user = await givenVolunteer();
  const { fullName, email, phone } = user.user;
  const account = await resetByAdmin(user);
  await ok(
    account.put('/me', { fullName, email, phone: '+2348099999999', password: RESET_PASSWORD }),
  );

  await resetByAdmin(user);

  expect(await adminResetsSeenBy(await givenOfficer())).toMatchObject([{ fullName, phone }]);
});

test('an account that was reset again since the officer looked is not given back', async () => {
  const [user, officer] = [await givenVolunteer(), await givenOfficer()];
  await resetByAdmin(user);
  const [{ id }] = await adminResetsSeenBy(officer);
  await resetByAdmin(user);

  expect((await officer.post(`/admin-resets/${id}/give-back`)).body.error.code).toBe('notWaiting');
});

test('made an officer, the account cannot give back its own reports', async () => {
  const account = await resetByAdmin(await givenVolunteer());
  await world().setRole(account.id, 'officer');

  expect((await giveBack(account)).status).toBe(403);
});

test('a giving back that is sent twice is logged once', async () => {
  await resetByAdmin(await givenVolunteer());
  const officer = await givenOfficer();
  const [{ id }] = await adminResetsSeenBy(officer);

  await times(2, () => ok(officer.post(`/admin-resets/${id}/give-back`, { clientId: 'same' })));

  expect(await logSeenBy(officer)).toMatchObject([
    { action: 'giveBack', officerName: 'Ngozi Umeh', memberName: 'Amina Bello' },
  ]);
});

test('the log keeps no link to a user who deletes their account', async () => {
  const account = await resetByAdmin(await givenVolunteer());
  await ok(giveBack());

  await ok(account.delete('/me', { password: RESET_PASSWORD }));

  expect(await world().services.db.rows('select user_id, subject_id from officer_log')).toEqual([
    { user_id: null, subject_id: null },
  ]);
});
