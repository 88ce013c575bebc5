import { scopeOf } from '@townbell/contract/accounts';
import { formatNumber } from '@townbell/contract/common';
import { DEADLINE_HAS_PASSED, TaskDetails, type Task } from '@townbell/contract/tasks';
import { typedNumber } from '@townbell/contract/typed-numbers';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useMe } from '../../api/accounts';
import { createTask, useTask, useTaskApi } from '../../api/tasks';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import type { Description } from '../../components/forms/stale-edits';
import { TextField } from '../../components/forms/TextField';
import { requiredUnit, UnitField } from '../../components/forms/UnitField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { useRecordForm } from '../../components/forms/use-record-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { formatMoment } from '../../format/times';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { useUserSession } from '../../session/context';

const TaskFields = TaskDetails.extend({
  unit: requiredUnit('Choose an area.'),
  points: typedNumber(TaskDetails.shape.points),
  slots: typedNumber(TaskDetails.shape.slots),
});
type TaskDraft = DraftOf<typeof TaskFields>;

/** A new task is queued, so the server's own check would come only after the form had closed. */
function useTaskFields(): typeof TaskFields {
  const { clock } = useUserSession();
  return TaskFields.extend({
    deadline: TaskFields.shape.deadline.refine(
      (time) => !clock.hasPassed(time),
      DEADLINE_HAS_PASSED,
    ),
  });
}

function Fields({ draft }: { draft: TaskDraft }): ReactNode {
  const { control, setFocus } = draft.form;
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        onNext={() => setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="paragraph"
        hint="Say what to do, and what proof to send."
      />
      <TextField
        control={control}
        name="points"
        label="Points"
        kind="number"
        hint="From 1 to 500. Fixed for each volunteer when they accept."
        onNext={() => setFocus('slots')}
      />
      <TextField
        control={control}
        name="slots"
        label="Slots"
        kind="number"
        hint="How many volunteers can take it."
      />
      <DateField control={control} name="deadline" label="Deadline" hint="Lagos time." />
    </>
  );
}

const valuesOf = (task: Task): z.input<typeof TaskFields> => ({
  unit: task.unit,
  title: task.title,
  description: task.description,
  deadline: task.deadline,
  points: String(task.points),
  slots: String(task.slots),
});

/** A copy starts with all but the original's deadline. */
function NewTaskForm({ original }: { original?: Task }): ReactNode {
  const navigation = useAppNavigation();
  const area = scopeOf(useMe()) ?? undefined;
  const draft = useDraftForm(useTaskFields(), {
    unit: area,
    title: '',
    description: '',
    points: '',
    slots: '',
    ...(original && valuesOf(original)),
    deadline: '',
  });
  return (
    <FormScreen
      title="New task"
      draft={draft}
      submitTitle="Post task"
      onSubmit={({ unit, ...details }) =>
        draft.enqueue(createTask({ ...details, unitId: unit.id }))
      }
      onDone={() => navigation.popTo('ManageTasks')}
    >
      <UnitField control={draft.form.control} name="unit" label="Area" within={area} />
      <Fields draft={draft} />
    </FormScreen>
  );
}

export const NewTaskScreen = (): ReactNode => <NewTaskForm />;

export function CopyTaskScreen({ route }: RouteProps<'CopyTask'>): ReactNode {
  return (
    <WithRecord title="New task" read={useTask(route.params.id)}>
      {(task) => <NewTaskForm original={task} />}
    </WithRecord>
  );
}

const describe = (task: Task): Description => ({
  Title: task.title,
  Description: task.description,
  Points: String(task.points),
  Slots: formatNumber(task.slots),
  Deadline: formatMoment(task.deadline),
});

function EditTaskForm({ task }: { task: Task }): ReactNode {
  const draft = useRecordForm(useTaskFields(), {
    record: task,
    api: useTaskApi(),
    valuesOf: (saved: Task = task) => valuesOf(saved),
    describe,
  });
  return (
    <FormScreen
      title="Edit task"
      draft={draft}
      submitTitle="Save changes"
      onSubmit={(fields) => draft.saveRecord(TaskDetails.parse(fields))}
    >
      <Fields draft={draft} />
    </FormScreen>
  );
}

export function EditTaskScreen({ route }: RouteProps<'EditTask'>): ReactNode {
  return (
    <WithRecord title="Edit task" read={useTask(route.params.id)}>
      {(task) => <EditTaskForm task={task} />}
    </WithRecord>
  );
}
