import type { Contest } from '@townbell/contract/contests';
import type { SentSheet } from '@townbell/contract/results';
import type { UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQueued } from '../../api/queued';
import { isSheet } from '../../api/report-writes';
import { useSentSheets } from '../../api/results';
import { QueuedPill } from '../../components/outbox/QueuedPill';
import { REPORT_PILLS, SENT_PILL } from '../../components/reports/labels';
import { useIsTextLarge } from '../../components/ui/large-text';
import { Pill, pillOf, type PillProps } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import type { PressHandler } from '../../components/ui/use-press';
import { contestTitle, seatOf } from '../../format/contests';
import { useAppNavigation } from '../../routing/routes';
import { blankResult } from './result-form';
import { isSameSheet, typedIn, useSheetDrafts } from './sheet-drafts';

interface Props {
  contest: Contest;
  unit: UnitRef;
}

function sentPill({ kind, status }: SentSheet): PillProps {
  if (kind === 'irregular' && status !== 'rejected')
    return { tone: 'note', label: 'Sent as irregular' };
  return status === 'pending' ? SENT_PILL : pillOf(REPORT_PILLS, status);
}

/** How far this user has got with a sheet, and where a tap on it leads. */
function useProgress({ contest, unit }: Props): { mark: ReactNode; onPress: PressHandler } {
  const navigation = useAppNavigation();
  const { unfinished, open } = useSheetDrafts();
  const queued = useQueued((item) => isSheet(item) && isSameSheet(typedIn(item), contest, unit)).at(
    -1,
  );
  const sent = useSentSheets().data?.filter(
    ({ contestId, puId }) => contestId === contest.id && puId === unit.id,
  );

  if (queued) {
    const onPress = (): void => navigation.navigate('QueuedSheet', { clientId: queued.clientId });
    return { mark: <QueuedPill item={queued} />, onPress };
  }

  const verified = sent?.find(({ kind, status }) => kind === 'result' && status === 'verified');
  const shown = verified ?? sent?.find(({ status }) => status !== 'rejected') ?? sent?.[0];
  if (shown) {
    const screen = shown.kind === 'result' ? 'ResultDetail' : 'IncidentDetail';
    return {
      mark: <Pill {...sentPill(shown)} />,
      onPress: () => navigation.navigate(screen, { id: shown.id }),
    };
  }

  const isStarted = unfinished.some(({ typed }) => isSameSheet(typed, contest, unit));
  return {
    mark: <Pill tone="accent" label={isStarted ? 'Unfinished' : 'To do'} />,
    onPress: () => open(blankResult(contest, unit)),
  };
}

export function SheetRow({ contest, unit }: Props): ReactNode {
  const { mark, onPress } = useProgress({ contest, unit });
  const isStacked = useIsTextLarge();
  return (
    <RowCard
      title={contest.office ?? contestTitle(contest.name)}
      caption={seatOf(contest)}
      tail={!isStacked && <View className="max-w-32">{mark}</View>}
      onPress={onPress}
    >
      {isStacked && mark}
    </RowCard>
  );
}
