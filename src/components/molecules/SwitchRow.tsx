import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook, radii } from '../../theme';
import { Touchable } from '../atoms/Touchable';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** A row of a `ListCard` that toggles wherever it is tapped. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow title={title} subtitle={subtitle} trailing={toggle} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.controlOff },
  trackOn: { backgroundColor: colors.progressFill },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.controlThumb },
}));
