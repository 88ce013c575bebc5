import { ok } from './world.ts';

export const AGREES = { sharesWithCoordinators: true };

/** The people whom the caller finds, but for the caller. */
export async function peopleOf(caller, query = {}) {
  const { items } = await ok(caller.get(`/people?${new URLSearchParams(query)}`));
  return items.filter(({ id }) => id !== caller.id);
}

export const appoint = async (caller, user, scope) =>
  caller.put(`/users/${user.id}/role`, {
    role: 'coordinator',
    scopeUnitId: (await caller.unit(scope)).id,
  });

export const standDown = (caller, user) =>
  caller.put(`/users/${user.id}/role`, { role: 'volunteer' });

export const suspend = (admin, user) =>
  ok(admin.put(`/users/${user.id}/suspension`, { suspended: true }));

export async function finishModules(user, count = Infinity) {
  const { items } = await ok(user.get('/modules'));
  for (const { id } of items.slice(0, count)) await ok(user.post(`/modules/${id}/complete`));
}
