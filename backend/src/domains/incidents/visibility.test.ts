import { aPhoto } from '@townbell/tests/files';
import { aResult, givenCivicReport, givenIncident } from '@townbell/tests/reports';
import { listenAs } from '@townbell/tests/sockets';
import { earnPoints } from '@townbell/tests/tasks';
import {
  givenAdmin,
  givenCoordinator,
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_WARD,
  NEXT_DOOR,
  WARD,
} from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

async function givenDetailedIncident() {
  const reporter = await givenVolunteer({ fullName: 'Zainab Quadri' });
  const details = {
    clientId: 'zainabs-client-id',
    photoCount: 1,
    lat: 6.6,
    lng: 3.35,
    addressText: '4 Ferry Road',
    figures: aResult(),
  };
  const incident = await givenIncident({ by: reporter, ...details });
  const { url } = await ok(reporter.upload('incident', incident.id, await aPhoto()));
  return { reporter, incident, url };
}

test('a coordinator reads an election incident at ward level, with nothing that points to its unit', async () => {
  const { incident } = await givenDetailedIncident();

  const seen = await (await givenCoordinator()).get(`/incidents/${incident.id}`);

  expect(seen.body).toMatchObject({
    unit: { code: WARD },
    addressText: null,
    lat: null,
    lng: null,
    figures: null,
    photoUrls: [],
  });
  expect(seen.body.unitId).not.toBe(incident.unitId);
});

test("a coordinator cannot open an election incident's photo", async () => {
  const { url } = await givenDetailedIncident();

  expect((await (await givenCoordinator()).get(url)).status).toBe(404);
});

test('a coordinator cannot find the unit by filtering on each in turn', async () => {
  await givenIncident({ at: HOME });
  const coordinator = await givenCoordinator();

  const seen = await coordinator.get(`/incidents?unitId=${(await coordinator.unit(NEXT_DOOR)).id}`);

  expect(seen.body.items).toHaveLength(1);
});

test('a coordinator lists no incidents from outside their area', async () => {
  await givenIncident({ at: IN_OTHER_WARD });

  expect((await (await givenCoordinator()).get('/incidents')).body.items).toEqual([]);
});

test.each([
  ['a coordinator', givenCoordinator],
  ['an admin', givenAdmin],
])("no reply to %s holds a reporter's id, name, phone or clientId", async (_, givenReader) => {
  const { reporter, incident } = await givenDetailedIncident();
  const civic = await givenCivicReport({ by: reporter, clientId: 'zainabs-other-id' });
  const reader = await givenReader();

  const replies = [
    await ok(reader.get('/incidents')),
    await ok(reader.get(`/incidents/${incident.id}`)),
    await ok(reader.post(`/incidents/${civic.id}/review`, { status: 'inReview' })),
  ];

  expect(JSON.stringify(replies)).not.toMatch(/reporter|clientId|zainab|\+234/i);
});

test('only officers hear of a new report', async () => {
  const coordinator = await givenCoordinator();
  const socket = await listenAs(coordinator);

  await givenIncident();

  await earnPoints(coordinator, 10);
  await socket.hears('changed', ({ topics }) => topics.includes('tasks'));
  expect(socket.all('incident.created')).toEqual([]);
});

const exportedCsv = async () => String(await ok((await givenOfficer()).get('/incidents.csv')));

test('an export names no reporter, address or position', async () => {
  await givenDetailedIncident();

  const csv = await exportedCsv();

  expect(csv).toContain('Cash is being handed out');
  expect(csv).not.toMatch(/zainab|\+234|Ferry Road|3\.35/i);
});

test('an export has the mark by which Excel keeps its letters intact', async () => {
  await givenIncident({ description: 'Ọláyínká' });

  expect(await exportedCsv()).toMatch(/^\uFEFF.*"Ọláyínká"/s);
});

test.each(['=1+1', '+2348031234567'])(
  'in an export, %s is no live formula',
  async (description) => {
    await givenIncident({ description });

    expect(await exportedCsv()).toContain(`"'${description}"`);
  },
);

test('an export has Lagos times', async () => {
  world().setTime('2030-01-16T14:00:00Z');
  await givenIncident();

  expect(await exportedCsv()).toContain('"2030-01-16 15:00:00"');
});

test.each([
  ['an election incident', givenIncident],
  ['a civic report', givenCivicReport],
])('an admin gets the ward and day of %s, and not its unit or minute', async (_, givenReport) => {
  world().setTime('2030-01-16T09:41:00Z');
  const { id } = await givenReport();

  const seen = await ok((await givenAdmin()).get(`/incidents/${id}`));

  expect(seen).toMatchObject({ unit: { code: WARD }, madeAt: '2030-01-16T00:00:00.000Z' });
  expect(JSON.stringify(seen)).not.toContain(':41');
});

test("a coordinator is not shown an officer's reason", async () => {
  const { id } = await givenIncident();
  await (
    await givenOfficer()
  ).post(`/incidents/${id}/review`, { status: 'rejected', reason: 'Amina withdrew it.' });

  const seen = await ok((await givenCoordinator()).get(`/incidents/${id}`));

  expect(seen).toMatchObject({ status: 'rejected', reason: null });
});
