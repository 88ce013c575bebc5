import { declare, givenDeclared } from '@townbell/tests/declared';
import {
  givenContest,
  givenIrregularSheet,
  givenResult,
  givenVerifiedResult,
  reject,
  tallyOf,
} from '@townbell/tests/reports';
import {
  givenOfficer,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  LGA,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { ok, readAllPages, statusesOf, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

// Unless a test says otherwise, each sheet gives OAK 141, ELM 118 and FIG 47.

const OTHER_LGA = IN_OTHER_LGA.slice(0, 5);

const declaredIn = async (contest, code) =>
  (await tallyOf(await givenOfficer(), contest, code)).declared;

const shortfalls = async (query = '') =>
  (await ok((await givenOfficer()).get(`/shortfalls?${query}`))).items;

async function givenContestWithSheet(details = {}) {
  const contest = await givenContest(details);
  await givenVerifiedResult(contest);
  return contest;
}

test('a place has no declared result until one is entered', async () => {
  expect(await declaredIn(await givenContestWithSheet(), LGA)).toBeNull();
});

test('only a party that our sheets give more than was declared falls short', async () => {
  const contest = await givenContestWithSheet();
  const votes = { OAK: 41, ELM: 118, FIG: 900 };

  await givenDeclared(contest, LGA, votes);

  expect(await declaredIn(contest, LGA)).toEqual({ votes, shortfalls: { OAK: 100 } });
});

test('a party left out is unknown, and one declared as 0 is not', async () => {
  const contest = await givenContestWithSheet();

  await givenDeclared(contest, LGA, { FIG: 0 });

  expect(await declaredIn(contest, LGA)).toEqual({ votes: { FIG: 0 }, shortfalls: { FIG: 47 } });
});

test("a tally's children carry their own declared results", async () => {
  const contest = await givenContestWithSheet();
  await givenDeclared(contest, LGA, { OAK: 41 });

  const { children } = await tallyOf(await givenOfficer(), contest, STATE);

  expect(children).toMatchObject([{ declared: { shortfalls: { OAK: 100 } } }, { declared: null }]);
});

test('waiting and irregular sheets make no shortfall', async () => {
  const contest = await givenContest();
  await givenResult(contest);
  await givenIrregularSheet(contest, { at: IN_OTHER_LGA });

  await givenDeclared(contest, STATE, { OAK: 0 });

  expect(await shortfalls()).toEqual([]);
});

test('a shortfall goes when its sheet is overruled', async () => {
  const contest = await givenContest();
  const result = await givenVerifiedResult(contest);
  await givenDeclared(contest, LGA, { OAK: 41 });

  await ok(reject(await givenOfficer(), result));

  expect(await shortfalls()).toEqual([]);
});

test('a correction takes the place of the first entry', async () => {
  const contest = await givenContestWithSheet();
  await givenDeclared(contest, LGA, { OAK: 14 });

  await givenDeclared(contest, LGA, { OAK: 140 });

  expect(await shortfalls()).toMatchObject([{ declared: 140, shortfall: 1 }]);
});

test('a corrected entry is kept, with its source and its officer', async () => {
  const contest = await givenContest();
  await givenDeclared(contest, LGA, { OAK: 14 }, { source: 'The radio' });

  const { entries } = await givenDeclared(contest, LGA, { OAK: 140 });

  expect(entries[1]).toMatchObject({
    votes: { OAK: 14 },
    source: 'The radio',
    officerName: 'Ngozi Umeh',
  });
});

test('entering the same again is no correction', async () => {
  const contest = await givenContest();
  await givenDeclared(contest, LGA, { OAK: 14 });

  expect(await givenDeclared(contest, LGA, { OAK: 14 })).toMatchObject({ version: 1 });
});

test("of two officers who make a place's first entry at once, the second is told", async () => {
  const [contest, officers] = [await givenContest(), await times(2, () => givenOfficer())];

  const replies = await Promise.all(
    officers.map((officer, OAK) => declare(officer, contest, LGA, { OAK }, { version: 0 })),
  );

  expect(statusesOf(replies)).toEqual([200, 409]);
});

test('a seat that spans two LGAs is held against the sheets of both', async () => {
  const seat = await givenContestWithSheet({ areas: [LGA, OTHER_LGA] });
  await givenVerifiedResult(seat, { at: IN_OTHER_LGA });

  await givenDeclared(seat, STATE, { OAK: 200 });

  expect(await shortfalls()).toMatchObject([
    { isWholeSeat: true, inOurSheets: 282, shortfall: 82 },
  ]);
});

test.each(['', STATE, LGA])(
  'the tally of "%s", which holds a whole seat, has the result declared for the seat',
  async (code) => {
    const seat = await givenContestWithSheet({ areas: [LGA] });

    await givenDeclared(seat, '', { OAK: 41 });

    expect(await declaredIn(seat, code)).toMatchObject({ shortfalls: { OAK: 100 } });
  },
);

test('a party that is not on the ballot can fall short', async () => {
  const contest = await givenContest();
  await givenVerifiedResult(contest, { votes: { OAK: 141, ASH: 9 } });

  await givenDeclared(contest, LGA, { ASH: 2 });

  expect(await shortfalls()).toMatchObject([{ party: 'ASH', shortfall: 7 }]);
});

test.each([
  ['a polling unit', HOME, { OAK: 1 }, {}, 'unitId'],
  ['a place outside the contest', '19', { OAK: 1 }, {}, 'unitId'],
  ['no figures', LGA, {}, {}, 'votes'],
  ['a party in small letters', LGA, { oak: 1 }, {}, 'votes'],
  ['no source', LGA, { OAK: 1 }, { source: ' ' }, 'source'],
])('an entry with %s is refused', async (_, code, votes, details, field) => {
  const reply = await declare(await givenOfficer(), await givenContest(), code, votes, details);

  expect(Object.keys(reply.body.error.fields)).toEqual([field]);
});

test('shortfalls of every level are listed together, largest first', async () => {
  const contest = await givenContestWithSheet({ areas: [''] });
  for (const at of [IN_OTHER_LGA, IN_OTHER_STATE]) await givenVerifiedResult(contest, { at });
  await givenDeclared(contest, '', { FIG: 139 });
  await givenDeclared(contest, STATE, { OAK: 252 });
  await givenDeclared(contest, LGA, { ELM: 18 });
  await givenDeclared(contest, WARD, { OAK: 131 });

  expect(await shortfalls()).toMatchObject([
    { unit: { code: LGA }, party: 'ELM', shortfall: 100 },
    { unit: { code: STATE }, party: 'OAK', shortfall: 30 },
    { unit: { code: WARD }, party: 'OAK', shortfall: 10 },
    { unit: { code: '' }, party: 'FIG', shortfall: 2 },
  ]);
});

test.each(['contestId', 'pollDate', 'unitId'])('the list can be kept to one %s', async (filter) => {
  await givenDeclared(await givenContestWithSheet(), LGA, { OAK: 0 });
  const other = await givenContest({ areas: ['19'], pollDate: '2027-01-16' });
  await givenVerifiedResult(other, { at: IN_OTHER_STATE });
  const declared = await givenDeclared(other, '19', { OAK: 0 });

  const listed = await shortfalls(`${filter}=${{ ...other, ...declared }[filter]}`);

  expect(listed).toMatchObject([{ contestId: other.id }]);
});

test('a list longer than a page repeats and skips nothing', async () => {
  const parties = Array.from({ length: 24 }, (_, index) => `P${index}`);
  const contest = await givenContest({ parties });
  await givenVerifiedResult(contest, {
    votes: Object.fromEntries(parties.map((party, index) => [party, 24 - index])),
  });
  await givenDeclared(contest, LGA, Object.fromEntries(parties.map((party) => [party, 0])));

  const listed = await readAllPages(await givenOfficer(), '/shortfalls');

  expect(listed.map(({ party }) => party)).toEqual(parties);
});
