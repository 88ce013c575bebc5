import {
  givenCivicReport,
  givenContest,
  givenIncident,
  givenResult,
  sendIncident,
  sendResult,
} from '@townbell/tests/reports';
import { importUnits, REGISTER_HEADER } from '@townbell/tests/units';
import {
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  LGA,
  NEXT_DOOR,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { ok, readAllPages, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { listFeed } from './queries.ts';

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

const feedOf = async (officer, code) =>
  lettersIn(await officer.get(`/reports?unitId=${(await officer.unit(code)).id}`));

test('the feed can be kept to one place', async () => {
  expect(await feedOf(await givenBusyDay(), STATE)).toBe('RA');
});

test.each([
  [HOME, 'A'],
  [WARD, 'BA'],
  [LGA, 'CBA'],
])('the feed of %s holds %s', async (code, expected) => {
  const units = { A: HOME, B: NEXT_DOOR, C: IN_OTHER_WARD, D: IN_OTHER_LGA };
  for (const [description, at] of Object.entries(units)) await givenIncident({ description, at });

  expect(await feedOf(await givenOfficer(), code)).toBe(expected);
});

test('reports follow a unit that a new register moves to another LGA', async () => {
  const officer = await givenBusyDay();

  await importUnits(
    `${REGISTER_HEADER},previous_code\n24/12/01/009,LAGOS,LAGOON,CREEK END,HALL,${HOME}`,
  );

  expect(await feedOf(officer, '24/12')).toBe('RA');
});

test('pages of the feed repeat and skip nothing while more is arriving', async () => {
  const [by, officer, contest] = [
    await givenVolunteer(),
    await givenOfficer(),
    await givenContest(),
  ];
  const reports = await times(50, (i) => ok(i % 10 ? sendIncident(by) : sendResult(by, contest)));

  const seen = await readAllPages(officer, '/reports', () => sendIncident(by));

  expect(seen.map(({ id }) => id).sort()).toEqual(reports.map(({ id }) => id).sort());
});

test('the count of new reports goes past a page', async () => {
  const [by, officer] = [await givenVolunteer(), await givenOfficer()];
  const { id } = await givenIncident({ by });

  await times(25, () => sendIncident(by));

  expect(await ok(officer.get(`/reports/count?afterId=${id}`))).toEqual({ count: 25 });
});

test('a deep page of a feed of 200,000 touches about as few database pages as the first', async () => {
  const { db } = world().services;
  const { id } = await givenIncident();
  await db.run(
    `insert into incidents (kind, unit_id, unit_code, type, severity, description, photo_count, status, made_at, created_at)
     select kind, unit_id, unit_code, type, severity, '', 0, status, made_at, created_at from incidents, generate_series(1, 200000)`,
  );
  await db.run('analyze incidents');
  const explaining = {
    rows: (sql, values) => db.rows(`explain (analyze, buffers, format json) ${sql}`, values),
  };

  for (const cursor of [undefined, String(Number(id) + 1000)]) {
    const { Plan } = (await listFeed(explaining, { cursor }, ''))[0]['QUERY PLAN'][0];
    expect(Plan['Shared Hit Blocks'] + Plan['Shared Read Blocks']).toBeLessThan(200);
  }
  await db.run('truncate incidents cascade');
});
