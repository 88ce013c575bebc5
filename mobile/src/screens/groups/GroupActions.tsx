import type { SupportGroup } from '@townbell/contract/groups';
import type { ReactNode } from 'react';
import { reviewGroup, reviewProposal, useWithdrawGroup } from '../../api/groups';
import { useEnqueue } from '../../api/queued';
import { ReasonButton } from '../../components/forms/ReasonButton';
import { ReviewButtons } from '../../components/ReviewButtons';
import { Button, ButtonRow } from '../../components/ui/Button';
import { UsersIcon } from '../../components/ui/icons';
import { nameOf } from '../../format/units';
import { useAppNavigation } from '../../routing/routes';

/** For the leader of an approved group. */
export function LeaderButtons({ id }: { id: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      <Button
        grow
        title="Edit group"
        variant="outline"
        onPress={() => navigation.navigate('EditGroup', { id })}
      />
      <Button
        grow
        title="Member list"
        icon={UsersIcon}
        onPress={() => navigation.navigate('GroupMembers', { id })}
      />
    </ButtonRow>
  );
}

/** Decides an application, or an approved group's new name or area. */
export function GroupReviewButtons({ group }: { group: SupportGroup }): ReactNode {
  const enqueue = useEnqueue();
  const { proposal } = group;
  if (proposal)
    return (
      <ReviewButtons
        noun="change"
        consequence={`The group is listed as ${proposal.name}, in ${nameOf(proposal.unit)}.`}
        onDecide={(review) => enqueue(reviewProposal(group.id, proposal, review))}
      />
    );
  return (
    <ReviewButtons
      noun="application"
      consequence="The group is listed in its area, and its leader can keep a member list."
      onDecide={(review) => enqueue(reviewGroup(group, review))}
    />
  );
}

export function WithdrawButton({ id }: { id: string }): ReactNode {
  return (
    <ReasonButton
      title="Withdraw group"
      hint="The group is no longer listed, and its member list closes. Its leader reads this, and may apply again."
      answer="Yes, withdraw it"
      onSubmit={useWithdrawGroup(id)}
    />
  );
}
