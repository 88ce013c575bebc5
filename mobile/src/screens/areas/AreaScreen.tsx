import { scopeOf } from '@townbell/contract/accounts';
import { lagosMonth, type Area } from '@townbell/contract/areas';
import { NATION, type Level, type UnitRef } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useArea, useShareAreaReport } from '../../api/areas';
import { useToday } from '../../api/clock';
import { Body } from '../../components/layout/Body';
import { Loaded, usableData } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Share2Icon, UsersIcon } from '../../components/ui/icons';
import { Pill } from '../../components/ui/Pill';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Chevron, Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { nameOf } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { AreaCoordinators } from './AreaCoordinators';
import { AreaFigures } from './AreaFigures';
import { MonthButton } from './MonthButton';

const CHILDREN_TITLES: Partial<Record<Level, string>> = {
  national: 'States',
  state: 'LGAs',
  lga: 'Wards',
};

interface ChildrenProps {
  area: Area;
  onOpen: (unit: UnitRef) => void;
}

function ChildAreas({ area, onOpen }: ChildrenProps): ReactNode {
  const title = CHILDREN_TITLES[area.unit.level];
  if (!title) return null;
  const most = Math.max(...area.children.map(({ members }) => members));
  return (
    <>
      <Heading title={title} />
      {area.children.map(({ unit, members, coordinators }) => (
        <Card key={unit.id} onPress={() => onOpen(unit)}>
          <Row
            title={nameOf(unit)}
            caption={dotted(countOf(members, 'member'), ...coordinators.map(({ name }) => name))}
            tail={
              coordinators.length > 0 ? <Chevron /> : <Pill tone="caution" label="No coordinator" />
            }
          />
          <ProgressBar fraction={members / most} label="Members, against the largest" />
        </Card>
      ))}
    </>
  );
}

export function AreaScreen({ route }: RouteProps<'Area'>): ReactNode {
  const navigation = useAppNavigation();
  const shareReport = useShareAreaReport();
  const scope = scopeOf(useMe()) ?? NATION;
  const unit = route.params?.unit ?? scope;
  // This month is asked for by giving none, so the last reply still opens once the month has turned.
  const [month, setMonth] = useState(route.params?.month);
  const thisMonth = lagosMonth(useToday());
  const read = useArea(unit.id, { month });
  const shown = usableData(read);

  const action = (
    <MonthButton
      month={shown?.month ?? month ?? thisMonth}
      onChange={(chosen) => setMonth(chosen === thisMonth ? undefined : chosen)}
    />
  );
  const footer = shown && (
    <ButtonRow>
      <Button
        grow
        title="Share CSV"
        variant="outline"
        icon={Share2Icon}
        onPress={() => shareReport(shown)}
      />
      <Button
        grow
        title="People"
        icon={UsersIcon}
        onPress={() => navigation.navigate('People', { unit })}
      />
    </ButtonRow>
  );

  return (
    <Screen title={nameOf(unit)} action={action} footer={footer}>
      <Body onRefresh={read.refetch}>
        <Loaded read={read}>
          {(area) => (
            <>
              <AreaFigures area={area} />
              <AreaCoordinators area={area} />
              <ChildAreas
                area={area}
                onOpen={(child) => navigation.push('Area', { unit: child, month })}
              />
              <Text variant="caption">
                Active members joined, did a task, checked in or finished a module in the month.
                Groups and coordinators are as they are now.
              </Text>
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
