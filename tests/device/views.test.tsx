import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DatePicker } from '@townbell/mobile/device/DatePicker.tsx';
import { Scanner } from '@townbell/mobile/device/Scanner.tsx';
import { SessionContext } from '@townbell/mobile/store/context';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativeView = (type) => waitFor(() => screen.UNSAFE_getByType(type), { timeout: 20_000 });

test('a code that stays in view is scanned once', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} onRefused={jest.fn()} />);

  const { onBarcodeScanned } = (await nativeView('CameraView')).props;
  for (let frame = 0; frame < 5; frame += 1) onBarcodeScanned({ data: 'ABC234' });

  expect(onScan.mock.calls).toEqual([['ABC234']]);
});

test('the scanner reports a refused camera', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const onRefused = jest.fn();

  render(<Scanner onScan={jest.fn()} onRefused={onRefused} />);

  await waitFor(() => expect(onRefused).toHaveBeenCalled());
});

test('a date and time are picked in Lagos time: by two dialogs on Android, and one wheel on iOS', async () => {
  const [picked, onClose, asked] = [new Date('2030-01-12T14:00:00Z'), jest.fn(), []];
  function answer({ mode, timeZoneName, onValueChange }) {
    asked.push(`${mode} ${timeZoneName}`);
    onValueChange?.({}, picked);
  }
  DateTimePickerAndroid.open.mockImplementation(answer);

  render(
    <SessionContext value={{ device: { tapFeedback: jest.fn() } }}>
      <DatePicker value={new Date(0)} mode="datetime" onClose={onClose} />
    </SessionContext>,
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
