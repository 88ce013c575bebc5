import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LAGOS_ZONE } from '@townbell/contract/time';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../../device/device';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

const askAndroid = (value: Date, mode: 'date' | 'time'): Promise<Date | undefined> =>
  new Promise((resolve) => {
    DateTimePickerAndroid.open({
      value,
      mode,
      is24Hour: true,
      timeZoneName: LAGOS_ZONE,
      onValueChange: (_event, picked) => resolve(picked),
      onDismiss: () => resolve(undefined),
    });
  });

/** Android has one dialog for a date and another for a time. */
function AndroidDatePicker({ value, mode, onClose }: DatePickerProps): ReactNode {
  const ask = useEffectEvent(async () => {
    const day = await askAndroid(value, 'date');
    onClose(day && mode === 'datetime' ? await askAndroid(day, 'time') : day);
  });
  useEffect(() => void ask(), []);
  return null;
}

function IosDatePicker({ value, mode, onClose }: DatePickerProps): ReactNode {
  const [picked, setPicked] = useState(value);
  return (
    <Sheet title="Lagos time" onClose={() => onClose()}>
      <DateTimePicker
        value={picked}
        mode={mode}
        display="spinner"
        themeVariant="light"
        timeZoneName={LAGOS_ZONE}
        onValueChange={(_event, date) => setPicked(date)}
      />
      <Button title="Done" onPress={() => onClose(picked)} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
