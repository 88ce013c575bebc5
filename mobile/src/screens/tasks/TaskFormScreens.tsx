import { organisedArea } from '@townbell/contract/accounts';
import { TaskDetails, type Task } from '@townbell/contract/tasks';
import { typedNumber } from '@townbell/contract/typed-numbers';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { createTask, useEditTask, useTask } from '../../api/tasks';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { chosenPlace, PlaceField } from '../../components/forms/PlaceField';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

const TaskFields = TaskDetails.extend({
  unit: chosenPlace('Choose an area.'),
  points: typedNumber(TaskDetails.shape.points),
  slots: typedNumber(TaskDetails.shape.slots),
});
type TaskDraft = DraftOf<typeof TaskFields>;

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
        hint="From 1 to 500."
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

export function NewTaskScreen(): ReactNode {
  const navigation = useAppNavigation();
  const area = organisedArea(useMe()) ?? undefined;
  const draft = useDraftForm(TaskFields, {
    unit: area,
    title: '',
    description: '',
    points: '',
    slots: '',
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
      <PlaceField control={draft.form.control} name="unit" label="Area" within={area} />
      <Fields draft={draft} />
    </FormScreen>
  );
}

function EditTaskForm({ task }: { task: Task }): ReactNode {
  const { unit, title, description, deadline, points, slots } = task;
  const draft = useDraftForm(TaskFields, {
    unit,
    title,
    description,
    deadline,
    points: String(points),
    slots: String(slots),
  });
  return (
    <FormScreen
      title="Edit task"
      draft={draft}
      submitTitle="Save changes"
      onSubmit={useEditTask(task.id)}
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
