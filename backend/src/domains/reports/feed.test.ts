import { givenOfficer, givenVolunteer, IN_OTHER_STATE, STATE } from '@townbell/tests/members';
import {
  givenCivicReport,
  givenContest,
  givenIncident,
  givenResult,
  sendIncident,
  sendResult,
} from '@townbell/tests/reports';
import { ok, readAllPages, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { listFeed } from './summary-queries.ts';

async function givenBusyDay() {
  const officer = await givenOfficer();
  await givenIncident({ description: 'A', type: 'violence', severity: 'high' });
  const late = await givenIncident({
    description: 'B',
    type: 'materialsLate',
    severity: 'low',
    at: IN_OTHER_STATE,
  });
  await officer.post(`/incidents/${late.id}/review`, { status: 'verified' });
  await givenCivicReport({ description: 'C' });
  await givenResult(await givenContest({ name: 'R' }));
  return officer;
}

const lettersIn = (reply) =>
  reply.body.items.map((item) => item.excerpt ?? item.contestName).join('');

test.each([
  ['', 'RBA'],
  ['status=pending', 'RA'],
  ['type=violence', 'A'],
  ['type=result', 'R'],
  ['type=civic', 'C'],
  ['severity=low', 'B'],
])('the feed filtered by "%s" holds %s', async (filter, expected) => {
  const officer = await givenBusyDay();

  expect(lettersIn(await officer.get(`/reports?${filter}`))).toBe(expected);
});

test('the feed can be kept to one place', async () => {
  const officer = await givenBusyDay();

  expect(lettersIn(await officer.get(`/reports?unitId=${(await officer.unit(STATE)).id}`))).toBe(
    'RA',
  );
});

test('pages of the feed repeat and skip nothing while more is arriving', async () => {
  const [by, officer, contest] = [
    await givenVolunteer(),
    await givenOfficer(),
    await givenContest(),
  ];
  const reports = await times(50, (i) => ok(i % 2 ? sendIncident(by) : sendResult(by, contest)));

  const seen = await readAllPages(officer, '/reports', () => sendIncident(by));

  expect(seen.map(({ id }) => id).sort()).toEqual(reports.map(({ id }) => id).sort());
});

test('a deep page of a feed of 200,000 touches about as few database pages as the first', async () => {
  const { db } = world().parts;
  const { id } = await givenIncident();
  await db.run(
    `insert into incidents (kind, unit_id, type, severity, description, photo_count, status, made_at, created_at)
     select kind, unit_id, type, severity, '', 0, status, made_at, created_at from incidents, generate_series(1, 200000)`,
  );
  await db.run('analyze incidents');
  const explaining = {
    rows: (sql, values) => db.search(`explain (analyze, buffers, format json) ${sql}`, values),
  };

  for (const cursor of [undefined, String(Number(id) + 1000)]) {
    const { Plan } = (await listFeed(explaining, { cursor }, ''))[0]['QUERY PLAN'][0];
    expect(Plan['Shared Hit Blocks'] + Plan['Shared Read Blocks']).toBeLessThan(200);
  }
  await db.run('truncate incidents');
});
