import { mayShowLead, type Tally, type UnitTally } from '@townbell/contract/tally';
import { type ReactNode } from 'react';
import { useShareCsv } from '../../api/sending';
import { useTally } from '../../api/tally';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { LivePill } from '../../components/LivePill';
import { ReportCard } from '../../components/reports/ReportCard';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { VoteIcon } from '../../components/ui/icons';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { DeclaredCard, ShortfallNotice } from './DeclaredCards';
import { CoverageCard, PartiesCard, UnitTallyCard } from './TallyCards';

interface Props {
  contestId: string;
  /** The nation, unless given. */
  unitId?: string;
  /** The party whose shortfall is being followed down to the sheets. */
  party?: string;
  /** Shown above the tally. */
  children?: ReactNode;
}

/** An area's votes, held against what was declared, and what an officer can do from there. */
function AreaSummary({ contestId, tally }: { contestId: string; tally: Tally }): ReactNode {
  const navigation = useAppNavigation();
  const { unit, declared } = tally;
  const place = { contestId, unitId: unit.id };
  return (
    <>
      <ShortfallNotice tally={tally} />
      {declared && <DeclaredCard tally={tally} declared={declared} />}
      {(declared ? mayShowLead(tally.units) : tally.units.verified > 0) && (
        <PartiesCard tally={tally} />
      )}
      <ButtonRow>
        <Button
          grow
          compact
          title="Units not tallied"
          variant="outline"
          onPress={() => navigation.push('UnverifiedUnits', place)}
        />
        <Button
          grow
          compact
          title="Shortfalls"
          variant="outline"
          onPress={() => navigation.push('Shortfalls', { contestId, unit })}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          grow
          compact
          title={declared ? 'Correct declared' : 'Enter declared'}
          variant="outline"
          onPress={() => navigation.push('DeclaredResult', place)}
        />
        <Button
          grow
          compact
          title="Import declared"
          variant="outline"
          onPress={() => navigation.push('ImportDeclared', { contestId })}
        />
      </ButtonRow>
    </>
  );
}

/** With a party, the places where our sheets give it most come first. */
function placesIn({ children }: Tally, party: string | undefined): (UnitTally & { id: string })[] {
  const places = children.map((child) => ({ ...child, id: child.unit.id }));
  return party ? places.sort((a, b) => (b.votes[party] ?? 0) - (a.votes[party] ?? 0)) : places;
}

/** One place's tally over the places inside it or, for a polling unit, over its sheets. */
export function TallyView({ contestId, unitId, party, children }: Props): ReactNode {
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
          {tally.unit.level !== 'pu' && <AreaSummary contestId={contestId} tally={tally} />}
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
      read={{ ...read, data: tally && placesIn(tally, party) }}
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
          party={party}
          onPress={() => navigation.push('Tally', { contestId, unitId: child.id, party })}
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
