import { formatNumber } from '@townbell/contract/common';
import type { SupportGroup } from '@townbell/contract/groups';
import type { Level } from '@townbell/contract/units';
import type { Description } from '../../components/forms/stale-edits';
import { labelOf } from '../../format/labels';
import { fullNameOf } from '../../format/units';
import { formatPhone } from '../../format/words';
import { GROUP_CATEGORIES } from './GroupCard';

// What the application and the edit of an approved group have in common.

export const GROUP_LEVELS: Level[] = ['national', 'state', 'lga', 'ward'];

export const FIELDS = {
  name: { name: 'name', label: 'Group name' },
  category: { name: 'category', label: 'Category', choices: GROUP_CATEGORIES },
  unit: { name: 'unit', label: 'Area', hint: 'Where the group is active.' },
  leaderName: { name: 'leaderName', label: "Leader's full name", kind: 'name' },
  leaderPhone: {
    name: 'leaderPhone',
    label: "Leader's phone number",
    kind: 'phone',
    hint: 'Only administrators see these, unless you tick the box below.',
  },
  sharesPhone: {
    name: 'sharesPhone',
    label: "Members in the area may see the leader's first name and initial, and call this number",
  },
  memberCount: { name: 'memberCount', label: 'Number of members', kind: 'number' },
  description: {
    name: 'description',
    label: 'Description',
    kind: 'paragraph',
    hint: 'Members in the area of an approved group can read this.',
  },
} as const;

type FieldValues = Pick<
  SupportGroup,
  'name' | 'category' | 'unit' | 'sharesPhone' | 'description'
> &
  Record<'leaderName' | 'leaderPhone' | 'memberCount', string>;

export const fieldValuesOf = (group: SupportGroup): FieldValues => ({
  name: group.name,
  category: group.category,
  unit: group.unit,
  leaderName: group.leaderName ?? '',
  leaderPhone: group.leaderPhone ?? '',
  sharesPhone: group.sharesPhone,
  memberCount: String(group.memberCount),
  description: group.description,
});

export const describeFields = (group: SupportGroup): Description => ({
  'Group name': group.name,
  Category: labelOf(GROUP_CATEGORIES, group.category),
  Area: fullNameOf(group.unit),
  "Leader's full name": group.leaderName ?? '',
  "Leader's phone number": formatPhone(group.leaderPhone ?? ''),
  'Calling the leader': group.sharesPhone ? 'allowed' : 'not allowed',
  'Number of members': formatNumber(group.memberCount),
  Description: group.description,
});
