import { useState, type ReactNode } from 'react';
import { useContests } from '../../api/contests';
import { useTally } from '../../api/results';
import { useShareCsv } from '../../api/sending';
import { Body } from '../../components/layout/Body';
import { List } from '../../components/layout/List';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { LivePill } from '../../components/LivePill';
import { ReportCard } from '../../components/reports/ReportCard';
import { Chips } from '../../components/ui/Chips';
import { byId } from '../../components/ui/choices';
import { EmptyState } from '../../components/ui/EmptyState';
import { Heading } from '../../components/ui/Heading';
import { VoteIcon } from '../../components/ui/icons';
import { Pill } from '../../components/ui/Pill';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { AreaCard, CoverageCard, PartiesCard } from './TallyCards';

interface Props {
  contestId: string;
  /** The nation, unless given. */
  unitId?: string;
  /** Shown above the tally. */
  children?: ReactNode;
}

/** One place's tally over the places inside it or, for a polling unit, over its sheets. */
export function TallyView({ contestId, unitId, children }: Props): ReactNode {
  const navigation = useAppNavigation();
  const shareCsv = useShareCsv();
  const read = useTally(contestId, unitId);
  const tally = read.data;

  const header = (
    <>
      {children}
      {tally && (
        <>
          <CoverageCard tally={tally} />
          {tally.units.verified > 0 && <PartiesCard tally={tally} />}
          <Heading
            title={tally.unit.level === 'pu' ? 'Sheets' : 'By place'}
            link={{
              title: 'Share CSV',
              onPress: () =>
                shareCsv(`/contests/${contestId}/results.csv?unitId=${tally.unit.id}`, 'results'),
            }}
          />
          {tally.submissions.map((report) => (
            <ReportCard key={report.id} report={report} />
          ))}
        </>
      )}
    </>
  );

  return (
    <List
      read={{ ...read, data: tally?.children.map((child) => ({ ...child, id: child.unit.id })) }}
      header={header}
      empty={
        tally?.submissions.length
          ? undefined
          : {
              icon: VoteIcon,
              title: 'Nobody has reported here',
              hint: 'A sheet appears as soon as someone sends one.',
            }
      }
      renderItem={(child) => (
        <AreaCard
          tally={child}
          onPress={() => navigation.push('Tally', { contestId, unitId: child.id })}
        />
      )}
    />
  );
}

export function TallyScreen({ route }: RouteProps<'Tally'>): ReactNode {
  const contest = useContests().data?.find(({ id }) => id === route.params.contestId);
  return (
    <Screen title="Tally" action={<LivePill />}>
      <TallyView {...route.params}>
        {contest && <Pill tone="brand" label={contest.name} />}
      </TallyView>
    </Screen>
  );
}

export function TallyTab(): ReactNode {
  const read = useContests();
  const [chosenId, setChosenId] = useState<string>();
  const contests = read.data ?? [];
  const contest = contests.find(({ id }) => id === chosenId) ?? contests[0];

  if (!contest) {
    return (
      <Body onRefresh={read.refetch}>
        <Loaded read={read}>
          {() => (
            <EmptyState
              icon={VoteIcon}
              title="No contests yet"
              hint="An administrator sets them up before polling day."
            />
          )}
        </Loaded>
      </Body>
    );
  }
  return (
    <TallyView
      contestId={contest.id}
      unitId={contest.unitIds.length === 1 ? contest.unitIds[0] : undefined}
    >
      <Chips choices={byId(contests)} value={contest.id} onChange={setChosenId} />
    </TallyView>
  );
}
