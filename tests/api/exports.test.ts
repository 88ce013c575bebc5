import { text } from 'node:stream/consumers';
import { csvStream } from '@townbell/backend/core/csv-writing';
import { connect } from '@townbell/backend/core/database';
import { exportUser } from '@townbell/backend/domains/privacy/service';
import { expect, onTestFinished, test } from 'vitest';
import { givenAdmin, givenVolunteer } from '../support/users.ts';
import { statusesOf, times, world } from '../support/world.ts';

const COLUMNS = { Number: (number) => number };

function* endlessRows() {
  for (let number = 1; ; number += 1) yield number;
}

test('exports that run together read one at a time', async () => {
  let reading = 0;
  async function* rowOfReaders() {
    reading += 1;
    await world().services.db.run('select');
    yield reading--;
  }

  const files = await times(5, () => text(csvStream(COLUMNS, rowOfReaders())));

  expect(files).toEqual(Array(5).fill('"Number"\r\n1\r\n'));
});

test('a long export does not keep a short one waiting', async () => {
  const long = csvStream(COLUMNS, endlessRows()).resume();
  onTestFinished(() => void long.destroy());

  expect(await text(csvStream(COLUMNS, [7]))).toContain('7');
});

test('an export of many turns has one heading, and each row once', async () => {
  const numbers = Array.from({ length: 250 }, (_, index) => index);

  const file = await text(csvStream(COLUMNS, numbers));

  expect(file).toBe(`"Number"\r\n${numbers.join('\r\n')}\r\n`);
});

test("users' own data is read one user at a time", async () => {
  const { services } = world();
  let reading = 0;
  async function countReaders() {
    reading += 1;
    await services.db.run('select');
    return { readers: reading-- };
  }

  const downloads = await times(5, (id) =>
    exportUser(services, [{ exportUser: countReaders }], id),
  );

  expect(downloads).toEqual(Array(5).fill({ readers: 1 }));
});

test.each([
  ['/ledger.csv', givenAdmin],
  ['/me/export', givenVolunteer],
])('ten downloads of %s at once all arrive', async (path, givenUser) => {
  const user = await givenUser();

  expect(statusesOf(await times(10, () => user.get(path)))).toEqual(Array(10).fill(200));
});

test('PostgreSQL itself ends a statement that runs too long', async () => {
  const db = await connect(world().env.DATABASE_URL, world().services.log, 4000);
  onTestFinished(() => db.pool.end());

  await expect(db.run('select pg_sleep(60)')).rejects.toThrow('statement timeout');
});
