import { DAY, HOUR } from '@townbell/contract/time';
import { inboxOf, latestNoticeOf, markRead, toldTo } from '@townbell/tests/notices';
import { giveBack, resetByAdmin } from '@townbell/tests/officers';
import { givenIncident } from '@townbell/tests/reports';
import { givenOfficer, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { countRows, ok, passTime, world } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';
import { pruneNotices } from './jobs.ts';

const review = async ({ id }) =>
  ok((await givenOfficer()).post(`/incidents/${id}/review`, { status: 'verified' }));

/** A user with one unread notice, which is about their report. */
async function givenToldReporter() {
  const by = await givenVolunteer();
  await review(await givenIncident({ by }));
  return by;
}

/** One request with the token that the user has, which is not renewed. */
const askOnce = (user, path) =>
  world().fetch(world().url + path, {
    headers: { authorization: `Bearer ${user.tokens.accessToken}` },
  });

test('marking all read leaves a notice that came later', async () => {
  const user = await givenToldReporter();
  const seen = await latestNoticeOf(user);
  await review(await givenIncident({ by: user }));

  await markRead(user, { upToId: seen.id });

  expect((await inboxOf(user)).unread).toBe(1);
});

test('nobody marks another’s notice read', async () => {
  const user = await givenToldReporter();

  await markRead(await givenVolunteer(), { ids: [(await latestNoticeOf(user)).id] });

  expect((await inboxOf(user)).unread).toBe(1);
});

test('notices are in the data export', async () => {
  const user = await givenToldReporter();

  expect((await ok(user.get('/me/export'))).notices).toMatchObject([{ kind: 'incident.reviewed' }]);
});

test('notices go with the account', async () => {
  const user = await givenToldReporter();

  await ok(user.delete('/me', { password: PASSWORD }));

  expect(await countRows('notices')).toBe(0);
});

test.each([
  [89, 1],
  [91, 0],
])('pruning after %i days leaves %i', async (days, left) => {
  await givenToldReporter();
  passTime(days * DAY);

  await pruneNotices(world().services);

  expect(await countRows('notices')).toBe(left);
});

describe('after an admin’s reset', () => {
  test('a notice about a report is neither listed nor counted', async () => {
    const holder = await resetByAdmin(await givenToldReporter());

    expect(await inboxOf(holder)).toEqual({ items: [], nextCursor: null, unread: 0 });
  });

  test('the check does not give it away', async () => {
    const holder = await resetByAdmin(await givenToldReporter());

    expect(await ok(holder.get('/me/notices/latest'))).toEqual({ id: null });
  });

  test('the export does not give it away', async () => {
    const holder = await resetByAdmin(await givenToldReporter());

    expect((await ok(holder.get('/me/export'))).notices).toEqual([]);
  });

  test('a later review of a hidden report tells nothing', async () => {
    const by = await givenVolunteer();
    const incident = await givenIncident({ by });
    const holder = await resetByAdmin(by);

    await review(incident);

    expect(await toldTo(holder)).toEqual([]);
  });

  test('giving the reports back brings the notice back unread', async () => {
    const holder = await resetByAdmin(await givenToldReporter());
    await markRead(holder, { upToId: '999999999999999' });

    await ok(giveBack());

    expect((await inboxOf(holder)).unread).toBe(1);
  });
});

describe('an expired access token', () => {
  test('will do for the check', async () => {
    const user = await givenVolunteer();
    passTime(HOUR);

    expect((await askOnce(user, '/me/notices/latest')).status).toBe(200);
  });

  test('does not open the inbox', async () => {
    const user = await givenVolunteer();
    passTime(HOUR);

    expect((await askOnce(user, '/me/notices')).status).toBe(401);
  });

  test('is no good for the check once its user has signed out', async () => {
    const user = await givenVolunteer();
    await ok(user.post('/auth/logout'));
    passTime(HOUR);

    expect((await askOnce(user, '/me/notices/latest')).status).toBe(401);
  });
});

test('the reply to a check is under 500 bytes, headers and all', async () => {
  const reply = await askOnce(await givenToldReporter(), '/me/notices/latest');

  const headers = [...reply.headers].map(([name, value]) => `${name}: ${value}`);
  const whole = ['HTTP/1.1 200 OK', ...headers, '', await reply.text()].join('\r\n');

  expect(whole.length).toBeLessThan(500);
});
