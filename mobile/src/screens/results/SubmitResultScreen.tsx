import { describeFaults } from '@townbell/contract/figures';
import { useEffect, useState, type ReactNode } from 'react';
import { useUnitContests } from '../../api/contests';
import { reportIncident, submitResult } from '../../api/report-writes';
import { SteppedFormScreen } from '../../components/forms/SteppedFormScreen';
import { useDraftForm, useFormAddress } from '../../components/forms/use-draft-form';
import type { Form } from '../../components/forms/use-submit';
import { incidentTitle, resultTitle } from '../../components/reports/labels';
import { Notice } from '../../components/ui/Notice';
import { dotted } from '../../format/words';
import type { Write } from '../../outbox/item';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { useUserSession } from '../../session/context';
import {
  blankResult,
  figuresOf,
  ResultForm,
  STEP_FIELDS,
  stepToShow,
  type TypedResult,
} from './result-form';
import { CountsStep, PhotoStep, TypedSheet, useTyped, VotesStep } from './ResultSteps';
import { hasContent } from './sheet-drafts';

/** A sheet that does not add up goes to the officers as an incident, and never into a tally. */
function writeFor(typed: TypedResult): Write {
  const { contest, unit, photos, sentPhoto } = typed;
  const figures = figuresOf(typed);
  const faults = describeFaults(figures);

  if (faults) {
    const description = `This result sheet does not add up. ${faults}`;
    const sheet = { contestId: contest.id, unitId: unit.id, figures, description };
    return reportIncident(
      incidentTitle({ contestName: contest.name }),
      { kind: 'election', type: 'other', severity: 'medium', ...sheet },
      photos,
    );
  }
  const sheetFromId = photos.length === 0 ? sentPhoto?.resultId : undefined;
  const result = { contestId: contest.id, puId: unit.id, sheetFromId, ...figures };
  return submitResult(resultTitle(contest.name, unit), result, photos);
}

function describeBallotChange(before: string[], now: string[]): string {
  const added = now.filter((party) => !before.includes(party));
  const removed = before.filter((party) => !now.includes(party));
  return dotted(
    added.length > 0 && `added ${added.join(', ')}`,
    removed.length > 0 && `removed ${removed.join(', ')}`,
  );
}

/** Keeps the form's copy of its contest current, and goes back to ask for any party that is new. */
function useLatestContest(form: Form<TypedResult, TypedResult>): void {
  const { contest, unit } = useTyped(form);
  const latest = useUnitContests(unit).data?.find(({ id }) => id === contest.id);
  const { getValues, setValue } = form;

  useEffect(() => {
    if (latest && String(latest.parties) !== String(getValues('contest.parties')))
      setValue('contest', { id: latest.id, name: latest.name, parties: latest.parties });
    const step = stepToShow(getValues());
    if (step !== getValues('step')) setValue('step', step);
  }, [latest, getValues, setValue]);
}

/** The form always opens on saved values, which name its sheet: a draft's, or a refused item's. */
function useOpeningValues(refusedId: string | undefined): TypedResult {
  const { drafts, outbox } = useUserSession();
  const address = useFormAddress();
  const [values] = useState(
    drafts.get(address) ?? outbox.queue.find(refusedId ?? '')?.form?.values,
  );
  return values as TypedResult;
}

export function SubmitResultScreen({ route }: RouteProps<'SubmitResult'>): ReactNode {
  const navigation = useAppNavigation();
  const opening = useOpeningValues(route.params?.mending);
  const draft = useDraftForm(ResultForm, blankResult(opening.contest, opening.unit));
  const { form } = draft;
  const typed = useTyped(form);
  useLatestContest(form);

  const ballotChange = describeBallotChange(opening.contest.parties, typed.contest.parties);
  const counts = <CountsStep form={form} mayMove={draft.refusal !== undefined} />;
  const votes = (
    <>
      {ballotChange ? (
        <Notice tone="caution" text={`The ballot has changed: ${ballotChange}.`} />
      ) : null}
      <VotesStep form={form} />
    </>
  );

  return (
    <SteppedFormScreen
      title="Submit result"
      draft={{
        ...draft,
        wasRestored: draft.wasRestored && hasContent(opening) && !opening.sentPhoto,
      }}
      steps={[
        { name: 'voters', fields: STEP_FIELDS.counts, content: counts },
        { name: 'party votes', fields: STEP_FIELDS.votes, content: votes },
        { name: 'sheet photo', fields: STEP_FIELDS.photo, content: <PhotoStep form={form} /> },
        { name: 'last look', fields: [], content: <TypedSheet typed={typed} /> },
      ]}
      submitTitle={describeFaults(figuresOf(typed)) ? 'Send as irregular' : 'Send result'}
      onSubmit={(result) => draft.enqueue(writeFor(result))}
      onDone={() => navigation.popTo('Sheets', { unit: typed.unit })}
    />
  );
}
