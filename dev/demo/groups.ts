import { randomUUID } from 'node:crypto';
import type { GroupCategory, SupportGroup } from '@townbell/contract/groups';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { attachScenes } from './pictures.ts';
import { DEMO_WARD } from './sample-register.ts';

async function apply(
  leader: SignedInCaller,
  name: string,
  category: GroupCategory,
): Promise<SupportGroup> {
  const group = await ok(
    leader.post<SupportGroup>('/groups', {
      clientId: randomUUID(),
      name,
      category,
      unitId: (await leader.unit(DEMO_WARD)).id,
      leaderName: leader.user.fullName,
      leaderPhone: leader.user.phone,
      memberCount: 64,
      description:
        'We meet on the first Saturday of each month, and help one another collect voter cards.',
      documentCount: 1,
    }),
  );
  await attachScenes(leader, 'group', group.id, 1);
  return group;
}

export async function seedGroups({ groupLeader, admin, neighbours }: Cast): Promise<void> {
  const rejected = await apply(groupLeader, 'Sample Food Bank', 'humanitarian');
  await ok(
    admin.post(`/groups/${rejected.id}/review`, {
      status: 'rejected',
      reason: 'Please add a clearer copy of your certificate.',
    }),
  );

  const { id, ...guild } = await apply(groupLeader, 'Sample Tailors Guild', 'artisan');
  await ok(admin.post(`/groups/${id}/review`, { status: 'approved' }));
  const renamed = { ...guild, name: 'Sample Tailors and Weavers Guild', sharesPhone: true };
  await ok(groupLeader.put(`/groups/${id}/details`, renamed));
  for (const [index, fullName] of ['Bísí Àjàyí', 'Emeka Obi', 'Rukayat Lawal'].entries()) {
    await ok(
      groupLeader.post(`/groups/${id}/members`, { fullName, phone: `+234800000900${index}` }),
    );
  }

  await apply(nth(neighbours, 0), 'Sample Nurses Forum', 'professional');
}
