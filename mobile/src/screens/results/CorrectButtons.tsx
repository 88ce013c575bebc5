import type { Incident } from '@townbell/contract/incidents';
import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { PencilIcon } from '../../components/ui/icons';
import { blankResult } from './result-form';
import { useSheetDrafts } from './sheet-drafts';
import { typedFigures } from './typed-figures';

/** Reopens an observer's own result, with its figures and its photo. */
export function CorrectResultButton({ result }: { result: Result }): ReactNode {
  const { open } = useSheetDrafts();
  const { id, contestId, contestName, parties, unit, sheetPhotoUrl } = result;

  const correct = (): Promise<void> =>
    open({
      ...blankResult({ id: contestId, name: contestName, parties }, unit),
      ...typedFigures(result),
      sentPhoto: sheetPhotoUrl ? { resultId: id, url: sheetPhotoUrl } : null,
    });
  return <Button title="Correct this" variant="outline" icon={PencilIcon} onPress={correct} />;
}

/** Reopens the figures of a sheet that was sent as irregular, in case the fault was in the typing. */
export function CorrectIrregularButton({ incident }: { incident: Incident }): ReactNode {
  const { open } = useSheetDrafts();
  const { contestId, contestName, figures, unit } = incident;
  if (!contestId || !contestName || !figures) return null;

  const contest = { id: contestId, name: contestName, parties: Object.keys(figures.votes) };
  const correct = (): Promise<void> =>
    open({ ...blankResult(contest, unit), ...typedFigures(figures) });
  return <Button title="Correct this" variant="outline" icon={PencilIcon} onPress={correct} />;
}
