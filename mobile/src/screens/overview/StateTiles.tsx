import type { PlaceOverview } from '@townbell/contract/overview';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { shadows, type Color } from '../../theme/theme';
import { MEASURE_BASES, readingOf, type Measure } from './measures';

/** The states roughly as they lie, north at the top: each one's letters, and its code in the register. */
const GRID = [
  'SO33 ZA36 KT20 KN19 JI17 YO35 BO08',
  'KE21 NI26 KD18 PL31 BA05 GO15 AD02',
  '.... KW23 FC37 NA25 BE07 TA34 ....',
  'OY30 OS29 EK13 KO22 EN14 EB11 ....',
  'OG27 ON28 ED12 AN04 AB01 CR09 ....',
  'LA24 .... DE10 IM16 AK03 .... ....',
  '.... .... BY06 RI32 .... .... ....',
].map((row) => row.split(' ').map((cell) => ({ letters: cell.slice(0, 2), code: cell.slice(2) })));

function shadeOf(depth: number): { box: string; ink: Color } {
  if (depth >= 0.8) return { box: 'bg-brand-deep', ink: 'card' };
  if (depth >= 0.6) return { box: 'bg-brand-bright', ink: 'card' };
  if (depth >= 0.3) return { box: 'bg-brand-bright/50', ink: 'ink' };
  return { box: depth > 0 ? 'bg-brand-bright/25' : 'bg-well', ink: 'ink' };
}

interface Props {
  states: PlaceOverview[];
  measure: Measure;
  onOpen: (state: PlaceOverview) => void;
}

/** A picture only. Screen readers, and large text, are served by the list of states below it. */
export function StateTiles({ states, measure, onOpen }: Props): ReactNode {
  function tile(letters: string, code: string): ReactNode {
    const state = states.find((one) => one.code === code);
    if (!state) return null;
    const { figure, depth } = readingOf(measure, state, states);
    const { box, ink } = shadeOf(depth);
    return (
      <Touch className="p-px" onPress={() => onOpen(state)}>
        <View className={`h-[42px] items-center justify-center rounded-sm ${box}`}>
          <Text variant="tiny" color={ink} allowFontScaling={false} className="text-center">
            {`${letters}\n${figure}`}
          </Text>
        </View>
      </Touch>
    );
  }

  return (
    <View className="rounded-lg bg-card p-2" style={shadows.card}>
      <View aria-hidden>
        {GRID.map((cells, row) => (
          <View key={row} className="flex-row">
            {cells.map(({ letters, code }, column) => (
              <View key={column} className="flex-1">
                {tile(letters, code)}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Text variant="caption" className="p-2">
        {MEASURE_BASES[measure]}
      </Text>
    </View>
  );
}
