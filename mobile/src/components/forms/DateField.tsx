import { DAY, HOUR, lagosDay } from '@townbell/contract/time';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { DatePickerProps } from '../../device/device';
import { formatDay, formatMoment } from '../../format/times';
import { useDevice } from '../../session/context';
import { CalendarDaysIcon } from '../ui/icons';
import { Selector } from '../ui/Selector';
import { useField, type FieldProps } from './field';

const thisHourTomorrow = (): Date => new Date(Math.ceil(Date.now() / HOUR) * HOUR + DAY);

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  mode?: DatePickerProps['mode'];
  /** Called while the form still holds the value from before. */
  onPick?: (value: string) => void;
}

/** Holds an ISO time, or with `mode="date"` a day such as 2027-01-16. Empty until chosen. */
export function DateField<Values extends FieldValues, Output>({
  mode = 'datetime',
  onPick,
  ...props
}: Props<Values, Output>): ReactNode {
  const { DatePicker } = useDevice();
  const { value, onChange, error } = useField<string, Values, Output>(props);
  const [openedAt, setOpenedAt] = useState<Date>();
  const format = mode === 'date' ? formatDay : formatMoment;

  function close(picked?: Date): void {
    setOpenedAt(undefined);
    if (!picked) return;
    const newValue = mode === 'date' ? lagosDay(picked) : picked.toISOString();
    onPick?.(newValue);
    onChange(newValue);
  }

  return (
    <>
      <Selector
        label={props.label}
        hint={props.hint}
        error={error}
        icon={CalendarDaysIcon}
        value={value ? format(value) : undefined}
        onPress={() => setOpenedAt(value ? new Date(value) : thisHourTomorrow())}
      />
      {openedAt && <DatePicker value={openedAt} mode={mode} onClose={close} />}
    </>
  );
}
