import type { PollingDay } from '@townbell/contract/contests';
import { useState, type ReactNode } from 'react';
import { useNearestPollDate } from '../../api/clock';
import { usePollingDays } from '../../api/contests';
import type { Read } from '../../api/reading';
import { Body } from '../../components/layout/Body';
import { Loaded } from '../../components/layout/Loaded';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { VoteIcon } from '../../components/ui/icons';
import { Labelled } from '../../components/ui/Labelled';
import { dayChoices } from '../../format/contests';

export interface ChosenDay {
  days: Read<PollingDay[]>;
  /** The nearest polling day, until another is chosen. */
  pollDate: string | undefined;
  choose: (pollDate: string) => void;
}

export function useChosenDay(start?: string): ChosenDay {
  const days = usePollingDays();
  const [chosen, choose] = useState(start);
  const nearest = useNearestPollDate(days.data ?? []);
  return { days, pollDate: chosen ?? nearest, choose };
}

export function DayChips({ days, pollDate, choose }: ChosenDay): ReactNode {
  return (
    <Labelled label="Polling day">
      <Chips choices={dayChoices(days.data ?? [])} value={pollDate} onChange={choose} />
    </Labelled>
  );
}

/** Shown while the polling days load, and if there are none. */
export function NoDay({ days }: Pick<ChosenDay, 'days'>): ReactNode {
  return (
    <Body onRefresh={days.refetch}>
      <Loaded read={days}>
        {() => (
          <EmptyState
            icon={VoteIcon}
            title="No polling day yet"
            hint="One appears when an administrator sets up its contests."
          />
        )}
      </Loaded>
    </Body>
  );
}
