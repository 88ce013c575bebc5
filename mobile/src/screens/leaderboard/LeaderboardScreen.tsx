import { formatNumber } from '@townbell/contract/common';
import type { Board, Scope, Standing } from '@townbell/contract/leaderboard';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveBoard } from '../../api/leaderboard';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { LivePill } from '../../components/LivePill';
import { Avatar } from '../../components/ui/Avatar';
import type { Choices } from '../../components/ui/choices';
import { Gradient } from '../../components/ui/Gradient';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { describeStanding, Podium } from './Podium';

const SCOPES: Choices<Scope> = {
  national: 'National',
  state: 'My State',
  lga: 'My LGA',
  ward: 'My Ward',
};
const ON_PODIUM = 3;

function chase({ items, me }: Board): string {
  const ahead = items[Math.min(me.rank - 1, items.length) - 1];
  if (!ahead) return 'You are in the lead';
  const gap = ahead.points - me.points;
  return gap > 0 ? `${formatNumber(gap)} behind #${ahead.rank}` : `Level with #${ahead.rank}`;
}

function OwnRank({ board }: { board: Board }): ReactNode {
  return (
    <Gradient
      accessible
      className="flex-row flex-wrap items-center justify-between gap-2 rounded-lg p-4"
    >
      <View>
        <Text variant="caption" color="brand-soft">
          Your rank
        </Text>
        <Text variant="figure" color="accent">
          #{formatNumber(board.me.rank)}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="title" color="card">
          {formatNumber(board.me.points)} pts
        </Text>
        <Text variant="caption" color="brand-soft">
          {chase(board)}
        </Text>
      </View>
    </Gradient>
  );
}

function StandingRow({ standing, isMine }: { standing: Standing; isMine: boolean }): ReactNode {
  const { rank, name, points } = standing;
  return (
    <View
      accessible
      aria-label={describeStanding(standing)}
      className={`-my-1 flex-row items-center gap-3 rounded-md px-3 py-1.5 ${isMine ? 'bg-accent-soft' : 'bg-canvas'}`}
    >
      <Text variant="label" color="muted" className="min-w-6">
        {formatNumber(rank)}
      </Text>
      <Avatar name={name} />
      <Text variant="strong" className="flex-1">
        {isMine ? `${name} (you)` : name}
      </Text>
      <Text variant="strong" color="brand">
        {formatNumber(points)}
      </Text>
    </View>
  );
}

/** Everyone below the podium, and then the user's own row if it is further down. */
const rowsOf = ({ items, me }: Board): (Standing & { id: string })[] =>
  [...items.slice(ON_PODIUM), ...(me.rank > items.length ? [me] : [])].map((row) => ({
    ...row,
    id: String(row.rank),
  }));

export function LeaderboardScreen(): ReactNode {
  const [scope, setScope] = useState<Scope>('ward');
  const read = useLiveBoard(scope);
  const board = read.data;
  const header = (
    <>
      <Segments choices={SCOPES} value={scope} onChange={setScope} />
      {board && <OwnRank board={board} />}
      {board && <Podium board={board} />}
    </>
  );

  return (
    <Screen isTab title="Leaderboard" action={<LivePill />}>
      <List
        read={{ ...read, data: board && rowsOf(board) }}
        header={header}
        renderItem={(row) => <StandingRow standing={row} isMine={row.rank === board?.me.rank} />}
      />
    </Screen>
  );
}
