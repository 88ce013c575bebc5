import { DeclaredImportFields } from '@townbell/contract/declared';
import type { ReactNode } from 'react';
import { useContest } from '../../api/contests';
import { useSendDeclaredFile } from '../../api/declared';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm, useSubmit } from '../../components/forms/use-submit';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { FileTextIcon, FileUpIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { toast } from '../../components/ui/toast';
import { useFilePreview } from '../../components/use-file-preview';
import { contestTitle } from '../../format/contests';
import { countOf } from '../../format/words';
import { useLeave, type RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { SOURCE_HINT } from './declared-words';
import { changesText, DeclaredPreview } from './DeclaredPreview';

const SourceForm = DeclaredImportFields.pick({ source: true });

export function ImportDeclaredScreen({ route }: RouteProps<'ImportDeclared'>): ReactNode {
  const leave = useLeave();
  const device = useDevice();
  const contest = useContest(route.params.contestId).data;
  const sendFile = useSendDeclaredFile(route.params.contestId);
  const { preview, problem, choose } = useFilePreview((file) =>
    sendFile(file, { mode: 'preview', source: '' }),
  );
  const form = usePlainForm(SourceForm, { source: '' });
  const toSave = preview ? preview.added + preview.corrected : 0;

  const submission = useSubmit(form, async ({ source }) => {
    if (!preview) return;
    const { added, corrected } = await sendFile(preview.file, { mode: 'save', source });
    device.files.remove(preview.file.name);
    toast(`${countOf(added + corrected, 'declared result')} saved.`);
    leave();
  });

  const footer =
    toSave > 0 ? (
      <SubmitButton title={`Import ${countOf(toSave, 'result')}`} submission={submission} />
    ) : (
      <Button title="Choose a file" icon={FileUpIcon} onPress={choose} />
    );

  return (
    <Screen title="Import declared results" needsSignal footer={footer}>
      <Body>
        {contest && <Text variant="strong">{contestTitle(contest.name)}</Text>}
        {problem ? <Notice tone="bad" text={problem} /> : null}
        {preview ? (
          <>
            <RowCard
              icon={FileTextIcon}
              title={preview.file.label ?? 'Your file'}
              caption={changesText(preview)}
              tail={<Button compact title="Change" variant="quiet" onPress={choose} />}
            />
            {toSave > 0 && preview.needsSource && (
              <TextField control={form.control} name="source" label="Source" hint={SOURCE_HINT} />
            )}
            <DeclaredPreview report={preview} />
          </>
        ) : (
          <>
            <Text>
              Choose a CSV with a row for each place. It needs a column headed “code”, and one
              headed with each party’s code. It may also have “name” and “source”.
            </Text>
            <Text>
              A code is like 24 for a state, 24/11 for an LGA or 24/11/01 for a ward. Write “seat”
              for the whole seat. Leave a figure blank if it is not known.
            </Text>
            <Text color="muted">Nothing is saved until you have seen what the file holds.</Text>
          </>
        )}
      </Body>
    </Screen>
  );
}
