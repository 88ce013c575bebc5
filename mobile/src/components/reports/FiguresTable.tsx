import { formatNumber } from '@townbell/contract/common';
import type { Figures } from '@townbell/contract/figures';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function linesOf({ registered, accredited, votes, rejected }: Figures): Map<string, number> {
  return new Map([
    ['Registered', registered],
    ['Accredited', accredited],
    ...Object.entries(votes),
    ['Rejected ballots', rejected],
  ]);
}

interface Props {
  figures: Figures;
  /** Another submission to show beside these, with the differences marked. */
  other?: { heading: string; figures: Figures };
}

export function FiguresTable({ figures, other }: Props): ReactNode {
  const otherLines = other && linesOf(other.figures);
  return (
    <Card className="gap-0.5">
      {other && (
        <View className="flex-row justify-end gap-2">
          <Text variant="caption" className="min-w-16 text-right">
            This one
          </Text>
          <Text variant="caption" className="min-w-16 text-right">
            {other.heading}
          </Text>
        </View>
      )}
      {[...linesOf(figures)].map(([label, value]) => {
        const otherValue = otherLines?.get(label);
        const differs = otherValue !== undefined && otherValue !== value;
        const color = differs ? 'bad' : 'ink';
        const spoken = differs
          ? `${label}: ${value}, differs from ${otherValue}`
          : `${label}: ${value}`;
        return (
          <View
            key={label}
            accessible
            aria-label={spoken}
            className={`-mx-2 flex-row gap-2 rounded-sm px-2 py-1 ${differs ? 'bg-bad-soft' : 'bg-card'}`}
          >
            <Text color={color} className="flex-1">
              {label}
            </Text>
            <Text variant="strong" color={color} className="text-right">
              {formatNumber(value)}
            </Text>
            {otherValue !== undefined && (
              <Text color={color} className="min-w-16 text-right">
                {differs && '≠ '}
                {formatNumber(otherValue)}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}
