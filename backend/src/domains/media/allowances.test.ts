import { DAY, lagosDay } from '@townbell/contract/time';
import { aPhoto } from '@townbell/tests/files';
import { resetByAdmin } from '@townbell/tests/officers';
import { aResult, givenContest, givenIncident, sendResult } from '@townbell/tests/reports';
import { givenVolunteer } from '@townbell/tests/users';
import { countRows, ok, passTime, world } from '@townbell/tests/world';
import { expect, test, vi } from 'vitest';
import { UPLOADS_PER_USER } from '../../core/multipart.ts';
import { BYTES_A_DAY } from './allowances.ts';

async function givenUserWhoUsedUp(allowance) {
  const user = await givenVolunteer();
  await world().services.db.run('insert into upload_totals values ($1, $2, $3, $4)', [
    user.id,
    allowance,
    lagosDay(world().now()),
    BYTES_A_DAY,
  ]);
  return user;
}

const sendPhoto = async (user, incident) => user.upload('incident', incident.id, await aPhoto());

const sendIncidentPhoto = async (by, details = {}) =>
  sendPhoto(by, await givenIncident({ by, photoCount: 1, ...details }));

async function sendSheet(user) {
  const { id } = await ok(sendResult(user, await givenContest()));
  return user.upload('result', id, await aPhoto());
}

const totalsOf = async (user) => (await ok(user.get('/me/export'))).uploadTotals;

test("a file past the day's allowance is told to wait, and is not stored", async () => {
  const reply = await sendIncidentPhoto(await givenUserWhoUsedUp('otherFiles'));

  expect(reply.status).toBe(429);
  expect(reply.body.error.message).toMatch('200 MB of files a day');
  expect(await countRows('media')).toBe(0);
});

test('the allowance starts afresh the next day', async () => {
  const user = await givenUserWhoUsedUp('otherFiles');
  passTime(DAY);

  await ok(sendIncidentPhoto(user));

  expect(await totalsOf(user)).toMatchObject([{ bytes: (await aPhoto()).length }]);
});

test('other files cannot keep a result sheet out', async () => {
  expect((await sendSheet(await givenUserWhoUsedUp('otherFiles'))).status).toBe(200);
});

test('other files cannot keep an irregular sheet out', async () => {
  const irregular = { contestId: (await givenContest()).id, figures: aResult({ accredited: 812 }) };

  const reply = await sendIncidentPhoto(await givenUserWhoUsedUp('otherFiles'), irregular);

  expect(reply.status).toBe(200);
});

test('sheets have a limit too', async () => {
  expect((await sendSheet(await givenUserWhoUsedUp('sheets'))).status).toBe(429);
});

test('a file that we failed to save uses none of the allowance', async () => {
  const user = await givenVolunteer();
  vi.spyOn(world().services.files, 'save').mockRejectedValue(new Error('no space left on device'));

  await sendIncidentPhoto(user);

  expect(await totalsOf(user)).toMatchObject([{ bytes: 0 }]);
});

test("after an admin's reset, the allowances show nothing of what was sent before", async () => {
  const observer = await givenVolunteer();
  await ok(sendSheet(observer));

  expect(await totalsOf(await resetByAdmin(observer))).toEqual([]);
});

test("after an admin's reset, a file counts alike for the account's report and for another's", async () => {
  const [reporter, bystander] = [await givenVolunteer(), await givenVolunteer()];
  const incident = await givenIncident({ by: reporter, photoCount: 1 });
  const accounts = [await resetByAdmin(reporter), await resetByAdmin(bystander)];

  for (const account of accounts) await ok(sendPhoto(account, incident));

  expect(await totalsOf(accounts[0])).toEqual(await totalsOf(accounts[1]));
});

/** Sends one file more than a user may at once, and runs `act` while none of them can be saved. */
async function whileOneUserFloods(act) {
  const by = await givenVolunteer();
  const incident = await givenIncident({ by, photoCount: 1 });
  let replies;
  await world().services.db.transaction(async (tx) => {
    await tx.lock(`media:incident:${incident.id}`);
    const count = UPLOADS_PER_USER.atOnce + UPLOADS_PER_USER.waiting + 1;
    replies = Array.from({ length: count }, () => sendPhoto(by, incident));
    await act(await Promise.race(replies));
  });
  await Promise.all(replies);
}

test('a file past the number that one user may send at once is told to wait', () =>
  whileOneUserFloods((firstReply) => expect(firstReply.status).toBe(429)));

test("one user's files do not hold up another's", () =>
  whileOneUserFloods(async () =>
    expect((await sendIncidentPhoto(await givenVolunteer())).status).toBe(200),
  ));
