import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { isSecondTap } from './double-tap';
import { XIcon } from './icons';
import { TextGrowthLimit } from './large-text';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { Toasts } from './toast';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A sheet has room, even if the footer that opened it has none. */}
      <TextGrowthLimit value={undefined}>
        <AboveKeyboard>
          <View className="flex-1 bg-ink/50" style={{ paddingTop: insets.top }}>
            <Pressable
              accessible={false}
              className="min-h-6 flex-1"
              testID="backdrop"
              onPress={(event) => {
                if (!isSecondTap(event)) onClose();
              }}
            />
            <View
              className="shrink rounded-t-xl bg-canvas"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center pl-4 pr-1 pt-2">
                <Text role="heading" variant="heading" className="flex-1 py-3">
                  {title}
                </Text>
                <IconButton label="Close" icon={XIcon} onPress={onClose} />
              </View>
              <ScrollArea className="gap-3 p-4 pt-1">{children}</ScrollArea>
            </View>
          </View>
        </AboveKeyboard>
      </TextGrowthLimit>
      {/* A modal covers the app's own toasts. */}
      <Toasts />
    </Modal>
  );
}
