import type { ReportReview } from '@townbell/contract/reports';
import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { useEnqueue, useQueuedFor } from '../../api/queued';
import { reportSubject, reviewReport } from '../../api/report-writes';
import { ReasonButton } from '../../components/forms/ReasonButton';
import { resultTitle } from '../../components/reports/labels';
import { OverruleButton } from '../../components/reports/OverruleButton';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAppNavigation } from '../../routing/routes';
import { withWhatWasSeen, type NamedSheet } from './comparing';

const COMMON_REASONS = [
  'The photo cannot be read.',
  'The sheet is for another unit or contest.',
  'The photo is not of a result sheet.',
];

interface Props {
  result: Result;
  sheets: NamedSheet[];
  chosen: NamedSheet;
  verifyTitle: string;
}

/** What an officer can do about the chosen one of a unit's sheets. */
export function SheetReviewButtons({ result, sheets, chosen, verifyTitle }: Props): ReactNode {
  const navigation = useAppNavigation();
  const enqueue = useEnqueue();
  const refusedCorrection = useQueuedFor(reportSubject(chosen.id)).find(
    ({ kind, words }) => kind === 'report.correct' && words === 'refused',
  );
  const title = resultTitle(result.contestName, result.unit);
  const decide = (review: ReportReview): Promise<void> =>
    enqueue(reviewReport('results', chosen.id, title, withWhatWasSeen(review, chosen, sheets)));

  if (!chosen.mayReview)
    return <Notice tone="note" text="You typed this, so another officer reviews it." />;
  if (chosen.corrected) return <Notice tone="note" text="A correction has taken its place." />;
  if (chosen.status !== 'pending')
    return <OverruleButton status={chosen.status} onDecide={decide} />;
  if (chosen.sheetPhotoUrl && !chosen.needsReview)
    return (
      <Notice tone="good" text="This agrees with the verified sheet, and needs no decision." />
    );

  const verify = sheets.some(({ status }) => status === 'verified') ? (
    <ReasonButton
      grow
      compact
      variant="primary"
      title="Replace verified"
      disabled={!chosen.sheetPhotoUrl}
      hint="The earlier result is kept, with this reason."
      answer={`Verify ${chosen.name.toLowerCase()} instead`}
      onSubmit={(reason) => decide({ status: 'verified', reason })}
    />
  ) : (
    <Button
      grow
      compact
      title={verifyTitle}
      disabled={!chosen.sheetPhotoUrl}
      onPress={() => decide({ status: 'verified' })}
    />
  );

  return (
    <ButtonRow>
      <ReasonButton
        compact
        title="Reject"
        hint="The observer will read this."
        answer="Reject result"
        suggestions={COMMON_REASONS}
        onSubmit={(reason) => decide({ status: 'rejected', reason })}
      />
      <Button
        compact
        title="Correct"
        variant="outline"
        disabled={!chosen.sheetPhotoUrl}
        onPress={() =>
          navigation.navigate('CorrectResult', {
            id: chosen.id,
            mending: refusedCorrection?.clientId,
          })
        }
      />
      {verify}
    </ButtonRow>
  );
}
