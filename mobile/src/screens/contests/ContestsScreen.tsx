import { formatNumber } from '@townbell/contract/common';
import type { PollingDay } from '@townbell/contract/contests';
import { useState, type ReactNode } from 'react';
import { useContests, usePollingDays, useSetDayStatus } from '../../api/contests';
import { useAfterPause } from '../../api/typing-pause';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { PlusIcon, SearchIcon, VoteIcon } from '../../components/ui/icons';
import { Input } from '../../components/ui/Input';
import { Pill } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { contestTitle, dayChoices } from '../../format/contests';
import { formatDay } from '../../format/times';
import { nameOf } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

function PollingDayCard({ day: { pollDate, open, closed } }: { day: PollingDay }): ReactNode {
  const setStatus = useSetDayStatus(pollDate);
  return (
    <Card>
      <Text variant="strong">
        {dotted(`${formatNumber(open)} open`, `${formatNumber(closed)} closed`)}
      </Text>
      <ButtonRow>
        {open > 0 && (
          <ConfirmButton
            grow
            title="Close the day"
            variant="outline"
            question={`Close every contest of ${formatDay(pollDate)}?`}
            consequence="They leave the result form. Results that are already queued still arrive."
            answer={`Close ${countOf(open, 'contest')}`}
            onPress={() => setStatus('closed')}
          />
        )}
        {closed > 0 && (
          <ConfirmButton
            grow
            title="Open the day"
            variant="outline"
            question={`Open every contest of ${formatDay(pollDate)}?`}
            consequence="Observers will be able to send results for them."
            answer={`Open ${countOf(closed, 'contest')}`}
            onPress={() => setStatus('open')}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

export function ContestsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const days = usePollingDays().data ?? [];
  const [pollDate, setPollDate] = useState('all');
  const [typed, setTyped] = useState('');
  const search = useAfterPause(typed.trim());
  const day = days.find((each) => each.pollDate === pollDate);

  const header = (
    <>
      <Input
        kind="search"
        label="Search contests"
        placeholder="A seat, state or office"
        value={typed}
        onChangeText={setTyped}
      />
      <Chips
        choices={{ all: 'All days', ...dayChoices(days) }}
        value={day?.pollDate ?? 'all'}
        onChange={setPollDate}
      />
      {day && <PollingDayCard day={day} />}
    </>
  );

  return (
    <Screen
      title="Contests"
      footer={
        <Button
          title="New contest"
          icon={PlusIcon}
          onPress={() => navigation.navigate('NewContest')}
        />
      }
    >
      <List
        read={useContests({ pollDate: day?.pollDate, search })}
        header={days.length > 0 && header}
        empty={
          search
            ? { icon: SearchIcon, title: 'No contest matches', hint: 'Try fewer words.' }
            : {
                icon: VoteIcon,
                title: 'No contests yet',
                hint: "Add one for each result sheet. For a general election, ask the server's operator to import them.",
              }
        }
        renderItem={(contest) => (
          <RowCard
            title={contestTitle(contest.name)}
            caption={dotted(formatDay(contest.pollDate), contest.units.map(nameOf).join(', '))}
            tail={
              contest.status === 'open' ? (
                <Pill tone="good" label="Open" />
              ) : (
                <Pill tone="plain" label="Closed" />
              )
            }
            onPress={() => navigation.navigate('EditContest', { id: contest.id })}
          />
        )}
      />
    </Screen>
  );
}
