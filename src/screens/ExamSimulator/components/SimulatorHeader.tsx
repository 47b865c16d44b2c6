import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AnnouncedText } from '../../../components/atoms/AnnouncedText';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Layout';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Text } from '../../../components/atoms/Text';
import { ExamTimer } from '../../../components/organisms/ExamTimer';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSectionCountdown } from '../../../hooks/useSectionCountdown';
import { spacing } from '../../../theme';

const BAR_COLORS = { normal: 'progressFill', low: 'warning', critical: 'error' } as const;

/** Also announces the time left to screen readers whenever its colour changes. */
function CountdownBar() {
  const { t } = useTranslation();
  const countdown = useSectionCountdown();
  const urgency = countdown?.urgency ?? 'normal';
  const announceTime = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(
      t('exams.simulator.timeLeft', { time: countdown?.time }),
    ),
  );
  useEffect(() => {
    if (urgency !== 'normal') announceTime();
  }, [urgency]);
  return countdown && <ProgressBar progress={countdown.fraction} color={BAR_COLORS[urgency]} />;
}

export function SimulatorHeader({ title, subtitle }: { title: string; subtitle?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Stack gap="sm">
      <Row gap="xs" style={styles.row}>
        <IconButton
          isPlain
          icon={X}
          accessibilityLabel={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <Stack gap="none" isFlexible>
          <AnnouncedText role="heading" variant="heading">
            {title}
          </AnnouncedText>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <ExamTimer />
      </Row>
      <CountdownBar />
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { marginLeft: -spacing.md } });
