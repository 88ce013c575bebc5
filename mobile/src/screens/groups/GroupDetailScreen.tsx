import { formatNumber } from '@townbell/contract/common';
import type { SupportGroup } from '@townbell/contract/groups';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { groupSubject, reviewGroup, useGroup } from '../../api/groups';
import { useEnqueue, useQueued } from '../../api/queued';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { ReviewButtons } from '../../components/ReviewButtons';
import { Button } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { UsersIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Pill, pillOf } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { fullNameOf } from '../../format/units';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { Documents } from './Documents';
import { GROUP_CATEGORIES, GROUP_PILLS } from './GroupCard';

function SheetReviewButtons({ group }: { group: SupportGroup }): ReactNode {
  const enqueue = useEnqueue();
  return (
    <ReviewButtons
      noun="application"
      consequence="The group is listed in its area, and its leader can keep a member list."
      onDecide={(review) => enqueue(reviewGroup(group, review))}
    />
  );
}

export function GroupDetailScreen({ route }: RouteProps<'GroupDetail'>): ReactNode {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const me = useMe();
  const queued = useQueued(
    ({ subject, kind, parentId }) =>
      subject === groupSubject(id) || (kind === 'group.apply' && parentId === id),
  );

  function footer(group: SupportGroup): ReactNode {
    const isLeader = group.leaderId === me.id;
    if (isLeader && group.status === 'approved')
      return (
        <Button
          title="Member list"
          icon={UsersIcon}
          onPress={() => navigation.navigate('GroupMembers', { id })}
        />
      );
    if (queued.length > 0) return null;
    if (isLeader && group.status === 'rejected')
      return (
        <Button
          title="Edit and submit again"
          onPress={() => navigation.navigate('ResubmitGroup', { id })}
        />
      );
    return !isLeader && group.status === 'submitted' && <SheetReviewButtons group={group} />;
  }

  return (
    <DetailScreen title="Support group" read={useGroup(id)} footer={footer}>
      {(group) => (
        <>
          <Pill {...pillOf(GROUP_PILLS, group.status)} />
          <Text role="heading" variant="headline">
            {group.name}
          </Text>
          <QueuedCards items={queued} />
          {group.reviewNote ? (
            <Notice tone="caution" text={`Review note: ${group.reviewNote}`} />
          ) : null}
          <Text>{group.description}</Text>
          <Facts
            facts={{
              Category: labelOf(GROUP_CATEGORIES, group.category),
              Area: fullNameOf(group.unit),
              Members: formatNumber(group.memberCount),
              Leader: group.leaderName,
              Phone: group.leaderPhone,
            }}
          />
          <Documents group={group} />
        </>
      )}
    </DetailScreen>
  );
}
