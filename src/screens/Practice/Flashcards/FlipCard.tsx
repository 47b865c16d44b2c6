import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Item } from '../../../domain/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createStylesHook, radii } from '../../../theme';
import { CardFace } from './CardFace';

const FLIP_DURATION_MS = 300;
const SIDES = ['front', 'back'] as const;

interface SideProps {
  item: Item;
  side: (typeof SIDES)[number];
  isShown: boolean;
  /** 0 shows the front and 1 the back. */
  flipProgress: SharedValue<number>;
  onFlip: () => void;
}

function Side({ item, side, isShown, flipProgress, onFlip }: SideProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const flipStyle = useAnimatedStyle(() => {
    const rotationFraction = side === 'front' ? flipProgress.get() : flipProgress.get() - 1;
    if (isMotionReduced) return { opacity: 1 - Math.abs(rotationFraction) };
    return {
      opacity: Math.abs(rotationFraction) < 0.5 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${rotationFraction * 180}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isShown}
      style={[styles.side, !isShown && styles.hiddenSide, flipStyle]}
    >
      <CardFace item={item} side={side} onFlip={onFlip} />
    </Animated.View>
  );
}

export function FlipCard({ item }: { item: Item }) {
  // The back is mounted by the first flip, so it can never show for a frame on a new card.
  const [flipCount, setFlipCount] = useState(0);
  const flipProgress = useSharedValue(0);
  useAnnouncement(flipCount % 2 === 0 ? item.prompt : item.answer);

  function flipCard() {
    setFlipCount(flipCount + 1);
    const timing = { duration: FLIP_DURATION_MS, reduceMotion: ReduceMotion.Never };
    flipProgress.set(withTiming((flipCount + 1) % 2, timing));
  }

  return SIDES.slice(0, flipCount + 1).map((side, index) => (
    <Side
      key={side}
      item={item}
      side={side}
      isShown={flipCount % 2 === index}
      flipProgress={flipProgress}
      onFlip={flipCard}
    />
  ));
}

const useStyles = createStylesHook((colors) => ({
  side: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.flashcard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 10px 24px -8px ${colors.shadow}`,
  },
  hiddenSide: { pointerEvents: 'none' },
}));
