import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useColors } from '../../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width = '100%', borderRadius = radii.tile }: SkeletonProps) {
  const backgroundColor = useColors().progressTrack;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ height, width, borderRadius, backgroundColor }, pulseStyle]} />;
}
