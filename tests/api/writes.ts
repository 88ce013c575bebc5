import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { givenDeclared } from '../support/declared.ts';
import { atCheckout } from '../support/donations.ts';
import { aPhoto } from '../support/files.ts';
import { anApplication, givenApplication } from '../support/groups.ts';
import { givenScene } from '../support/scene.ts';
import { givenAdmin, IN_OTHER_WARD, PASSWORD } from '../support/users.ts';
import { ok, world } from '../support/world.ts';
import { callRoute, givenCaller, pathIn } from './callers.ts';
import { ROUTES } from './route-table.ts';

/** Every route in the table that is not a read. */
export const WRITES = ROUTES.map(([route]) => route).filter((route) => !route.startsWith('GET'));

const rightPassword = () => ({ password: PASSWORD });

const anotherHome = async ({ owner }) => ({ unitId: (await owner.unit(IN_OTHER_WARD)).id });

async function acceptTask({ task }, volunteer) {
  await ok(volunteer.post(`/tasks/${task.id}/accept`));
}

/** Puts an application that is still in review in the place of the scene's approved group. */
async function applyForGroup(scene) {
  scene.group = (await givenApplication({ by: scene.owner, name: 'Harbour Weavers' })).group;
}

/**
 * A row's request is only well formed. For it to succeed, some routes need more: each of these
 * prepares the scene, and gives what to change in the body.
 */
const PREPARATIONS = {
  'POST /delete-account': rightPassword,
  'PUT /me': rightPassword,
  'PUT /me/password': () => ({ password: PASSWORD, newPassword: 'ring it once again' }),
  'POST /me/recovery-code': rightPassword,
  'DELETE /me': rightPassword,
  'PUT /me/home-unit': anotherHome,
  'PUT /users/{owner.id}/home-unit': anotherHome,
  'PUT /users/{owner.id}/role': () => ({ role: 'officer' }),
  'PUT /users/{owner.id}/suspension': () => ({ suspended: true }),
  async 'POST /auth/reset'({ owner }) {
    const { code } = await ok(owner.post('/me/recovery-code', rightPassword()));
    return { contact: owner.user.email, code, password: 'ring it once again' };
  },
  'POST /media': async () => ({ file: await aPhoto() }),
  'PUT /media/expected': () => ({ count: 1 }),
  'POST /tasks/{task.id}/withdraw': acceptTask,
  'POST /tasks/{task.id}/completion': acceptTask,
  async 'PUT /contests/{contest.id}/declared'({ contest, ward }) {
    await givenDeclared(contest, ward.code, { OAK: 9 });
  },
  'POST /groups/{group.id}/review': applyForGroup,
  async 'PUT /groups/{group.id}'(scene) {
    const admin = await givenAdmin();
    await applyForGroup(scene);
    const rejection = { status: 'rejected', reason: 'Say more about the group.' };
    await ok(admin.post(`/groups/${scene.group.id}/review`, rejection));
    return { name: 'Harbour Weavers Guild' };
  },
  async 'POST /groups/{group.id}/proposal/review'({ owner, group }) {
    const edit = anApplication({ name: 'Harbour Weavers', unitId: group.unitId });
    await ok(owner.put(`/groups/${group.id}/details`, edit));
  },
  async 'POST /rsvps/{rsvp.id}/undo-checkin'({ rsvp }, coordinator) {
    await ok(coordinator.post(`/rsvps/${rsvp.id}/checkin`));
  },
  async 'POST /ledger/{donation.id}/dealt-with'({ donation }) {
    await atCheckout(donation.checkoutUrl, 'pay');
    const refund = {
      event: 'refund.processed',
      data: { transaction_reference: donation.reference },
    };
    await world().checkouts.paystack.sendWebhook(world().url, refund);
  },
  'POST /groups/{group.id}/members': () => ({ phone: '+2348077650000' }),
};

/** A write that will succeed. `send` sends it as the app would, under one `clientId` each time. */
export async function givenWrite(route) {
  const [, allowed, bodyFor] = ROUTES.find(([name]) => name === route);
  const scene = await givenScene();
  const [who = 'visitor'] = allowed;
  const caller = await givenCaller(who, scene);
  const prepared = await PREPARATIONS[route]?.(scene, caller);
  const { file, ...body } = { ...bodyFor?.(scene), clientId: randomUUID(), ...prepared };
  const [method] = route.split(' ');
  const path = pathIn(scene, route);
  if (file) return { send: () => caller.postFile(path, body, file) };
  return { send: (changes = {}) => callRoute(caller, method, path, { ...body, ...changes }) };
}

/** A repeat still counts as a guess or as bytes sent, and timers tidy the counts of ranks and areas. */
const BOOKKEEPING = [
  'guesses',
  'upload_totals',
  'count_changes',
  'score_counts',
  'block_counts',
  'users_to_recount',
  'user_figures',
  'area_figures',
];

/** All else that the server holds: each table's rows, and the names of its files. */
export async function everythingStored() {
  const { db, settings } = world().services;
  const entries = await readdir(settings.MEDIA_DIR, { recursive: true, withFileTypes: true });
  const stored = { files: entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort() };
  const tables = await db.rows(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)`,
    [BOOKKEEPING],
  );
  for (const { tablename } of tables)
    stored[tablename] = await db.rows(`select to_jsonb(t) as row from ${tablename} t order by 1`);
  return stored;
}
