import { formatNumber } from '@townbell/contract/common';
import type { DeclaredComparison } from '@townbell/contract/declared';
import { mayShowLead, PERCENT_BEFORE_A_LEAD, type Tally } from '@townbell/contract/tally';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { TriangleAlertIcon } from '../../components/ui/icons';
import { TABLE_GROWTH } from '../../components/ui/large-text';
import { Pill } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { colors } from '../../theme/theme';
import { SHORTFALL_CAUSES, shortfallLabel, shortfallsOf, shortfallText } from './declared-words';
import { byVotes } from './tally-words';

const PARTIES_AT_FIRST = 4;

/** States a place's largest shortfall, if it has one. */
export function ShortfallNotice({ tally }: { tally: Tally }): ReactNode {
  const [largest] = shortfallsOf(tally);
  if (!largest) return null;
  return (
    <View className="flex-row items-center gap-3 rounded-md bg-caution-soft p-3">
      <TriangleAlertIcon size={20} color={colors.caution} />
      <View className="flex-1">
        <Text variant="strong" color="caution">
          {shortfallText(...largest)}
        </Text>
        <Text variant="caption" color="caution">
          {SHORTFALL_CAUSES} Check the sheets, and do not publish this.
        </Text>
      </View>
    </View>
  );
}

interface BarProps {
  label: string;
  votes: number | undefined;
  /** The figure that fills the bar. */
  most: number;
  fill: 'bg-brand-bright' | 'bg-accent';
}

function Bar({ label, votes, most, fill }: BarProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-2">
      <Text variant="caption" className="w-[31%]" maxFontSizeMultiplier={TABLE_GROWTH}>
        {label}
      </Text>
      <View className="h-2 flex-1 overflow-hidden rounded-full bg-well">
        <View
          className={`h-full rounded-full ${fill}`}
          style={{ width: `${(100 * (votes ?? 0)) / most}%` }}
        />
      </View>
      <Text
        variant={votes === undefined ? 'caption' : 'body'}
        className="min-w-[27%] text-right"
        maxFontSizeMultiplier={TABLE_GROWTH}
      >
        {votes === undefined ? 'Not known' : formatNumber(votes)}
      </Text>
    </View>
  );
}

interface Props {
  tally: Tally;
  declared: DeclaredComparison;
}

/** Our sheets beside what was declared, party by party, the largest shortfall first. */
export function DeclaredCard({ tally, declared }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  // A shortfall holds at any coverage. The rest of our figures wait, as they would say who is ahead.
  const showsOurs = mayShowLead(tally.units);
  const withVotes = showsOurs ? byVotes(tally).filter(([, votes]) => votes > 0) : [];
  const shortfalls = shortfallsOf(tally);
  const parties = [
    ...new Set([...shortfalls, ...byVotes(declared), ...withVotes].map(([party]) => party)),
  ];
  const oursFor = (party: string): number | undefined =>
    showsOurs || declared.shortfalls[party] ? (tally.votes[party] ?? 0) : undefined;
  const most = Math.max(
    1,
    ...Object.values(declared.votes),
    ...parties.map((party) => oursFor(party) ?? 0),
  );
  const shown = showsAll
    ? parties
    : parties.slice(0, Math.max(PARTIES_AT_FIRST, shortfalls.length));

  return (
    <Card className="gap-3">
      {shown.map((party, index) => {
        const [ours, shortfall] = [oursFor(party), declared.shortfalls[party]];
        return (
          <View key={party} className={`gap-1 ${index > 0 ? 'border-t border-line pt-3' : ''}`}>
            <View className="flex-row items-center justify-between gap-3">
              <Text variant="strong">{party}</Text>
              {shortfall ? <Pill tone="bad" label={shortfallLabel(shortfall)} /> : null}
            </View>
            {ours !== undefined && (
              <Bar label="Our sheets" votes={ours} most={most} fill="bg-brand-bright" />
            )}
            <Bar label="Declared" votes={declared.votes[party]} most={most} fill="bg-accent" />
          </View>
        );
      })}
      {shortfalls.length === 0 && (
        <Text variant="caption">
          No shortfall so far: our verified sheets give no party more than was declared.
        </Text>
      )}
      {!showsOurs && (
        <Text variant="caption">
          Until {PERCENT_BEFORE_A_LEAD}% of this area’s units are verified, our votes are shown only
          where they exceed what was declared.
        </Text>
      )}
      {shown.length < parties.length && (
        <Button
          title={`Compare all ${parties.length} parties`}
          variant="quiet"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
