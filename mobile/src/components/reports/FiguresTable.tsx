import { formatNumber } from '@townbell/contract/common';
import { totalVotes, type Figures } from '@townbell/contract/figures';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '../../theme/theme';
import { Text } from '../ui/Text';

/** A figure as it is shown. One that nobody typed is never shown as 0. */
export const figureText = (value: number | undefined): string =>
  value === undefined ? 'Not typed' : formatNumber(value);

function Figure({ label, value }: { label: string; value: number | undefined }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${figureText(value)}`}
      className="w-[47%] flex-row flex-wrap items-baseline justify-between"
    >
      <Text variant="caption" color="ink">
        {label}
      </Text>
      <Text variant={value === undefined ? 'caption' : 'strong'}>{figureText(value)}</Text>
    </View>
  );
}

interface Props {
  figures: Figures;
  /** The ballot, when it may have parties that the figures lack. */
  parties?: string[];
}

/** A sheet's figures in two columns, short enough to sit under its photo. */
export function FiguresTable({ figures, parties = [] }: Props): ReactNode {
  const { registered, accredited, rejected, votes } = figures;
  const all = [...new Set([...parties, ...Object.keys(votes)])];
  const withNone = all.filter((party) => votes[party] === 0);
  const columns = 'flex-row flex-wrap justify-between gap-y-0.5';

  return (
    <View className="gap-1.5 rounded-lg bg-card px-4 py-3" style={shadows.card}>
      <View className={columns}>
        <Figure label="Registered" value={registered} />
        <Figure label="Accredited" value={accredited} />
        <Figure label="Rejected" value={rejected} />
        <Figure label="Valid votes" value={totalVotes(votes)} />
      </View>
      <View className="h-px bg-line" />
      <View className={columns}>
        {all
          .filter((party) => votes[party] !== 0)
          .map((party) => (
            <Figure key={party} label={party} value={votes[party]} />
          ))}
      </View>
      {withNone.length > 0 && <Text variant="caption">0 votes: {withNone.join(', ')}</Text>}
    </View>
  );
}
