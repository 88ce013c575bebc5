import { givenContest, sendIncident, sendResult } from '@townbell/tests/reports';
import { REGISTER_HEADER } from '@townbell/tests/units';
import { givenVolunteer, HOME, NEXT_DOOR } from '@townbell/tests/users';
import { world } from '@townbell/tests/world';
import { expect, test, vi } from 'vitest';
import { DOMAINS } from '../index.ts';
import { importRegister } from './import.ts';
import { findUnitByCode } from './queries.ts';

/** Moves HOME to another ward, gives its code to a new unit, and renames the one next door. */
const REGISTER = Buffer.from(`${REGISTER_HEADER},previous_code
24/11/02/009,LAGOS,HARBOUR,MARKET SIDE,TOWN HALL I,${HOME}
${HOME},LAGOS,HARBOUR,BELL SQUARE,NEW CLINIC,
${NEXT_DOOR},LAGOS,HARBOUR,BELL SQUARE,OLD TOWN HALL,`);

const isAnyoneWaiting = (db) =>
  db.first(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );

/** Runs `act` while the import is held at its slowest step, which is saving the polling units. */
async function duringImport(act) {
  const { db } = world().services;
  let importing;
  const outcome = await db.transaction(async (tx) => {
    await tx.run('select from units where code = $1 for share', [NEXT_DOOR]);
    importing = importRegister(db, REGISTER, DOMAINS);
    await vi.waitUntil(() => isAnyoneWaiting(db), 20_000);
    return act();
  });
  await importing;
  return outcome;
}

test('an incident at a unit that is being recoded does not wait for the import', async () => {
  const user = await givenVolunteer();

  expect((await duringImport(() => sendIncident(user))).status).toBe(200);
});

test("a result sent during the import is counted in its unit's new ward", async () => {
  const [user, contest] = [await givenVolunteer(), await givenContest()];

  await duringImport(() => sendResult(user, contest));

  const counted = await world().services.db.rows(
    'select code from area_tallies join units on id = area_id where pending = 1 order by code',
  );
  expect(counted).toEqual([{ code: '24/11' }, { code: '24/11/02' }]);
});

test("a result sent during the import's last step waits for it, and neither has to start again", async () => {
  const { db } = world().services;
  const [user, contest] = [await givenVolunteer(), await givenContest()];
  const replies = [];
  async function onUnitsChanged() {
    replies.push(sendResult(user, contest));
    await vi.waitUntil(() => isAnyoneWaiting(db), 20_000);
  }

  await importRegister(db, REGISTER, [{ onUnitsChanged }, ...DOMAINS]);

  expect(await Promise.all(replies)).toMatchObject([{ status: 200 }]);
});

test('a new unit may take the code that another gives up in the same file', async () => {
  const { db } = world().services;

  await importRegister(db, REGISTER, DOMAINS);

  expect((await findUnitByCode(db, HOME)).name).toBe('NEW CLINIC');
});

test("an incident sent as the import ends takes its unit's new code", async () => {
  const { db } = world().services;
  const user = await givenVolunteer();
  let reply;
  async function onUnitsChanged() {
    reply = sendIncident(user);
    await vi.waitUntil(() => isAnyoneWaiting(db), 20_000);
  }

  await importRegister(db, REGISTER, [...DOMAINS, { onUnitsChanged }]);
  await reply;

  expect(await db.rows('select unit_code from incidents')).toEqual([{ unit_code: '24/11/02/009' }]);
});
