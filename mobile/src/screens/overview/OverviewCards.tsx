import { formatNumber } from '@townbell/contract/common';
import {
  NOT_A_SAMPLE,
  OPENING_MARKS,
  shareOf,
  type DayOverview,
} from '@townbell/contract/overview';
import { INCIDENT_TYPES } from '@townbell/contract/reports';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Gradient } from '../../components/ui/Gradient';
import { TABLE_GROWTH } from '../../components/ui/large-text';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { ShareLine } from '../../components/ui/ShareLine';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { formatDay } from '../../format/times';
import { countOf } from '../../format/words';
import type { Measure } from './measures';

interface Props {
  overview: DayOverview;
}

function Headline({ figure, caption }: { figure: string; caption: string }): ReactNode {
  return (
    <View accessible aria-label={`${figure} ${caption}`} className="flex-1">
      <Text variant="title" color="card" numberOfLines={1} adjustsFontSizeToFit>
        {figure}
      </Text>
      <Text variant="caption" color="brand-soft" maxFontSizeMultiplier={TABLE_GROWTH}>
        {caption}
      </Text>
    </View>
  );
}

export function Headlines({
  overview: { counts, sheets },
  pollDate,
}: Props & { pollDate: string }): ReactNode {
  return (
    <Gradient className="gap-2 rounded-lg p-4">
      <View className="flex-row gap-2">
        <Headline
          figure={formatNumber(counts.arrived)}
          caption={`of ${countOf(counts.observers, 'observer')} arrived`}
        />
        <Headline figure={shareOf(counts.openBy0930, counts.reporting)} caption="open by 09:30" />
        <Headline
          figure={formatNumber(sheets.pending)}
          caption={sheets.pending === 1 ? 'sheet waiting' : 'sheets waiting'}
        />
      </View>
      <Text variant="caption" color="brand-soft">
        {formatDay(pollDate)}, from {countOf(counts.reporting, 'reporting unit')}. {NOT_A_SAMPLE}
      </Text>
    </Gradient>
  );
}

interface BarsProps {
  title: string;
  /** What the shares are of, in words. */
  base: string;
  whole: number;
  parts: [label: string, count: number][];
}

function Bars({ title, base, whole, parts }: BarsProps): ReactNode {
  return (
    <Card className="gap-3">
      <Row title={title} caption={`Of ${base}`} />
      {parts.map(([label, count]) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count} of ${whole}`}
          className="gap-1"
        >
          <ShareLine label={label} figure={formatNumber(count)} share={shareOf(count, whole)} />
          <ProgressBar label={label} fraction={count / whole} />
        </View>
      ))}
    </Card>
  );
}

function Observers({ overview: { counts, votingUnits } }: Props): ReactNode {
  return (
    <>
      <Bars
        title="Coverage"
        base={`${countOf(votingUnits, 'unit')} voting`}
        whole={votingUnits}
        parts={[['Observer posted', counts.covered]]}
      />
      <Bars
        title="Arrivals"
        base={`${countOf(counts.observers, 'observer')} posted`}
        whole={counts.observers}
        parts={[['Arrived', counts.arrived]]}
      />
    </>
  );
}

function Openings({ overview: { counts } }: Props): ReactNode {
  return (
    <>
      <Bars
        title="Opening"
        base={countOf(counts.reporting, 'reporting unit')}
        whole={counts.reporting}
        parts={[
          ...OPENING_MARKS.map(({ clock, count }): [string, number] => [
            `Open by ${clock}`,
            counts[count],
          ]),
          ['Materials missing', counts.materialsShort],
          ['BVAS not working', counts.bvasDown],
          ['Confirmed not held', counts.notHeld],
        ]}
      />
      {counts.counted > 0 && (
        <Bars
          title="Counting"
          base={`${countOf(counts.counted, 'unit')} counted`}
          whole={counts.counted}
          parts={[['Result posted', counts.resultPosted]]}
        />
      )}
    </>
  );
}

function Sheets({ overview: { sheets } }: Props): ReactNode {
  const { expected, verified, pending, irregular } = sheets;
  return (
    <Bars
      title={`${countOf(verified + pending + irregular, 'sheet')} in`}
      base={`${formatNumber(expected)}: one for each unit in each contest`}
      whole={expected}
      parts={[
        ['Verified', verified],
        ['Waiting', pending],
        ['Irregular', irregular],
      ]}
    />
  );
}

const hourLabel = (hour: number): string =>
  `From ${String(hour % 24).padStart(2, '0')}:00${hour < 24 ? '' : ', next day'}`;

function Incidents({ overview }: Props): ReactNode {
  const { byType, byHour } = overview.incidents;
  const whole = byType.reduce((total, { count }) => total + count, 0);
  const base = `${countOf(whole, 'incident')}, verified or waiting`;
  return (
    <>
      <Bars
        title="By type"
        base={base}
        whole={whole}
        parts={byType.map(({ type, count }) => [labelOf(INCIDENT_TYPES, type), count])}
      />
      {whole > 0 && (
        <Bars
          title="By hour"
          base={base}
          whole={whole}
          parts={byHour.map(({ hour, count }) => [hourLabel(hour), count])}
        />
      )}
    </>
  );
}

export const MEASURE_DETAILS: Record<Measure, ComponentType<Props>> = {
  observers: Observers,
  opened: Openings,
  sheets: Sheets,
  incidents: Incidents,
};
