import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/atoms/Icon';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { formatClock } from '../../../i18n/format';
import { radii, spacing, type Tone, tones, useColors } from '../../../theme';
import { useDraftTimer } from './useDraftTimer';
import { useDraftValue } from './useDraftValue';

const WARNING_SECONDS = 300;
const URGENT_SECONDS = 60;

function getTone(remainingSeconds: number): Tone {
  if (remainingSeconds <= URGENT_SECONDS) return 'error';
  return remainingSeconds <= WARNING_SECONDS ? 'warning' : 'info';
}

/** The countdown, which a tap pauses. Past `limitMs` it counts the overtime. */
export function DraftTimer({ draftId, limitMs }: { draftId: string; limitMs: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isRunning, setIsRunning] = useState(true);
  const elapsedMs = useDraftValue(draftId, (draft) => draft.elapsedMs) ?? 0;
  useDraftTimer(draftId, limitMs, isRunning);

  const remainingSeconds = Math.round((limitMs - elapsedMs) / 1000);
  const isOvertime = remainingSeconds < 0;
  const clock = formatClock(Math.abs(remainingSeconds));
  const time = t(isOvertime ? 'essays.editor.overtime' : 'essays.editor.remaining', { clock });
  const { color, surface } = tones[isRunning ? getTone(remainingSeconds) : 'neutral'];
  return (
    <Touchable
      aria-label={t(isRunning ? 'essays.editor.pause' : 'essays.editor.resume', { time })}
      onPress={() => setIsRunning(!isRunning)}
      style={[styles.pill, { backgroundColor: colors[surface] }]}
    >
      <Icon icon={isRunning ? Pause : Play} color={color} size={16} />
      <Text variant="heading" color={color} isTabular maxFontSizeMultiplier={1.2}>
        {isOvertime ? `+${clock}` : clock}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
