import type { Figures } from '@townbell/contract/figures';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { figureText } from '../../components/reports/FiguresTable';
import { TABLE_GROWTH, TextGrowthLimit } from '../../components/ui/large-text';
import { Text } from '../../components/ui/Text';
import { shadows } from '../../theme/theme';
import type { NamedSheet } from './comparing';

const linesOf = (sheet: Figures, parties: string[]): [string, number | undefined][] => [
  ['Registered', sheet.registered],
  ['Accredited', sheet.accredited],
  ['Rejected', sheet.rejected],
  ...parties.map((party): [string, number | undefined] => [party, sheet.votes[party]]),
];

interface Props {
  left: NamedSheet;
  right: NamedSheet;
}

/** Two sheets' figures side by side, with the lines that differ first. */
export function ComparisonTable({ left, right }: Props): ReactNode {
  const parties = Object.keys({ ...left.votes, ...right.votes });
  const withVotes = parties.filter((party) => left.votes[party] || right.votes[party]);
  const rightValues = new Map(linesOf(right, withVotes));
  const lines = linesOf(left, withVotes)
    .map(([label, value]) => ({
      label,
      a: figureText(value),
      b: figureText(rightValues.get(label)),
    }))
    .sort((one, other) => Number(one.a === one.b) - Number(other.a === other.b));

  return (
    <TextGrowthLimit value={TABLE_GROWTH}>
      <View className="gap-0.5 rounded-lg bg-card p-2" style={shadows.card}>
        <View className="flex-row justify-end px-2">
          {[left, right].map(({ name }) => (
            <Text key={name} variant="caption" className="min-w-20 text-right">
              {name}
            </Text>
          ))}
        </View>
        {lines.map(({ label, a, b }) => {
          const color = a === b ? 'ink' : 'bad';
          return (
            <View
              key={label}
              accessible
              aria-label={a === b ? `${label}: ${a} on both` : `${label}: ${a} against ${b}`}
              className={`flex-row items-baseline rounded-sm px-2 ${a === b ? 'bg-card' : 'bg-bad-soft'}`}
            >
              <Text variant="caption" color={color} className="flex-1">
                {a === b ? label : `${label} differs`}
              </Text>
              <Text variant="strong" color={color} className="min-w-20 text-right">
                {a}
              </Text>
              <Text variant="strong" color={color} className="min-w-20 text-right">
                {b}
              </Text>
            </View>
          );
        })}
      </View>
    </TextGrowthLimit>
  );
}
