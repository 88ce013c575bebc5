import { MINUTE } from '@townbell/contract/time';
import { suspend } from '@townbell/tests/people';
import { givenCivicReport, givenIncident, sendIncident } from '@townbell/tests/reports';
import { givenAdmin, givenOfficer, givenVolunteer, IN_OTHER_STATE } from '@townbell/tests/users';
import { ok, passTime, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const nextFor = async (officer, request = {}) =>
  (await ok(officer.post('/incidents/next', request))).incident?.id;

/** Every incident that an officer is handed, in order. */
async function lineOf(officer) {
  const skipIds = [];
  for (let id = await nextFor(officer); id; id = await nextFor(officer, { skipIds }))
    skipIds.push(id);
  return skipIds;
}

const seriousWaiting = async () => ok((await givenOfficer()).get('/incidents/serious'));

test('a report of gunshots comes before 120 older reports of late materials', async () => {
  const by = await givenVolunteer();
  await times(120, () => sendIncident(by, { type: 'materialsLate', severity: 'high' }));
  const gunshots = await givenIncident({ type: 'violence', severity: 'high' });

  expect(await nextFor(await givenOfficer())).toBe(gunshots.id);
});

test('incidents are handed out by severity, and the oldest first among equals', async () => {
  const low = await givenIncident({ severity: 'low' });
  const medium = await givenIncident({ severity: 'medium' });
  const high = await givenIncident({ severity: 'high' });
  const laterHigh = await givenIncident({ severity: 'high' });

  expect(await lineOf(await givenOfficer())).toEqual([high.id, laterHigh.id, medium.id, low.id]);
});

test('officers who ask at once are each handed a different incident', async () => {
  const incidents = await times(4, () => givenIncident());
  const officers = await times(4, () => givenOfficer());

  const handed = await Promise.all(officers.map((officer) => nextFor(officer)));

  expect(handed.sort()).toEqual(incidents.map(({ id }) => id).sort());
});

test.each([
  [4, false],
  [5, true],
])(
  "after %i minutes in one officer's hands, an incident is offered to another: %s",
  async (minutes, isOffered) => {
    const { id } = await givenIncident();
    await nextFor(await givenOfficer());

    passTime(minutes * MINUTE);

    expect((await nextFor(await givenOfficer())) === id).toBe(isOffered);
  },
);

test('asking for the next incident does not free the last', async () => {
  const [{ id }, officer] = [await givenIncident(), await givenOfficer()];
  await nextFor(officer);

  await nextFor(officer, { skipIds: [id] });

  expect(await nextFor(await givenOfficer())).toBeUndefined();
});

test("a note renews its officer's hold", async () => {
  const [{ id }, officer] = [await givenIncident(), await givenOfficer()];
  await nextFor(officer);
  passTime(4 * MINUTE);
  await ok(officer.post(`/incidents/${id}/notes`, { text: 'Rang, no answer yet.' }));

  passTime(4 * MINUTE);

  expect(await nextFor(await givenOfficer())).toBeUndefined();
});

test('a released incident goes at once to the next officer who asks', async () => {
  const [{ id }, officer] = [await givenIncident(), await givenOfficer()];
  await nextFor(officer);

  await ok(officer.post('/incidents/release', { releaseIds: [id] }));

  expect(await nextFor(await givenOfficer())).toBe(id);
});

test('an officer whose reply was lost is handed the same incident again', async () => {
  const [{ id }, officer] = [await givenIncident(), await givenOfficer()];
  await givenIncident();

  await nextFor(officer);

  expect(await nextFor(officer)).toBe(id);
});

test('an officer who comes back after their hold ran out is handed the worst', async () => {
  const officer = await givenOfficer();
  await givenIncident({ severity: 'low' });
  await nextFor(officer);
  passTime(5 * MINUTE);

  const serious = await givenIncident({ severity: 'high' });

  expect(await nextFor(officer)).toBe(serious.id);
});

test('the line can be kept to one state', async () => {
  const officer = await givenOfficer();
  await givenIncident();
  const { id } = await givenIncident({ at: IN_OTHER_STATE });

  expect(await nextFor(officer, { unitId: (await officer.unit('19')).id })).toBe(id);
});

test('an officer is not handed their own incident', async () => {
  const officer = await givenOfficer();
  await givenIncident({ by: officer });

  expect(await nextFor(officer)).toBeUndefined();
});

test('a civic report is not in the line', async () => {
  await givenCivicReport();

  expect(await nextFor(await givenOfficer())).toBeUndefined();
});

test('a decided incident leaves the line', async () => {
  const [{ id }, officer] = [await givenIncident(), await givenOfficer()];
  await nextFor(officer);

  await ok(officer.post(`/incidents/${id}/review`, { status: 'verified' }));

  expect(await ok(officer.post('/incidents/next', {}))).toEqual({ incident: null, waiting: 0 });
});

test("a suspended user's incident comes last", async () => {
  const by = await givenVolunteer();
  const serious = await givenIncident({ by, severity: 'high' });
  const slight = await givenIncident({ severity: 'low' });
  await suspend(await givenAdmin(), by);

  expect(await lineOf(await givenOfficer())).toEqual([slight.id, serious.id]);
});

test('only incidents of high severity count as serious', async () => {
  await givenIncident({ severity: 'medium' });
  const { createdAt } = await givenIncident({ severity: 'high' });

  expect(await seriousWaiting()).toEqual({ count: 1, oldestAt: createdAt });
});

test.each([
  [4, 0],
  [5, 1],
])(
  '%i minutes after a serious incident was handed out, %i has no officer',
  async (minutes, count) => {
    await givenIncident({ severity: 'high' });
    await nextFor(await givenOfficer());

    passTime(minutes * MINUTE);

    expect(await seriousWaiting()).toMatchObject({ count });
  },
);
