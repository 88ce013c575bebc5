import type { Contest, ContestsQuery, PollingDay } from '@townbell/contract/contests';
import { NATION, type UnitRef } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { useContests } from '../../api/contests';
import { Loaded } from '../../components/layout/Loaded';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { Labelled } from '../../components/ui/Labelled';
import { Notice } from '../../components/ui/Notice';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { UnitSelector } from '../../components/units/UnitSelector';
import { contestTitle, dayChoices, officeChoices, officesOf } from '../../format/contests';

/** What narrows a general election's contests down to a few seats. The empty office is any. */
export interface ContestFilters {
  pollDate: string;
  office: string;
  state: UnitRef;
}

/** A day's highest office, nationwide. */
export const filtersFor = (pollDate: string, days: PollingDay[]): ContestFilters => ({
  pollDate,
  office: officesOf(days.filter((day) => day.pollDate === pollDate))[0] ?? '',
  state: NATION,
});

export const contestsQuery = ({ pollDate, office, state }: ContestFilters): ContestsQuery => ({
  pollDate,
  office: office || undefined,
  unitId: state.id,
});

interface Props {
  days: PollingDay[];
  start: ContestFilters;
  onChoose: (contest: Contest, filters: ContestFilters) => void;
}

/** Day, office, state and then seat. */
export function ContestPicker({ days, start, onChoose }: Props): ReactNode {
  const [filters, setFilters] = useState(start);
  const { pollDate, office, state } = filters;
  const seats = useContests(contestsQuery(filters));

  function listSeats(contests: Contest[]): ReactNode {
    if (contests.length === 0) return <Text color="muted">There is no such contest there.</Text>;
    if (seats.hasMore && state.level === 'national')
      return <Notice tone="note" text="Choose a state to see its seats." />;
    return (
      <>
        {contests.map((contest) => (
          <RowCard
            key={contest.id}
            title={contestTitle(contest.name)}
            tail={<Chevron />}
            onPress={() => onChoose(contest, filters)}
          />
        ))}
        {seats.hasMore && <Button title="More seats" variant="outline" onPress={seats.loadMore} />}
      </>
    );
  }

  return (
    <>
      <Labelled label="Polling day">
        <Chips
          choices={dayChoices(days)}
          value={pollDate}
          onChange={(day) => setFilters({ ...filtersFor(day, days), state })}
        />
      </Labelled>
      <Labelled label="Office">
        <Chips
          choices={officeChoices(days.filter((day) => day.pollDate === pollDate))}
          value={office}
          onChange={(chosen) => setFilters({ ...filters, office: chosen })}
        />
      </Labelled>
      <UnitSelector
        label="Seats in"
        levels={['national', 'state']}
        value={state}
        onChange={(chosen) => setFilters({ ...filters, state: chosen })}
      />
      <Loaded read={seats}>{listSeats}</Loaded>
    </>
  );
}
