import type { UnitListName } from '@townbell/contract/postings';
import { useState, type ReactNode } from 'react';
import { useUnitList } from '../../api/overview';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Chips } from '../../components/ui/Chips';
import { CircleCheckIcon } from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { nameOf, whereIs } from '../../format/units';
import { useAppNavigation, type RouteProps } from '../../routing/routes';

const LISTS: Record<UnitListName, string> = {
  noArrival: 'No arrival',
  noOpening: 'No opening',
  noCount: 'No count',
  notHeldWaiting: 'Said not held',
  notHeld: 'Not held',
  nobody: 'Nobody',
};

const MEANINGS: Record<UnitListName, string> = {
  noArrival: 'Someone is posted, but has sent no answer and no result. Open a unit to call.',
  noOpening: 'The observer arrived, but has not said that voting opened. Open a unit to call.',
  noCount: 'Voting opened, but there is no word of the count and no result. Open a unit to call.',
  notHeldWaiting: 'An observer says that no election was held, and no officer has decided.',
  notHeld: 'An officer has confirmed that no election was held.',
  nobody: 'These units vote, and nobody is posted there.',
};

export function UnitListScreen({ route }: RouteProps<'UnitList'>): ReactNode {
  const { pollDate, unitId } = route.params;
  const navigation = useAppNavigation();
  const [list, setList] = useState(route.params.list);

  return (
    <Screen title="Units to follow up">
      <List
        read={useUnitList(pollDate, { unitId, list })}
        header={
          <>
            <Chips choices={LISTS} value={list} onChange={setList} />
            <Text variant="caption">{MEANINGS[list]}</Text>
          </>
        }
        empty={{
          icon: CircleCheckIcon,
          title: 'No such units here',
          hint: 'Pull down to check again.',
        }}
        renderItem={(unit) => (
          <RowCard
            title={nameOf(unit)}
            caption={whereIs(unit)}
            tail={<Chevron />}
            onPress={() => navigation.push('PostedUnit', { pollDate, unitId: unit.id })}
          />
        )}
      />
    </Screen>
  );
}
