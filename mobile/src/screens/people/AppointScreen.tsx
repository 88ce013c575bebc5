import { scopeOf } from '@townbell/contract/accounts';
import { mayAppointTo } from '@townbell/contract/administration';
import type { Person } from '@townbell/contract/people';
import { NATION, type UnitRef } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useAppointments } from '../../api/areas';
import { ContactRow } from '../../components/ContactRow';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { Notice } from '../../components/ui/Notice';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { nameOf } from '../../format/units';
import { useLeave, type RouteProps } from '../../routing/routes';
import { PeopleList } from './PeopleList';
import { describePerson } from './person-words';

/** A user has one role, so an appointment ends any other. */
function postGivenUp({ role, scopeUnit }: Person): string | undefined {
  if (scopeUnit) return `They will no longer coordinate ${nameOf(scopeUnit)}.`;
  if (role === 'officer') return 'They will no longer be an officer.';
  if (role === 'admin') return 'They will no longer be an administrator.';
  return undefined;
}

interface ConfirmationProps {
  person: Person;
  unit: UnitRef;
  onClose: () => void;
}

function Confirmation({ person, unit, onClose }: ConfirmationProps): ReactNode {
  const leave = useLeave();
  const { appoint } = useAppointments();
  const warning = postGivenUp(person);

  async function confirm(): Promise<void> {
    await appoint(person.id, unit.id);
    onClose();
    leave();
  }

  return (
    <Sheet title={`Appoint to ${nameOf(unit)}?`} onClose={onClose}>
      <ContactRow contact={person} caption={describePerson(person, NATION)} />
      <Text>
        They can then post tasks and events there, review work, read its incidents and see its
        members.
      </Text>
      {warning ? <Notice tone="caution" text={warning} /> : null}
      <Button title="Yes, appoint" onPress={confirm} />
      <Button title="Not now" variant="quiet" onPress={onClose} />
    </Sheet>
  );
}

export function AppointScreen({ route }: RouteProps<'Appoint'>): ReactNode {
  const { unit } = route.params;
  const me = useMe();
  const scope = scopeOf(me) ?? NATION;
  const [reach, setReach] = useState<'unit' | 'scope'>('unit');
  const [chosen, setChosen] = useState<Person>();
  const area = reach === 'unit' ? unit : scope;

  function isEligible({ id, scopeUnit }: Person): boolean {
    if (id === me.id) return false;
    return !scopeUnit || (scopeUnit.id !== unit.id && mayAppointTo(me, scopeUnit));
  }

  return (
    <Screen title="Choose a coordinator">
      <PeopleList
        unit={area}
        controls={
          <Chips
            choices={{ unit: `Living in ${nameOf(unit)}`, scope: `All of ${nameOf(scope)}` }}
            value={reach}
            onChange={setReach}
          />
        }
        renderPerson={(person) => (
          <RowCard
            lead={<Avatar name={person.name} />}
            title={person.name}
            caption={describePerson(person, area)}
            tail={isEligible(person) && <Chevron />}
            onPress={isEligible(person) ? (): void => setChosen(person) : undefined}
          />
        )}
      />
      {chosen && <Confirmation person={chosen} unit={unit} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
