import type { DayOverview, PlaceOverview } from '@townbell/contract/overview';
import type { UnitListName } from '@townbell/contract/postings';
import { NATION } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { useDayOverview, useShareBriefing } from '../../api/overview';
import type { Read } from '../../api/reading';
import { List } from '../../components/layout/List';
import { usableData } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { LivePill } from '../../components/LivePill';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { Share2Icon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import { Segments } from '../../components/ui/Segments';
import { useRemembered } from '../../components/use-remembered';
import { nameOf } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { DayChips, type ChosenDay } from './ChosenDay';
import { MEASURE_NAMES, readingOf, type Measure } from './measures';
import { Headlines, MEASURE_DETAILS } from './OverviewCards';
import { SeriousNotice } from './SeriousNotice';
import { StateTiles } from './StateTiles';

interface Props {
  pollDate: string;
  read: Read<DayOverview>;
  /** Shown above the list of places. */
  children?: ReactNode;
}

/** One place's polling day, over the places inside it. */
function OverviewView({ pollDate, read, children }: Props): ReactNode {
  const navigation = useAppNavigation();
  const [measure = 'observers', setMeasure] = useRemembered<Measure>('OverviewMeasure');
  const overview = usableData(read);
  const isNation = overview?.unit.level === 'national';
  const isWard = overview?.unit.level === 'ward';
  const Details = MEASURE_DETAILS[measure];

  const open = ({ id }: PlaceOverview): void =>
    navigation.push(isWard ? 'PostedUnit' : 'DayOverview', { pollDate, unitId: id });
  const openList = (list: UnitListName): void =>
    navigation.push('UnitList', { pollDate, unitId: overview?.unit.id, list });

  const header = overview && (
    <>
      <SeriousNotice {...overview} />
      <Headlines overview={overview} pollDate={pollDate} />
      <Segments choices={MEASURE_NAMES} value={measure} onChange={setMeasure} />
      {isNation ? (
        <StateTiles states={overview.children} measure={measure} onOpen={open} />
      ) : (
        <Details overview={overview} />
      )}
      {overview.counts.notHeldWaiting > 0 && (
        <Notice
          tone="caution"
          text={`Observers at ${countOf(overview.counts.notHeldWaiting, 'unit')} say that no election was held.`}
          link={{ title: 'Call and confirm', onPress: () => openList('notHeldWaiting') }}
        />
      )}
      <ButtonRow>
        <Button
          grow
          compact
          title="Silent units"
          variant="outline"
          onPress={() => openList('noArrival')}
        />
        <Button
          grow
          compact
          title="Units with nobody"
          variant="outline"
          onPress={() => openList('nobody')}
        />
      </ButtonRow>
      {isNation && <Details overview={overview} />}
    </>
  );

  return (
    <List
      read={{ ...read, data: overview?.children }}
      header={
        <>
          {header}
          {children}
          {overview && <Heading title="By place" />}
        </>
      }
      renderItem={(place) => {
        const { figure, words, depth } = readingOf(measure, place, overview?.children ?? []);
        return (
          <RowCard
            title={nameOf(place)}
            caption={dotted(isWard && place.code, words)}
            tail={<Pill tone={depth > 0 ? 'brand' : 'plain'} label={figure} />}
            onPress={() => open(place)}
          />
        );
      }}
    />
  );
}

export function BriefingButton({
  pollDate,
  unitId = NATION.id,
}: {
  pollDate: string;
  unitId?: string;
}): ReactNode {
  return (
    <Button
      title="Share briefing"
      variant="outline"
      icon={Share2Icon}
      onPress={useShareBriefing(pollDate, unitId)}
    />
  );
}

export function OverviewTab({ day, pollDate }: { day: ChosenDay; pollDate: string }): ReactNode {
  return (
    <OverviewView pollDate={pollDate} read={useDayOverview(pollDate, NATION.id)}>
      <DayChips {...day} />
    </OverviewView>
  );
}

export function DayOverviewScreen({ route }: RouteProps<'DayOverview'>): ReactNode {
  const { pollDate, unitId } = route.params;
  const read = useDayOverview(pollDate, unitId);
  const unit = read.data?.unit;
  return (
    <Screen
      title={unit ? nameOf(unit) : 'Overview'}
      action={<LivePill />}
      footer={unit?.level === 'state' && <BriefingButton pollDate={pollDate} unitId={unitId} />}
    >
      <OverviewView pollDate={pollDate} read={read} />
    </Screen>
  );
}
