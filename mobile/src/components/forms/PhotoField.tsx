import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import type { KeptFile } from '../../device/device';
import { useDevice, useUserSession } from '../../session/context';
import { colors } from '../../theme/theme';
import { PhotoTile } from '../photos/PhotoTile';
import { chooseDocument, takePhoto } from '../photos/pickers';
import { Button, ButtonRow } from '../ui/Button';
import { CameraIcon, FileTextIcon, ImageIcon, XIcon } from '../ui/icons';
import { Labelled } from '../ui/Labelled';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { useField, type FieldProps } from './field';
import { useFormAddress } from './use-draft-form';

/** A form's rule for a photo field. */
export const KeptFiles = z.array(z.custom<KeptFile>());

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  max: number;
  acceptsPdf?: boolean;
}

function DocumentTile({ name }: { name: string }): ReactNode {
  return (
    <View className="h-[88px] w-32 justify-between rounded-md bg-brand-soft p-2">
      <FileTextIcon size={24} color={colors.brand} />
      <Text variant="tiny" numberOfLines={2}>
        {name}
      </Text>
    </View>
  );
}

export function PhotoField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const device = useDevice();
  const { camera } = device;
  const { drafts } = useUserSession();
  const form = useFormAddress();
  const { value: photos, onChange, error } = useField<KeptFile[], Values, Output>(props);
  const [isAdding, setAdding] = useState(false);
  const room = props.max - photos.length;

  async function addFrom(visit: () => Promise<KeptFile[]>): Promise<void> {
    async function add(): Promise<KeptFile[]> {
      const added = (await visit()).slice(0, room);
      onChange([...photos, ...added]);
      return added;
    }

    setAdding(true);
    await drafts
      .whileAtCamera({ form, field: props.name, photos, room }, add)
      .finally(() => setAdding(false));
  }

  return (
    <Labelled
      label={props.max > 1 ? `${props.label} (up to ${props.max})` : props.label}
      hint={props.hint}
      error={error}
    >
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <View key={photo.name}>
              {photo.label ? (
                <DocumentTile name={photo.label} />
              ) : (
                <PhotoTile source={photo} label={`photo ${index + 1}`} />
              )}
              <Touch
                aria-label={`Remove ${photo.label ?? `photo ${index + 1}`}`}
                disabled={isAdding}
                className="absolute right-0 top-0 h-12 w-12 items-end p-1"
                onPress={() => onChange(photos.filter((other) => other !== photo))}
              >
                <View className="rounded-full bg-ink p-1">
                  <XIcon size={16} color={colors.card} />
                </View>
              </Touch>
            </View>
          ))}
        </View>
      )}
      {isAdding && <Notice tone="note" text="Adding…" />}
      {room > 0 && !isAdding && (
        <ButtonRow>
          <Button
            grow
            title="Take photo"
            variant="outline"
            icon={CameraIcon}
            onPress={() => addFrom(() => takePhoto(camera, room))}
          />
          <Button
            grow
            title="Gallery"
            variant="outline"
            icon={ImageIcon}
            onPress={() => addFrom(() => camera.chooseFromGallery(room))}
          />
          {props.acceptsPdf && (
            <Button
              grow
              title="Choose a PDF"
              variant="outline"
              icon={FileTextIcon}
              onPress={() => addFrom(() => chooseDocument(device, 'application/pdf'))}
            />
          )}
        </ButtonRow>
      )}
    </Labelled>
  );
}
