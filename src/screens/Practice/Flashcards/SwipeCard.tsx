import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Badge } from '../../../components/atoms/Badge';
import type { Item } from '../../../domain/types';
import { radii, spacing, useColors } from '../../../theme';
import { FlipCard } from './FlipCard';

const COMMIT_DISTANCE = 90;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const EXIT_DURATION_MS = 220;

/** The outline and label that fade in as the card moves toward an answer. */
function VerdictOverlay({ isKnown, offsetX }: { isKnown: boolean; offsetX: SharedValue<number> }) {
  const { t } = useTranslation();
  const tone = isKnown ? 'success' : 'warning';
  const borderColor = useColors()[tone];
  const fadeStyle = useAnimatedStyle(() => {
    const distance = isKnown ? offsetX.get() : -offsetX.get();
    return { opacity: Math.min(Math.max(distance / COMMIT_DISTANCE, 0), 1) };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.overlay,
        { borderColor, alignItems: isKnown ? 'flex-start' : 'flex-end' },
        fadeStyle,
      ]}
    >
      <Badge
        size="large"
        tone={tone}
        icon={isKnown ? Check : RotateCcw}
        label={t(isKnown ? 'practice.flashcards.know' : 'practice.flashcards.again')}
      />
    </Animated.View>
  );
}

interface SwipeCardProps {
  item: Item;
  /** Set once the card is answered: it then leaves the screen and takes no more touches. */
  isKnown?: boolean;
  onAnswer: (isKnown: boolean) => void;
}

export function SwipeCard({ item, isKnown, onAnswer }: SwipeCardProps) {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const isLeaving = isKnown !== undefined;

  useEffect(() => {
    if (!isLeaving) return;
    offsetX.set(withTiming((isKnown ? 1.4 : -1.4) * width, { duration: EXIT_DURATION_MS }));
  }, [isLeaving, isKnown, offsetX, width]);

  const pan = Gesture.Pan()
    .withTestId(isLeaving ? 'answered-card' : 'flashcard')
    .enabled(!isLeaving)
    .activeOffsetX([-12, 12])
    .onUpdate((event) => offsetX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const projectedX = event.translationX + event.velocityX * FLICK_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedX) > COMMIT_DISTANCE)
        scheduleOnRN(onAnswer, projectedX > 0);
      else offsetX.set(withSpring(0));
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() / 28}deg` }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        aria-hidden={isLeaving}
        style={[StyleSheet.absoluteFill, isLeaving && styles.leaving, dragStyle]}
      >
        <FlipCard item={item} />
        <VerdictOverlay isKnown offsetX={offsetX} />
        <VerdictOverlay isKnown={false} offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  leaving: { pointerEvents: 'none' },
  overlay: {
    ...StyleSheet.absoluteFill,
    padding: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.flashcard,
    pointerEvents: 'none',
  },
});
