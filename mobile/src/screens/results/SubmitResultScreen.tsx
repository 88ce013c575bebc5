import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '../../api/accounts';
import { SteppedFormScreen } from '../../components/forms/SteppedFormScreen';
import { useDraftForm } from '../../components/forms/use-draft-form';
import { useAppNavigation } from '../../navigation/routes';
import {
  blankResult,
  breaksArithmetic,
  figuresOf,
  ResultForm,
  writeFor,
  type TypedResult,
} from './result-form';
import { ContestStep, CountsStep, LastLookStep, PhotoStep, VotesStep } from './ResultSteps';

export function SubmitResultScreen(): ReactNode {
  const navigation = useAppNavigation();
  const draft = useDraftForm(ResultForm, blankResult(useMe().homeUnit));
  const { form } = draft;
  const isIncident = useWatch({
    control: form.control,
    compute: (typed: TypedResult) => breaksArithmetic(figuresOf(typed)),
  });

  return (
    <SteppedFormScreen
      title="Submit result"
      draft={draft}
      steps={[
        { name: 'contest', fields: ['contest', 'unit'], content: <ContestStep form={form} /> },
        {
          name: 'voters',
          fields: ['registered', 'accredited', 'rejected'],
          content: <CountsStep form={form} />,
        },
        { name: 'party votes', fields: ['parties', 'votes'], content: <VotesStep form={form} /> },
        { name: 'sheet photo', fields: ['photos'], content: <PhotoStep form={form} /> },
        { name: 'last look', fields: [], content: <LastLookStep form={form} /> },
      ]}
      submitTitle={isIncident ? 'Send as an incident' : 'Send result'}
      onSubmit={(result) => draft.enqueue(writeFor(result))}
      onDone={() => navigation.popTo('MyReports')}
    />
  );
}
