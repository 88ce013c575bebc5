import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const WITHIN_MS = 500;
/** A thumb drifts between taps, but less than the 48 points from one control to the next. */
const WITHIN_POINTS = 32;

let lastTap: Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> | undefined;

/**
 * Notes a tap, and says whether it repeats the last one, whichever controls the two landed on.
 * It goes by the touch's own time, since a cheap phone can take longer than this to handle one.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const touch: Partial<NativeTouchEvent> = event?.nativeEvent ?? {};
  const { pageX, pageY, timestamp = Date.now() } = touch;
  // A press from a screen reader has no place.
  if (pageX === undefined || pageY === undefined) return false;

  const previous = lastTap;
  lastTap = { pageX, pageY, timestamp };
  return (
    previous !== undefined &&
    timestamp - previous.timestamp < WITHIN_MS &&
    Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < WITHIN_POINTS
  );
}
