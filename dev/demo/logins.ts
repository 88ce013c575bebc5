import type { Registration, Role } from '@townbell/contract/accounts';
import { CONSENT_VERSION } from '@townbell/contract/privacy';

export const DEMO_PASSWORD = 'townbell-demo';

const person = (fullName: string, number: number, mailbox: string): Registration => ({
  fullName,
  phone: `+234800000${String(number).padStart(4, '0')}`,
  email: `${mailbox}@example.com`,
  password: DEMO_PASSWORD,
  consent: true,
  consentVersion: CONSENT_VERSION,
});

export const LOGINS: Record<Role, Registration> = {
  volunteer: person('Amina Bello', 1, 'volunteer'),
  coordinator: person('Chidi Okafor', 2, 'coordinator'),
  groupLeader: person('Funmiláyọ̀ Ọ̀ṣọbà', 3, 'leader'),
  officer: person('Ngozi Umeh', 4, 'officer'),
  admin: person('Tunde Adeyemi', 5, 'admin'),
};

/** The rest of the demo ward. */
export const NEIGHBOURS: Registration[] = [
  'Ẹ̀bùn Adéọlá',
  'Musa Yakubu',
  'Ini Etuk',
  'Terna Gbor',
  'Sani Ɗanladi',
  'Adaeze Nwosu',
  'Efe Omoregie',
  'Hauwa Garba',
  'Boma Briggs',
  'Kehinde Salami',
].map((name, index) => person(name, 100 + index, `neighbour${index + 1}`));

export const WARD_COORDINATOR = NEIGHBOURS.find(({ fullName }) => fullName === 'Efe Omoregie');
