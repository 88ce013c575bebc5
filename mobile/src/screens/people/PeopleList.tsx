import type { PeopleFilter, Person } from '@townbell/contract/people';
import type { UnitRef } from '@townbell/contract/units';
import { useState, type ReactElement, type ReactNode } from 'react';
import { usePeople } from '../../api/people';
import { List } from '../../components/layout/List';
import { PartialSearchNotice } from '../../components/PartialSearchNotice';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { UsersIcon } from '../../components/ui/icons';
import { Input } from '../../components/ui/Input';
import { nameOf } from '../../format/units';

interface Props {
  unit: UnitRef;
  filter?: PeopleFilter;
  /** Under the search box. */
  controls: ReactNode;
  renderPerson: (person: Person) => ReactElement;
}

export function PeopleList({ unit, filter, controls, renderPerson }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const people = usePeople({ unitId: unit.id, filter }, search);

  function whyEmpty(): Pick<EmptyStateProps, 'title' | 'hint'> {
    if (search)
      return {
        title: 'Nobody matches',
        hint: 'Try a first name. A surname or a number finds only those who have agreed to be called.',
      };
    if (filter) return { title: 'Nobody matches', hint: 'Choose All to see everyone.' };
    return {
      title: `No members in ${nameOf(unit)} yet`,
      hint: 'Those who join here appear in this list.',
    };
  }

  return (
    <List
      read={people}
      header={
        <>
          <Input
            kind="search"
            label="Search by name or phone"
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
          />
          {controls}
          <PartialSearchNotice searchedOnly={people.searchedOnly} />
        </>
      }
      empty={{ icon: UsersIcon, ...whyEmpty() }}
      renderItem={renderPerson}
    />
  );
}
