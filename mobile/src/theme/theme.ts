import type { ViewStyle } from 'react-native';
import tokens from './tokens.json';

/** The same values that Tailwind's classes use, for props that take no class. */
export const { colors, fonts } = tokens;
export type Color = keyof typeof colors;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(20, 32, 26, 0.1)' },
  raised: { boxShadow: '0 6px 16px rgba(20, 32, 26, 0.14)' },
} satisfies Record<string, ViewStyle>;
