import { givenDeclared } from '@townbell/tests/declared';
import { givenContest } from '@townbell/tests/reports';
import { givenOfficer, LGA, STATE } from '@townbell/tests/users';
import { countRows, ok, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const FILE = 'code,name,OAK,ELM\n24,LAGOS,5000,\n24/11,HARBOUR,1200,0\n';

async function send(csv, { contest, ...fields } = {}) {
  const path = `/contests/${(contest ?? (await givenContest())).id}/declared/import`;
  return (await givenOfficer()).postFile(
    path,
    { mode: 'save', source: 'The Gazette', ...fields },
    Buffer.from(csv),
  );
}

const preview = (csv, fields = {}) => ok(send(csv, { mode: 'preview', source: '', ...fields }));

const stored = () =>
  world().services.db.rows(
    'select code, votes, source from declared_results join units on id = unit_id order by code, version',
  );

test('a file saves each place, with a blank as unknown', async () => {
  await ok(send(FILE));

  expect(await stored()).toEqual([
    { code: STATE, votes: { OAK: 5000 }, source: 'The Gazette' },
    { code: LGA, votes: { OAK: 1200, ELM: 0 }, source: 'The Gazette' },
  ]);
});

test('a preview saves nothing', async () => {
  await preview(FILE);

  expect(await stored()).toEqual([]);
});

test('a preview says which rows are new, corrected and unchanged', async () => {
  const contest = await givenContest();
  await givenDeclared(contest, STATE, { OAK: 5000 });
  await givenDeclared(contest, LGA, { OAK: 120 });

  const { rows } = await preview(`${FILE}24/11/01,,7,8`, { contest });

  expect(rows.map(({ change }) => change)).toEqual(['unchanged', 'corrected', 'added']);
});

test('importing the same file again changes nothing', async () => {
  const contest = await givenContest();
  await ok(send(FILE, { contest }));

  await ok(send(FILE, { contest }));

  expect(await countRows('declared_results')).toBe(2);
});

test('one bad row keeps the whole file out', async () => {
  await send(`${FILE}24/99,NOWHERE,1,1`);

  expect(await stored()).toEqual([]);
});

test.each([
  ['24/99,,1,1', 'Row 4: 24/99 is not in the register.'],
  ['19,,1,1', 'Row 4: 19 does not vote in Governor.'],
  ['24/11/01/001,,1,1', 'Row 4: 24/11/01/001 is a polling unit'],
  ['24-11,,1,1', 'Row 4: the same place is on row 3.'],
  ['seat,,1,1', 'Row 4: the same place is on row 2.'],
])('the row "%s" is refused with "%s"', async (row, message) => {
  expect((await send(FILE + row)).body.error.message).toContain(message);
});

test('"seat" stands for the whole of a seat that spans several LGAs', async () => {
  const contest = await givenContest({ areas: [LGA, '24/12'] });

  const { rows } = await preview('code,OAK\nSeat,90', { contest });

  expect(rows).toMatchObject([{ isWholeSeat: true, unit: { code: STATE } }]);
});

test('a registered party that is not on the ballot is kept, and pointed out', async () => {
  expect(await preview('code,OAK,NNPP\n24,5,9')).toMatchObject({
    rows: [{ votes: { OAK: 5, NNPP: 9 } }],
    partiesOffBallot: ['NNPP'],
  });
});

test("a name that is not the register's is shown first, as its code may be wrong", async () => {
  const { rows } = await preview('code,name,OAK\n24,Lagos,9\n24/11,Lagoon,5');

  expect(rows.map(({ otherName }) => otherName)).toEqual(['Lagoon', null]);
});

test("a row's own source is used before the file's", async () => {
  await ok(send('code,OAK,source\n24,9,\n24/11,5,Form EC8C'));

  expect(await stored()).toMatchObject([{ source: 'The Gazette' }, { source: 'Form EC8C' }]);
});

test('figures with no source are not saved', async () => {
  expect((await send(FILE, { source: '' })).body.error.fields).toHaveProperty('source');
});
