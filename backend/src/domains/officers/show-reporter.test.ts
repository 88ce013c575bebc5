import { readFile } from 'node:fs/promises';
import { REPORTERS_PER_HOUR } from '@townbell/contract/officers';
import { HOUR, MINUTE } from '@townbell/contract/time';
import { logSeenBy, showReporter } from '@townbell/tests/officers';
import { givenContest, givenIncident, givenResult } from '@townbell/tests/reports';
import { givenAdmin, givenOfficer, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { fromNow, ok, passTime, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

async function givenSpentAllowance() {
  const [officer, incident] = [await givenOfficer(), await givenIncident({ severity: 'low' })];
  await times(REPORTERS_PER_HOUR, (i) => ok(showReporter(officer, incident, `ask-${i}`)));
  return { officer, incident };
}

test('an officer who asks is given the name and phone, and nothing more', async () => {
  const by = await givenVolunteer();

  const reporter = await ok(showReporter(await givenOfficer(), await givenIncident({ by })));

  expect(reporter).toEqual({ fullName: 'Amina Bello', phone: by.user.phone });
});

test('a report itself names no reporter, even to an officer', async () => {
  const [incident, result] = [await givenIncident(), await givenResult(await givenContest())];
  const officer = await givenOfficer();

  for (const path of [`/incidents/${incident.id}`, `/results/${result.id}`, '/reports'])
    expect(JSON.stringify(await ok(officer.get(path))), path).not.toMatch(/reporter|Amina|\+234/);
});

test('other officers see who asked about which report, and not the answer', async () => {
  const result = await givenResult(await givenContest());
  await ok(showReporter(await givenOfficer({ fullName: 'Femi Ojo' }), result));

  expect(await logSeenBy(await givenOfficer())).toEqual([
    {
      id: expect.any(String),
      action: 'showReporter',
      officerName: 'Femi Ojo',
      memberName: null,
      subject: { kind: 'result', id: result.id },
      createdAt: expect.any(String),
    },
  ]);
});

test("asking leaves nothing in the admins' audit log", async () => {
  await ok(showReporter(await givenOfficer(), await givenIncident()));

  expect((await ok((await givenAdmin()).get('/audit'))).items).toEqual([]);
});

test('of requests made at once, those past the allowance are refused', async () => {
  const [officer, incident] = [await givenOfficer(), await givenIncident()];

  const replies = await times(REPORTERS_PER_HOUR + 3, () => showReporter(officer, incident));

  expect(replies.filter(({ status }) => status === 429)).toHaveLength(3);
});

test('serious incidents have an allowance of their own', async () => {
  const { officer } = await givenSpentAllowance();

  expect((await showReporter(officer, await givenIncident({ severity: 'high' }))).status).toBe(200);
});

test('a retry is not counted again', async () => {
  const { officer, incident } = await givenSpentAllowance();

  expect((await showReporter(officer, incident, 'ask-0')).status).toBe(200);
});

test('the allowance is back after an hour', async () => {
  const { officer, incident } = await givenSpentAllowance();
  passTime(HOUR);

  const later = await world().signIn({ email: officer.user.email, password: PASSWORD });

  expect((await showReporter(later, incident)).status).toBe(200);
});

test('an officer is told when the reporter has deleted their account', async () => {
  const by = await givenVolunteer();
  const incident = await givenIncident({ by });
  await ok(by.delete('/me', { password: PASSWORD }));

  expect((await showReporter(await givenOfficer(), incident)).body.error.code).toBe(
    'reporterDeleted',
  );
});

test('officers see the newest officer first, with when they were appointed', async () => {
  const [officer, admin, friend] = [
    await givenOfficer(),
    await givenAdmin(),
    await givenVolunteer(),
  ];
  passTime(MINUTE);

  await ok(admin.put(`/users/${friend.id}/role`, { role: 'officer' }));

  expect((await ok(officer.get('/officers'))).items).toMatchObject([
    { fullName: 'Amina Bello', appointedAt: fromNow(0) },
    { fullName: 'Ngozi Umeh' },
  ]);
});

test('the upgrade dates an appointment from the audit log, passing over an earlier term', async () => {
  const [admin, user] = [await givenAdmin(), await givenVolunteer()];
  for (const role of ['officer', 'volunteer', 'officer', 'officer']) {
    passTime(MINUTE);
    await ok(admin.put(`/users/${user.id}/role`, { role }));
  }
  const file = new URL('../../../migrations/022_reporter_protection.sql', import.meta.url);
  const migration = await readFile(file, 'utf8');
  await world().services.db.run('update users set role_since = null');

  await world().services.db.run(migration.slice(migration.indexOf('update users')));

  expect((await ok(user.get('/officers'))).items[0].appointedAt).toBe(fromNow(-MINUTE));
});
