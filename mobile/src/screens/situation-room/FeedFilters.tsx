import { INCIDENT_TYPES, type FeedQuery, type ReportStatus } from '@townbell/contract/reports';
import { type UnitRef } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useShareCsv } from '../../api/sending';
import { SEVERITIES } from '../../components/reports/labels';
import { Button, LinkButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { unlessAll, type Choices } from '../../components/ui/choices';
import { Share2Icon } from '../../components/ui/icons';
import { Labelled } from '../../components/ui/Labelled';
import { Text } from '../../components/ui/Text';
import { UnitSelector } from '../../components/units/UnitSelector';
import { nameOf } from '../../format/units';
import { dotted } from '../../format/words';

type Type = NonNullable<FeedQuery['type']>;

const STATUSES: Choices<ReportStatus | 'all'> = {
  all: 'All',
  pending: 'Pending',
  verified: 'Verified',
  rejected: 'Rejected',
};
const TYPES: Choices<Type | 'all'> = {
  all: 'Any type',
  ...INCIDENT_TYPES,
  result: 'Results',
  civic: 'Civic reports',
};

export interface FeedChoice {
  filters: FeedQuery;
  /** The place that `filters` names by its id. */
  place: UnitRef;
}

export interface FeedChoiceProps {
  choice: FeedChoice;
  onChange: (choice: FeedChoice) => void;
}

export function FeedFilters({ choice: { filters, place }, onChange }: FeedChoiceProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const shareCsv = useShareCsv();
  const { status = 'all', type = 'all', severity = 'all' } = filters;

  const filterBy = (change: FeedQuery): void =>
    onChange({ place, filters: { ...filters, ...change } });
  const chooseUnit = (unit: UnitRef): void =>
    onChange({ place: unit, filters: { ...filters, unitId: unit.id } });

  return (
    <>
      <Chips
        choices={STATUSES}
        value={status}
        onChange={(choice) => filterBy({ status: unlessAll(choice) })}
      />
      <View className="-my-3 flex-row items-center gap-3">
        <Text variant="caption" className="flex-1">
          {dotted(nameOf(place), TYPES[type], severity !== 'all' && SEVERITIES[severity])}
        </Text>
        <LinkButton
          title={isOpen ? 'Hide filters' : 'More filters'}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
      {isOpen && (
        <Card className="gap-3">
          <Labelled label="Type">
            <Chips
              choices={TYPES}
              value={type}
              onChange={(choice) => filterBy({ type: unlessAll(choice) })}
            />
          </Labelled>
          <Labelled label="Severity">
            <Chips
              choices={{ all: 'Any', ...SEVERITIES }}
              value={severity}
              onChange={(choice) => filterBy({ severity: unlessAll(choice) })}
            />
          </Labelled>
          <UnitSelector label="Place" value={place} onChange={chooseUnit} />
          <Button
            title="Share its incidents (CSV)"
            variant="outline"
            icon={Share2Icon}
            onPress={() => shareCsv(`/incidents.csv?unitId=${place.id}`, 'incidents')}
          />
        </Card>
      )}
    </>
  );
}
