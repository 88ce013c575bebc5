import { formatNumber } from '@townbell/contract/common';
import { MAX_IMPORT_ROWS, type ImportReport } from '@townbell/contract/groups';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { messageOf } from '../../api/api-error';
import { useMemberListTools } from '../../api/groups';
import { Screen } from '../../components/layout/Screen';
import { chooseDocument } from '../../components/photos/pickers';
import { Button } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { FileUpIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { tell } from '../../components/ui/toast';
import type { KeptFile } from '../../device/device';
import { countOf } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { useDevice } from '../../store/context';

export function ImportMembersScreen({ route }: RouteProps<'ImportMembers'>): ReactNode {
  const navigation = useAppNavigation();
  const device = useDevice();
  const { sendFile } = useMemberListTools(route.params.id);
  const [preview, setPreview] = useState<ImportReport & { file: KeptFile }>();
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    // Phones disagree about a CSV's type, so any file can be picked and the server judges it.
    const [file] = await chooseDocument(device, '*/*');
    if (!file) return;
    setPreview(undefined);
    setProblem(undefined);
    await sendFile(file, 'preview').then(
      (report) => setPreview({ ...report, file }),
      (error: unknown) => setProblem(messageOf(error)),
    );
  }

  async function save(file: KeptFile): Promise<void> {
    const { added } = await sendFile(file, 'save');
    device.files.remove(file.name);
    tell(`${countOf(added, 'member')} added.`);
    navigation.goBack();
  }

  const header = (
    <View className="gap-3">
      <Text>
        Choose a CSV with a column headed Name and one headed Phone, and up to{' '}
        {formatNumber(MAX_IMPORT_ROWS)} rows. Nothing is saved until you have seen what it holds.
      </Text>
      <Button
        title={preview ? 'Choose another file' : 'Choose a file'}
        variant="outline"
        icon={FileUpIcon}
        onPress={choose}
      />
      {problem ? <Notice tone="bad" text={problem} /> : null}
      {preview && (
        <Facts
          facts={{
            File: preview.file.label,
            New: countOf(preview.added, 'member'),
            Skipped: `${countOf(preview.repeats, 'repeat')} and ${countOf(preview.badRows.length, 'bad row')}`,
          }}
        />
      )}
    </View>
  );

  return (
    <Screen
      title="Import members"
      footer={
        preview && (
          <Button
            title={`Import ${countOf(preview.added, 'member')}`}
            disabled={preview.added === 0}
            onPress={() => save(preview.file)}
          />
        )
      }
    >
      <FlatList
        data={preview?.badRows}
        contentContainerStyle={{ gap: 12, padding: 16 }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <Notice tone="caution" text={`Row ${item.row}: ${item.problem}`} />
        )}
      />
    </Screen>
  );
}
