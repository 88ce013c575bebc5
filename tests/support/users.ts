import { CONSENT_VERSION } from '@townbell/contract/privacy';
import { times, world } from './world.ts';

/** Codes in `harness/register.csv`. Users live at HOME unless a test says otherwise. */
export const STATE = '24';
export const LGA = '24/11';
export const WARD = '24/11/01';
export const HOME = '24/11/01/001';
export const NEXT_DOOR = '24/11/01/002';
export const IN_OTHER_WARD = '24/11/02/001';
export const IN_OTHER_LGA = '24/12/01/001';
export const IN_OTHER_STATE = '19/01/01/001';

export const PASSWORD = 'ring the town bell';

let joined = 0;

export function aRegistration(details = {}) {
  joined += 1;
  return {
    fullName: 'Amina Bello',
    phone: `+234803${String(joined).padStart(7, '0')}`,
    email: `member${joined}@example.com`,
    password: PASSWORD,
    consent: true,
    consentVersion: CONSENT_VERSION,
    ...details,
  };
}

export const givenVolunteer = ({ home = HOME, ...details } = {}) =>
  world().register(aRegistration(details), home);

export const givenVolunteers = (count, details = {}) => times(count, () => givenVolunteer(details));

export async function givenUser(role, { scope, ...details } = {}) {
  const user = await givenVolunteer(details);
  await world().setRole(user.id, role, scope && (await user.unit(scope)).id);
  return user;
}

export const givenCoordinator = (details = {}) =>
  givenUser('coordinator', { fullName: 'Chidi Okafor', scope: WARD, ...details });

export const givenCoordinatorElsewhere = () =>
  givenCoordinator({ scope: '19', home: IN_OTHER_STATE });

export const givenOfficer = (details = {}) =>
  givenUser('officer', { fullName: 'Ngozi Umeh', ...details });

export const givenAdmin = (details = {}) =>
  givenUser('admin', { fullName: 'Tunde Adeyemi', ...details });

export const pointsOf = async (user) => (await user.get('/me')).body.points;
