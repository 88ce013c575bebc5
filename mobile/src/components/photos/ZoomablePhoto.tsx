import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme/theme';
import { ZoomInIcon, ZoomOutIcon, type LucideIcon } from '../ui/icons';
import { Touch } from '../ui/Touch';
import { Photo } from './Photo';
import type { PhotoSource } from './use-photo';

const MAX_ZOOM = 6;

interface ZoomButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A small disc, so as to hide little of the photo, in a target large enough for a thumb. */
function ZoomButton({ label, icon: Icon, onPress }: ZoomButtonProps): ReactNode {
  return (
    <Touch aria-label={label} className="h-12 w-12 items-center justify-center" onPress={onPress}>
      <View className="rounded-full border border-card/40 bg-ink/80 p-1.5">
        <Icon size={18} color={colors.card} />
      </View>
    </Touch>
  );
}

interface Props {
  source: PhotoSource;
  label: string;
}

/**
 * Fills its parent with a photo to pinch and drag. The buttons zoom for one finger. The zoom
 * outlasts a change of `source`, unless the `key` changes too.
 */
export function ZoomablePhoto({ source, label }: Props): ReactNode {
  const frame = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  /** Keeps the photo's edge from being dragged past the frame's. */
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
      x.set(withinReach(x.get() + changeX, frame.get().width));
      y.set(withinReach(y.get() + changeY, frame.get().height));
    }),
  );
  const view = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: withinReach(x.get(), frame.get().width) },
      { translateY: withinReach(y.get(), frame.get().height) },
      { scale: zoom.get() },
    ],
  }));
  const zoomBy = (factor: number): void =>
    zoom.set(withTiming(clamp(zoom.get() * factor, 1, MAX_ZOOM)));

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ink }}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent: { layout } }) =>
            frame.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={view}>
            <Photo source={source} label={label} fit="contain" />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute right-0 top-0 flex-row">
        <ZoomButton label="Zoom out" icon={ZoomOutIcon} onPress={() => zoomBy(0.5)} />
        <ZoomButton label="Zoom in" icon={ZoomInIcon} onPress={() => zoomBy(2)} />
      </View>
    </GestureHandlerRootView>
  );
}
