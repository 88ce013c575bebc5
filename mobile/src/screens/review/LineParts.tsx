import { formatNumber } from '@townbell/contract/common';
import { MOST_WAITING_COUNTED } from '@townbell/contract/lines';
import type { UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Held } from '../../api/line';
import type { OpenLine } from '../../api/use-line';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Button, LinkButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { CircleCheckIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';

interface RefusalProps {
  held: Held<{ unit: UnitRef }>[];
  /** What the line hands out. */
  noun: string;
}

export function RefusalNotice({ held, noun }: RefusalProps): ReactNode {
  const back = held.find(({ refused }) => refused);
  if (!back?.refused) return null;
  const text =
    back === held[0]
      ? `Your decision on this ${noun} was not accepted. ${back.refused.lastError ?? ''}`
      : `Your decision on ${back.report.unit.code} was not accepted. That ${noun} comes next.`;
  return <Notice tone="bad" text={text} />;
}

function WaitingCount({ waiting }: { waiting: number | undefined }): ReactNode {
  if (waiting === undefined) return null;
  return (
    <Text variant="caption">
      {formatNumber(waiting)}
      {waiting === MOST_WAITING_COUNTED && '+'} waiting
    </Text>
  );
}

/** For the title bar: how many wait, and the way past the one on screen. */
export function SkipAction<Report>({ held, waiting, skip }: OpenLine<Report>): ReactNode {
  return (
    <View className="flex-row items-center">
      <WaitingCount waiting={waiting} />
      <LinkButton title={held[0]?.refused ? 'Next' : 'Skip'} onPress={skip} />
    </View>
  );
}

/** A line's screen while the officer has nothing in hand. */
export function EmptyLineScreen<Report>({
  title,
  hint,
  fill,
  checkAgain,
  waiting,
  isAsking,
  error,
}: OpenLine<Report> & { title: string; hint: string }): ReactNode {
  const read = { data: isAsking || error ? undefined : waiting, error, refetch: fill };
  return (
    <DetailScreen title={title} read={read} action={() => <WaitingCount waiting={waiting} />}>
      {() => (
        <EmptyState icon={CircleCheckIcon} title="Nothing for you to review" hint={hint}>
          <Button title="Check again" variant="outline" onPress={checkAgain} />
        </EmptyState>
      )}
    </DetailScreen>
  );
}
