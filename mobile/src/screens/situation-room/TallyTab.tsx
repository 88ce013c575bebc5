import type { Contest, PollingDay } from '@townbell/contract/contests';
import { useState, type ReactNode } from 'react';
import { useNearestPollDate } from '../../api/clock';
import { useContests, usePollingDays } from '../../api/contests';
import { Body } from '../../components/layout/Body';
import { Loaded } from '../../components/layout/Loaded';
import { PencilIcon } from '../../components/ui/icons';
import { Selector } from '../../components/ui/Selector';
import { Sheet } from '../../components/ui/Sheet';
import { useRemembered } from '../../components/use-remembered';
import { contestTitle } from '../../format/contests';
import { formatDay } from '../../format/times';
import { dotted } from '../../format/words';
import { NoDay } from '../overview/ChosenDay';
import { ContestPicker, contestsQuery, filtersFor, type ContestFilters } from './ContestPicker';
import { TallyView } from './TallyView';

interface ContestChoice {
  contest: Contest;
  filters: ContestFilters;
}

interface Props {
  days: PollingDay[];
  nearest: string;
}

function ChosenTally({ days, nearest }: Props): ReactNode {
  // Each polling day starts afresh when it becomes the nearest.
  const [choice, remember] = useRemembered<ContestChoice>(`Tally${nearest}`);
  const [isPicking, setPicking] = useState(false);
  const filters = choice?.filters ?? filtersFor(nearest, days);
  const first = useContests({ ...contestsQuery(filtersFor(nearest, days)), limit: 1 });
  const contest = choice?.contest ?? first.data?.[0];

  function choose(chosen: Contest, chosenFilters: ContestFilters): void {
    remember({ contest: chosen, filters: chosenFilters });
    setPicking(false);
  }

  if (!contest) {
    return (
      <Body onRefresh={first.refetch}>
        <Loaded read={first}>{() => null}</Loaded>
      </Body>
    );
  }
  return (
    <>
      <TallyView
        contestId={contest.id}
        unitId={contest.unitIds.length === 1 ? contest.unitIds[0] : filters.state.id}
      >
        <Selector
          label="Contest"
          icon={PencilIcon}
          value={dotted(contestTitle(contest.name), formatDay(contest.pollDate))}
          onPress={() => setPicking(true)}
        />
      </TallyView>
      {isPicking && (
        <Sheet title="Choose a contest" onClose={() => setPicking(false)}>
          <ContestPicker days={days} start={filters} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

export function TallyTab(): ReactNode {
  const read = usePollingDays();
  const days = read.data ?? [];
  const nearest = useNearestPollDate(days);
  if (!nearest) return <NoDay days={read} />;
  return <ChosenTally key={nearest} days={days} nearest={nearest} />;
}
