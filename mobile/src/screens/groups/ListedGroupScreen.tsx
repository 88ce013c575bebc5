import { formatNumber } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import { useListedGroup } from '../../api/groups';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Button } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { PhoneIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { fullNameOf } from '../../format/units';
import type { RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { GROUP_CATEGORIES } from './GroupCard';

/** An approved group, as any member in its area sees it. */
export function ListedGroupScreen({ route }: RouteProps<'ListedGroup'>): ReactNode {
  const { handoff } = useDevice();
  const read = useListedGroup(route.params.id);
  return (
    <DetailScreen
      title="Support group"
      read={read}
      footer={({ leader }) =>
        leader && (
          <Button
            title="Call the leader"
            icon={PhoneIcon}
            onPress={() => handoff.dial(leader.phone)}
          />
        )
      }
    >
      {({ name, category, description, unit, memberCount, leader }) => (
        <>
          <Pill tone="brand" label={labelOf(GROUP_CATEGORIES, category)} />
          <Text role="heading" variant="headline">
            {name}
          </Text>
          <Text selectable>{description}</Text>
          <Facts
            facts={{
              Area: fullNameOf(unit),
              Members: formatNumber(memberCount),
              Leader: leader?.name,
            }}
          />
          {leader === null && (
            <Notice tone="plain" text="This group has not shared a number to call." />
          )}
          {leader === undefined && read.error && (
            <Notice
              tone="caution"
              text="We could not check whether its leader takes calls."
              link={{ title: 'Retry', onPress: read.refetch }}
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}
