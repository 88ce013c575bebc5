import { formatNumber } from '@townbell/contract/common';
import type { DeclaredImport, ImportedRow } from '@townbell/contract/declared';
import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Pill, pillOf, type PillProps } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { countOf, dotted } from '../../format/words';
import { placeTitle, votesText } from './declared-words';

const CHANGE_PILLS: Record<ImportedRow['change'], PillProps> = {
  added: { tone: 'good', label: 'New' },
  corrected: { tone: 'caution', label: 'Correction' },
  unchanged: { tone: 'plain', label: 'No change' },
};

export const changesText = ({ added, corrected, unchanged }: DeclaredImport): string =>
  dotted(
    `${formatNumber(added)} new`,
    corrected > 0 && countOf(corrected, 'correction'),
    unchanged > 0 && `${formatNumber(unchanged)} unchanged`,
  );

function ImportedRowCard({ row }: { row: ImportedRow }): ReactNode {
  return (
    <Card>
      <Row
        title={placeTitle(row)}
        caption={dotted(`Row ${row.row}`, row.unit.code)}
        tail={<Pill {...pillOf(CHANGE_PILLS, row.change)} />}
      />
      <Text>{votesText(row.votes)}</Text>
      {row.otherName ? (
        <Notice tone="caution" text={`The file calls this ${row.otherName}. Check its code.`} />
      ) : null}
    </Card>
  );
}

/** What the server read from a file of declared results. */
export function DeclaredPreview({ report }: { report: DeclaredImport }): ReactNode {
  const { added, corrected, unchanged, rows, partiesOffBallot, unreadColumns } = report;
  const notShown = added + corrected + unchanged - rows.length;
  return (
    <>
      {partiesOffBallot.length > 0 && (
        <Notice
          tone="note"
          text={`Not on this ballot, but kept: ${partiesOffBallot.join(', ')}.`}
        />
      )}
      {unreadColumns.length > 0 && (
        <Notice
          tone="caution"
          text={`These columns are not parties that we know, and are left out: ${unreadColumns.join(', ')}.`}
        />
      )}
      {rows.map((row) => (
        <ImportedRowCard key={row.row} row={row} />
      ))}
      {notShown > 0 && <Text color="muted">And {countOf(notShown, 'more row')}.</Text>}
    </>
  );
}
