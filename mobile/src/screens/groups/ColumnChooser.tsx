import type { ImportReport, MemberColumns } from '@townbell/contract/groups';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SheetForm } from '../../components/forms/SheetForm';
import { TicksField } from '../../components/forms/TicksField';
import { usePlainForm } from '../../components/forms/use-submit';

const Position = z.string().transform(Number);
const ColumnFields = z.object({
  nameColumns: z.array(Position).min(1, 'Tick the column that holds the name.'),
  phoneColumn: Position,
});

interface Props {
  report: ImportReport;
  onChoose: (columns: MemberColumns) => Promise<void>;
  onDone: () => void;
}

export function ColumnChooser({ report, onChoose, onDone }: Props): ReactNode {
  const form = usePlainForm(ColumnFields, {
    nameColumns: report.nameColumns.map(String),
    phoneColumn: String(report.phoneColumn),
  });
  const choices = Object.fromEntries(
    report.columns.map(({ position, label }) => [position, label]),
  );
  return (
    <SheetForm form={form} submitTitle="Use these columns" onSubmit={onChoose} onDone={onDone}>
      <TicksField
        control={form.control}
        name="nameColumns"
        label="Name"
        hint="If it is in parts, tick the first name first."
        choices={choices}
      />
      <ChoiceField control={form.control} name="phoneColumn" label="Phone" choices={choices} />
    </SheetForm>
  );
}
