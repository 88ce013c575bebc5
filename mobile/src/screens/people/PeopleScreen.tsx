import { scopeOf } from '@townbell/contract/accounts';
import { RECENT_DAYS, type PeopleFilter } from '@townbell/contract/people';
import { NATION } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { ContactRow } from '../../components/ContactRow';
import { Screen } from '../../components/layout/Screen';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { unlessAll } from '../../components/ui/choices';
import { MegaphoneIcon, QrCodeIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { nameOf } from '../../format/units';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { PeopleList } from './PeopleList';
import { describePerson } from './person-words';

type Choice = PeopleFilter | 'all';

const FILTERS: Record<Choice, string> = {
  all: 'All',
  new: 'New',
  untrained: 'Not trained',
  inactive: 'Inactive',
};

const MEANINGS: Record<Choice, string> = {
  all: 'You can call those who have agreed to it.',
  new: `Joined in the last ${RECENT_DAYS} days.`,
  untrained: 'Have training modules left to finish.',
  inactive: `No task, check-in or training in the ${RECENT_DAYS} days before this week.`,
};

export function PeopleScreen({ route }: RouteProps<'People'>): ReactNode {
  const navigation = useAppNavigation();
  const scope = scopeOf(useMe()) ?? NATION;
  const unit = route.params?.unit ?? scope;
  const [filter, setFilter] = useState<Choice>('all');
  const isWholeScope = unit.id === scope.id;

  const footer = (
    <ButtonRow>
      <Button
        grow
        title="Invite"
        variant="outline"
        icon={QrCodeIcon}
        onPress={() => navigation.navigate('Invite')}
      />
      {isWholeScope && (
        <Button
          grow
          title="Announce"
          icon={MegaphoneIcon}
          onPress={() => navigation.navigate('Compose')}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen title={isWholeScope ? 'My people' : `People in ${nameOf(unit)}`} footer={footer}>
      <PeopleList
        unit={unit}
        filter={unlessAll(filter)}
        controls={
          <>
            <Chips choices={FILTERS} value={filter} onChange={setFilter} />
            <Text variant="caption">{MEANINGS[filter]}</Text>
          </>
        }
        renderPerson={(person) => (
          <Card>
            <ContactRow contact={person} caption={describePerson(person, unit)} />
          </Card>
        )}
      />
    </Screen>
  );
}
