import { useTranslation } from 'react-i18next';

import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Layout';
import { Text } from '../../components/atoms/Text';
import { SectionHeading } from '../../components/molecules/SectionHeading';
import { sumBy } from '../../domain/collections';
import type { FormatSection } from '../../domain/exams/mockExam';
import { toPercent } from '../../domain/mastery';
import { useCatalog } from '../../hooks/useStores';

/** The share of each area in `section`, heaviest first. */
export function AreaMix({ section: { areaWeights } }: { section: FormatSection }) {
  const { t } = useTranslation();
  const { areasById } = useCatalog();
  const totalWeight = sumBy(areaWeights, ({ weight }) => weight);
  const sortedWeights = [...areaWeights].sort((left, right) => right.weight - left.weight);
  return (
    <>
      <SectionHeading title={t('exams.mock.coverage')} />
      <Card>
        {sortedWeights.map(({ areaId, weight }) => (
          <Row key={areaId} accessible role="group" isSpread isWrapping>
            <Text>{areasById.get(areaId)?.shortName}</Text>

            <Text variant="label">
              {t('common.percent', { value: toPercent(weight, totalWeight) })}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
