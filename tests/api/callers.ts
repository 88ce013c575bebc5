import { givenApprovedGroup } from '../support/groups.ts';
import {
  givenAdmin,
  givenCoordinator,
  givenCoordinatorElsewhere,
  givenOfficer,
  givenVolunteer,
} from '../support/users.ts';
import { world } from '../support/world.ts';

const CALLERS = {
  visitor: () => world().visitor,
  volunteer: () => givenVolunteer(),
  groupLeader: async () => (await givenApprovedGroup()).leader,
  outsider: () => givenCoordinatorElsewhere(),
  officer: () => givenOfficer(),
  coordinator: () => givenCoordinator(),
  admin: () => givenAdmin(),
  owner: (scene) => scene.owner,
};

export const givenCaller = (name, scene) => CALLERS[name](scene);

export async function givenCallers(scene) {
  const callers = {};
  for (const name of Object.keys(CALLERS)) callers[name] = await givenCaller(name, scene);
  return callers;
}

export const pathIn = (scene, route) =>
  route
    .split(' ')[1]
    .replace(/\{(.+?)\}/g, (_, name) => name.split('.').reduce((value, key) => value[key], scene));

export function callRoute(caller, method, path, { file, ...fields } = {}) {
  if (file) return caller.postFile(path, fields, String(file));
  return caller.callOnce(method, path, method === 'GET' ? undefined : fields);
}
