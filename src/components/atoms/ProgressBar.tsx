import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { type ColorName, useColors } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  height?: number;
  /** Defaults to the width of the parent. */
  width?: number;
}

/** Decorative: the figure that it shows must also be on the screen as text. */
export function ProgressBar({
  progress,
  color = 'progressFill',
  height = 6,
  width,
}: ProgressBarProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden>
      <Bar
        progress={progress}
        width={width ?? null}
        height={height}
        color={colors[color]}
        unfilledColor={colors.progressTrack}
        borderWidth={0}
        borderRadius={height / 2}
        animated={!isMotionReduced}
        useNativeDriver
      />
    </View>
  );
}
