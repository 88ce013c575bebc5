import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DatePicker } from '@townbell/mobile/components/native/DatePicker.tsx';
import { AboveKeyboard } from '@townbell/mobile/components/ui/AboveKeyboard.tsx';
import { SessionManagerContext } from '@townbell/mobile/session/context';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativeView = (type) => waitFor(() => screen.UNSAFE_getByType(type), { timeout: 20_000 });

test('a date and time are picked in Lagos time: by two dialogs on Android, and one wheel on iOS', async () => {
  const [picked, onClose, asked] = [new Date('2030-01-12T14:00:00Z'), jest.fn(), []];
  function answer({ mode, timeZoneName, onValueChange }) {
    asked.push(`${mode} ${timeZoneName}`);
    onValueChange?.({}, picked);
  }
  DateTimePickerAndroid.open.mockImplementation(answer);

  render(
    <SessionManagerContext value={{ device: { tapFeedback: jest.fn() } }}>
      <DatePicker value={new Date(0)} mode="datetime" onClose={onClose} />
    </SessionManagerContext>,
  );
  if (Platform.OS === 'ios') {
    const wheel = await nativeView('DateTimePicker');
    answer({
      ...wheel.props,
      onValueChange: (...change) => fireEvent(wheel, 'valueChange', ...change),
    });
    fireEvent.press(screen.getByText('Done'));
  }

  await waitFor(() => expect(onClose).toHaveBeenCalledWith(picked));
  expect(asked).toEqual(
    Platform.OS === 'ios' ? ['datetime Africa/Lagos'] : ['date Africa/Lagos', 'time Africa/Lagos'],
  );
});

test("the room left for the system's bottom bar goes behind the keyboard", async () => {
  render(
    <SafeAreaInsetsContext value={{ bottom: 48 }}>
      <AboveKeyboard />
    </SafeAreaInsetsContext>,
  );
  const layout = { y: 0, height: 640 };
  const keyboard = { endCoordinates: { screenY: 340, height: 300 } };

  await act(async () => {
    fireEvent(screen.root, 'layout', { persist: jest.fn(), nativeEvent: { layout } });
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      keyboard,
    );
  });

  expect(screen.root).toHaveStyle({ paddingBottom: 300 - 48 });
});
