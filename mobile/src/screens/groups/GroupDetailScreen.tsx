import { formatNumber } from '@townbell/contract/common';
import type { SupportGroup } from '@townbell/contract/groups';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { groupSubject, useGroup } from '../../api/groups';
import { useQueued } from '../../api/queued';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { fullNameOf } from '../../format/units';
import { formatPhone } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { Documents } from './Documents';
import { GroupReviewButtons, LeaderButtons, WithdrawButton } from './GroupActions';
import { GROUP_CATEGORIES, GroupPills } from './GroupCard';

function Proposal({ group: { proposal, name, unitId } }: { group: SupportGroup }): ReactNode {
  if (!proposal) return null;
  return (
    <>
      <Facts
        facts={{
          'New name': proposal.name !== name && proposal.name,
          'New area': proposal.unit.id !== unitId && fullNameOf(proposal.unit),
        }}
      />
      <Text variant="caption">Until this is approved, members see the group as it was.</Text>
    </>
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
    if (isLeader && group.status === 'approved') return <LeaderButtons id={id} />;
    if (queued.length > 0) return null;
    if (isLeader && group.status === 'rejected')
      return (
        <Button
          title="Edit and submit again"
          onPress={() => navigation.navigate('ResubmitGroup', { id })}
        />
      );
    const awaitsReview = group.status === 'submitted' || Boolean(group.proposal);
    return !isLeader && awaitsReview && <GroupReviewButtons group={group} />;
  }

  return (
    <DetailScreen title="Support group" read={useGroup(id)} footer={footer}>
      {(group) => (
        <>
          <GroupPills group={group} />
          <Text role="heading" variant="headline">
            {group.name}
          </Text>
          <QueuedCards items={queued} />
          {group.reviewNote ? (
            <Notice tone="caution" text={`Review note: ${group.reviewNote}`} />
          ) : null}
          <Proposal group={group} />
          <Text>{group.description}</Text>
          <Facts
            facts={{
              Category: labelOf(GROUP_CATEGORIES, group.category),
              Area: fullNameOf(group.unit),
              Members: formatNumber(group.memberCount),
              Leader: group.leaderName,
              Phone: group.leaderPhone && formatPhone(group.leaderPhone),
              Calls: group.sharesPhone
                ? 'Members in the area may call'
                : 'Members do not see the number',
            }}
          />
          <Documents group={group} />
          {me.role === 'admin' && group.status === 'approved' && <WithdrawButton id={id} />}
        </>
      )}
    </DetailScreen>
  );
}
