import { useState, type ReactNode } from 'react';
import { RESULT_LINE } from '../../api/line-kinds';
import { useLine } from '../../api/use-line';
import { usePrefetchPhotos } from '../../components/photos/use-photo';
import type { RouteProps } from '../../routing/routes';
import { EmptyLineScreen, RefusalNotice, SkipAction } from './LineParts';
import { UnitReview } from './UnitReview';

export function ReviewResultScreen({ route }: RouteProps<'ReviewResult'>): ReactNode {
  const line = useLine(RESULT_LINE, route.params ?? {});
  const [chosenId, setChosenId] = useState<string>();
  const [unit] = line.held;
  usePrefetchPhotos(
    line.held
      .flatMap(({ report }) => report.submissions ?? [])
      .flatMap(({ sheetPhotoUrl }) => sheetPhotoUrl ?? []),
  );

  if (!unit)
    return (
      <EmptyLineScreen
        {...line}
        title="Review results"
        hint="Any unit still waiting is with another officer, or is one that you sent, corrected or skipped."
      />
    );
  return (
    <UnitReview
      key={unit.report.id}
      result={unit.report}
      chosenId={chosenId}
      onChoose={setChosenId}
      hiddenIds={unit.rejectedIds}
      action={<SkipAction {...line} />}
      verifyTitle="Verify and next"
      above={<RefusalNotice held={line.held} noun="unit" />}
    />
  );
}
