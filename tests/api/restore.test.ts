import { register } from '@townbell/dev/server/caller';
import { ensureDatabase } from '@townbell/dev/server/databases';
import { expect, test } from 'vitest';
import { sendIncident } from '../support/reports.ts';
import { aRegistration, HOME } from '../support/users.ts';
import { ok, world } from '../support/world.ts';

const nameOf = (suffix) => process.env.TOWNBELL_TEST_RUN + suffix;
const serve = (url) => world().addServer({ DATABASE_URL: url });
const joinOn = (server) => register(server.url, aRegistration(), HOME);

let installations = 0;

/** A running server, and the address of a copy of its database from before it started. */
async function givenBackup() {
  const name = nameOf(`installation${++installations}`);
  const original = await ensureDatabase(name, nameOf('template'));
  await (await serve(original)).stop();
  const backup = await ensureDatabase(`${name}_backup`, name);
  return { server: await serve(original), backup };
}

const nextIds = ({ services }) =>
  services.db.rows(
    `select sequencename, nextval(sequencename::text) as id from pg_sequences
     where schemaname = 'public' and sequencename <> 'migrations_id_seq' order by 1`,
  );

test("the token of a user whom a restore lost does not open a later user's account", async () => {
  const { server, backup } = await givenBackup();
  const lost = await joinOn(server);
  const restored = await serve(backup);
  await joinOn(restored);

  lost.origin = restored.url;

  expect((await lost.get('/me')).status).toBe(401);
});

test('a review on a report that a restore lost does not land on a later report', async () => {
  const { server, backup } = await givenBackup();
  const lost = await ok(sendIncident(await joinOn(server)));
  const restored = await serve(backup);
  await ok(sendIncident(await joinOn(restored)));
  const officer = await joinOn(restored);
  await restored.services.db.run(`update users set role = 'officer' where id = $1`, [officer.id]);

  const reply = await officer.post(`/incidents/${lost.id}/review`, { status: 'verified' });

  expect(reply.status).toBe(404);
});

test('after a restore, every table carries on above the ids that it had given', async () => {
  const { server, backup } = await givenBackup();
  await joinOn(server);
  const given = await nextIds(server);

  const next = await nextIds(await serve(backup));

  expect(next.filter(({ id }, index) => Number(id) <= Number(given[index].id))).toEqual([]);
});
