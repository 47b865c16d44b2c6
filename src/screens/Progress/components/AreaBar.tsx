import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Badge } from '../../../components/atoms/Badge';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import type { Mastery } from '../../../domain/mastery';
import type { Area } from '../../../domain/types';
import { spacing, useColors } from '../../../theme';

interface AreaBarProps {
  area: Area;
  mastery: Mastery;
  isWeak: boolean;
  width: number;
  onPress: () => void;
}

const BAR_HEIGHT = 8;
export const SEEN_OPACITY = 0.3;

function Segment({ width, fill, opacity }: { width: number; fill: string; opacity?: number }) {
  if (width === 0) return null;
  const size = { width: Math.max(width, BAR_HEIGHT), height: BAR_HEIGHT };
  return <Rect {...size} rx={BAR_HEIGHT / 2} fill={fill} opacity={opacity} />;
}

/** One bar of the mastery chart: the mastered items, over the seen ones, over all of them. */
export function AreaBar({ area, mastery, isWeak, width, onPress }: AreaBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { masteryPct, seenCount, itemCount } = mastery;
  const fill = isWeak ? colors.warningFill : colors.progressFill;
  const getWidth = (count: number) => (count === 0 ? 0 : (width * count) / itemCount);
  return (
    <Touchable
      aria-label={t(isWeak ? 'progress.areas.weakLabel' : 'progress.areas.label', {
        area: area.shortName,
        masteryPct,
        seenCount,
        itemCount,
      })}
      onPress={onPress}
      style={styles.row}
    >
      <Row isSpread isWrapping>
        <Row isWrapping style={styles.name}>
          <Text weight="medium">{area.shortName}</Text>
          {isWeak && <Badge label={t('progress.areas.weak')} tone="warning" />}
        </Row>
        <Text variant="label">{t('common.percent', { value: masteryPct })}</Text>
      </Row>
      <View aria-hidden>
        <Svg width={width} height={BAR_HEIGHT}>
          <Segment width={width} fill={colors.progressTrack} />
          <Segment width={getWidth(seenCount)} fill={fill} opacity={SEEN_OPACITY} />
          <Segment width={getWidth(mastery.statusCounts.mastered)} fill={fill} />
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
  row: { gap: spacing.xs + 2, paddingVertical: spacing.xs + 2 },
});
