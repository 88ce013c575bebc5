import { formatNumber } from '@townbell/contract/common';
import { MOST_WAITING_COUNTED } from '@townbell/contract/results';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReviewLine } from '../../api/results';
import type { HeldUnit } from '../../api/review-line';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { usePrefetchPhotos } from '../../components/photos/use-photo';
import { Button, LinkButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { CircleCheckIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { RouteProps } from '../../routing/routes';
import { UnitReview } from './UnitReview';

function RefusalNotice({ units }: { units: HeldUnit[] }): ReactNode {
  const back = units.find(({ refused }) => refused);
  if (!back?.refused) return null;
  const text =
    back === units[0]
      ? `Your decision on this unit was not accepted. ${back.refused.lastError ?? ''}`
      : `Your decision on ${back.result.unit.code} was not accepted. That unit comes next.`;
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

export function ReviewResultScreen({ route }: RouteProps<'ReviewResult'>): ReactNode {
  const { line, units, waiting, isAsking, error } = useReviewLine(route.params);
  const [chosenId, setChosenId] = useState<string>();
  const [unit] = units;
  usePrefetchPhotos(
    units
      .flatMap(({ result }) => result.submissions ?? [])
      .flatMap(({ sheetPhotoUrl }) => sheetPhotoUrl ?? []),
  );

  if (unit) {
    const action = (
      <View className="flex-row items-center">
        <WaitingCount waiting={waiting} />
        <LinkButton title={unit.refused ? 'Next' : 'Skip'} onPress={() => line.skip()} />
      </View>
    );
    return (
      <UnitReview
        key={unit.result.id}
        result={unit.result}
        chosenId={chosenId}
        onChoose={setChosenId}
        hiddenIds={unit.rejectedIds}
        action={action}
        verifyTitle="Verify and next"
        above={<RefusalNotice units={units} />}
      />
    );
  }

  const read = { data: isAsking || error ? undefined : waiting, error, refetch: () => line.fill() };
  return (
    <DetailScreen
      title="Review results"
      read={read}
      action={() => <WaitingCount waiting={waiting} />}
    >
      {() => (
        <EmptyState
          icon={CircleCheckIcon}
          title="Nothing for you to review"
          hint="Any unit still waiting is with another officer, or is one that you sent, corrected or skipped."
        >
          <Button title="Check again" variant="outline" onPress={() => line.checkAgain()} />
        </EmptyState>
      )}
    </DetailScreen>
  );
}
