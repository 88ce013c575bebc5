import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** For a screen whose top is green. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
