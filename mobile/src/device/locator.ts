import { MINUTE, SECOND } from '@townbell/contract/time';
import * as Location from 'expo-location';
import type { Locator } from './device';
import { logError } from './log';
import { toPermission } from './permission';

const PATIENCE = 12 * SECOND;
const OLDEST_USABLE_FIX = 2 * MINUTE;
/** About how far off a position is when the user allowed only an approximate one. */
const APPROXIMATE_METRES = 3000;

/** The module has no time limit of its own, and on some Android phones it never answers. */
function freshPosition(quietly: boolean): Promise<Location.LocationObject | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE, undefined);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: !quietly,
    })
      .catch(logError)
      .then((position) => {
        clearTimeout(timer);
        resolve(position);
      });
  });
}

export const locator: Locator = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  async locate({ quietly } = { quietly: false }) {
    // Asking when an approximate location is already allowed would prompt for an exact one each time.
    const current = await Location.getForegroundPermissionsAsync();
    const { granted, android, ios } = current.granted
      ? current
      : await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'refused';
    const position =
      (await freshPosition(quietly)) ??
      (await Location.getLastKnownPositionAsync({ maxAge: OLDEST_USABLE_FIX }));
    if (!position) return 'unavailable';

    const { latitude, longitude, accuracy } = position.coords;
    const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
    return {
      lat: latitude,
      lng: longitude,
      accuracy: isApproximate || accuracy === null ? APPROXIMATE_METRES : accuracy,
      mocked: position.mocked ?? false,
    };
  },
};
