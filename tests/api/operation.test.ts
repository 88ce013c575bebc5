import { expect, test, vi } from 'vitest';
import { emptyDatabase } from '../harness/databases.ts';
import { runEntry } from '../support/commands.ts';
import { givenIncident } from '../support/reports.ts';
import { listenAs } from '../support/sockets.ts';
import { givenOfficer, givenVolunteer, PASSWORD } from '../support/users.ts';
import { world } from '../support/world.ts';

const ADMIN_OPTIONS = [
  '--name',
  'Tunde Adeyemi',
  '--phone',
  '0809 000 0001',
  '--email',
  'tunde@example.org',
];

test.each([
  [
    'a missing secret',
    { TOKEN_SECRET: '' },
    'TOKEN_SECRET must be 32 random bytes in base64 (openssl rand -base64 32).',
  ],
  [
    'the wrong key',
    { DATA_KEY: Buffer.alloc(32).toString('base64') },
    'DATA_KEY is not the key that this database was encrypted with.',
  ],
  [
    'no database server',
    { DATABASE_URL: 'postgres://nobody@%2Fnowhere/townbell' },
    'Cannot reach PostgreSQL (no answer). Start it, or check DATABASE_URL.',
  ],
])('with %s, the server stops with one clear line', async (_, env, line) => {
  expect(await runEntry('main', { env })).toMatchObject({ exitCode: 1, stderr: line });
});

test('with a migration pending, the server stops and says what to run', async () => {
  const { stderr } = await runEntry('main', {
    env: { DATABASE_URL: await emptyDatabase('unmigrated') },
  });

  expect(stderr).toBe('Migration 001_places is pending. Run: npm run migrate');
});

test('create-admin takes the password from standard input', async () => {
  await runEntry('commands/create-admin', { args: ADMIN_OPTIONS, input: `${PASSWORD}\n` });

  expect((await world().signIn({ phone: '+2348090000001', password: PASSWORD })).user.role).toBe(
    'admin',
  );
});

test('create-admin refuses a short password', async () => {
  expect(
    await runEntry('commands/create-admin', { args: ADMIN_OPTIONS, input: 'short' }),
  ).toMatchObject({ exitCode: 1, stderr: 'Use at least 8 characters.' });
});

test('stopping the server lets a request in flight finish', async () => {
  const user = await givenVolunteer();
  let stopped;
  const server = await world().addServer({}, (app) =>
    app.addHook('onRequest', async () => {
      stopped = server.stop();
      await vi.waitUntil(() => !server.app.server.listening, 20_000);
    }),
  );
  user.origin = server.url;

  expect((await user.get('/home')).status).toBe(200);
  await stopped;
});

test('an unchanged reply is a 304', async () => {
  const user = await givenVolunteer();
  const { headers } = await user.get('/home');

  expect((await user.get('/home', { 'if-none-match': headers.get('etag') })).status).toBe(304);
});

test('live events flow again after the database has cut every connection', async () => {
  const officer = await givenOfficer();
  const before = await listenAs(officer);

  await world().services.db.run(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await before.closed;

  const after = await listenAs(officer);
  const { id } = await givenIncident();
  expect((await after.hears('incident.created')).id).toBe(id);
});

test.each([
  ['/delete-account', true],
  ['/operator', false],
])("%s has a browser's security headers: %s", async (path, isWebPage) => {
  const { headers } = await world().visitor.get(path);

  expect(headers.has('content-security-policy')).toBe(isWebPage);
});

test('of two transactions that deadlock, the loser goes again and finishes', async () => {
  const locked = [];
  const lockBoth = (first, second) =>
    world().services.db.transaction(async (tx) => {
      await tx.lock(first);
      locked.push(first);
      await vi.waitUntil(() => locked.length >= 2, 20_000);
      await tx.lock(second);
    });

  await Promise.all([lockBoth('a', 'b'), lockBoth('b', 'a')]);

  expect(locked).toHaveLength(3);
});
