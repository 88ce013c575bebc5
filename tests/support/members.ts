import { CONSENT_VERSION } from '@townbell/contract/privacy';
import { times, world } from './world.ts';

/** Codes in `harness/register.csv`. Members live at HOME unless a test says otherwise. */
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

export async function givenMember(role, { scope, ...details } = {}) {
  const member = await givenVolunteer(details);
  await world().setRole(member.id, role, scope && (await member.unit(scope)).id);
  return member;
}

export const givenCoordinator = (details = {}) =>
  givenMember('coordinator', { fullName: 'Chidi Okafor', scope: WARD, ...details });

export const givenCoordinatorElsewhere = () =>
  givenCoordinator({ scope: '19', home: IN_OTHER_STATE });

export const givenOfficer = (details = {}) =>
  givenMember('officer', { fullName: 'Ngozi Umeh', ...details });

export const givenAdmin = (details = {}) =>
  givenMember('admin', { fullName: 'Tunde Adeyemi', ...details });

export const pointsOf = async (member) => (await member.get('/me')).body.points;
