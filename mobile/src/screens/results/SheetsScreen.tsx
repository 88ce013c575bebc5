import type { Contest } from '@townbell/contract/contests';
import { NATION, type UnitRef } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useNearestPollDate } from '../../api/clock';
import { useUnitContests } from '../../api/contests';
import { useTodaysPosting } from '../../api/postings';
import { useQueued } from '../../api/queued';
import { isSheet } from '../../api/report-writes';
import { Body } from '../../components/layout/Body';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { Heading } from '../../components/ui/Heading';
import { VoteIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Chevron, RowCard } from '../../components/ui/Row';
import { UnitSelector } from '../../components/units/UnitSelector';
import { useRemembered } from '../../components/use-remembered';
import { contestTitle, dayChoices } from '../../format/contests';
import { nameOf } from '../../format/units';
import { dotted } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import type { TypedResult } from './result-form';
import { isSameSheet, typedIn, useSheetDrafts } from './sheet-drafts';
import { SheetRow } from './SheetRow';

/** An office that has two of these contests, as where INEC's lists do not settle a ward's seat. */
const doubledOffice = (contests: Contest[]): string | null | undefined =>
  contests.find(
    ({ id, office }) =>
      office && contests.some((other) => other.id !== id && other.office === office),
  )?.office;

/** A unit's sheets for the contests of one day. */
export function DaySheets({ unit, contests }: { unit: UnitRef; contests: Contest[] }): ReactNode {
  const doubled = doubledOffice(contests);
  return (
    <>
      {contests.map((contest) => (
        <SheetRow key={contest.id} contest={contest} unit={unit} />
      ))}
      {doubled ? (
        <Notice
          tone="note"
          text={`This unit is listed under more than one ${doubled} seat. Pick the one that is named on the sheet.`}
        />
      ) : null}
    </>
  );
}

function UnitSheets({ unit, contests }: { unit: UnitRef; contests: Contest[] }): ReactNode {
  const [chosenDay, setChosenDay] = useState('');
  const days = dayChoices(contests);
  const nearest = useNearestPollDate(contests);
  const day = chosenDay in days ? chosenDay : nearest;
  const sheets = contests.filter(({ pollDate }) => pollDate === day);

  if (contests.length === 0) {
    return (
      <EmptyState
        icon={VoteIcon}
        title="No contest is open here"
        hint="Contests appear before polling day. Open the app with signal beforehand to get them."
      />
    );
  }
  return (
    <>
      <Chips choices={days} value={day} onChange={setChosenDay} />
      <DaySheets unit={unit} contests={sheets} />
    </>
  );
}

/** A polling unit's result sheets, each marked by what this user has done about it. */
export function SheetsScreen({ route }: RouteProps<'Sheets'>): ReactNode {
  const navigation = useAppNavigation();
  const { homeUnit } = useMe();
  const posting = useTodaysPosting();
  const [remembered, remember] = useRemembered<UnitRef>('SheetsUnit');
  const unit = route.params?.unit ?? posting?.unit ?? remembered ?? homeUnit ?? NATION;
  const contests = useUnitContests(unit);
  const { unfinished, resume } = useSheetDrafts();

  /** True for a sheet of another unit, or of a contest that has closed. */
  const isUnlisted = (typed: TypedResult): boolean =>
    !contests.data?.some((contest) => isSameSheet(typed, contest, unit));
  const elsewhere = unfinished.filter(({ typed }) => isUnlisted(typed));
  const queued = useQueued((item) => isSheet(item) && isUnlisted(typedIn(item)));

  function chooseUnit(chosen: UnitRef): void {
    remember(chosen);
    navigation.setParams({ unit: chosen });
  }

  return (
    <Screen title="Result sheets">
      <Body onRefresh={contests.refetch}>
        <UnitSelector
          label="Polling unit"
          levels={['pu']}
          hint="Check that this code is the one on your sheets."
          value={unit}
          onChange={chooseUnit}
        />
        <Loaded read={contests}>{(open) => <UnitSheets unit={unit} contests={open} />}</Loaded>

        {elsewhere.length + queued.length > 0 && <Heading title="Your other sheets" />}
        <QueuedCards items={queued} />
        {elsewhere.map((draft) => (
          <RowCard
            key={JSON.stringify(draft.address)}
            title={contestTitle(draft.typed.contest.name)}
            caption={dotted(draft.typed.unit.code, nameOf(draft.typed.unit))}
            tail={<Chevron />}
            onPress={() => resume(draft)}
          />
        ))}
      </Body>
    </Screen>
  );
}
