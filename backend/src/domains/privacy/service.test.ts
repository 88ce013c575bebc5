import { storedFiles } from '@townbell/tests/files';
import { givenScene } from '@townbell/tests/scene';
import {
  aRegistration,
  givenAdmin,
  givenOfficer,
  givenVolunteer,
  PASSWORD,
} from '@townbell/tests/users';
import { countRows, ok, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const ZAINAB = {
  fullName: 'Zainab Quadri',
  phone: '+2348099887766',
  email: 'zainab.q@example.net',
};
const PERSONAL = [
  'Zainab',
  'Quadri',
  '8099887766',
  'zainab.q',
  'Quiet Close',
  'Yetunde',
  '8077654321',
  PASSWORD,
];

const rowsOf = (table) => world().services.db.rows(`select * from ${table}`);

async function givenDeletedUser() {
  const scene = await givenScene(ZAINAB);
  await ok(scene.owner.delete('/me', { password: PASSWORD }));
  return scene;
}

const deleteFromPage = (fields) =>
  world().visitor.call('POST', '/delete-account', String(new URLSearchParams(fields)), {
    'content-type': 'application/x-www-form-urlencoded',
  });

test("no table, stored file or log line holds a user's name, phone, email, address or token", async () => {
  const { owner } = await givenScene(ZAINAB);
  await world().visitor.post('/auth/register', aRegistration(ZAINAB));
  await world().visitor.post('/auth/login', { email: ZAINAB.email, password: 'wrong' });
  await (await givenAdmin()).post('/users/lookup', { contact: ZAINAB.phone });

  const everything = [...storedFiles(), ...world().logLines];
  for (const { tablename } of await rowsOf(`pg_tables where schemaname = 'public'`)) {
    const values = (await rowsOf(tablename)).flatMap(Object.values);
    everything.push(
      ...values.map((value) => (Buffer.isBuffer(value) ? value : JSON.stringify(value))),
    );
  }

  const secrets = [...PERSONAL, ...Object.values(owner.tokens)];
  expect(secrets.filter((secret) => everything.some((stored) => stored.includes(secret)))).toEqual(
    [],
  );
});

test("a user's download has something in each section that they have used", async () => {
  const { owner } = await givenScene(ZAINAB);

  expect(await ok(owner.get('/me/export'))).toMatchObject({
    profile: ZAINAB,
    points: [{ amount: 2 }],
    assignments: [{ note: 'Reached 30 homes.' }],
    incidents: [{ addressText: '9 Quiet Close' }, { kind: 'civic' }],
    results: [{ registered: 750 }],
    rsvps: [{ status: 'going' }],
    donations: [{ amountKobo: 500_000 }],
    groups: [{ members: [{ fullName: 'Yetunde Listed' }] }],
  });
});

test('deleting an account needs its password', async () => {
  const reply = await (await givenVolunteer()).delete('/me', { password: 'wrong' });

  expect(reply.status).toBe(400);
  expect(await countRows('users')).toBe(1);
});

test('after deletion, a report remains with its photo', async () => {
  const { incident, incidentPhoto } = await givenDeletedUser();
  const officer = await givenOfficer();

  expect(await ok(officer.get(`/incidents/${incident.id}`))).toMatchObject({
    description: incident.description,
  });
  expect((await officer.get(incidentPhoto)).status).toBe(200);
});

test('after deletion, nothing in a report or its files leads back to the user', async () => {
  await givenDeletedUser();

  const unlinked = { reporter_id: null, client_id: null };
  expect(await rowsOf('incidents')).toMatchObject(
    Array(2).fill({ ...unlinked, lat: null, lng: null, sealed_address: null }),
  );
  expect(await rowsOf('results')).toMatchObject([unlinked]);
  expect(await rowsOf('media')).toMatchObject(Array(2).fill({ owner_id: null, client_id: null }));
});

test('deletion removes task photos and group documents from the disk', async () => {
  await givenDeletedUser();

  expect((await rowsOf('media')).map((file) => file.parent_kind).sort()).toEqual([
    'incident',
    'result',
  ]);
  expect(storedFiles()).toHaveLength(2);
});

test("deletion removes a leader's contact details and member list", async () => {
  await givenDeletedUser();

  expect(await rowsOf('groups')).toMatchObject([
    { leader_id: null, sealed_leader_name: null, sealed_leader_phone: null },
  ]);
  expect(await countRows('group_members')).toBe(0);
});

test('after deletion, a donation keeps its amount and reference', async () => {
  const { donation } = await givenDeletedUser();

  expect(await rowsOf('donations')).toMatchObject([
    { user_id: null, checkout_url: null, amount_kobo: 500_000, reference: donation.reference },
  ]);
});

test("deletion frees the user's slot in a task", async () => {
  await givenDeletedUser();

  expect(await rowsOf('tasks')).toMatchObject([{ accepted_count: 0 }]);
});

test('a deleted user leaves the leaderboard', async () => {
  const [leaver, other] = [await givenVolunteer(ZAINAB), await givenVolunteer()];
  await other.get('/leaderboard');

  await leaver.delete('/me', { password: PASSWORD });

  expect((await other.get('/leaderboard')).body.items).toEqual([
    { rank: 1, name: 'Amina B.', points: 2 },
  ]);
});

test('the public page deletes an account', async () => {
  await givenVolunteer(ZAINAB);

  await deleteFromPage({ contact: '0809 988 7766', password: PASSWORD });

  expect(await countRows('users')).toBe(0);
});

test('with a wrong password, the public page says so and deletes nothing', async () => {
  await givenVolunteer(ZAINAB);

  const page = await deleteFromPage({ contact: ZAINAB.email, password: 'wrong' });

  expect(String(page.body).includes('do not match an account')).toBe(true);
  expect(await countRows('users')).toBe(1);
});

test('the public notice names the operator as text, and says that data is never sold', async () => {
  const { url } = await world().addServer({ OPERATOR_NAME: 'Bells <& Co>' });

  expect(await (await fetch(`${url}/privacy`)).text()).toMatch(
    /Bells &lt;&amp; Co&gt; holds it.*never sold/,
  );
});
