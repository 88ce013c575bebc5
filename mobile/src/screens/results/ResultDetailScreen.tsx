import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { useResult } from '../../api/results';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { usableData } from '../../components/layout/Loaded';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { FiguresTable } from '../../components/reports/FiguresTable';
import { ReportHistory } from '../../components/reports/ReportHistory';
import { ReportPills } from '../../components/reports/ReportPills';
import { Notice } from '../../components/ui/Notice';
import type { RouteProps } from '../../routing/routes';
import { OfficersResult } from '../review/OfficersResult';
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

export function ResultDetailScreen({ route }: RouteProps<'ResultDetail'>): ReactNode {
  const read = useResult(route.params.id);
  const result = usableData(read);
  if (result?.submissions && !result.isMine) return <OfficersResult result={result} />;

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
