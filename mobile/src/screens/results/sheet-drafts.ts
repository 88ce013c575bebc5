import { CommonActions, useIsFocused } from '@react-navigation/native';
import type { UnitRef } from '@townbell/contract/units';
import type { OutboxItem } from '../../outbox/item';
import { useAppNavigation } from '../../routing/routes';
import { useUserSession } from '../../session/context';
import type { FormAddress } from '../../storage/drafts';
import type { SheetContest, TypedResult } from './result-form';

export interface SheetDraft {
  address: FormAddress;
  typed: TypedResult;
}

export const hasContent = ({ registered, accredited, rejected }: TypedResult): boolean =>
  [registered, accredited, rejected].some(Boolean);

export const isSameSheet = (typed: TypedResult, contest: SheetContest, unit: UnitRef): boolean =>
  typed.contest.id === contest.id && typed.unit.id === unit.id;

/** What was typed for a sheet that is now in the outbox. */
export const typedIn = (item: OutboxItem): TypedResult => item.form?.values as TypedResult;

interface SheetDrafts {
  /** Every sheet that has been started and not sent. */
  unfinished: SheetDraft[];
  resume: (draft: SheetDraft) => void;
  /** Opens the form for that sheet: on its draft if it has one, and otherwise on these values. */
  open: (start: TypedResult) => Promise<void>;
}

/** Each sheet has a draft of its own, which holds its contest and unit too. */
export function useSheetDrafts(): SheetDrafts {
  const navigation = useAppNavigation();
  const { drafts } = useUserSession();
  // Drafts change on another screen, so they are read again on coming back to this one.
  useIsFocused();

  const unfinished = drafts
    .allOf('SubmitResult')
    .map(({ address, values }) => ({ address, typed: values as TypedResult }))
    .filter(({ address, typed }) => hasContent(typed) && !('mending' in address.params));

  const resume = ({ address }: SheetDraft): void =>
    navigation.dispatch(CommonActions.navigate(address.name, address.params));

  async function open(start: TypedResult): Promise<void> {
    const draft = unfinished.find(({ typed }) => isSameSheet(typed, start.contest, start.unit));
    const params = { contestId: start.contest.id, puId: start.unit.id };
    const address = draft?.address ?? { name: 'SubmitResult', params };
    if (!draft) await drafts.save(address, start);
    resume({ address, typed: start });
  }

  return { unfinished, resume, open };
}
