import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { canOpen } from '../../../domain/access';
import { getAreaItems, getAreaSets } from '../../../domain/catalog';
import { computeMastery } from '../../../domain/mastery';
import type { ProgressSummary } from '../../../domain/progressSummary';
import { findWeakAreaIds } from '../../../domain/weakness';
import { useGatedNavigation } from '../../../hooks/useGatedNavigation';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useCatalog } from '../../../hooks/useStores';
import { AreaBar, SEEN_OPACITY } from './AreaBar';
import { Legend } from './Legend';

export function AreaMasteryCard({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const openGated = useGatedNavigation();
  const [width, onLayout] = useLayoutWidth();

  const bars = useMemo(() => {
    const weakAreaIds = findWeakAreaIds(catalog, summary.statsByItemId);
    return catalog.areas.map((area) => ({
      area,
      mastery: computeMastery(getAreaItems(catalog, area.id), summary.statsByItemId),
      isWeak: weakAreaIds.has(area.id),
    }));
  }, [catalog, summary]);

  /** Practice leaves out locked items, so only an area without a free set is gated. */
  function practiceArea(areaId: string) {
    const isPremium = !getAreaSets(catalog, areaId).some((set) => canOpen(set, false));
    const itemIds = getAreaItems(catalog, areaId).map(({ id }) => id);
    openGated({ isPremium }, { name: 'Practice', params: { mode: 'mcq', itemIds } });
  }

  return (
    <Card>
      <Stack gap="none">
        <Text role="heading" variant="heading">
          {t('progress.areas.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('progress.areas.hint')}
        </Text>
      </Stack>
      <View onLayout={onLayout}>
        {bars.map((bar) => (
          <AreaBar
            key={bar.area.id}
            {...bar}
            width={width}
            onPress={() => practiceArea(bar.area.id)}
          />
        ))}
      </View>
      <Legend
        entries={[
          { label: t('common.status.mastered'), color: 'progressFill', shape: 'square' },
          {
            label: t('progress.areas.seen'),
            color: 'progressFill',
            shape: 'square',
            opacity: SEEN_OPACITY,
          },
        ]}
      />
      <Text variant="caption" color="textMuted">
        {`${t('setDetail.masteryRule')} ${t('progress.areas.weakRule')}`}
      </Text>
    </Card>
  );
}
