import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { getAreaAppearance } from '../../../config/areaAppearance';
import type { Area } from '../../../domain/types';

interface AreaRowProps {
  area: Area;
  setCount: number;
  masteryPct: number;
}

export const AreaRow = memo(function AreaRow({ area, setCount, masteryPct }: AreaRowProps) {
  const { t } = useTranslation();
  return (
    <CardSegment isFirst isLast={false}>
      <ListRow
        {...getAreaAppearance(area)}
        title={area.name}
        subtitle={t('study.areaSummary', { count: setCount, masteryPct })}
      />
    </CardSegment>
  );
});
