import { scopeOf } from '@townbell/contract/accounts';
import { formatNumber } from '@townbell/contract/common';
import { shareOf, type CoverageQuery, type PlaceCoverage } from '@townbell/contract/overview';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useCoverage } from '../../api/overview';
import { List } from '../../components/layout/List';
import { usableData } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Gradient } from '../../components/ui/Gradient';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { fullNameOf, nameOf } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { DayChips, NoDay, useChosenDay } from './ChosenDay';

const coveredOf = ({ covered, total }: PlaceCoverage['units']): string =>
  `${formatNumber(covered)} of ${countOf(total, 'unit')}`;

function CoverageList({ children, ...query }: CoverageQuery & { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const read = useCoverage(query);
  const coverage = usableData(read);

  const header = (
    <>
      {children}
      {coverage && (
        <Gradient className="gap-1 rounded-lg p-4">
          <Text variant="caption" color="brand-soft">
            {fullNameOf(coverage.unit)}
          </Text>
          <Text variant="title" color="card">
            {coveredOf(coverage.units)} covered
          </Text>
          <Text variant="caption" color="brand-soft">
            To keep observers safe, only officers see which units they are at.
          </Text>
        </Gradient>
      )}
    </>
  );

  return (
    <List
      read={{ ...read, data: coverage?.children.map((child) => ({ ...child, id: child.unit.id })) }}
      header={header}
      renderItem={({ unit, units }) => {
        const open =
          unit.level === 'ward'
            ? undefined
            : (): void => navigation.push('Coverage', { ...query, unitId: unit.id });
        return (
          <RowCard
            title={nameOf(unit)}
            caption={dotted(coveredOf(units), shareOf(units.covered, units.total))}
            tail={open && <Chevron />}
            onPress={open}
          >
            <ProgressBar label="Units covered" fraction={units.covered / units.total} />
          </RowCard>
        );
      }}
    />
  );
}

/** How many units have an observer, down to each ward, for coordinators and admins. */
export function CoverageScreen({ route }: RouteProps<'Coverage'>): ReactNode {
  const day = useChosenDay(route.params?.pollDate);
  const scope = scopeOf(useMe());
  return (
    <Screen title="Observer coverage">
      {day.pollDate ? (
        <CoverageList pollDate={day.pollDate} unitId={route.params?.unitId ?? scope?.id}>
          <DayChips {...day} />
        </CoverageList>
      ) : (
        <NoDay {...day} />
      )}
    </Screen>
  );
}
