import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { FiguresTable } from '../../components/reports/FiguresTable';
import { REPORT_PILLS } from '../../components/reports/labels';
import { PinnedPhotos } from '../../components/reports/PinnedPhotos';
import { Chips } from '../../components/ui/Chips';
import { Notice } from '../../components/ui/Notice';
import { Pill, pillOf, PillRow, type PillProps } from '../../components/ui/Pill';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Text } from '../../components/ui/Text';
import { contestTitle } from '../../format/contests';
import { nameOf, readableName } from '../../format/units';
import { dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';
import { firstToReview, nameSheets, rivalsOf, sheetsToShow, type NamedSheet } from './comparing';
import { ComparisonTable } from './ComparisonTable';
import { SheetReviewButtons } from './SheetReviewButtons';

interface SheetPillsProps {
  sheet: NamedSheet;
  /** Sheets that differ from it, beyond the one that fits beside it. */
  unseenRivals: NamedSheet[];
}

function SheetPills({ sheet, unseenRivals }: SheetPillsProps): ReactNode {
  const { status, corrected, correctsId, observers, flags } = sheet;
  const pills: (PillProps | false)[] = [
    status !== 'pending' && !corrected && pillOf(REPORT_PILLS, status),
    correctsId !== null && { tone: 'note', label: "An officer's correction" },
    observers > 1 && { tone: 'good', label: `${observers} observers agree` },
    ...unseenRivals.map(({ name }): PillProps => ({ tone: 'bad', label: `${name} differs too` })),
    ...flags.map(({ label }): PillProps => ({ tone: 'caution', label })),
  ];
  const shown = pills.filter((pill) => pill !== false);
  if (shown.length === 0) return null;
  return (
    <PillRow>
      {shown.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </PillRow>
  );
}

const choiceLabel = ({ name, status, correctsId }: NamedSheet): string =>
  dotted(name, status === 'pending' ? correctsId && 'correction' : status);

interface Props {
  result: Result;
  /** The one of the unit's sheets that the buttons act on. */
  chosenId: string | undefined;
  onChoose: (id: string) => void;
  /** Those that the officer has just rejected. */
  hiddenIds?: string[];
  /** At the end of the title bar. */
  action?: ReactNode;
  /** The main button's title, when no sheet differs from the chosen one. */
  verifyTitle: string;
  /** A decision is on its way, so no other is offered. */
  isDeciding?: boolean;
  above?: ReactNode;
  below?: ReactNode;
}

/** All that a polling unit has sent for one contest, for an officer to decide on together. */
export function UnitReview({
  result,
  chosenId,
  onChoose,
  hiddenIds = [],
  action,
  verifyTitle,
  isDeciding,
  above,
  below,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const { unit, parties, irregularIds = [] } = result;
  const sheets = nameSheets(result.submissions ?? []).filter(({ id }) => !hiddenIds.includes(id));
  const chosen = sheets.find(({ id }) => id === chosenId) ?? firstToReview(sheets);
  if (!chosen) return null;
  const shown = sheetsToShow(chosen, sheets);
  const [left, right] = shown;
  const rivals = chosen.needsReview ? rivalsOf(chosen, sheets) : [];

  const buttons = (
    <SheetReviewButtons
      result={result}
      sheets={sheets}
      chosen={chosen}
      verifyTitle={right ? `Verify ${chosen.name.toLowerCase()}` : verifyTitle}
    />
  );

  return (
    <Screen
      title={contestTitle(result.contestName)}
      action={action}
      footer={!isDeciding && buttons}
    >
      <PinnedPhotos sheets={shown} />
      <ScrollArea className="gap-2 px-4 py-2">
        {above}
        <Text variant="caption" numberOfLines={1}>
          <Text variant="label">{unit.code}</Text> · {nameOf(unit)}
        </Text>
        {sheets.length > 1 && (
          <Chips
            choices={Object.fromEntries(sheets.map((sheet) => [sheet.id, choiceLabel(sheet)]))}
            value={chosen.id}
            onChange={onChoose}
          />
        )}
        <SheetPills
          sheet={chosen}
          unseenRivals={rivals.filter((rival) => !shown.includes(rival))}
        />
        {left && right ? (
          <ComparisonTable left={left} right={right} />
        ) : (
          <FiguresTable figures={chosen} parties={parties} />
        )}
        {rivals.length > 0 && (
          <Text variant="caption">Verifying one sheet rejects those that differ from it.</Text>
        )}
        {irregularIds.map((id) => (
          <Notice
            key={id}
            tone="caution"
            text="A sheet from this unit was sent as irregular."
            link={{
              title: 'See it',
              onPress: () => navigation.navigate('IncidentDetail', { id }),
            }}
          />
        ))}
        <Text variant="caption">{dotted(...unit.trail.map(readableName))}</Text>
        {below}
      </ScrollArea>
    </Screen>
  );
}
