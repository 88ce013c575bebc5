import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUploadFraction } from '../../api/queued';
import { isSheet } from '../../api/report-writes';
import type { KeptFile } from '../../device/device';
import { countOf, dotted } from '../../format/words';
import { isRefused, type OutboxItem, type QueuedFile } from '../../outbox/item';
import { useAppNavigation } from '../../routing/routes';
import { useDevice, useUserSession } from '../../session/context';
import { takePhoto } from '../photos/pickers';
import { Button, ButtonRow } from '../ui/Button';
import { Card } from '../ui/Card';
import { CloudUploadIcon } from '../ui/icons';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { ConfirmButton } from '../ui/SheetButton';
import { Text } from '../ui/Text';
import { formatMadeAt } from './made-at';
import { QueuedPill } from './QueuedPill';

function UploadProgress({ item }: { item: OutboxItem }): ReactNode {
  const fraction = useUploadFraction(item.clientId) ?? 0;
  const sent = item.files.filter(({ state }) => state === 'sent').length;
  return (
    <>
      <ProgressBar label="Upload" fraction={(sent + fraction) / item.files.length} />
      <Text variant="caption">
        Your words are in. {sent} of {countOf(item.files.length, 'file')} sent.
      </Text>
    </>
  );
}

function RefusedWords({ item: { clientId, form, lastError } }: { item: OutboxItem }): ReactNode {
  const { outbox, drafts } = useUserSession();
  const navigation = useAppNavigation();
  if (!form) {
    return (
      <>
        <Text color="bad">{lastError}</Text>
        <Button title="Dismiss" variant="outline" onPress={() => outbox.discard(clientId)} />
      </>
    );
  }

  const address = { name: form.name, params: { ...form.params, mending: clientId } };
  const discard = (): Promise<unknown> =>
    Promise.all([outbox.discard(clientId), drafts.forget(address)]);
  return (
    <>
      <Text color="bad">{lastError}</Text>
      <Button
        title="Edit and send again"
        variant="outline"
        onPress={() => navigation.dispatch(CommonActions.navigate(address.name, address.params))}
      />
      <ConfirmButton
        title="Discard"
        question="Discard this?"
        consequence="Its words and photos will be deleted from this phone."
        answer="Yes, discard it"
        onPress={discard}
      />
    </>
  );
}

function RefusedFile({ item, file }: { item: OutboxItem; file: QueuedFile }): ReactNode {
  const { outbox } = useUserSession();
  const { camera } = useDevice();

  async function replace(choose: Promise<KeptFile[]>): Promise<void> {
    const [photo] = await choose;
    if (photo) await outbox.replaceFile(item.clientId, file, photo);
  }

  return (
    <>
      <Text color="bad">
        File {item.files.indexOf(file) + 1}: {file.refusal}
      </Text>
      <ButtonRow>
        <Button
          grow
          title="Take another"
          variant="outline"
          onPress={() => replace(takePhoto(camera, 1))}
        />
        <Button
          grow
          title="Choose another"
          variant="outline"
          onPress={() => replace(camera.chooseFromGallery(1))}
        />
      </ButtonRow>
      {!isSheet(item) && (
        <ConfirmButton
          title="Send without it"
          question="Leave this file out?"
          consequence="It cannot be added later."
          answer="Yes, leave it out"
          onPress={() => outbox.replaceFile(item.clientId, file)}
        />
      )}
    </>
  );
}

/** An item in the outbox: how far it has got and, if it was refused, the ways to resubmit it. */
export function QueuedCard({ item }: { item: OutboxItem }): ReactNode {
  const navigation = useAppNavigation();
  const madeAt = formatMadeAt(item, useUserSession().clock.now());
  const { clientId, title, files, words } = item;
  const fileCount =
    files.length > 0 && countOf(files.length, item.parentKind === 'group' ? 'document' : 'photo');
  return (
    <Card>
      <Row icon={CloudUploadIcon} title={title} caption={dotted(madeAt, fileCount)}>
        <QueuedPill item={item} />
      </Row>
      {words === 'sent' && files.length > 0 && <UploadProgress item={item} />}
      {item.attempts > 0 && !item.wasUnreachable && <Text variant="caption">{item.lastError}</Text>}
      {isSheet(item) && !isRefused(item) && (
        <Button
          title="Read it"
          variant="outline"
          onPress={() => navigation.navigate('QueuedSheet', { clientId })}
        />
      )}
      {words === 'refused' && <RefusedWords item={item} />}
      {files
        .filter(({ state }) => state === 'refused')
        .map((file) => (
          <RefusedFile key={file.clientId} item={item} file={file} />
        ))}
    </Card>
  );
}

export function QueuedCards({ items }: { items: OutboxItem[] }): ReactNode {
  return items.map((item) => <QueuedCard key={item.clientId} item={item} />);
}
