import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { runEntry } from '@townbell/tests/commands';
import { givenResult } from '@townbell/tests/reports';
import { listenAs } from '@townbell/tests/sockets';
import { givenVolunteer } from '@townbell/tests/users';
import { world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { importContests } from './import.ts';
import { readPollDate } from './poll-dates.ts';
import { listContests } from './queries.ts';

const HEADER = 'name,office,poll_date,areas,parties';
const PRESIDENT = 'President,President,2027-01-16,Nigeria,OAK ELM FIG';
const SENATE = 'Senate: Harbour,Senate,2027-01-16,24/11 24/12,OAK ELM';

const load = (...lines) => importContests(world().services, Buffer.from(lines.join('\n')));

const savedContests = () => listContests(world().services.db, {}, '');

test('the command loads a file', async () => {
  const file = `${world().env.MEDIA_DIR}-contests.csv`;
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, [HEADER, SENATE].join('\n'));

  await runEntry('commands/import-contests', { args: [file] });

  expect(await savedContests()).toMatchObject([
    {
      name: 'Senate: Harbour',
      office: 'Senate',
      pollDate: '2027-01-16',
      units: [{ code: '24/11' }, { code: '24/12' }],
      parties: ['OAK', 'ELM'],
      status: 'open',
    },
  ]);
});

test('phones are told of an import', async () => {
  const socket = await listenAs(await givenVolunteer());

  await load(HEADER, SENATE);

  expect(await socket.hears('changed', ({ topics }) => topics.includes('contests'))).toHaveProperty(
    'spreadMs',
  );
});

test('a file that is loaded again changes nothing', async () => {
  await load(HEADER, PRESIDENT, SENATE);
  const before = await savedContests();

  await load(HEADER, PRESIDENT, SENATE);

  expect(await savedContests()).toEqual(before);
});

test('a row with a known name and day updates that contest', async () => {
  await load(HEADER, SENATE);

  await load(HEADER, `${SENATE} ASH`);

  expect(await savedContests()).toMatchObject([{ parties: ['OAK', 'ELM', 'ASH'], version: 2 }]);
});

test('a file as a spreadsheet saves it is the same as a clean one', async () => {
  await load(HEADER, SENATE);

  const counts = await load(
    'General election;;',
    '',
    'Parties;Areas;Poll Date;Office;Name',
    'oak, elm;24-12, 24 / 11;16/01/2027;SENATE; Senate:  Harbour',
  );

  expect(counts).toEqual({ added: 0, updated: 0, unchanged: 1 });
});

test.each([
  ['Senate: Dunes,Senate,01/16/2027,19,OAK', /Row 3: poll_date is "01\/16\/2027".*day first/],
  ['Senate: Dunes,Senate,2027-01-16,19/77,OAK', /Row 3: 19\/77 is not in the register/],
  ['Senate: Dunes,Senate,2027-01-16,19-Jan,OAK', /Row 3: areas has "19-Jan".*spreadsheet/],
  ['Senate: Dunes,Senate,2027-01-16,19,OAK OAK', /Row 3: A party is listed twice/],
  ['Senate: Dunes,Senate,2027-01-16,19,OAK,ELM', /Row 3: it has more cells/],
  [PRESIDENT.toUpperCase(), /Row 3: PRESIDENT is also on row 2/],
])('the row %s is named', async (row, message) => {
  await expect(load(HEADER, PRESIDENT, row)).rejects.toThrow(message);
});

test('a bad row leaves the good ones unsaved', async () => {
  await expect(load(HEADER, PRESIDENT, SENATE.replace('24/12', '24/99'))).rejects.toThrow();

  expect(await savedContests()).toEqual([]);
});

test('a file cannot take a party from a contest that has results', async () => {
  await load(HEADER, PRESIDENT);
  await givenResult((await savedContests())[0]);

  await expect(load(HEADER, PRESIDENT.replace(' FIG', ''))).rejects.toThrow(
    /Row 2: .*FIG cannot be removed/,
  );
});

test.each([
  '2027-02-06',
  '06/02/2027',
  '6-2-27',
  '06.02.2027',
  '2027/2/6',
  '20270206',
  '6-Feb-27',
  '6 February 2027',
  'Saturday, 6th February 2027',
  'Feb 6, 2027',
  '2027-02-06 00:00:00',
])('the polling day %s is 6 February', (typed) => {
  expect(readPollDate(typed)).toBe('2027-02-06');
});
