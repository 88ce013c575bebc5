import type { ReactNode } from 'react';
import { useToday } from '../../api/clock';
import { Chips } from '../../components/ui/Chips';
import { CalendarDaysIcon } from '../../components/ui/icons';
import { SheetButton } from '../../components/ui/SheetButton';
import { formatMonth } from '../../format/times';
import { recentMonths } from './months';

interface Props {
  month: string;
  onChange: (month: string) => void;
}

export function MonthButton({ month, onChange }: Props): ReactNode {
  const months = recentMonths(useToday());
  const choices = Object.fromEntries(months.map((each) => [each, formatMonth(each)]));
  return (
    <SheetButton
      compact
      title={formatMonth(month)}
      sheetTitle="Choose a month"
      variant="quiet"
      icon={CalendarDaysIcon}
    >
      {(close) => (
        <Chips
          choices={choices}
          value={month}
          onChange={(chosen) => {
            onChange(chosen);
            close();
          }}
        />
      )}
    </SheetButton>
  );
}
