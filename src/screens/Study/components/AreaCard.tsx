import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { getAreaAppearance } from '../../../config/areaAppearance';
import { getAreaItems, getAreaSets, getSetItems } from '../../../domain/catalog';
import { computeMastery } from '../../../domain/mastery';
import type { ProgressSummary } from '../../../domain/progressSummary';
import type { Area, StudySet } from '../../../domain/types';
import { useCatalog } from '../../../hooks/useStores';
import { SetRow } from './SetRow';

interface AreaCardProps {
  area: Area;
  /** The area's sets that pass the filter. */
  sets: StudySet[];
  summary: ProgressSummary;
}

export function AreaCard({ area, sets, summary }: AreaCardProps) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { masteryPct } = computeMastery(getAreaItems(catalog, area.id), summary.statsByItemId);
  return (
    <ListCard>
      <ListRow
        {...getAreaAppearance(area)}
        title={area.name}
        subtitle={t('study.areaSummary', {
          count: getAreaSets(catalog, area.id).length,
          masteryPct,
        })}
      />
      {sets.map((set) => {
        const mastery = computeMastery(getSetItems(catalog, set.id), summary.statsByItemId);
        return (
          <SetRow
            key={set.id}
            set={set}
            itemCount={mastery.itemCount}
            masteryPct={mastery.masteryPct}
          />
        );
      })}
    </ListCard>
  );
}
