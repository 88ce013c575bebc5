import { ModuleDetails, type TrainingModule } from '@townbell/contract/training';
import { typedNumber } from '@townbell/contract/typed-numbers';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useAttach } from '../../api/sending';
import { useModule, useModuleApi, useModuleTools } from '../../api/training';
import { FormScreen } from '../../components/forms/FormScreen';
import type { Description } from '../../components/forms/stale-edits';
import { TextField } from '../../components/forms/TextField';
import type { DraftOf } from '../../components/forms/use-draft-form';
import { useRecordForm } from '../../components/forms/use-record-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { MarkdownField } from '../../components/markdown/MarkdownField';
import { Button, ButtonRow } from '../../components/ui/Button';
import { ImageIcon } from '../../components/ui/icons';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import type { RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';

const ModuleFields = ModuleDetails.extend({ points: typedNumber(ModuleDetails.shape.points) });

const valuesOf = (module: TrainingModule | undefined): z.input<typeof ModuleFields> => ({
  title: module?.title ?? '',
  points: String(module?.points ?? ''),
  videoUrl: module?.videoUrl ?? '',
  body: module?.body ?? '',
});

const describe = ({ title, points, videoUrl, body }: TrainingModule): Description => ({
  Title: title,
  Points: String(points),
  'Video link': videoUrl ?? '',
  Lesson: body,
});

/** These need the module to exist already. */
function ModuleTools({
  module: { id, retired },
  form,
}: { module: TrainingModule } & Pick<DraftOf<typeof ModuleFields>, 'form'>): ReactNode {
  const { camera } = useDevice();
  const { retire } = useModuleTools();
  const attach = useAttach('module', id);

  async function addPicture(): Promise<void> {
    const [picture] = await camera.chooseFromGallery(1);
    if (!picture) return;
    const { url } = await attach(picture);
    form.setValue('body', `${form.getValues('body')}\n\n![Describe the picture](${url})`);
  }

  return (
    <ButtonRow>
      <Button grow title="Add a picture" variant="outline" icon={ImageIcon} onPress={addPicture} />
      {retired ? (
        <Button grow title="List it again" variant="outline" onPress={() => retire(id, false)} />
      ) : (
        <ConfirmButton
          grow
          title="Retire module"
          variant="outline"
          question="Retire this module?"
          consequence="It leaves every member's training until you list it again."
          answer="Yes, retire it"
          onPress={() => retire(id, true)}
        />
      )}
    </ButtonRow>
  );
}

function ModuleForm({ module }: { module?: TrainingModule }): ReactNode {
  const api = useModuleApi();
  const draft = useRecordForm(ModuleFields, { record: module, api, valuesOf, describe });
  const { control } = draft.form;
  return (
    <FormScreen
      title={module ? 'Edit module' : 'New module'}
      draft={draft}
      submitTitle="Save module"
      onSubmit={draft.saveRecord}
    >
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="points" label="Points" kind="number" />
      <TextField
        control={control}
        name="videoUrl"
        label="Video link (optional)"
        kind="link"
        hint="An MP4 plays in the app. Any other link opens in the browser."
      />
      <MarkdownField control={control} name="body" label="Lesson" />
      {module ? (
        <ModuleTools module={module} form={draft.form} />
      ) : (
        <Text variant="caption">Once it is saved, you can add pictures.</Text>
      )}
    </FormScreen>
  );
}

export const NewModuleScreen = (): ReactNode => <ModuleForm />;

export function EditModuleScreen({ route }: RouteProps<'EditModule'>): ReactNode {
  return (
    <WithRecord title="Edit module" read={useModule(route.params.id)}>
      {(module) => <ModuleForm module={module} />}
    </WithRecord>
  );
}
