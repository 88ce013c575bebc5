import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/Button';
import { XIcon } from '../ui/icons';
import type { PhotoSource } from './use-photo';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  source: PhotoSource;
  label: string;
  onClose: () => void;
}

/** A photo on the whole screen. */
export function PhotoViewer({ source, label, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-ink"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ZoomablePhoto source={source} label={label} />
        <View className="items-center pb-2">
          <IconButton label="Close" icon={XIcon} color="card" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}
