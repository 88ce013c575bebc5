import { givenAdmin, givenOfficer, givenVolunteer } from './users.ts';
import { ok, world } from './world.ts';

export const RESET_PASSWORD = 'a bell for a new day';

/** An admin issues a reset code and uses it. Gives the account, signed in with its new password. */
export async function resetByAdmin(user) {
  const { code } = await ok((await givenAdmin()).post(`/users/${user.id}/reset-code`));
  const { email } = user.user;
  const password = RESET_PASSWORD;
  await ok(world().visitor.post('/auth/reset', { contact: email, code, password }));
  return world().signIn({ email, password });
}

export const adminResetsSeenBy = async (officer) => (await ok(officer.get('/admin-resets'))).items;

export async function givenAdminReset() {
  await resetByAdmin(await givenVolunteer({ home: null }));
  return world().services.db.one('select id from admin_resets order by id desc limit 1');
}

/** Gives back the account that was reset last. */
export async function giveBack(by = undefined) {
  const officer = by ?? (await givenOfficer());
  const [{ id }] = await adminResetsSeenBy(officer);
  return officer.post(`/admin-resets/${id}/give-back`);
}

export const showReporter = (officer, { id }, clientId = undefined) =>
  officer.post(`/reports/${id}/reporter`, { clientId });

export const logSeenBy = async (officer) => (await ok(officer.get('/officers/log'))).items;
