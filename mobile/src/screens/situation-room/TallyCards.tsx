import { formatNumber } from '@townbell/contract/common';
import { totalVotes } from '@townbell/contract/figures';
import { shareOf } from '@townbell/contract/overview';
import {
  mayShowLead,
  PERCENT_BEFORE_A_LEAD,
  type Tally,
  type UnitTally,
} from '@townbell/contract/tally';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { REPORT_PILLS } from '../../components/reports/labels';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Gradient } from '../../components/ui/Gradient';
import { HourglassIcon } from '../../components/ui/icons';
import { Pill, PillRow, type PillProps } from '../../components/ui/Pill';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row, RowCard } from '../../components/ui/Row';
import { ShareLine } from '../../components/ui/ShareLine';
import { Text } from '../../components/ui/Text';
import { contestTitle } from '../../format/contests';
import { nameOf } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { shortfallLabel, shortfallsOf } from './declared-words';
import { byVotes, formatShare, whoIsAhead } from './tally-words';

/** A tally that an earlier release saved on the phone lacks these. */
const NEWER_COUNTS = { irregular: 0, notHeld: 0 };

export function CoverageCard({ tally }: { tally: Tally }): ReactNode {
  const { total, verified, pending, irregular, notHeld } = { ...NEWER_COUNTS, ...tally.units };
  const widthOf = (count: number): { width: `${number}%` } => ({
    width: `${(100 * count) / Math.max(total, 1)}%`,
  });
  return (
    <Gradient className="gap-1.5 rounded-lg p-4">
      <Text variant="caption" color="brand-soft">
        {dotted(contestTitle(tally.contestName), nameOf(tally.unit), 'unofficial')}
      </Text>
      <Text variant="title" color="card">
        {formatNumber(verified)} of {countOf(total, 'unit')}
      </Text>
      <View className="h-2.5 flex-row overflow-hidden rounded-full bg-card/20">
        <View className="bg-accent" style={widthOf(verified)} />
        <View className="bg-card/70" style={widthOf(pending)} />
      </View>
      <Text variant="caption" color="brand-soft">
        {dotted(
          `${formatNumber(verified)} verified`,
          `${formatNumber(pending)} waiting`,
          `${formatNumber(irregular)} irregular`,
          notHeld > 0 && `${formatNumber(notHeld)} not held`,
          `${formatNumber(total - verified - pending - irregular - notHeld)} silent`,
        )}
      </Text>
    </Gradient>
  );
}

const PARTIES_AT_FIRST = 5;

export function PartiesCard({ tally }: { tally: Tally }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const parties = byVotes(tally);
  const cast = totalVotes(tally.votes);

  if (!mayShowLead(tally.units)) {
    const caption = `Votes are shown once ${PERCENT_BEFORE_A_LEAD}% of this area's units are verified.`;
    return <RowCard icon={HourglassIcon} title={whoIsAhead(tally)} caption={caption} />;
  }
  return (
    <Card className="gap-3">
      <Row
        title={whoIsAhead(tally)}
        caption={`Turnout ${formatShare(tally.accredited, tally.registered)} in verified units`}
      />
      {parties.slice(0, showsAll ? undefined : PARTIES_AT_FIRST).map(([party, votes]) => (
        <View key={party} className="gap-1">
          <ShareLine label={party} figure={formatNumber(votes)} share={formatShare(votes, cast)} />
          <ProgressBar label={`${party}'s share`} fraction={votes / cast} />
          {tally.quarterStates && (
            <Text variant="caption">
              25% or more in {countOf(tally.quarterStates[party] ?? 0, 'state')}
            </Text>
          )}
        </View>
      ))}
      {tally.quarterStates && <Text variant="caption">The FCT is counted as a state.</Text>}
      {!showsAll && parties.length > PARTIES_AT_FIRST && (
        <Button
          title={`All ${parties.length} parties`}
          variant="quiet"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

function coveragePill({
  unit,
  units: { total, verified, pending, irregular, notHeld },
}: UnitTally): PillProps {
  if (notHeld === total) return { tone: 'note', label: 'Not held' };
  if (verified === 0 && pending > 0) return { tone: 'caution', label: 'Waiting' };
  if (verified === 0 && irregular > 0) return { tone: 'bad', label: 'Irregular' };
  if (verified === 0) return { tone: 'plain', label: 'Silent' };
  if (unit.level === 'pu') return REPORT_PILLS.verified;
  return {
    tone: 2 * verified >= total ? 'brand' : 'caution',
    label: `${shareOf(verified, total)} in`,
  };
}

interface UnitTallyProps {
  tally: UnitTally;
  /** Shows this party's votes in place of who is ahead. */
  party?: string;
  onPress: () => void;
}

export function UnitTallyCard({ tally, party, onPress }: UnitTallyProps): ReactNode {
  const { unit, units, votes } = tally;
  const [largest] = shortfallsOf(tally).map(([short, by]) => `${short} ${shortfallLabel(by)}`);
  const standing =
    party && units.verified > 0
      ? `${countOf(votes[party] ?? 0, 'vote')} for ${party}`
      : whoIsAhead(tally);
  return (
    <RowCard
      title={nameOf(unit)}
      caption={dotted(unit.level === 'pu' && unit.code, standing)}
      tail={<Pill {...coveragePill(tally)} />}
      onPress={onPress}
    >
      {largest ? (
        <PillRow>
          <Pill tone="bad" label={largest} />
        </PillRow>
      ) : null}
    </RowCard>
  );
}
