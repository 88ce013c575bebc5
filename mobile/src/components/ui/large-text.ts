import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** How many times its own size the text inside may become, where there is no room for more. */
export const TextGrowthLimit = createContext<number | undefined>(undefined);

/** The most that figures can grow and still stand in three columns. */
export const TABLE_GROWTH = 1.3;

/** The narrowest screen that the ordinary layouts fit, at the ordinary text size. */
const NARROWEST_SCREEN = 320;

/** Whether the phone's text size leaves too little room for things to stand side by side. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_SCREEN;
}
