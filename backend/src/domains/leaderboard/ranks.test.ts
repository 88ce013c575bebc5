import { Scope } from '@townbell/contract/leaderboard';
import { importUnits, REGISTER_HEADER } from '@townbell/tests/units';
import {
  givenVolunteer,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  NEXT_DOOR,
} from '@townbell/tests/users';
import { countRows, newClientId, world } from '@townbell/tests/world';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moveHome } from '../accounts/service.ts';
import { DOMAINS } from '../index.ts';
import { award, reverseEntry } from '../points/service.ts';
import { eraseUser } from '../privacy/service.ts';
import { findUnit, findUnitByCode } from '../units/queries.ts';
import { readStanding } from './queries.ts';
import { foldCountChanges } from './ranks.ts';

const HOMES = [NEXT_DOOR, HOME, IN_OTHER_WARD, IN_OTHER_LGA, IN_OTHER_STATE];
const WARDS = [
  ['19/01/01', 'KANO,DUNES,NORTH GATE'],
  ['24/12/01', 'LAGOS,LAGOON,CREEK END'],
];

const db = () => world().services.db;
const change = (service, ...args) =>
  db().transaction((tx) => service(world().services, tx, ...args));
const pay = (userId, amount) =>
  change(award, { userId, amount, reason: 'task', refId: newClientId() });
const move = (userId, unitId) => change(moveHome, userId, unitId, { isCorrection: true });
let lastUnitNumber = 100;

const STEPS = {
  join: async ({ unitId }) => move((await givenVolunteer({ home: null })).id, unitId),
  earn: ({ userId }) => userId && pay(userId, 2),
  moveHome: ({ userId, unitId }) => userId && move(userId, unitId),
  leave: ({ userId }) => userId && eraseUser(world().services, DOMAINS, userId),
  fold: () => foldCountChanges(db()),
  dropEmptyBlocks: () => world().runJob('dropEmptyBlocks'),
  skipEntryIds: () =>
    db().run(`select setval('points_entries_id_seq', nextval('points_entries_id_seq') + 3000)`),

  async reverse({ userId }) {
    const entry = await db().first(
      `select id from points_entries e where user_id = $1 and amount > 0
       and not exists (select from points_entries where reverses_id = e.id) order by id`,
      [userId],
    );
    if (entry) await change(reverseEntry, entry.id);
  },

  async moveUnitInRegister({ unitId }) {
    const [ward, names] = WARDS[++lastUnitNumber % WARDS.length];
    const { code } = await findUnit(db(), unitId);
    await importUnits(
      `${REGISTER_HEADER},previous_code\n${ward}/${lastUnitNumber},${names},HALL,${code}`,
    );
  },
};

const aStep = fc.record({
  name: fc.oneof(fc.constantFrom('join', 'earn'), fc.constantFrom(...Object.keys(STEPS))),
  user: fc.nat(),
  home: fc.nat(HOMES.length - 1),
});

const recount = (scope) =>
  db().rows(
    `select m.id, (row_number() over (partition by home.path[$1] order by sum(amount) desc, max(e.id)))::int as rank
     from users m join units home on home.id = m.home_unit_id join points_entries e on e.user_id = m.id
     group by m.id, home.path`,
    [Scope.options.indexOf(scope) + 1],
  );

test('whatever happens, every rank equals a recount of the points entries', async () => {
  const units = await Promise.all(HOMES.map((code) => findUnitByCode(db(), code)));

  await fc.assert(
    fc.asyncProperty(fc.array(aStep, { minLength: 40, maxLength: 50 }), async (steps) => {
      await db().run('delete from users');
      for (const { name, user, home } of steps) {
        const users = await db().rows('select id from users order by id');
        await STEPS[name]({ userId: users[user % users.length]?.id, unitId: units[home].id });

        for (const scope of Scope.options) {
          for (const { id, rank } of await recount(scope))
            expect((await readStanding(db(), scope, id)).rank, `${scope} after ${name}`).toBe(rank);
        }
      }
    }),
    { seed: 2027, numRuns: 4, endOnFailure: true },
  );
});

test('a running server folds the changes away', async () => {
  await givenVolunteer();

  await expect.poll(() => countRows('count_changes'), { timeout: 30_000 }).toBe(0);
});

test('the counts of blocks that everyone has left are dropped', async () => {
  await pay((await givenVolunteer()).id, 50);
  await foldCountChanges(db());

  await world().runJob('dropEmptyBlocks');

  expect(await db().rows('select distinct points from block_counts')).toEqual([{ points: 52 }]);
});
