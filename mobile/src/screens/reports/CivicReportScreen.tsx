import { CIVIC_CATEGORIES, LOCATION_ADVICE } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMe } from '../../api/accounts';
import { reportIncident } from '../../api/report-writes';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDraftForm } from '../../components/forms/use-draft-form';
import { incidentTitle } from '../../components/reports/labels';
import { Notice } from '../../components/ui/Notice';
import { useAppNavigation } from '../../routing/routes';
import { blankIncident, EmergencyNotice, IncidentFields, IncidentForm } from './IncidentFields';

const CivicForm = IncidentForm.extend({ category: z.string('Choose a category.') }).refine(
  ({ position, addressText }) => position ?? addressText,
  {
    path: ['addressText'],
    error: LOCATION_ADVICE,
  },
);

const CATEGORIES = Object.fromEntries(CIVIC_CATEGORIES.map((category) => [category, category]));

export function CivicReportScreen(): ReactNode {
  const navigation = useAppNavigation();
  const draft = useDraftForm(CivicForm, blankIncident(useMe()));
  const { control } = draft.form;

  const send = ({ photos, unit, position, ...words }: z.output<typeof CivicForm>): Promise<void> =>
    draft.enqueue(
      reportIncident(
        incidentTitle(words),
        { kind: 'civic', unitId: unit.id, ...position, ...words },
        photos,
      ),
    );

  return (
    <FormScreen
      title="Civic incident report"
      draft={draft}
      submitTitle="Send report"
      onSubmit={send}
      onDone={() => navigation.popTo('MyReports')}
    >
      <EmergencyNotice />
      <Notice
        tone="note"
        text="Coordinators will see your words, photos, and the address or location that you give, but not your name."
      />
      <ChoiceField control={control} name="category" label="Category" choices={CATEGORIES} />
      <IncidentFields control={control} />
    </FormScreen>
  );
}
