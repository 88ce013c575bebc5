import { NATION, type UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { usePollingDays } from '../../api/contests';
import { useQueued } from '../../api/queued';
import { isDecision } from '../../api/report-writes';
import { Body } from '../../components/layout/Body';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { Labelled } from '../../components/ui/Labelled';
import { Text } from '../../components/ui/Text';
import { UnitSelector } from '../../components/units/UnitSelector';
import { useRemembered } from '../../components/use-remembered';
import { officeChoices } from '../../format/contests';
import { useAppNavigation } from '../../routing/routes';

export function ReviewTab(): ReactNode {
  const navigation = useAppNavigation();
  const [unit = NATION, setUnit] = useRemembered<UnitRef>('ReviewArea');
  const [chosenOffice = '', setOffice] = useRemembered<string>('ReviewOffice');
  const offices = officeChoices(usePollingDays().data ?? []);
  const office = chosenOffice in offices ? chosenOffice : '';

  return (
    <Body>
      <Text color="muted">
        Check each sheet against its figures. You get the unit that has waited longest, and no other
        officer is handed it.
      </Text>
      <Labelled label="Office">
        <Chips choices={offices} value={office} onChange={setOffice} />
      </Labelled>
      <UnitSelector
        label="Results from"
        value={unit}
        levels={['national', 'state']}
        onChange={setUnit}
      />
      <Button
        title="Review next"
        onPress={() =>
          navigation.navigate('ReviewResult', { unitId: unit.id, office: office || undefined })
        }
      />
      <QueuedCards items={useQueued(isDecision)} />
    </Body>
  );
}
