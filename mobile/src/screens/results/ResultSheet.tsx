import type { ReportReview } from '@townbell/contract/reports';
import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { useEnqueue } from '../../api/queued';
import { reviewReport } from '../../api/reports';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { FiguresTable } from '../../components/reports/FiguresTable';
import { resultTitle } from '../../components/reports/labels';
import { ReportHistory } from '../../components/reports/ReportHistory';
import { ReportPills } from '../../components/reports/ReportPills';
import { VerdictButtons } from '../../components/reports/VerdictButtons';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { nameOf, whereIs } from '../../format/places';
import { dotted } from '../../format/words';
import { useAppNavigation } from '../../navigation/routes';

/** A submission's sheet over its figures, beside those of the one that it duplicates. */
export function ResultSheet({ result }: { result: Result }): ReactNode {
  const navigation = useAppNavigation();
  const { unit, sheetPhotoUrl, rival } = result;
  const rivalName = rival?.status === 'verified' ? 'Verified' : 'Earlier';
  return (
    <>
      <Row title={nameOf(unit)} caption={dotted(result.contestName, whereIs(unit))}>
        <ReportPills {...result} />
      </Row>
      {sheetPhotoUrl ? (
        <PhotoTile large source={sheetPhotoUrl} label="the sheet" />
      ) : (
        <Notice tone="note" text="The photo of the sheet is on the way." />
      )}
      <FiguresTable
        figures={result}
        other={rival ? { heading: rivalName, figures: rival } : undefined}
      />
      {rival && (
        <Button
          title={`See the ${rivalName.toLowerCase()} sheet`}
          variant="outline"
          onPress={() => navigation.push('ResultDetail', { id: rival.id })}
        />
      )}
      <ReportHistory {...result} />
    </>
  );
}

export function ResultVerdict({
  result,
  onDecided,
}: {
  result: Result;
  onDecided?: () => void;
}): ReactNode {
  const enqueue = useEnqueue();
  async function decide(review: ReportReview): Promise<void> {
    await enqueue(
      reviewReport('results', result.id, resultTitle(result.contestName, result.unit), {
        ...review,
        from: result.status,
        replacesId: result.rival?.status === 'verified' ? result.rival.id : undefined,
      }),
    );
    onDecided?.();
  }
  return (
    <VerdictButtons
      status={result.status}
      onDecide={decide}
      verifyTitle={onDecided && 'Verify and next'}
      obstacle={result.sheetPhotoUrl ? undefined : 'Waiting for the sheet'}
      replaces={result.rival?.status === 'verified'}
    />
  );
}
