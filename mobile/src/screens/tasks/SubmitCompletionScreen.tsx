import { Completion, MAX_COMPLETION_PHOTOS, type Task } from '@townbell/contract/tasks';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { completeTask, useTask } from '../../api/tasks';
import { FormScreen } from '../../components/forms/FormScreen';
import { KeptFiles, PhotoField } from '../../components/forms/PhotoField';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm } from '../../components/forms/use-draft-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { pointsOf } from '../../components/tasks/labels';
import { MayNotCountNotice } from '../../components/tasks/MayNotCountNotice';
import { ReviewerNotice } from '../../components/tasks/ReviewerNotice';
import { ListChecksIcon } from '../../components/ui/icons';
import { RowCard } from '../../components/ui/Row';
import { countOf } from '../../format/words';
import type { RouteProps } from '../../routing/routes';

const CompletionFields = z.object({ note: Completion.shape.note, photos: KeptFiles });

function CompletionForm({ task }: { task: Task }): ReactNode {
  const draft = useDraftForm(CompletionFields, { note: '', photos: [] });
  const { control } = draft.form;
  return (
    <FormScreen
      title="Submit completion"
      draft={draft}
      submitTitle="Send for review"
      onSubmit={({ note, photos }) => draft.enqueue(completeTask(task, note, photos))}
    >
      <RowCard
        icon={ListChecksIcon}
        title={task.title}
        caption={`${countOf(pointsOf(task), 'point')} once approved`}
      />
      <ReviewerNotice task={task} />
      <MayNotCountNotice task={task} />
      <TextField control={control} name="note" label="What did you do?" kind="paragraph" />
      <PhotoField control={control} name="photos" label="Photos" max={MAX_COMPLETION_PHOTOS} />
    </FormScreen>
  );
}

export function SubmitCompletionScreen({ route }: RouteProps<'SubmitCompletion'>): ReactNode {
  return (
    <WithRecord title="Submit completion" read={useTask(route.params.id)}>
      {(task) => <CompletionForm task={task} />}
    </WithRecord>
  );
}
