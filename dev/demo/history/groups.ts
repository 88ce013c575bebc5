import type { GroupCategory } from '@townbell/contract/groups';
import { CODE_LENGTH } from '@townbell/contract/units';
import { nth } from '../cast.ts';
import type { Dice } from './dice.ts';
import { loginOf, type Movement } from './movement.ts';
import { DAYS_BEFORE_ROLE } from './roles.ts';
import { bytea, insertInOrder } from './rows.ts';

const MOTTOES = ['Unity', 'Progress', 'Good Neighbours', 'New Dawn', 'Concord'];

const KINDS: { title: string; category: GroupCategory }[] = [
  { title: 'Teachers Circle', category: 'professional' },
  { title: 'Mechanics Union', category: 'artisan' },
  { title: 'Interfaith Council', category: 'religious' },
  { title: 'First Aid Corps', category: 'humanitarian' },
  { title: 'Young Lawyers Forum', category: 'professional' },
  { title: 'Carpenters Guild', category: 'artisan' },
  { title: 'Women of Faith', category: 'religious' },
  { title: 'Widows Welfare Society', category: 'humanitarian' },
];

const DESCRIPTIONS: Record<GroupCategory, string> = {
  professional: 'We give free civics talks in schools and at work.',
  artisan: 'Our workshops display voter guides, and we lend tools for clean-ups.',
  religious: 'We preach a peaceful vote, and open our halls for meetings.',
  humanitarian: 'We help elderly and disabled voters to reach their polling units.',
};

/** An approved group for each group leader. */
export async function addGroups(movement: Movement, dice: Dice): Promise<void> {
  const { services, placeAt, members, journal } = movement;
  const planned = members
    .filter(({ role }) => role === 'groupLeader')
    .map((leader, index) => ({
      ...nth(KINDS, index),
      motto: nth(MOTTOES, index),
      leader,
      daysAgo: leader.daysAgo - DAYS_BEFORE_ROLE,
    }));

  const groups = await insertInOrder(services.db, 'groups', planned, ({ leader, ...group }) => ({
    name: `${group.motto} ${group.title}`,
    category: group.category,
    unit_id: placeAt(leader.home.code.slice(0, CODE_LENGTH.lga)).id,
    leader_id: leader.id,
    sealed_leader_name: bytea(services.vault.seal(leader.fullName)),
    sealed_leader_phone: bytea(services.vault.seal(leader.phone)),
    member_count: dice.whole(15, 240),
    description: DESCRIPTIONS[group.category],
    document_count: 0,
    status: 'approved',
    reviewer_id: loginOf(movement, 'admin').id,
  }));

  for (const { id, daysAgo } of groups) {
    journal.audit.push({
      actorId: loginOf(movement, 'admin').id,
      action: 'group.review',
      subjectId: id,
      detail: { status: 'approved' },
      daysAgo,
    });
  }
}
