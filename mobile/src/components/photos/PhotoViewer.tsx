import type { ReactNode } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/theme';
import { IconButton } from '../ui/Button';
import { XIcon, ZoomInIcon, ZoomOutIcon } from '../ui/icons';
import { Photo, type PhotoSource } from './Photo';

const MAX_ZOOM = 6;

interface Props {
  source: PhotoSource;
  label: string;
  onClose: () => void;
}

/** A photo on the whole screen, to pinch and drag. The buttons do the same for one finger. */
export function PhotoViewer({ source, label, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  /** Keeps the photo's edge from being dragged past the screen's. */
  function withinReach(offset: number, side: number): number {
    'worklet';
    const reach = (side * (zoom.get() - 1)) / 2;
    return clamp(offset, -reach, reach);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(withinReach(x.get() + changeX, width));
      y.set(withinReach(y.get() + changeY, height));
    }),
  );
  const view = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: withinReach(x.get(), width) },
      { translateY: withinReach(y.get(), height) },
      { scale: zoom.get() },
    ],
  }));
  const zoomBy = (factor: number): void =>
    zoom.set(withTiming(clamp(zoom.get() * factor, 1, MAX_ZOOM)));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ink }}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1 overflow-hidden">
            <Animated.View style={view}>
              <Photo source={source} label={label} fit="contain" />
            </Animated.View>
          </View>
        </GestureDetector>
        <View
          className="flex-row justify-around bg-ink pt-2"
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          <IconButton
            label="Zoom out"
            icon={ZoomOutIcon}
            color="card"
            onPress={() => zoomBy(0.5)}
          />
          <IconButton label="Zoom in" icon={ZoomInIcon} color="card" onPress={() => zoomBy(2)} />
          <IconButton label="Close" icon={XIcon} color="card" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
