import { randomUUID } from 'node:crypto';
import type { SupportGroup } from '@townbell/contract/groups';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { attachScenes } from './pictures.ts';
import { DEMO_WARD } from './sample-register.ts';

type Application = Pick<SupportGroup, 'name' | 'category' | 'memberCount' | 'description'>;

const FOOD_BANK: Application = {
  name: 'Sample Food Bank',
  category: 'humanitarian',
  memberCount: 22,
  description: 'We share out food parcels every Friday, with a voter guide in each.',
};

const TAILORS: Application = {
  name: 'Sample Tailors Guild',
  category: 'artisan',
  memberCount: 64,
  description:
    'We meet on the first Saturday of each month, and help one another collect voter cards.',
};

const NURSES: Application = {
  name: 'Sample Nurses Forum',
  category: 'professional',
  memberCount: 38,
  description: 'We are nurses from three clinics, and give first aid at town halls and rallies.',
};

async function apply(leader: SignedInCaller, application: Application): Promise<SupportGroup> {
  const group = await ok(
    leader.post<SupportGroup>('/groups', {
      clientId: randomUUID(),
      ...application,
      unitId: (await leader.unit(DEMO_WARD)).id,
      leaderName: leader.user.fullName,
      leaderPhone: leader.user.phone,
      documentCount: 1,
    }),
  );
  await attachScenes(leader, 'group', group.id, 1);
  return group;
}

export async function seedGroups({ groupLeader, admin, neighbours }: Cast): Promise<void> {
  const rejected = await apply(groupLeader, FOOD_BANK);
  await ok(
    admin.post(`/groups/${rejected.id}/review`, {
      status: 'rejected',
      reason: 'Please add a clearer copy of your certificate.',
    }),
  );

  const { id, ...guild } = await apply(groupLeader, TAILORS);
  await ok(admin.post(`/groups/${id}/review`, { status: 'approved' }));
  const renamed = { ...guild, name: 'Sample Tailors and Weavers Guild', sharesPhone: true };
  await ok(groupLeader.put(`/groups/${id}/details`, renamed));
  for (const [index, fullName] of ['Bísí Àjàyí', 'Emeka Obi', 'Rukayat Lawal'].entries()) {
    await ok(
      groupLeader.post(`/groups/${id}/members`, { fullName, phone: `+234800000900${index}` }),
    );
  }

  await apply(nth(neighbours, 0), NURSES);
}
