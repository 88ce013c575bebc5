import { locator } from '@townbell/mobile/device/locator';
import * as Location from 'expo-location';

jest.mock('expo-location');

const POSITION = { coords: { latitude: 6.6, longitude: 3.3, accuracy: 20 }, mocked: true };

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

test("a fix carries its accuracy and Android's hint that it is mocked", async () => {
  expect(await locator.locate()).toEqual({ lat: 6.6, lng: 3.3, accuracy: 20, mocked: true });
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'under the permission %j, a fix counts as rough',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

    expect((await locator.locate()).accuracy).toBeGreaterThan(1000);
  },
);

test('when the phone never answers, its last known position is used', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  const locating = locator.locate();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await locating).toMatchObject({ lat: 6.6 });
});
