import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get(), gap: 12 }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulse}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="h-4 w-2/3 rounded-sm bg-line" />
          <View className="h-3 w-2/5 rounded-sm bg-well" />
        </Card>
      ))}
    </Animated.View>
  );
}
