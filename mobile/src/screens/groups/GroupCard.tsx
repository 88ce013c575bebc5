import type {
  GroupCategory,
  GroupListing,
  GroupStatus,
  SupportGroup,
} from '@townbell/contract/groups';
import { NATION } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { UsersIcon } from '../../components/ui/icons';
import { Pill, pillOf, PillRow, type PillProps } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { nameOf, placeWithin } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

export const GROUP_CATEGORIES: Record<GroupCategory, string> = {
  professional: 'Professional',
  religious: 'Religious',
  artisan: 'Artisan',
  humanitarian: 'Humanitarian',
};

export const GROUP_PILLS: Record<GroupStatus, PillProps> = {
  draft: { tone: 'plain', label: 'Draft' },
  submitted: { tone: 'caution', label: 'Submitted' },
  approved: { tone: 'good', label: 'Approved' },
  rejected: { tone: 'bad', label: 'Rejected' },
};

export function describeGroup(
  { category, unit, memberCount }: GroupListing,
  place = nameOf(unit),
): string {
  const sizeOnOneLine = countOf(memberCount, 'member').replace(' ', '\u00a0');
  return dotted(labelOf(GROUP_CATEGORIES, category), place, sizeOnOneLine);
}

export function GroupPills({ group }: { group: SupportGroup }): ReactNode {
  if (group.isWithdrawn) return <Pill tone="bad" label="Withdrawn" />;
  return (
    <PillRow>
      <Pill {...pillOf(GROUP_PILLS, group.status)} />
      {group.proposal && <Pill tone="caution" label="Change in review" />}
    </PillRow>
  );
}

/** For a group's leader and for admins. */
export function GroupCard({ group }: { group: SupportGroup }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowCard
      icon={UsersIcon}
      title={group.name}
      caption={describeGroup(group, placeWithin(group.unit, NATION))}
      onPress={() => navigation.navigate('GroupDetail', { id: group.id })}
    >
      <GroupPills group={group} />
      {group.reviewNote ? <Text variant="caption">Review note: {group.reviewNote}</Text> : null}
    </RowCard>
  );
}
