import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export interface Size {
  width: number;
  height: number;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double-tap for content of `contentSize` that is centred in `viewportSize`. */
export function usePinchZoom(contentSize: Size, viewportSize: Size) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  // The edges of the scaled content never move inside the viewport.
  const maxOffset = useDerivedValue(() => ({
    x: Math.max(0, (contentSize.width * scale.get() - viewportSize.width) / 2),
    y: Math.max(0, (contentSize.height * scale.get() - viewportSize.height) / 2),
  }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = maxOffset.get();
      offsetX.set(clamp(offsetX.get() + changeX, -x, x));
      offsetY.set(clamp(offsetY.get() + changeY, -y, y));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(10)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(offsetX.get(), -maxOffset.get().x, maxOffset.get().x) },
      { translateY: clamp(offsetY.get(), -maxOffset.get().y, maxOffset.get().y) },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    multiplyScale: (factor: number) =>
      scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE))),
  };
}
