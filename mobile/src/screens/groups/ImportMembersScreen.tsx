import { formatNumber } from '@townbell/contract/common';
import { MAX_IMPORT_ROWS, type MemberColumns } from '@townbell/contract/groups';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSendMemberFile } from '../../api/groups';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { FileUpIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { toast } from '../../components/ui/toast';
import { useFilePreview } from '../../components/use-file-preview';
import type { KeptFile } from '../../device/device';
import { countOf } from '../../format/words';
import { useLeave, type RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { ImportPreview } from './ImportPreview';

export function ImportMembersScreen({ route }: RouteProps<'ImportMembers'>): ReactNode {
  const leave = useLeave();
  const device = useDevice();
  const sendFile = useSendMemberFile(route.params.id);
  const { preview, setPreview, problem, choose } = useFilePreview((file) =>
    sendFile(file, 'preview'),
  );

  async function changeColumns(file: KeptFile, columns: MemberColumns): Promise<void> {
    setPreview({ ...(await sendFile(file, 'preview', columns)), file });
  }

  async function save(file: KeptFile, columns: MemberColumns): Promise<void> {
    const { added } = await sendFile(file, 'save', columns);
    device.files.remove(file.name);
    toast(`${countOf(added, 'member')} added.`);
    leave();
  }

  const header = (
    <View className="gap-3">
      {problem ? <Notice tone="bad" text={problem} /> : null}
      {preview ? (
        <>
          <ImportPreview
            fileName={preview.file.label}
            report={preview}
            onChangeColumns={(columns) => changeColumns(preview.file, columns)}
          />
          <Button
            title="Choose another file"
            variant="outline"
            icon={FileUpIcon}
            onPress={choose}
          />
        </>
      ) : (
        <>
          <Text>
            Choose a CSV or an Excel (.xlsx) file with up to {formatNumber(MAX_IMPORT_ROWS)} names
            and phone numbers. Only a workbook’s first sheet is read.
          </Text>
          <Text color="muted">Nothing is saved until you have seen what the file holds.</Text>
        </>
      )}
    </View>
  );

  const footer = preview ? (
    <Button
      title={`Import ${countOf(preview.added, 'member')}`}
      disabled={preview.added === 0}
      onPress={() => save(preview.file, preview)}
    />
  ) : (
    <Button title="Choose a file" icon={FileUpIcon} onPress={choose} />
  );

  return (
    <Screen title="Import members" needsSignal footer={footer}>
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
