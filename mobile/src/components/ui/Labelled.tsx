import type { ReactNode } from 'react';
import { Problem } from './ScrollArea';
import { Text } from './Text';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <Problem message={error} className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {note ? (
        <Text variant="caption" color={error ? 'bad' : 'muted'} accessibilityLiveRegion="polite">
          {note}
        </Text>
      ) : null}
    </Problem>
  );
}

export const fieldBox = (error: string | undefined): string =>
  `min-h-[50px] flex-row items-center rounded-md border bg-card ${error ? 'border-bad' : 'border-field'}`;
