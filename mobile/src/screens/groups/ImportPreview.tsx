import type { ImportReport, MemberColumns } from '@townbell/contract/groups';
import type { ReactNode } from 'react';
import { Facts } from '../../components/ui/Facts';
import { Notice } from '../../components/ui/Notice';
import { SheetButton } from '../../components/ui/SheetButton';
import { countOf, formatPhone } from '../../format/words';
import { ColumnChooser } from './ColumnChooser';

interface Props {
  fileName: string | undefined;
  report: ImportReport;
  onChangeColumns: (columns: MemberColumns) => Promise<void>;
}

/** How a file was read, before any of it is saved. */
export function ImportPreview({ fileName, report, onChangeColumns }: Props): ReactNode {
  const { columns, nameColumns, phoneColumn, sample, withExtraNumbers } = report;
  const labelAt = (position: number): string | undefined =>
    columns.find((column) => column.position === position)?.label;
  return (
    <>
      <Facts
        facts={{
          File: fileName,
          Names: nameColumns.map(labelAt).join(' + '),
          Phones: labelAt(phoneColumn),
          'Starts with': sample && `${sample.fullName}, ${formatPhone(sample.phone)}`,
          New: countOf(report.added, 'member'),
          Skipped: `${countOf(report.repeats, 'repeat')} and ${countOf(report.badRows.length, 'bad row')}`,
        }}
      />
      {withExtraNumbers > 0 && (
        <Notice
          tone="note"
          text={`There is more than one number in ${countOf(withExtraNumbers, 'row')}. The first is taken.`}
        />
      )}
      <SheetButton title="Change columns">
        {(close) => <ColumnChooser report={report} onChoose={onChangeColumns} onDone={close} />}
      </SheetButton>
    </>
  );
}
