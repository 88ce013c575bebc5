import { Badge } from '@townbell/contract/badges';
import { formatNumber } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import { useBadges } from '../../api/badges';
import { METRIC_LABELS } from '../../components/badges/labels';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { AwardIcon, PlusIcon } from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';
import { labelOf } from '../../format/labels';
import { useAppNavigation } from '../../routing/routes';
import { useUserSession } from '../../session/context';

export function ManageBadgesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { drafts } = useUserSession();

  async function edit(badge: Badge): Promise<void> {
    const params = { id: badge.id };
    // The first release filed a draft under the whole badge, and not under its id.
    const oldAddress = {
      name: 'BadgeForm',
      params: { badge: Badge.omit({ version: true }).safeParse(badge).data ?? badge },
    };
    const oldDraft = drafts.get(oldAddress);
    if (oldDraft) {
      await drafts.save({ name: 'BadgeForm', params }, oldDraft);
      await drafts.forget(oldAddress);
    }
    navigation.navigate('BadgeForm', params);
  }

  return (
    <Screen
      title="Manage badges"
      footer={
        <Button
          title="New badge"
          icon={PlusIcon}
          onPress={() => navigation.navigate('BadgeForm', {})}
        />
      }
    >
      <List
        read={useBadges()}
        empty={{
          icon: AwardIcon,
          title: 'No badges yet',
          hint: 'Add one by choosing what to count, and how many.',
        }}
        renderItem={(badge) => (
          <RowCard
            icon={AwardIcon}
            title={badge.name}
            caption={`${labelOf(METRIC_LABELS, badge.metric)}: ${formatNumber(badge.threshold)} or more`}
            tail={<Chevron />}
            onPress={() => edit(badge)}
          />
        )}
      />
    </Screen>
  );
}
