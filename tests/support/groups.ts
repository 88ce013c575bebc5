import { givenAdmin, givenVolunteer, WARD } from './users.ts';
import { newClientId, ok } from './world.ts';

export const anApplication = (details = {}) => ({
  clientId: newClientId(),
  name: 'Harbour Tailors',
  category: 'artisan',
  leaderName: 'Funmi Oshoba',
  leaderPhone: '0805 555 0101',
  memberCount: 40,
  description: 'Tailors of the harbour market.',
  ...details,
});

export async function givenApplication({ by, ...details } = {}) {
  const leader = by ?? (await givenVolunteer());
  const group = await ok(
    leader.post('/groups', anApplication({ unitId: (await leader.unit(WARD)).id, ...details })),
  );
  return { leader, group };
}

export async function givenApprovedGroup(details = {}) {
  const { leader, group } = await givenApplication(details);
  await ok((await givenAdmin()).post(`/groups/${group.id}/review`, { status: 'approved' }));
  return { leader, group, members: `/groups/${group.id}/members` };
}

export const aMemberCsv = (count) =>
  [
    'Name,Phone',
    ...Array.from({ length: count }, (_, i) => `Tailor ${i + 1},0806${String(i).padStart(7, '0')}`),
  ].join('\n');
