import type { ReactNode } from 'react';
import { useContests } from '../../api/contests';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { PlusIcon, VoteIcon } from '../../components/ui/icons';
import { Pill } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import { nameOf } from '../../format/places';
import { formatDay } from '../../format/times';
import { dotted } from '../../format/words';
import { useAppNavigation } from '../../navigation/routes';

export function ContestsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Contests"
      footer={
        <Button
          title="New contest"
          icon={PlusIcon}
          onPress={() => navigation.navigate('NewContest')}
        />
      }
    >
      <List
        read={useContests()}
        empty={{
          icon: VoteIcon,
          title: 'No contests yet',
          hint: 'Add one for each result sheet: presidential, senate, governorship.',
        }}
        renderItem={({ id, name, pollDate, units, status }) => (
          <RowCard
            icon={VoteIcon}
            title={name}
            caption={dotted(formatDay(pollDate), units.map(nameOf).join(', '))}
            tail={
              status === 'open' ? (
                <Pill tone="good" label="Open" />
              ) : (
                <Pill tone="plain" label="Closed" />
              )
            }
            onPress={() => navigation.navigate('EditContest', { id })}
          />
        )}
      />
    </Screen>
  );
}
