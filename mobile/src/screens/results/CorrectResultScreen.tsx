import { requireArithmetic, sameFigures, type Figures } from '@townbell/contract/figures';
import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { correctResult } from '../../api/report-writes';
import { useResult } from '../../api/results';
import { FormBody, useFinish } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useDraftForm } from '../../components/forms/use-draft-form';
import { Screen } from '../../components/layout/Screen';
import { WithRecord } from '../../components/layout/WithRecord';
import { resultTitle } from '../../components/reports/labels';
import { PinnedPhotos } from '../../components/reports/PinnedPhotos';
import { Text } from '../../components/ui/Text';
import type { RouteProps } from '../../routing/routes';
import { CountFields, PartyFields } from './FigureFields';
import {
  FigureBoxes,
  readFigures,
  requireCounts,
  typedFigures,
  type TypedFigures,
} from './typed-figures';

const correctionForm = (original: Figures, parties: string[]): z.ZodType<Figures, TypedFigures> =>
  FigureBoxes.transform((typed, context) => {
    const figures = readFigures(typed, parties);
    requireCounts(figures, context);
    requireArithmetic(figures, context);
    if (sameFigures(figures, original))
      context.addIssue({ code: 'custom', path: ['votes'], message: 'You have changed no figure.' });
    return figures;
  });

function CorrectionForm({ result }: { result: Result }): ReactNode {
  const parties = [...new Set([...result.parties, ...Object.keys(result.votes)])];
  const draft = useDraftForm(correctionForm(result, parties), typedFigures(result));
  const title = resultTitle(result.contestName, result.unit);

  const submission = useFinish({
    draft,
    onSubmit: (figures) => draft.enqueue(correctResult(result.id, title, figures)),
  });

  return (
    <Screen
      title="Correct the figures"
      footer={<SubmitButton title="Send to a second officer" submission={submission} />}
    >
      <PinnedPhotos sheets={[result]} />
      <FormBody draft={draft}>
        <Text variant="caption">Type what the photo shows. The original is kept.</Text>
        <CountFields form={draft.form} />
        <PartyFields form={draft.form} parties={parties} />
      </FormBody>
    </Screen>
  );
}

/** For an officer who finds that an observer's typing differs from their photo. */
export function CorrectResultScreen({ route }: RouteProps<'CorrectResult'>): ReactNode {
  return (
    <WithRecord title="Correct the figures" read={useResult(route.params.id)}>
      {(result) => <CorrectionForm result={result} />}
    </WithRecord>
  );
}
