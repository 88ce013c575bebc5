import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import type { Read } from '../../api/reading';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { FiguresTable } from '../../components/reports/FiguresTable';
import { ReportHistory } from '../../components/reports/ReportHistory';
import { ReportPills } from '../../components/reports/ReportPills';
import { Notice } from '../../components/ui/Notice';
import { CorrectResultButton } from './CorrectButtons';
import { SheetHeading } from './SheetHeading';

function OwnResult({ result }: { result: Result }): ReactNode {
  const { contestName, unit, parties, sheetPhotoUrl, correctsId } = result;
  return (
    <>
      <SheetHeading contestName={contestName} unit={unit}>
        <ReportPills {...result} kind="result" />
      </SheetHeading>
      {correctsId && <Notice tone="note" text="An officer typed these figures from your photo." />}
      <FiguresTable figures={result} parties={parties} />
      {sheetPhotoUrl ? (
        <PhotoTile source={sheetPhotoUrl} label="the sheet" />
      ) : (
        <Notice tone="note" text="The photo of the sheet is on the way." />
      )}
      <ReportHistory {...result} />
    </>
  );
}

/** A result as the observer who sent it sees it. */
export function ObserversResult({ read }: { read: Read<Result> }): ReactNode {
  return (
    <DetailScreen
      title="Result"
      read={read}
      footer={(own) => own.isMine && !own.corrected && <CorrectResultButton result={own} />}
    >
      {(own) => <OwnResult result={own} />}
    </DetailScreen>
  );
}
