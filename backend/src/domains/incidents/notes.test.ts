import { givenIncident } from '@townbell/tests/reports';
import { listenAs } from '@townbell/tests/sockets';
import { givenAdmin, givenCoordinator, givenOfficer, givenVolunteer } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const NOTE = { text: 'The sergeant is on his way.', passedTo: 'police' };
const ANY_OF_THE_NOTE = /sergeant|police/;

async function givenNotedIncident() {
  const [reporter, officer] = [await givenVolunteer(), await givenOfficer()];
  const { id } = await givenIncident({ by: reporter, clientId: 'first-copy' });
  await ok(officer.post(`/incidents/${id}/notes`, NOTE));
  return { id, reporter, officer };
}

async function allSaidTo(reader, paths) {
  const replies = await Promise.all(paths.map((path) => ok(reader.get(path))));
  return JSON.stringify(replies);
}

test("an officer reads a colleague's note, and who the incident was passed to", async () => {
  const { id } = await givenNotedIncident();

  const { notes } = await ok((await givenOfficer()).get(`/incidents/${id}`));

  expect(notes).toMatchObject([{ ...NOTE, officerName: 'Ngozi Umeh' }]);
});

test('passing an incident on leaves it pending', async () => {
  const { id, reporter } = await givenNotedIncident();

  expect(await ok(reporter.get(`/incidents/${id}`))).toMatchObject({ status: 'pending' });
});

test('a note needs words, or someone that the incident was passed to', async () => {
  const { id } = await givenIncident();

  const reply = await (await givenOfficer()).post(`/incidents/${id}/notes`, { text: ' ' });

  expect(reply.body.error.fields).toEqual({ text: 'Enter a note.' });
});

test('nothing that the reporter can read holds a note', async () => {
  const { id, reporter } = await givenNotedIncident();

  const said = await allSaidTo(reporter, [`/incidents/${id}`, '/me/reports', '/me/export']);

  expect(said).not.toMatch(ANY_OF_THE_NOTE);
});

test('a repeat of the report is not answered with its notes', async () => {
  const { reporter } = await givenNotedIncident();

  expect(await givenIncident({ by: reporter, clientId: 'first-copy' })).not.toHaveProperty('notes');
});

test('nothing that a coordinator can read holds a note', async () => {
  const { id } = await givenNotedIncident();

  const said = await allSaidTo(await givenCoordinator(), [`/incidents/${id}`, '/incidents']);

  expect(said).not.toMatch(ANY_OF_THE_NOTE);
});

test('nothing that an admin can read holds a note', async () => {
  const { id } = await givenNotedIncident();

  const said = await allSaidTo(await givenAdmin(), [`/incidents/${id}`, '/incidents', '/audit']);

  expect(said).not.toMatch(ANY_OF_THE_NOTE);
});

test("a note is not in its own officer's download of their data", async () => {
  const { officer } = await givenNotedIncident();

  expect(await allSaidTo(officer, ['/me/export'])).not.toMatch(ANY_OF_THE_NOTE);
});

test('the CSV of incidents holds no note', async () => {
  const { officer } = await givenNotedIncident();

  expect(String(await ok(officer.get('/incidents.csv')))).not.toMatch(ANY_OF_THE_NOTE);
});

test('officers hear of a note', async () => {
  const { id, officer } = await givenNotedIncident();
  const socket = await listenAs(await givenOfficer());

  await ok(officer.post(`/incidents/${id}/notes`, NOTE));

  expect(await socket.hears('report.note')).toEqual({ type: 'report.note', id });
});

test('the reporter hears nothing of a note', async () => {
  const { id, officer, reporter } = await givenNotedIncident();
  const socket = await listenAs(reporter);

  await ok(officer.post(`/incidents/${id}/notes`, NOTE));

  await ok(officer.post(`/incidents/${id}/review`, { status: 'verified' }));
  await socket.hears('incident.status');
  expect(socket.all('report.note')).toEqual([]);
});

test("a note's words are stored encrypted", async () => {
  await givenNotedIncident();

  const note = await world().services.db.one('select sealed_text from incident_notes');

  expect(String(note.sealed_text)).not.toContain('sergeant');
});
