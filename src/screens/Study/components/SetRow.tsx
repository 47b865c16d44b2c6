import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardSegment } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Layout';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { canOpen } from '../../../domain/access';
import type { StudySet } from '../../../domain/types';
import { useGatedNavigation } from '../../../hooks/useGatedNavigation';
import { useHasPremium } from '../../../hooks/useStores';
import { spacing } from '../../../theme';

interface SetRowProps {
  set: StudySet;
  itemCount: number;
  seenCount: number;
  masteryPct: number;
  isLast: boolean;
}

export const SetRow = memo(function SetRow({
  set,
  itemCount,
  seenCount,
  masteryPct,
  isLast,
}: SetRowProps) {
  const { t } = useTranslation();
  const openGated = useGatedNavigation();
  const isOpen = canOpen(set, useHasPremium());
  const items = t('common.items', { count: itemCount });
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <Touchable
        aria-label={t(isOpen ? 'study.setLabel' : 'study.lockedSetLabel', {
          title: set.title,
          items,
          masteryPct,
        })}
        onPress={() => openGated(set, { name: 'SetDetail', params: { setId: set.id } })}
        style={styles.row}
      >
        <Stack gap="xs" isFlexible>
          <Text variant="label">{set.title}</Text>
          <Row isWrapping>
            <Text variant="caption" color="textMuted" style={styles.count}>
              {seenCount > 0 ? t('setDetail.seen', { seenCount, itemCount }) : items}
            </Text>
            <ProgressBar progress={masteryPct / 100} width={84} />
            <Text variant="caption" color="textMuted">
              {t('common.percent', { value: masteryPct })}
            </Text>
          </Row>
        </Stack>
        <Icon icon={isOpen ? ChevronRight : Lock} color="textMuted" size={isOpen ? 20 : 18} />
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  count: { minWidth: 84 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
