import { MAX_RESULTS_PER_SHEET } from '@townbell/contract/results';
import { aPhoto } from '@townbell/tests/files';
import { giveBack, RESET_PASSWORD, resetByAdmin } from '@townbell/tests/officers';
import {
  correct,
  givenCivicReport,
  givenContest,
  givenIncident,
  givenResult,
  resultAs,
  sendIncident,
  sendResult,
} from '@townbell/tests/reports';
import { listenAs } from '@townbell/tests/sockets';
import {
  givenAdmin,
  givenOfficer,
  givenVolunteer,
  IN_OTHER_LGA,
  PASSWORD,
  WARD,
} from '@townbell/tests/users';
import { ok, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

async function givenResetReporter() {
  const [by, contest] = [await givenVolunteer(), await givenContest()];
  const incident = await givenIncident({ by, photoCount: 2 });
  const civic = await givenCivicReport({ by, photoCount: 1 });
  const result = await givenResult(contest, { by });
  return { account: await resetByAdmin(by), contest, incident, civic, result };
}

const incidentAs = (reader, { id }) => ok(reader.get(`/incidents/${id}`));

test("after an admin's reset, no list or export holds an earlier report", async () => {
  const { account } = await givenResetReporter();

  expect((await ok(account.get('/me/reports'))).items).toEqual([]);
  expect((await ok(account.get('/me/sheets'))).items).toEqual([]);
  expect(await ok(account.get('/me/export'))).toMatchObject({ incidents: [], results: [] });
});

test('a result sent since the reset, from another LGA, puts no flag on a hidden one', async () => {
  const { account, contest, result } = await givenResetReporter();

  await givenResult(contest, { by: account, at: IN_OTHER_LGA });

  const [{ flags }] = (await resultAs(await givenOfficer(), result)).submissions;
  expect(flags.map(({ kind }) => kind)).not.toContain('severalLgas');
});

test('an earlier report and its photo are not found', async () => {
  const { account, incident, result } = await givenResetReporter();

  for (const path of [`/incidents/${incident.id}`, `/results/${result.id}`, result.sheetPhotoUrl])
    expect((await account.get(path)).status, path).toBe(404);
});

test('an account with no reports is marked like any other', async () => {
  const account = await resetByAdmin(await givenVolunteer());

  expect(account.user.reportsHidden).toBe(true);
});

test("a user's own recovery code hides nothing", async () => {
  const by = await givenVolunteer();
  const { code } = await ok(by.post('/me/recovery-code', { password: PASSWORD }));

  const { user } = await ok(
    world().visitor.post('/auth/reset', { contact: by.user.email, code, password: PASSWORD }),
  );

  expect(user.reportsHidden).toBe(false);
});

test("an admin's reset drops an officer's role", async () => {
  expect((await resetByAdmin(await givenOfficer())).user.role).toBe('volunteer');
});

test('the account hears of decisions on its new reports alone', async () => {
  const { account, incident } = await givenResetReporter();
  const later = await givenIncident({ by: account });
  const [officer, socket] = [await givenOfficer(), await listenAs(account)];

  for (const { id } of [incident, later])
    await ok(officer.post(`/incidents/${id}/review`, { status: 'verified' }));

  expect((await socket.hears('incident.status')).id).toBe(later.id);
});

test("an officer's correction of a hidden result is hidden too", async () => {
  const { account, result } = await givenResetReporter();

  await correct(await givenOfficer(), result, { registered: 760 });

  expect((await ok(account.get('/me/reports'))).items).toEqual([]);
});

test('hidden results do not count towards the limit for a sheet', async () => {
  const [by, contest] = [await givenVolunteer(), await givenContest()];
  await times(MAX_RESULTS_PER_SHEET, () => ok(sendResult(by, contest)));

  expect((await sendResult(await resetByAdmin(by), contest)).status).toBe(200);
});

test('a new result does not replace a hidden one', async () => {
  const { account, contest, result } = await givenResetReporter();

  await givenResult(contest, { by: account, registered: 760 });

  expect((await resultAs(await givenOfficer(), result)).status).toBe('pending');
});

test("a hidden result's photo cannot be used again", async () => {
  const { account, contest, result } = await givenResetReporter();

  const reply = await sendResult(account, contest, { sheetFromId: result.id });

  expect(reply.body.error.fields).toHaveProperty('sheetFromId');
});

test('made a coordinator, the account is not told that a hidden report is its own', async () => {
  const { account, civic } = await givenResetReporter();
  await world().setRole(account.id, 'coordinator', (await account.unit(WARD)).id);

  const reviewed = await ok(account.post(`/incidents/${civic.id}/review`, { status: 'inReview' }));

  expect(reviewed).toMatchObject({ isMine: false, dayOnly: true });
});

test('a report whose reply was lost before the reset still gets its id', async () => {
  const { account, incident } = await givenResetReporter();

  expect((await ok(sendIncident(account, { clientId: incident.clientId }))).id).toBe(incident.id);
});

test("a hidden incident's queued photo reaches officers once, however often it is sent", async () => {
  const { account, incident } = await givenResetReporter();

  await times(2, async () => ok(account.upload('incident', incident.id, await aPhoto(), 'same')));

  expect((await incidentAs(await givenOfficer(), incident)).photoUrls).toHaveLength(1);
});

test("a hidden result's queued sheet reaches officers", async () => {
  const by = await givenVolunteer();
  const result = await ok(sendResult(by, await givenContest()));

  await ok((await resetByAdmin(by)).upload('result', result.id, await aPhoto()));

  expect((await resultAs(await givenOfficer(), result)).sheetPhotoUrl).toMatch('/media/');
});

test('a photo gets the same answer whether it is kept or dropped', async () => {
  const { account, incident } = await givenResetReporter();
  const [another, photo] = [await givenIncident({ photoCount: 1 }), await aPhoto()];

  const kept = await ok(account.upload('incident', incident.id, photo));

  expect(await ok(account.upload('incident', another.id, photo))).toEqual(kept);
});

test("a photo for someone else's report is dropped", async () => {
  const account = await resetByAdmin(await givenVolunteer());
  const another = await givenIncident({ photoCount: 1 });

  await ok(account.upload('incident', another.id, await aPhoto()));

  expect((await incidentAs(await givenOfficer(), another)).photoUrls).toEqual([]);
});

test("using a photo's clientId again does not show that it was kept", async () => {
  const { account, incident } = await givenResetReporter();
  await ok(account.upload('incident', incident.id, await aPhoto(), 'same'));

  expect((await account.upload('assignment', '1', await aPhoto(), 'same')).status).toBe(404);
});

test.each([
  ['sending it a photo', async (account, { id }) => account.upload('incident', id, await aPhoto())],
  [
    'dropping its photo',
    (account, { id }) =>
      account.put('/media/expected', { parentKind: 'incident', parentId: id, count: 0 }),
  ],
  ['deleting the account', (account) => account.delete('/me', { password: RESET_PASSWORD })],
  [
    'sending it a photo before it is given back',
    async (account, { id }) => {
      await ok(account.upload('incident', id, await aPhoto()));
      return giveBack();
    },
  ],
])('%s does not change how a hidden civic report looks to an admin', async (_name, act) => {
  const { account, civic } = await givenResetReporter();
  const admin = await givenAdmin();
  const before = await incidentAs(admin, civic);

  await ok(act(account, civic));

  expect(await incidentAs(admin, civic)).toEqual(before);
});
