import { NATION, type UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { usePollingDays } from '../../api/contests';
import { useSeriousWaiting } from '../../api/incidents';
import { useQueued } from '../../api/queued';
import { isDecision } from '../../api/report-writes';
import { Body } from '../../components/layout/Body';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { seriousWaitingText } from '../../components/reports/labels';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { Heading } from '../../components/ui/Heading';
import { SirenIcon } from '../../components/ui/icons';
import { Labelled } from '../../components/ui/Labelled';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { UnitSelector } from '../../components/units/UnitSelector';
import { useRemembered } from '../../components/use-remembered';
import { officeChoices } from '../../format/contests';
import { useAppNavigation } from '../../routing/routes';

/** Which reports an officer has chosen to be handed. */
interface ReviewChoice {
  unit: UnitRef;
  setUnit: (unit: UnitRef) => void;
  offices: Record<string, string>;
  /** Empty for any office. */
  office: string;
  setOffice: (office: string) => void;
}

export function useReviewChoice(): ReviewChoice {
  const [unit = NATION, setUnit] = useRemembered<UnitRef>('ReviewArea');
  const [chosenOffice = '', setOffice] = useRemembered<string>('ReviewOffice');
  const offices = officeChoices(usePollingDays().data ?? []);
  const office = chosenOffice in offices ? chosenOffice : '';
  return { unit, setUnit, offices, office, setOffice };
}

export function ReviewNextButton({ unit, office }: ReviewChoice): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      title="Review next"
      onPress={() =>
        navigation.navigate('ReviewResult', { unitId: unit.id, office: office || undefined })
      }
    />
  );
}

export function ReviewTab({ unit, setUnit, offices, office, setOffice }: ReviewChoice): ReactNode {
  const navigation = useAppNavigation();
  const seriousCount = useSeriousWaiting(unit.id).data?.count;

  return (
    <Body>
      <UnitSelector
        label="Reports from"
        value={unit}
        levels={['national', 'state']}
        onChange={setUnit}
      />
      <RowCard
        icon={SirenIcon}
        title="Triage incidents"
        caption={seriousCount ? seriousWaitingText(seriousCount) : 'The worst comes first'}
        tail={<Chevron />}
        onPress={() => navigation.navigate('TriageIncident', { unitId: unit.id })}
      />
      <Heading title="Result sheets" />
      <Text color="muted">
        You get the unit that has waited longest, and no other officer is handed it.
      </Text>
      <Labelled label="Office">
        <Chips choices={offices} value={office} onChange={setOffice} />
      </Labelled>
      <QueuedCards items={useQueued(isDecision)} />
    </Body>
  );
}
