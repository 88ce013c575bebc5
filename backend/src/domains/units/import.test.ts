import { givenCompletion, givenTask } from '@townbell/tests/tasks';
import { REGISTER_HEADER as HEADER, importUnits } from '@townbell/tests/units';
import { givenCoordinator, givenVolunteer, HOME, IN_OTHER_WARD } from '@townbell/tests/users';
import { countRows, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { findUnitByCode } from './queries.ts';

const WELL = '05/01/01/001,BAUCHI,HILLS,UPPER,"OLD WELL, ỌJÀ"';
const MOVE_HOME = `${HEADER},previous_code\n24/11/02/009,LAGOS,HARBOUR,MARKET SIDE,TOWN HALL I,${HOME}`;

const unit = (code) => findUnitByCode(world().services.db, code);

function aLongRegister(rows) {
  const pad = (n, width) => String(n).padStart(width, '0');
  return Array.from({ length: rows }, (_, i) => {
    const ward = Math.floor(i / 100) + 1;
    return `05/01/${pad(ward, 2)}/${pad((i % 100) + 1, 3)},BAUCHI,HILLS,WARD ${ward},UNIT ${i}`;
  });
}

test.each([
  ['a clean file', `${HEADER}\n${WELL}\n`],
  ['a byte-order mark and Windows line ends', `\uFEFF${HEADER}\r\n${WELL}\r\n`],
  ['headings in another case', `Full Code,STATE_NAME,Lga_Name,ward name,PU-Name\n${WELL}`],
  [
    'another column order',
    'pu_name,portal_id,ward_name,lga_name,state_name,full_code\n"OLD WELL, ỌJÀ",7,UPPER,HILLS,BAUCHI,05/01/01/001',
  ],
  ['semicolons', `${HEADER.replaceAll(',', ';')}\n05/01/01/001;BAUCHI;HILLS;UPPER;OLD WELL, ỌJÀ`],
  ['a title and blank rows', `Polling units, 2027\n\n${HEADER}\n,,,,\n${WELL}\n\n`],
  ['hyphenated codes', `${HEADER}\n${WELL.replaceAll('/', '-')}`],
])('a register with %s gives the same unit', async (_, csv) => {
  await importUnits(csv);

  expect(await unit('05/01/01/001')).toMatchObject({
    name: 'OLD WELL, ỌJÀ',
    trail: ['UPPER', 'HILLS', 'BAUCHI'],
  });
});

test('a blank code at row 3,434 is named, and nothing is written', async () => {
  const rows = [HEADER, ...aLongRegister(4000)];
  rows[3433] = ',BAUCHI,HILLS,WARD 35,UNIT';
  const before = await countRows('units');

  await expect(importUnits(rows.join('\n'))).rejects.toThrow('Row 3434: full_code is empty');

  expect(await countRows('units')).toBe(before);
});

test('importing a file a second time changes nothing', async () => {
  const csv = [HEADER, ...aLongRegister(4000)].join('\n');
  await importUnits(csv);

  expect(await importUnits(csv)).toMatchObject({
    added: 0,
    recoded: 0,
    updated: 0,
    totals: { pu: 4006 },
  });
});

test.each([
  [
    'a missing column',
    'full_code,state_name,lga_name,pu_name\n05/01/01/001,A,B,C',
    'no column headed "ward_name"',
  ],
  ['a repeated code', `${HEADER}\n${WELL}\n${WELL}`, 'Row 3: 05/01/01/001 is also on row 2'],
  [
    'two names for one ward',
    `${HEADER}\n${WELL}\n05/01/01/002,BAUCHI,HILLS,LOWER,MILL`,
    'Row 3: ward_name is "LOWER"',
  ],
  ['an unquoted comma', `${HEADER}\n${WELL.replaceAll('"', '')}`, 'Row 2: it has more cells'],
  [
    'a quote left open',
    `${HEADER}\n05/01/01/001,BAUCHI,HILLS,UPPER,"OLD WELL`,
    'Row 2 has a quotation mark',
  ],
  ['a latitude that is no number', `${HEADER},lat\n${WELL},north`, 'Row 2: lat is "north"'],
  ['no rows', HEADER, 'no polling units'],
  [
    'a new code that is taken',
    `${HEADER},previous_code\n${IN_OTHER_WARD},LAGOS,HARBOUR,MARKET SIDE,HALL,${HOME}`,
    'which another unit has',
  ],
])('a register with %s is refused with its cause', async (_, csv, cause) => {
  await expect(importUnits(csv)).rejects.toThrow(cause);
});

test('a renamed ward shows under its new name on every unit in it', async () => {
  await importUnits(`${HEADER}\n${HOME},LAGOS,HARBOUR,GONG SQUARE,TOWN HALL I`);

  expect((await unit('24/11/01/002')).trail).toEqual(['GONG SQUARE', 'HARBOUR', 'LAGOS']);
});

test('a recoded unit keeps its users and tasks', async () => {
  const user = await givenVolunteer();
  const task = await givenTask({ area: HOME });

  await importUnits(MOVE_HOME);

  expect((await user.get('/me')).body.homeUnit.code).toBe('24/11/02/009');
  expect((await user.get('/tasks')).body.items).toMatchObject([{ id: task.id }]);
});

test("a user whose unit moves ward joins that ward's leaderboard", async () => {
  await givenVolunteer({ fullName: 'Musa Yaro' });
  const neighbour = await givenVolunteer({ home: IN_OTHER_WARD });

  await importUnits(MOVE_HOME);

  const board = await neighbour.get('/leaderboard?scope=ward');
  expect(board.body.items.map((row) => row.name)).toEqual(['Musa Y.', 'Amina B.']);
});

test("work done in a unit that moves ward waits for that ward's coordinator", async () => {
  const { id } = await givenCompletion(await givenVolunteer(), await givenTask({ area: HOME }));
  const coordinator = await givenCoordinator({ scope: '24/11/02' });

  await importUnits(MOVE_HOME);

  expect((await coordinator.get('/assignments')).body.items).toMatchObject([{ id }]);
});

test('two units that swap codes stay swapped when the file is imported again', async () => {
  const { id } = await unit(HOME);
  const swap = `${HEADER},previous_code
24/11/01/002,LAGOS,HARBOUR,BELL SQUARE,TOWN HALL I,24/11/01/001
24/11/01/001,LAGOS,HARBOUR,BELL SQUARE,TOWN HALL II,24/11/01/002`;

  await importUnits(swap);
  await importUnits(swap);

  expect((await unit('24/11/01/002')).id).toBe(id);
});

test('an older file cannot bring back a code that has changed', async () => {
  await importUnits(MOVE_HOME);

  await expect(
    importUnits(`${HEADER}\n${HOME},LAGOS,HARBOUR,BELL SQUARE,TOWN HALL I`),
  ).rejects.toThrow('older than the register');
});
