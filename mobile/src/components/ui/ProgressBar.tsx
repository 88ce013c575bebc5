import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = Math.round(Math.min(fraction || 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-well"
    >
      <View
        className={`h-full rounded-full bg-brand-bright ${fraction > 0 ? 'min-w-1' : ''}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
