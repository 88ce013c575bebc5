import { type ReactNode } from 'react';
import { useShareCsv } from '../../api/sending';
import { useTally } from '../../api/tally';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { LivePill } from '../../components/LivePill';
import { ReportCard } from '../../components/reports/ReportCard';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { VoteIcon } from '../../components/ui/icons';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { CoverageCard, PartiesCard, UnitTallyCard } from './TallyCards';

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
          {tally.unit.level !== 'pu' && (
            <>
              {tally.units.verified > 0 && <PartiesCard tally={tally} />}
              <Button
                title="Units not tallied"
                variant="outline"
                onPress={() =>
                  navigation.push('UnverifiedUnits', { contestId, unitId: tally.unit.id })
                }
              />
            </>
          )}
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
        <UnitTallyCard
          tally={child}
          onPress={() => navigation.push('Tally', { contestId, unitId: child.id })}
        />
      )}
    />
  );
}

export function TallyScreen({ route }: RouteProps<'Tally'>): ReactNode {
  return (
    <Screen title="Tally" action={<LivePill />}>
      <TallyView {...route.params} />
    </Screen>
  );
}
