import { INCIDENT_TYPES, IncidentType, Severity } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useTodaysPosting } from '../../api/postings';
import { reportIncident } from '../../api/report-writes';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDraftForm } from '../../components/forms/use-draft-form';
import { incidentTitle, SEVERITIES } from '../../components/reports/labels';
import { Notice } from '../../components/ui/Notice';
import { useAppNavigation } from '../../routing/routes';
import { blankIncident, EmergencyNotice, IncidentFields, IncidentForm } from './IncidentFields';

const ElectionForm = IncidentForm.extend({ type: IncidentType, severity: Severity });

export function ReportIncidentScreen(): ReactNode {
  const navigation = useAppNavigation();
  const blank = blankIncident(useMe());
  const posting = useTodaysPosting();
  const draft = useDraftForm(ElectionForm, { ...blank, unit: posting?.unit ?? blank.unit });
  const { control } = draft.form;

  return (
    <FormScreen
      title="Report incident"
      draft={draft}
      submitTitle="Send report"
      onSubmit={({ photos, unit, position, ...words }) =>
        draft.enqueue(
          reportIncident(
            incidentTitle(words),
            { kind: 'election', unitId: unit.id, ...position, ...words },
            photos,
          ),
        )
      }
      onDone={() => navigation.popTo('MyReports')}
    >
      <EmergencyNotice />
      <Notice
        tone="note"
        text="Not about an election?"
        link={{ title: 'Make a civic report', onPress: () => navigation.replace('CivicReport') }}
      />
      <ChoiceField control={control} name="type" label="What happened?" choices={INCIDENT_TYPES} />
      <ChoiceField control={control} name="severity" label="Severity" choices={SEVERITIES} />
      <IncidentFields control={control} />
    </FormScreen>
  );
}
